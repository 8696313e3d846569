import StoreDeliveryScreen from './StoreDeliveryScreen';
import StoreDetailsScreen from './StoreDetailsScreen';
import StoreHoursScreen from './StoreHoursScreen';
import StoreProfileScreen from './StoreProfileScreen';

export const storeProfileScreens = {
  StoreProfile: StoreProfileScreen,
  StoreDetails: StoreDetailsScreen,
  StoreDelivery: StoreDeliveryScreen,
  StoreHours: StoreHoursScreen,
};
