import { screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import LiveScreen from '../../src/screens/admin/operations/LiveScreen';
import { buildFixture } from '../support/contract';
import { buildPage } from '../support/inMemoryServer';
import { pressButton, pressRadio } from '../support/interactions';
import { advanceTime, server } from '../support/render';
import { buildAdminCity, renderAdminScreen } from './fixtures';

const BOARD_ROUTE = 'GET /admin/cities/{city_id}/live-board';
const OFFER_ROUTE = 'POST /admin/orders/{order_id}/offers';

function setBoard(fields) {
  const hourlyOrderCounts = [{ startsAt: '2027-01-14T10:00:00Z', orderCount: 9 }];
  server.setRoutes({ [BOARD_ROUTE]: buildFixture('LiveBoardResponse', { hourlyOrderCounts, ...fields }) });
}

function setFlaggedOrder(kind) {
  const flags = [{ kind, since: '2027-01-14T09:49:00Z' }];
  setBoard({
    flaggedOrders: [buildFixture('FlaggedOrder', { flags, storePhone: '+20223456789' })],
  });
}

beforeEach(() => setBoard());

test('a new installation leads to the city editor', async () => {
  const { navigationActions } = await renderAdminScreen(LiveScreen, { cities: [] });

  await pressButton('Add a city');

  expect(navigationActions).toMatchObject([{ name: 'CityEditor' }]);
});

test('the board refreshes by itself', async () => {
  await renderAdminScreen(LiveScreen);
  await screen.findByText('Everything is on track');
  setBoard({ activeOrderCount: 64 });

  await advanceTime(10_000);

  expect(screen.getByText('64')).toBeVisible();
});

test('the switcher loads the board of another city', async () => {
  const cities = [buildAdminCity(), buildAdminCity({ id: 'city-kuwait', nameEn: 'Kuwait City' })];
  await renderAdminScreen(LiveScreen, { cities });

  await pressButton('City · Cairo');
  await pressRadio('Kuwait City');

  expect(server.getLastRequest(BOARD_ROUTE).path).toBe('/admin/cities/city-kuwait/live-board');
});

test('a bar shows its hour in the time zone of the city', async () => {
  await renderAdminScreen(LiveScreen);

  await pressButton(/9 orders/);

  expect(screen.getByText('12 PM · 9 orders')).toBeVisible();
});

test('the map marks a rider who is on a job', async () => {
  setBoard({ riders: [{ id: 'rider-1', name: 'Karim', lat: 30, lng: 31, isBusy: true }] });

  await renderAdminScreen(LiveScreen);

  expect(await screen.findByLabelText('Karim · On a job')).toBeOnTheScreen();
});

test('a flag shows how long the order has waited', async () => {
  setFlaggedOrder('no_rider');

  await renderAdminScreen(LiveScreen);

  expect(await screen.findByText('No rider for 11 min')).toBeVisible();
});

test('a short window puts flagged orders above the chart', async () => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 1 } });
  setFlaggedOrder('no_rider');

  await renderAdminScreen(LiveScreen);

  const [firstHeading] = await screen.findAllByText(/^(Needs attention|Orders by hour)$/);
  expect(firstHeading).toHaveTextContent('Needs attention');
});

test('an unanswered order offers a call to the store', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  setFlaggedOrder('unanswered');
  await renderAdminScreen(LiveScreen);

  await pressButton('Call the store');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+20223456789');
});

test('assignment preselects the nearest rider under the cash limit', async () => {
  setFlaggedOrder('no_rider');
  server.setRoutes({
    'GET /admin/orders/{order_id}/rider-candidates': buildPage([
      buildFixture('RiderCandidate', { id: 'rider-1', name: 'Karim', isOverCashLimit: true }),
      buildFixture('RiderCandidate', { id: 'rider-2', name: 'Omar' }),
    ]),
    [OFFER_ROUTE]: null,
  });
  await renderAdminScreen(LiveScreen);

  await pressButton('Assign a rider');
  await pressButton('Offer to Omar');

  expect(server.listRequestBodies(OFFER_ROUTE)).toEqual([{ riderId: 'rider-2' }]);
});
