import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/constants/time';
import { useCartStore } from '../../src/state/cartStore';
import { fillCart } from '../checkout/fixtures';
import { buildFixture } from '../support/contract';
import { pressButton, pressRadio } from '../support/interactions';
import { buildStoreDetail } from './fixtures';
import { renderStoreScreen } from './support';

const SLOT_START = '2027-01-14T14:00:00Z';
const SLOT_PAGE = buildFixture('SlotPage', {
  timeZone: 'Africa/Cairo',
  items: [{ startsAt: SLOT_START, endsAt: '2027-01-14T14:30:00Z', localDate: '2027-01-14', localHour: 16 }],
});

const renderClosedStore = (opensAt = '2027-01-14T13:00:00Z') =>
  renderStoreScreen({
    store: buildStoreDetail({ open: false, opensAt }),
    routes: { 'GET /stores/{store_id}/slots': SLOT_PAGE },
  });

async function chooseSlot() {
  await renderClosedStore();
  await pressButton('Order ahead');
  await pressRadio(/^4:00\sPM/);
  await pressButton(/^Confirm/);
}

test('a closed store says when it opens', async () => {
  await renderClosedStore();

  expect(await screen.findByText(/^Opens at 3\sPM/)).toBeVisible();
});

test('a store with no opening time offers no slot', async () => {
  await renderClosedStore(null);

  expect(await screen.findByText('This store isn’t taking orders right now.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Order ahead' })).toBeNull();
});

test('the page shows the chosen slot', async () => {
  await chooseSlot();

  expect(screen.getByText(/^Delivery: Today.*4:00\sPM/)).toBeVisible();
});

test('a cart that is started afterwards has the chosen slot', async () => {
  await chooseSlot();

  await pressButton('Add Falafel plate');

  expect(useCartStore.getState().scheduledFor).toBe(SLOT_START);
});

test('the slot remains after the last line is removed', async () => {
  await chooseSlot();
  await pressButton('Add Falafel plate');

  await pressButton('One less Falafel plate');

  expect(screen.getByText(/^Delivery: Today/)).toBeVisible();
});

test('a slot that has passed is not applied', async () => {
  await chooseSlot();
  jest.setSystemTime(Date.parse(SLOT_START) + HOUR_MS);

  await pressButton('Add Falafel plate');

  expect(useCartStore.getState().scheduledFor).toBeNull();
});

test('the cart of another store keeps its delivery time', async () => {
  fillCart();

  await chooseSlot();

  expect(useCartStore.getState()).toMatchObject({ store: { id: 'store-1' }, scheduledFor: null });
});
