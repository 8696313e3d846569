import ActiveJobScreen from './ActiveJobScreen';
import EarningsScreen from './EarningsScreen';
import JobDetailsScreen from './JobDetailsScreen';
import OffersScreen from './OffersScreen';

export const riderScreens = {
  Offers: OffersScreen,
  ActiveJob: ActiveJobScreen,
  Earnings: EarningsScreen,
  JobDetails: JobDetailsScreen,
};
