import { screen } from '@testing-library/react-native';

import AdminReviewsScreen from '../../src/screens/admin/partners/AdminReviewsScreen';
import ApprovalsScreen from '../../src/screens/admin/partners/ApprovalsScreen';
import PartnersScreen from '../../src/screens/admin/partners/PartnersScreen';
import { buildFixture } from '../support/contract';
import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { enterText, pressButton, pressRadio } from '../support/interactions';
import { advanceTime, server } from '../support/render';
import { renderAdminScreen } from './fixtures';

const STORE_STATUS_ROUTE = 'PATCH /admin/stores/{store_id}/status';
const RIDER_STATUS_ROUTE = 'PATCH /admin/riders/{user_id}/status';
const VISIBILITY_ROUTE = 'PUT /admin/reviews/{review_id}/visibility';

function setPartners(fields) {
  const contact = { name: 'Karim', phone: '+201112345678', email: null };
  const store = buildFixture('AdminStoreResponse', { nameEn: 'Feteer Corner', contact, ...fields });
  const rider = buildFixture('AdminRiderResponse', { contact, ...fields });
  const createListHandler =
    (partner) =>
    ({ params }) =>
      buildPage([partner].filter(({ status }) => !params.status || status === params.status));
  const createUpdateHandler =
    (partner) =>
    ({ body }) =>
      Object.assign(partner, { status: body.status });
  server.setRoutes({
    'GET /admin/stores': createListHandler(store),
    'GET /admin/riders': createListHandler(rider),
    [STORE_STATUS_ROUTE]: createUpdateHandler(store),
    [RIDER_STATUS_ROUTE]: createUpdateHandler(rider),
  });
}

test('an approved store leaves the queue', async () => {
  setPartners({ status: 'pending' });
  await renderAdminScreen(ApprovalsScreen);

  await pressButton('Approve');

  expect(await screen.findByText('All caught up')).toBeVisible();
});

test('a rider is declined with a reason', async () => {
  setPartners({ status: 'pending' });
  await renderAdminScreen(ApprovalsScreen);
  await pressRadio('Riders');

  await pressButton('Decline');
  await pressRadio(/No openings/);
  await pressButton('Decline application');

  expect(server.listRequestBodies(RIDER_STATUS_ROUTE)).toEqual([
    { status: 'declined', reason: 'no_openings' },
  ]);
});

test('an application shows the opening hours', async () => {
  setPartners({ status: 'pending', hours: [{ day: 4, open: '15:00', close: '03:00' }] });
  await renderAdminScreen(ApprovalsScreen);

  await pressButton(/Feteer Corner/);

  expect(screen.getByLabelText(/Thursday.*3:00\sPM.*3:00\sAM/)).toBeOnTheScreen();
});

test('the list is searched within the selected city', async () => {
  setPartners({ status: 'approved' });
  await renderAdminScreen(PartnersScreen, { params: { kind: 'stores' } });

  await enterText('Name, owner or phone', 'feteer');
  await advanceTime(1000);

  expect(server.getLastRequest('GET /admin/stores').params).toMatchObject({
    cityId: 'city-cairo',
    q: 'feteer',
  });
});

test('a suspended store is restored from its details', async () => {
  setPartners({ status: 'suspended', statusReason: 'customer_complaints' });
  await renderAdminScreen(PartnersScreen, { params: { kind: 'stores' } });
  await pressButton(/Feteer Corner/);

  await pressButton('Restore');

  expect(server.listRequestBodies(STORE_STATUS_ROUTE)).toEqual([{ status: 'approved' }]);
});

test('a refused suspension names the next step', async () => {
  setPartners({ status: 'approved' });
  server.setRoutes({ [RIDER_STATUS_ROUTE]: buildRefusal('active_orders_exist') });
  await renderAdminScreen(PartnersScreen, { params: { kind: 'riders' } });
  await pressButton(/Karim/);

  await pressButton('Suspend');
  await pressRadio(/complaints/);
  await pressButton('Suspend now');

  expect(await screen.findByText(/Finish or cancel them first/)).toBeOnTheScreen();
});

test('hiding a review can be undone after it has left the list', async () => {
  let isHidden = false;
  const review = buildFixture('AdminReviewResponse', { text: 'Cold food', deliveryStars: 1 });
  server.setRoutes({
    'GET /admin/reviews': () => buildPage(isHidden ? [] : [review]),
    [VISIBILITY_ROUTE]: ({ body }) => {
      isHidden = body.isHidden;
    },
  });
  await renderAdminScreen(AdminReviewsScreen);
  await pressButton('Hide');
  await screen.findByText('No reviews yet');

  await pressButton('Undo');

  expect(await screen.findByText('Cold food')).toBeVisible();
});
