import { screen, userEvent } from '@testing-library/react-native';

import CartScreen from '../../src/screens/customer/checkout/CartScreen';
import { useCartStore } from '../../src/state/cartStore';
import { buildStoreDetail } from '../browse/fixtures';
import { buildUser } from '../support/fixtures';
import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { pressButton, pressControl, pressRadio } from '../support/interactions';
import { renderScreen, server, setOnline } from '../support/render';
import { buildLine, buildPreview, buildPreviewLine, buildQuote, fillCart } from './fixtures';

async function renderCart(previewFields, user = buildUser()) {
  server.setRoutes({ 'POST /cart/preview': buildPreview(previewFields) });
  const result = await renderScreen(CartScreen, { user });
  await screen.findByText('Total');
  return result;
}

const getLastPreviewInput = () => server.getLastRequest('POST /cart/preview').body;
const getCheckoutButton = () => screen.getByRole('button', { name: /^Go to checkout/ });

beforeEach(() => fillCart());

test('the checkout button shows the server’s total and opens checkout', async () => {
  const { navigationActions } = await renderCart();

  await pressButton(/^Go to checkout · EGP\s110\.00/);

  expect(navigationActions).toMatchObject([{ name: 'Checkout' }]);
});

test('a guest is asked to sign in', async () => {
  const { navigationActions } = await renderCart({}, null);

  await pressButton(/^Sign in to order/);

  expect(navigationActions).toMatchObject([{ name: 'SignIn' }]);
});

test('a quantity change is priced by the server', async () => {
  await renderCart();

  await pressButton('One more Shawarma');

  expect(getLastPreviewInput().lines).toMatchObject([{ qty: 2 }]);
});

test('a quantity change does not render the other lines again', async () => {
  fillCart([buildLine(), buildLine('Falafel')]);
  await renderCart({ lines: [buildPreviewLine(), buildPreviewLine()] });
  // Each render of a Text creates a new style array.
  const initialStyle = screen.getByText('Falafel').props.style;

  await pressButton('One more Shawarma');

  expect(screen.getByText('Falafel').props.style).toBe(initialStyle);
});

test('removing the last line can be undone', async () => {
  await renderCart();
  await pressButton('One less Shawarma');
  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();

  await pressButton(/Undo/);

  expect(useCartStore.getState().lines).toMatchObject([{ nameEn: 'Shawarma', qty: 1 }]);
});

test('an out-of-stock line is flagged and blocks checkout', async () => {
  await renderCart({
    lines: [{ ...buildPreviewLine(), price: null, problem: 'item_unavailable' }],
    problems: ['item_unavailable'],
  });

  expect(screen.getByText('Out of stock')).toBeOnTheScreen();
  expect(getCheckoutButton()).toBeDisabled();
});

test('a changed price is flagged on its line', async () => {
  await renderCart({ lines: [buildPreviewLine({ unitPrice: '120.00', lineTotal: '120.00' })] });

  expect(screen.getByText('Was EGP 100, now EGP 120')).toBeOnTheScreen();
});

test('a subtotal below the minimum shows the progress toward it', async () => {
  await renderCart({ minOrder: '125.00', problems: ['below_minimum_order'] });

  expect(
    screen.getByRole('progressbar', { name: 'Add EGP 25 to reach the EGP 125 minimum' }),
  ).toHaveAccessibilityValue({ now: 80 });
});

test('an address that is out of range gets no arrival time', async () => {
  await renderCart({ quote: buildQuote({ etaMinutes: 4870 }), problems: ['outside_delivery_area'] });

  expect(screen.getByRole('radio', { name: 'Deliver now · As soon as possible' })).toBeOnTheScreen();
});

test('the points switch asks the server to spend points', async () => {
  await renderCart({ quote: buildQuote({ pointsBalance: 1240 }) });

  await pressControl('switch', 'Use my points');

  expect(getLastPreviewInput().usePoints).toBe(true);
});

test('the cart says what the order will earn', async () => {
  await renderCart({ quote: buildQuote({ pointsEarned: 110, cashbackEarned: '2.20' }) });

  expect(screen.getByText('Earn 110 points and EGP 2.20 cashback')).toBeOnTheScreen();
});

test('checkout is blocked with an explanation while offline', async () => {
  await renderCart();

  await setOnline(false);

  expect(screen.getByText('Connect to the internet to place your order.')).toBeOnTheScreen();
  expect(getCheckoutButton()).toBeDisabled();
});

describe('coupon', () => {
  async function applyCode(reply) {
    server.setRoutes({ 'POST /coupons/apply': reply });
    await renderCart();
    await userEvent.type(screen.getByLabelText('Coupon code'), 'ahlan10');
    await pressButton('Apply');
  }

  test('an accepted code is kept in the server’s spelling', async () => {
    await applyCode(buildQuote({ couponCode: 'AHLAN10' }));

    expect(getLastPreviewInput().couponCode).toBe('AHLAN10');
  });

  test.each([
    ['coupon_expired', {}, 'This coupon has expired.'],
    [
      'coupon_below_minimum',
      { missingAmount: '30.00', currency: 'EGP' },
      'Add EGP 30 more to use this coupon.',
    ],
  ])('%s is explained beside the typed code', async (code, details, expectedMessage) => {
    await applyCode(buildRefusal(code, details));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Coupon code')).toHaveDisplayValue('ahlan10');
  });

  test('a code that is no longer usable can be dropped', async () => {
    useCartStore.setState({ couponCode: 'AHLAN10' });
    await renderCart({
      couponProblem: { code: 'coupon_exhausted', message: '', details: {} },
      problems: ['coupon_exhausted'],
    });

    await pressButton('Continue without the coupon');

    expect(getLastPreviewInput().couponCode).toBeNull();
  });
});

describe('slot picker', () => {
  const SLOTS = [
    {
      startsAt: '2027-01-14T21:30:00Z',
      endsAt: '2027-01-14T22:00:00Z',
      localDate: '2027-01-14',
      localHour: 23,
    },
    {
      startsAt: '2027-01-14T22:00:00Z',
      endsAt: '2027-01-14T22:30:00Z',
      localDate: '2027-01-15',
      localHour: 0,
    },
  ];

  async function openPickerOfClosedStore(slots) {
    server.setRoutes({
      'GET /stores/{store_id}': buildStoreDetail({ open: false }),
      'GET /stores/{store_id}/slots': { ...buildPage(slots), timeZone: 'Africa/Cairo', open: false },
    });
    await renderCart({ problems: ['store_closed'] });
    await pressButton('Choose a time');
  }

  test('a slot is chosen by its day and time in the city’s zone', async () => {
    await openPickerOfClosedStore(SLOTS);

    await pressRadio(/Tomorrow/);
    await pressRadio(/^12:00\sAM/);
    await pressButton(/^Confirm · Tomorrow, 12:00\sAM/);

    expect(getLastPreviewInput().scheduledFor).toBe('2027-01-14T22:00:00Z');
  });

  test('a scheduled cart still says that the store is closed now', async () => {
    await openPickerOfClosedStore(SLOTS);
    server.setRoutes({ 'POST /cart/preview': buildPreview() });

    await pressRadio(/^11:30\sPM/);
    await pressButton(/^Confirm/);

    expect(await screen.findByRole('radio', { name: 'Deliver now · Closed right now' })).toBeOnTheScreen();
  });

  test('a store without slots says so', async () => {
    await openPickerOfClosedStore([]);

    expect(await screen.findByText('No times available')).toBeOnTheScreen();
  });
});
