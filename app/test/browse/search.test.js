import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import SearchScreen from '../../src/screens/customer/browse/SearchScreen';
import { useRecentSearchStore } from '../../src/state/recentSearchStore';
import { buildPage } from '../support/inMemoryServer';
import { pressButton, pressRadio } from '../support/interactions';
import { advanceTime, renderScreen, server } from '../support/render';
import { buildStore, FALAFEL } from './fixtures';

const getLastStoreParams = () => server.getLastRequest('GET /stores').params;

async function searchFor(text) {
  await userEvent.type(screen.getByLabelText('Stores and items'), text, { submitEditing: true });
  await advanceTime(300);
}

beforeEach(() =>
  server.setRoutes({
    'GET /stores': ({ params }) => buildPage(params.q ? [] : [buildStore()]),
    'GET /items': buildPage([{ ...FALAFEL, store: buildStore() }]),
  }),
);

test('an item result names its store and opens the item', async () => {
  const { navigationActions } = await renderScreen(SearchScreen);
  await searchFor('falafel');

  await pressButton(/^Falafel plate.*Bayt Al Sham/);

  expect(navigationActions).toMatchObject([
    { name: 'Store', params: { storeId: 'store-sham', itemId: FALAFEL.id } },
  ]);
});

test('typing a word sends one request', async () => {
  await renderScreen(SearchScreen);

  await searchFor('falafel');

  expect(server.listRequests('GET /items').map(({ params }) => params.q)).toEqual(['falafel']);
});

test('matching stores are listed when no item matches', async () => {
  server.setRoutes({ 'GET /stores': buildPage([buildStore()]), 'GET /items': buildPage([]) });
  await renderScreen(SearchScreen);

  await searchFor('bayt');

  expect(await screen.findByRole('heading', { name: 'Stores' })).toBeVisible();
  expect(screen.getByText('Bayt Al Sham')).toBeVisible();
});

test('the filter sheet applies every filter', async () => {
  await renderScreen(SearchScreen);
  await pressButton('Filters');

  for (const name of ['Food', '4.5+', 'Within 3 km', 'Pizza']) await pressRadio(name);
  await pressButton('Show results');

  expect(getLastStoreParams()).toMatchObject({
    category: 'restaurant',
    minRating: 4.5,
    maxKm: 3,
    cuisine: 'pizza',
  });
});

test('a filter chip removes its filter', async () => {
  await renderScreen(SearchScreen, { params: { category: 'pharmacy' } });
  expect(getLastStoreParams().category).toBe('pharmacy');

  await pressButton('Remove filter: Pharmacy');

  expect(getLastStoreParams().category).toBeUndefined();
});

test('choosing a category drops a cuisine that it does not have', async () => {
  await renderScreen(SearchScreen);
  await pressButton('Cuisine');
  await pressRadio('Pizza');

  await pressButton('Category');
  await pressRadio('Pharmacy');

  expect(getLastStoreParams()).not.toHaveProperty('cuisine');
});

test('the next page adds its stores without repeating any', async () => {
  const secondPage = buildPage([buildStore(), buildStore({ id: 'store-koi', nameEn: 'Koi Kitchen' })]);
  server.setRoutes({
    'GET /stores': ({ params }) => (params.cursor ? secondPage : buildPage([buildStore()], 'page-2')),
  });
  await renderScreen(SearchScreen);

  await fireEvent(await screen.findByText('Bayt Al Sham'), 'endReached');

  expect(await screen.findByText('Koi Kitchen')).toBeVisible();
  expect(screen.getAllByText('Bayt Al Sham')).toHaveLength(1);
});

test('stores can be sorted by rating', async () => {
  await renderScreen(SearchScreen);

  await pressButton('Nearest');
  await pressRadio('Top rated');

  expect(getLastStoreParams().sort).toBe('rating');
});

test('a search without results offers to clear its filters', async () => {
  server.setRoutes({ 'GET /items': buildPage([]) });
  await renderScreen(SearchScreen, { params: { category: 'pharmacy' } });

  await searchFor('pizza');

  expect(await screen.findByText('No results for “pizza”')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Clear filters' })).toBeVisible();
});

test('a submitted search can be repeated from the recent searches', async () => {
  await renderScreen(SearchScreen);
  await searchFor('falafel');
  await pressButton('Clear');

  await pressButton('falafel');

  expect(await screen.findByText('Falafel plate')).toBeVisible();
});

test('recent searches keep the newest eight, each once', () => {
  [...'abcdefghi', 'C', ''].forEach((text) => useRecentSearchStore.getState().addSearch(text));

  expect(useRecentSearchStore.getState().searches).toEqual([...'Cihgfedb']);
});
