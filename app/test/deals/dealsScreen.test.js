import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import DealsScreen from '../../src/screens/customer/deals/DealsScreen';
import FlashSalesScreen from '../../src/screens/customer/deals/FlashSalesScreen';
import { buildUser } from '../support/fixtures';
import { buildPage } from '../support/inMemoryServer';
import { pressButton } from '../support/interactions';
import { advanceTime, renderScreen, server, setOnline } from '../support/render';
import { buildCoupon, buildFlashSale, buildWallet, STORE } from './fixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function serveDeals({ coupons = [], sales = [] } = {}) {
  server.setRoutes({
    'GET /deals/coupons': buildPage(coupons),
    'GET /deals/flash-sales': buildPage(sales),
    'GET /wallet': buildWallet(),
  });
}

test('pressing a code copies it', async () => {
  serveDeals({ coupons: [buildCoupon()] });
  await renderScreen(DealsScreen);

  await pressButton('Copy code AHLAN10');

  expect(setStringAsync).toHaveBeenCalledWith('AHLAN10');
});

test('a coupon states its conditions', async () => {
  serveDeals({ coupons: [buildCoupon({ minSubtotal: '200.00', maxDiscount: '80.00', perUserUses: 1 })] });
  await renderScreen(DealsScreen);

  expect(await screen.findByText('Minimum EGP 200 · Up to EGP 80 · One use')).toBeOnTheScreen();
});

test('a promotion leads to its store', async () => {
  serveDeals({ coupons: [buildCoupon({ code: null, store: STORE })] });
  const { navigationActions } = await renderScreen(DealsScreen);

  await pressButton('Go to store · Bayt Al Sham');

  expect(navigationActions).toMatchObject([{ name: 'Store', params: { storeId: STORE.id } }]);
});

test('a missing Arabic title falls back to English', async () => {
  serveDeals({ coupons: [buildCoupon({ titleAr: '' })] });
  await renderScreen(DealsScreen, { language: 'ar' });

  expect(await screen.findByText('Welcome gift')).toBeOnTheScreen();
});

test('the flash sale strip counts down', async () => {
  serveDeals({ sales: [buildFlashSale({ endsAt: '2027-01-14T11:42:09Z' })] });
  await renderScreen(DealsScreen);
  await screen.findByLabelText('Ends in 01:42:09');

  await advanceTime(2000);

  expect(screen.getByLabelText('Ends in 01:42:07')).toBeOnTheScreen();
});

test('a flash sale disappears when it ends, even offline', async () => {
  serveDeals({ sales: [buildFlashSale()] });
  await renderScreen(FlashSalesScreen);
  await screen.findByText('11 left');
  await setOnline(false);

  await advanceTime(31_000);

  expect(screen.getByText('No flash sales right now')).toBeOnTheScreen();
});

test('a flash sale opens its item', async () => {
  serveDeals({ sales: [buildFlashSale()] });
  const { navigationActions } = await renderScreen(FlashSalesScreen);

  await pressButton(/Falafel plate/);

  expect(navigationActions).toMatchObject([
    { name: 'Store', params: { storeId: STORE.id, itemId: 'item-1' } },
  ]);
});

test('the points balance opens the wallet', async () => {
  serveDeals();
  const { navigationActions } = await renderScreen(DealsScreen, { user: buildUser() });

  await pressButton('1,240 points');

  expect(navigationActions).toMatchObject([{ name: 'Wallet' }]);
});
