import { usePendingCounts } from '../hooks/admin/usePartners';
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
  const { stores, riders } = usePendingCounts();
  const tabs = TABS.map((tab) => (tab.name === 'Approvals' ? { ...tab, badgeCount: stores + riders } : tab));
  return <RoleNavigator tabs={tabs} screens={SCREENS} />;
}
