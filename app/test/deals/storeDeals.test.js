import { screen } from '@testing-library/react-native';

import { storeDealScreens } from '../../src/screens/store/deals';
import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { enterText, pressButton, pressRadio } from '../support/interactions';
import { renderStack, server } from '../support/render';
import { buildCoupon, OPERATOR, OWN_STORE } from './fixtures';

function renderStoreDeals(initialCoupons = []) {
  let coupons = initialCoupons;

  function saveCoupon({ body }) {
    coupons = [buildCoupon({ titleEn: body.titleEn })];
    return coupons[0];
  }

  server.setRoutes({
    'GET /my-store': OWN_STORE,
    'GET /my-store/coupons': () => buildPage(coupons),
    'POST /my-store/coupons': saveCoupon,
    'PUT /my-store/coupons/{coupon_id}': saveCoupon,
    'POST /my-store/coupons/{coupon_id}/end': () => coupons.pop(),
  });
  return renderStack(storeDealScreens, OPERATOR);
}

async function startNewDeal() {
  await renderStoreDeals();
  await pressButton('New deal');
  await enterText('Title in English', 'Lunch offer');
}

async function openCoupon(fields) {
  await renderStoreDeals([buildCoupon(fields)]);
  await pressButton(/Welcome gift/);
}

test('a new deal is by default a 10% promotion for a week, in the time zone of the city', async () => {
  await startNewDeal();

  await pressButton('Publish');

  expect(server.getLastRequest('POST /my-store/coupons').body).toMatchObject({
    code: null,
    percent: 10,
    startsAt: '2027-01-14T10:00:00.000Z',
    endsAt: '2027-01-21T21:59:00.000Z',
  });
});

test('publishing returns to the list, which shows the deal', async () => {
  await startNewDeal();

  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: /Lunch offer/ })).toBeOnTheScreen();
});

test('the preview follows the typed discount', async () => {
  await startNewDeal();

  await enterText('Percent off', '٢٥');

  expect(screen.getByText('25% off')).toBeOnTheScreen();
});

test('a fixed discount sends nothing of the hidden percentage', async () => {
  await startNewDeal();
  await enterText('Percent off', '150');
  await enterText('Up to', '50');
  await pressRadio('Fixed amount');
  await enterText('Amount off', '30');

  await pressButton('Publish');

  expect(server.getLastRequest('POST /my-store/coupons').body).toMatchObject({
    fixed: '30',
    percent: null,
    maxDiscount: null,
  });
});

test('a percentage over 100 is refused beside its field', async () => {
  await startNewDeal();
  await enterText('Percent off', '150');

  await pressButton('Publish');

  expect(await screen.findByText('Enter 100 or less')).toBeOnTheScreen();
});

test('a code that is taken is explained and kept', async () => {
  await startNewDeal();
  server.setRoutes({ 'POST /my-store/coupons': buildRefusal('coupon_code_taken') });
  await pressRadio(/With a code/);
  await enterText('Code', 'EID١٠');

  await pressButton('Publish');

  expect(await screen.findAllByText(/That code is already used/)).not.toHaveLength(0);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('EID10');
});

test('leaving with typed text asks first', async () => {
  await startNewDeal();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a used coupon keeps its discount and code when saved', async () => {
  await openCoupon({ usedCount: 3 });
  expect(screen.queryByLabelText('Percent off')).toBeNull();

  await pressButton('Save');

  expect(server.getLastRequest('PUT /my-store/coupons/{coupon_id}').body).toMatchObject({
    code: 'AHLAN10',
    percent: 10,
  });
});

test('an ended coupon needs a new end time to run again', async () => {
  await openCoupon({ status: 'ended', endsAt: '2027-01-14T09:00:00Z' });

  await pressButton('Save');

  expect(await screen.findByText('Choose an end time in the future')).toBeOnTheScreen();
});

test('ending a deal removes it from the list, even with unsaved edits', async () => {
  await openCoupon();
  await enterText('Title in English', 'Changed');

  await pressButton('End this deal');
  await pressButton('End now');

  expect(await screen.findByText('No deals running')).toBeOnTheScreen();
});

test('ended deals are listed on request', async () => {
  await renderStoreDeals();

  await pressRadio('Ended');

  expect(server.getLastRequest('GET /my-store/coupons').params.scope).toBe('ended');
});

test('a revoked deal is labelled and does not open the editor', async () => {
  await renderStoreDeals([buildCoupon({ status: 'revoked' })]);

  expect(await screen.findByText('Stopped by Ataba')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Welcome gift/ })).toBeNull();
});
