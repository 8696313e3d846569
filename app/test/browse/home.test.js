import { screen } from '@testing-library/react-native';

import HomeScreen from '../../src/screens/customer/browse/HomeScreen';
import RecommendedScreen from '../../src/screens/customer/browse/RecommendedScreen';
import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { pressButton } from '../support/interactions';
import { renderScreen, server } from '../support/render';
import { buildStore } from './fixtures';

const ROUTES = {
  'GET /stores': buildPage([buildStore()]),
  'GET /recommendations': buildPage([
    buildStore({
      id: 'store-koi',
      nameEn: 'Koi Kitchen',
      nameAr: 'مطبخ كوي',
      reason: 'ordered_before',
      orderCount: 3,
      preferredCuisine: null,
    }),
  ]),
  'GET /deals/flash-sales': buildPage([]),
};

beforeEach(() => server.setRoutes(ROUTES));

test('a nearby store opens its page', async () => {
  const { navigationActions } = await renderScreen(HomeScreen);

  await pressButton(/^Bayt Al Sham/);

  expect(navigationActions).toMatchObject([{ name: 'Store', params: { storeId: 'store-sham' } }]);
});

test('every request starts before any has been answered', async () => {
  const routes = Object.keys(ROUTES);
  server.setRoutes(Object.fromEntries(routes.map((route) => [route, () => new Promise(() => {})])));

  await renderScreen(HomeScreen);

  expect(routes.map((route) => server.listRequests(route).length)).toEqual([1, 1, 1]);
});

test('a category starts a search with that filter', async () => {
  const { navigationActions } = await renderScreen(HomeScreen);

  await pressButton('Pharmacy');

  expect(navigationActions).toMatchObject([{ name: 'Search', params: { category: 'pharmacy' } }]);
});

test('a recommendation gives its reason in Arabic', async () => {
  await renderScreen(HomeScreen, { language: 'ar' });

  expect(await screen.findByText('طلبت منه 3 مرات')).toBeVisible();
});

test('failed recommendations leave the nearby stores', async () => {
  server.setRoutes({ 'GET /recommendations': buildRefusal('rate_limited', {}, 429) });

  await renderScreen(HomeScreen);

  expect(await screen.findByText('Bayt Al Sham')).toBeVisible();
  expect(screen.queryByText('Recommended')).toBeNull();
});

test('an address without stores shows the empty state', async () => {
  server.setRoutes({ 'GET /stores': buildPage([]), 'GET /recommendations': buildPage([]) });

  await renderScreen(HomeScreen);

  expect(await screen.findByText('No stores open near this address yet.')).toBeVisible();
});

test('the full list of recommendations gives each reason', async () => {
  await renderScreen(RecommendedScreen);

  expect(await screen.findByText('You ordered here 3 times')).toBeVisible();
});
