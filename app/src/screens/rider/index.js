import ActiveJobScreen from './ActiveJobScreen';
import EarningsScreen from './EarningsScreen';
import OffersScreen from './OffersScreen';
import JobDetailsScreen from './JobDetailsScreen';

export const riderScreens = {
  Offers: OffersScreen,
  ActiveJob: ActiveJobScreen,
  Earnings: EarningsScreen,
  JobDetails: JobDetailsScreen,
};
