import { screen } from '@testing-library/react-native';

import ParcelCheckoutScreen from '../../src/screens/customer/checkout/ParcelCheckoutScreen';
import ParcelScreen from '../../src/screens/customer/checkout/ParcelScreen';
import { useCartStore } from '../../src/state/cartStore';
import { useDestinationStore } from '../../src/state/destinationStore';
import { buildOrder } from '../orders/fixtures';
import { buildUser } from '../support/fixtures';
import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { enterText, pressButton, pressRadio } from '../support/interactions';
import { renderScreen, server } from '../support/render';
import { buildQuote, fillCart, HOME } from './fixtures';

const OFFICE = { ...HOME, id: 'address-2', label: 'Office' };
const PARCEL = {
  pickupAddressId: HOME.id,
  dropoffAddressId: OFFICE.id,
  size: 'medium',
  description: 'Keys',
  recipientName: 'Omar',
  recipientPhone: '+201223456789',
};

async function submitForm(dropoffName = /Office/) {
  const result = await renderScreen(ParcelScreen, { user: buildUser() });
  await pressButton(/^Drop-off/);
  await pressRadio(dropoffName);
  await pressRadio(/^Medium/);
  await enterText('What’s inside', PARCEL.description);
  await enterText('Recipient’s name', PARCEL.recipientName);
  await enterText('Recipient’s phone', '1223456789');
  await pressButton(/^Continue/);
  return result;
}

function refusePhone() {
  server.setRoutes({
    'POST /parcels/quote': ({ body }) =>
      body.recipientPhone ? buildRefusal('invalid_phone', {}, 422) : buildQuote(),
  });
}

const renderCheckout = () =>
  renderScreen(ParcelCheckoutScreen, { user: buildUser(), params: { parcel: PARCEL, currency: 'EGP' } });

beforeEach(() => {
  useDestinationStore.getState().selectAddress(HOME);
  server.setRoutes({
    'GET /addresses': buildPage([HOME, OFFICE]),
    'GET /payment-methods': buildPage([]),
    'POST /parcels/quote': buildQuote({
      kind: 'parcel',
      subtotal: '0.00',
      deliveryFee: '47.00',
      total: '47.00',
    }),
    'POST /parcels': buildOrder(),
  });
});

test('a complete form shows its price', async () => {
  await submitForm();

  expect(screen.getByRole('button', { name: /^Continue · EGP\s47\.00/ })).toBeOnTheScreen();
});

test('a complete form opens checkout', async () => {
  const { navigationActions } = await submitForm();

  expect(navigationActions).toMatchObject([{ name: 'ParcelCheckout', params: { parcel: PARCEL } }]);
});

test('the drop-off must differ from the pickup', async () => {
  await submitForm(/Home/);

  expect(screen.getByText('Choose a drop-off that differs from the pickup')).toBeOnTheScreen();
});

test('an invalid phone number keeps the form open', async () => {
  refusePhone();

  const { navigationActions } = await submitForm();

  expect(screen.getAllByText('That phone number doesn’t look right.')[0]).toBeOnTheScreen();
  expect(navigationActions).toEqual([]);
});

test('correcting a refused phone number removes the error', async () => {
  refusePhone();
  await submitForm();

  await enterText('Recipient’s phone', '1001234567');

  expect(screen.queryByText('That phone number doesn’t look right.')).toBeNull();
});

test('a guest is asked to sign in', async () => {
  await renderScreen(ParcelScreen);

  expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
});

test('checkout says that cash is collected at the drop-off', async () => {
  await renderCheckout();

  expect(screen.getByText(/collects the cash at drop-off/)).toBeOnTheScreen();
});

test('a parcel is placed without emptying the cart', async () => {
  fillCart();
  await renderCheckout();

  await pressButton(/^Place order · EGP/);

  expect(server.listRequests('POST /parcels')[0].body).toMatchObject({ ...PARCEL, expectedTotal: '47.00' });
  expect(useCartStore.getState().lines).toHaveLength(1);
});
