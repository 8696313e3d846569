import { cityScreens } from '../screens/admin/cities';
import { adminDealScreens } from '../screens/admin/deals';
import { operationsScreens } from '../screens/admin/operations';
import { partnerScreens } from '../screens/admin/partners';
import { settlementScreens } from '../screens/admin/settlement';
import { accountScreens } from '../screens/shared/account';
import RoleNavigator from './RoleNavigator';

const TABS = [
  { name: 'Live', icon: 'pulse', labelKey: 'common.tabs.live' },
  { name: 'Approvals', icon: 'shield-checkmark', labelKey: 'common.tabs.approvals' },
  { name: 'AdminDeals', icon: 'flash', labelKey: 'common.tabs.deals' },
  { name: 'Cities', icon: 'business', labelKey: 'common.tabs.cities' },
  { name: 'More', icon: 'menu', labelKey: 'common.tabs.more' },
];

const SCREENS = {
  ...operationsScreens,
  ...partnerScreens,
  ...adminDealScreens,
  ...cityScreens,
  ...settlementScreens,
  ...accountScreens,
};

export default function AdminNavigator() {
  return <RoleNavigator tabs={TABS} screens={SCREENS} />;
}
