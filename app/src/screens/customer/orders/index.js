import StoreReviewsScreen from '../../shared/reviews/StoreReviewsScreen';
import OrderDetailsScreen from './OrderDetailsScreen';
import OrdersScreen from './OrdersScreen';
import RateOrderScreen from './RateOrderScreen';
import TrackingScreen from './TrackingScreen';

export const customerOrderScreens = {
  Orders: OrdersScreen,
  OrderDetails: OrderDetailsScreen,
  Tracking: TrackingScreen,
  RateOrder: RateOrderScreen,
  StoreReviews: StoreReviewsScreen,
};
