import { useOrderEvents } from '../hooks/orders/useOrders';
import { addressScreens } from '../screens/customer/addresses';
import { browseScreens } from '../screens/customer/browse';
import { checkoutScreens } from '../screens/customer/checkout';
import { customerDealScreens } from '../screens/customer/deals';
import { customerOrderScreens } from '../screens/customer/orders';
import { accountScreens } from '../screens/shared/account';
import { chatScreens } from '../screens/shared/chat';
import RoleNavigator from './RoleNavigator';

const TABS = [
  { name: 'Home', icon: 'home', labelKey: 'common.tabs.home' },
  { name: 'Search', icon: 'search', labelKey: 'common.tabs.search' },
  { name: 'Deals', icon: 'pricetags', labelKey: 'common.tabs.deals' },
  { name: 'Orders', icon: 'receipt', labelKey: 'common.tabs.myOrders' },
  { name: 'Account', icon: 'person-circle', labelKey: 'common.tabs.account' },
];

const SCREENS = {
  ...browseScreens,
  ...addressScreens,
  ...checkoutScreens,
  ...customerDealScreens,
  ...customerOrderScreens,
  ...chatScreens,
  ...accountScreens,
};

export default function CustomerNavigator() {
  useOrderEvents();
  return <RoleNavigator tabs={TABS} screens={SCREENS} />;
}
