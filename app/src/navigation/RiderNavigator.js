import { useOrderEvents } from '../hooks/orders/useOrders';
import { useActiveJob } from '../hooks/rider/useJob';
import { useLocationReporting } from '../hooks/rider/useLocationReporting';
import { useOfferAlerts } from '../hooks/rider/useOfferAlerts';
import { useOfferExpiry, useOffers } from '../hooks/rider/useOffers';
import { useRiderEvents, useRiderStatus } from '../hooks/rider/useRider';
import { riderScreens } from '../screens/rider';
import { accountScreens } from '../screens/shared/account';
import { chatScreens } from '../screens/shared/chat';
import RoleNavigator from './RoleNavigator';

const SCREENS = { ...riderScreens, ...chatScreens, ...accountScreens };

export default function RiderNavigator() {
  const offers = useOffers().data ?? [];
  const hasJob = useActiveJob() !== undefined;
  const isAvailable = useRiderStatus().data?.isAvailable ?? false;
  useOrderEvents();
  useRiderEvents();
  useOfferExpiry(offers);
  useOfferAlerts(offers);
  useLocationReporting({ isAvailable, hasJob });

  const tabs = [
    { name: 'Offers', icon: 'flash', labelKey: 'common.tabs.offers', badgeCount: offers.length },
    { name: 'ActiveJob', icon: 'bicycle', labelKey: 'common.tabs.activeJob', badgeCount: hasJob ? 1 : 0 },
    { name: 'Earnings', icon: 'wallet', labelKey: 'common.tabs.earnings' },
    { name: 'Account', icon: 'person-circle', labelKey: 'common.tabs.account' },
  ];
  return <RoleNavigator tabs={tabs} screens={SCREENS} />;
}
