import { riderScreens } from '../screens/rider';
import { accountScreens } from '../screens/shared/account';
import { chatScreens } from '../screens/shared/chat';
import RoleNavigator from './RoleNavigator';

const TABS = [
  { name: 'Offers', icon: 'flash', labelKey: 'common.tabs.offers' },
  { name: 'ActiveJob', icon: 'bicycle', labelKey: 'common.tabs.activeJob' },
  { name: 'Earnings', icon: 'wallet', labelKey: 'common.tabs.earnings' },
  { name: 'Account', icon: 'person-circle', labelKey: 'common.tabs.account' },
];

const SCREENS = { ...riderScreens, ...chatScreens, ...accountScreens };

export default function RiderNavigator() {
  return <RoleNavigator tabs={TABS} screens={SCREENS} />;
}
