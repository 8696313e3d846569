import AdminOrderScreen from './AdminOrderScreen';
import AuditLogScreen from './AuditLogScreen';
import LiveScreen from './LiveScreen';
import MoreScreen from './MoreScreen';
import OrderSearchScreen from './OrderSearchScreen';

export const operationsScreens = {
  AdminOrder: AdminOrderScreen,
  AuditLog: AuditLogScreen,
  Live: LiveScreen,
  More: MoreScreen,
  OrderSearch: OrderSearchScreen,
};
