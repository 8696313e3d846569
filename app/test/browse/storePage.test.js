import { screen, userEvent } from '@testing-library/react-native';

import MenuSearchScreen from '../../src/screens/customer/browse/MenuSearchScreen';
import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { pressButton, pressRadio } from '../support/interactions';
import { advanceTime, renderScreen, server } from '../support/render';
import { buildItem, buildStoreDetail, FALAFEL, SHAWARMA } from './fixtures';
import { renderStoreScreen, scrollList } from './support';

const ITEMS_ROUTE = 'GET /stores/{store_id}/items';
const GROCERY = buildStoreDetail({ type: 'grocery', itemCount: 2377 });
const SALE_ITEM = buildItem({
  flashSale: { salePrice: '35.00', endsAt: '2027-01-14T10:00:30Z', remainingCount: 11 },
});

test('the section bar follows the scroll', async () => {
  await renderStoreScreen();
  expect(screen.getByRole('radio', { name: 'Wraps' })).toBeChecked();

  await scrollList(400);

  expect(screen.getByRole('radio', { name: 'Plates' })).toBeChecked();
});

test('a menu starts with its popular items', async () => {
  await renderStoreScreen({ store: buildStoreDetail({ popularItemIds: [FALAFEL.id] }) });

  const rowTitles = screen
    .getAllByText(/^(Falafel plate|Chicken shawarma)$/)
    .map(({ props }) => props.children);

  expect(screen.getByRole('radio', { name: 'Popular' })).toBeChecked();
  expect(rowTitles).toEqual(['Falafel plate', 'Chicken shawarma', 'Falafel plate']);
});

test.each([
  ['there are none', []],
  ['they are sold out', [FALAFEL.id]],
  ['they are archived', ['item-archived']],
])('a menu omits the popular items if %s', async (_, popularItemIds) => {
  await renderStoreScreen({
    store: buildStoreDetail({ popularItemIds }),
    items: [SHAWARMA, { ...FALAFEL, inStock: false }],
  });

  expect(screen.getByRole('radio', { name: 'Wraps' })).toBeChecked();
  expect(screen.queryByText('Popular')).toBeNull();
});

test('quick add and the stepper update the cart bar', async () => {
  await renderStoreScreen();

  await pressButton('Add Falafel plate');
  await pressButton('One more Falafel plate');

  expect(screen.getByRole('button', { name: '2 · View cart · EGP 140' })).toBeOnTheScreen();
});

test('quick add opens the sheet of an item with add-ons', async () => {
  await renderStoreScreen();

  await pressButton('Add Chicken shawarma');

  expect(screen.getByRole('radio', { name: 'Regular' })).toBeOnTheScreen();
});

test('a sale price is shown beside the regular price', async () => {
  await renderStoreScreen({ items: [SALE_ITEM] });

  expect(await screen.findByText('EGP 35')).toBeVisible();
  expect(screen.getByLabelText('Usually EGP 70')).toBeVisible();
});

test('a sale price disappears when the sale ends', async () => {
  await renderStoreScreen({ items: [SALE_ITEM] });
  await screen.findByText('EGP 35');
  server.setRoutes({ [ITEMS_ROUTE]: buildPage([FALAFEL]) });

  await advanceTime(31_000);

  expect(screen.queryByText('EGP 35')).toBeNull();
});

test('a store that is out of range shows no delivery time', async () => {
  await renderStoreScreen({ store: buildStoreDetail({ deliversToPoint: false, etaMinutes: 4870 }) });

  expect(screen.getByText(/doesn’t deliver to your current location/)).toBeVisible();
  expect(screen.queryByText(/4870/)).toBeNull();
});

test('the information sheet lists the opening hours', async () => {
  await renderStoreScreen({ store: { ...GROCERY, hours: [{ day: 4, open: '15:00', close: '03:00' }] } });

  await pressButton('Hours and information');

  expect(screen.getByText(/^3:00 PM.*3:00 AM$/)).toBeOnTheScreen();
});

test('the review count opens the reviews', async () => {
  const { navigationActions } = await renderStoreScreen();

  await pressButton(/1,204 reviews/);

  expect(navigationActions).toMatchObject([{ name: 'StoreReviews', params: { storeId: 'store-sham' } }]);
});

test('a suspended store is reported as unavailable', async () => {
  await renderStoreScreen({ store: buildRefusal('not_found', {}, 404) });

  expect(await screen.findByText('This store isn’t available')).toBeVisible();
});

test('a grocery loads the chosen section', async () => {
  await renderStoreScreen({ store: GROCERY });

  await pressRadio('Plates');

  expect(server.listRequests(ITEMS_ROUTE).map(({ params }) => params.sectionId)).toEqual([
    undefined,
    'section-plates',
  ]);
});

test('a grocery search covers every section', async () => {
  await renderStoreScreen({ store: GROCERY });
  await pressRadio('Plates');

  await userEvent.type(screen.getByLabelText('Search 2,377 items'), 'milk');
  await advanceTime(300);

  expect(server.getLastRequest(ITEMS_ROUTE).params).toEqual({ q: 'milk', limit: 30, cursor: null });
});

test('a menu search lists only the matching dishes', async () => {
  server.setRoutes({
    'GET /stores/{store_id}': buildStoreDetail(),
    [ITEMS_ROUTE]: ({ params }) => buildPage(params.q === 'fal' ? [FALAFEL] : [SHAWARMA, FALAFEL]),
  });
  await renderScreen(MenuSearchScreen, { params: { storeId: 'store-sham' } });

  await userEvent.type(screen.getByLabelText('Search the menu'), 'fal');
  await advanceTime(300);

  expect(await screen.findByText('Falafel plate')).toBeVisible();
  expect(screen.queryByText('Chicken shawarma')).toBeNull();
});
