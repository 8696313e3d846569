import StoreApplicationScreen from '../../store/profile/StoreApplicationScreen';
import ApplicationStatusScreen from './ApplicationStatusScreen';
import RiderApplicationScreen from './RiderApplicationScreen';

export const applicationScreens = {
  ApplicationStatus: ApplicationStatusScreen,
  RiderApplication: RiderApplicationScreen,
  StoreApplication: StoreApplicationScreen,
};
