import NewOrderBanner from '../components/board/NewOrderBanner';
import { useNewOrderAlert } from '../hooks/orders/useNewOrderAlert';
import { useOrderEvents } from '../hooks/orders/useOrders';
import { accountScreens } from '../screens/shared/account';
import { catalogScreens } from '../screens/store/catalog';
import { storeDealScreens } from '../screens/store/deals';
import { storeOrderScreens } from '../screens/store/orders';
import { storeProfileScreens } from '../screens/store/profile';
import { salesScreens } from '../screens/store/sales';
import RoleNavigator from './RoleNavigator';

const TABS = [
  { name: 'OrderBoard', icon: 'receipt', labelKey: 'common.tabs.orders' },
  { name: 'Catalog', icon: 'fast-food', labelKey: 'common.tabs.catalog' },
  { name: 'StoreDeals', icon: 'pricetags', labelKey: 'common.tabs.deals' },
  { name: 'Sales', icon: 'stats-chart', labelKey: 'common.tabs.sales' },
  { name: 'StoreProfile', icon: 'storefront', labelKey: 'common.tabs.store' },
];

const SCREENS = {
  ...storeOrderScreens,
  ...catalogScreens,
  ...storeDealScreens,
  ...salesScreens,
  ...storeProfileScreens,
  ...accountScreens,
};

export default function StoreNavigator() {
  useOrderEvents();
  const newOrderCount = useNewOrderAlert();
  const tabs = TABS.map((tab) => (tab.name === 'OrderBoard' ? { ...tab, badgeCount: newOrderCount } : tab));
  const renderBanner = (route) => newOrderCount > 0 && <NewOrderBanner count={newOrderCount} route={route} />;
  return <RoleNavigator tabs={tabs} screens={SCREENS} renderBanner={renderBanner} />;
}
