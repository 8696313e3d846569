import { NavigationContainer } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';

import RiderNavigator from '../../src/navigation/RiderNavigator';
import { buildOrder } from '../orders/fixtures';
import { buildFixture } from '../support/contract';
import { buildUser } from '../support/fixtures';
import { buildPage } from '../support/inMemoryServer';
import { renderInShell, server } from '../support/render';

export const buildStatus = (fields) =>
  buildFixture('RiderStatusResponse', { isAvailable: true, currency: 'EGP', ...fields });

/** An offer made at the time that the tests start. */
export const buildOffer = (fields) =>
  buildFixture('OfferResponse', {
    id: 'offer-1',
    orderId: 'order-1',
    storeNameEn: 'Bayt Al Sham',
    pickupLine: '26 July St',
    pickupDistanceKm: 0.9,
    dropoffDistanceKm: 2.2,
    itemCount: 3,
    currency: 'EGP',
    pay: '38.00',
    isReady: true,
    createdAt: '2027-01-14T10:00:00Z',
    expiresAt: '2027-01-14T10:00:45Z',
    ...fields,
  });

export const buildJob = (fields) =>
  buildOrder({
    status: 'ready',
    allowedTransitions: ['picked_up'],
    riderPay: '38.00',
    isPinRequired: false,
    ...fields,
  });

export const openTab = (name) => userEvent.press(screen.getByRole('tab', { name }));

/** Renders the app of an available rider with no offer and no job, unless `routes` say otherwise. */
export function renderRiderApp(routes, userFields) {
  server.setRoutes({
    'GET /rider/status': buildStatus(),
    'GET /rider/offers': buildPage([]),
    'GET /orders': buildPage([]),
    'GET /orders/{order_id}/messages': buildFixture('MessagePage'),
    'GET /orders/{order_id}/problems': buildPage([]),
    'PUT /rider/availability': ({ body }) => buildStatus(body),
    ...routes,
  });
  return renderInShell(
    <NavigationContainer>
      <RiderNavigator />
    </NavigationContainer>,
    { user: buildUser({ role: 'rider', notifyOffers: true, ...userFields }) },
  );
}
