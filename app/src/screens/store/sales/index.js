import OrderHistoryScreen from './OrderHistoryScreen';
import SalesScreen from './SalesScreen';
import StatementScreen from './StatementScreen';

export const salesScreens = {
  Sales: SalesScreen,
  Statement: StatementScreen,
  OrderHistory: OrderHistoryScreen,
};
