import StoreReviewsScreen from '../../shared/reviews/StoreReviewsScreen';
import OrderBoardScreen from './OrderBoardScreen';
import StoreOrderScreen from './StoreOrderScreen';

export const storeOrderScreens = {
  OrderBoard: OrderBoardScreen,
  StoreOrder: StoreOrderScreen,
  StoreReviews: StoreReviewsScreen,
};
