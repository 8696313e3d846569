import { screen, within } from '@testing-library/react-native';

import { useCartStore } from '../../src/state/cartStore';
import { buildCartLine } from '../../src/utils/cart';
import { buildRefusal } from '../support/inMemoryServer';
import { enterText, pressButton, pressControl, pressRadio } from '../support/interactions';
import { buildAddonGroup, buildItem, buildStore, SHAWARMA } from './fixtures';
import { renderStoreScreen } from './support';

const ITEM_ROUTE = 'GET /stores/{store_id}/items/{item_id}';

const getCartLines = () => useCartStore.getState().lines;

async function openItem(item) {
  await renderStoreScreen({ items: [item] });
  await pressButton(new RegExp(`^${item.nameEn}`));
}

function fillCartFromAnotherStore() {
  const line = buildCartLine({ item: buildItem({ id: 'item-sushi' }) });
  useCartStore.getState().addLine(buildStore({ id: 'store-koi', nameEn: 'Koi Kitchen' }), line);
}

test('a missing required choice blocks adding and marks its group', async () => {
  await openItem(SHAWARMA);

  await pressButton(/^Add to cart/);

  expect(within(screen.getByLabelText('Size')).getByText('Choose one to continue')).toBeOnTheScreen();
  expect(getCartLines()).toEqual([]);
});

test('add-ons, note and quantity reach the cart', async () => {
  await openItem(SHAWARMA);

  await pressRadio(/^Large/);
  await pressControl('checkbox', /^Garlic/);
  await enterText('Note for the store', 'No onions');
  await pressButton('One more Chicken shawarma');
  await pressButton('Add to cart · EGP 246');

  expect(getCartLines()).toMatchObject([{ addons: ['Large', 'Garlic'], note: 'No onions', qty: 2 }]);
});

test('a single choice replaces the previous one', async () => {
  await openItem(SHAWARMA);

  await pressRadio(/^Large/);
  await pressRadio('Regular');

  expect(screen.getByRole('radio', { name: /^Large/ })).not.toBeChecked();
});

test('a full group disables its other options', async () => {
  await openItem(SHAWARMA);

  await pressControl('checkbox', /^Garlic/);
  await pressControl('checkbox', /^Mozzarella/);

  expect(screen.getByRole('checkbox', { name: 'Pickles' })).toBeDisabled();
});

test('two choices do not satisfy a minimum of three', async () => {
  await openItem(
    buildItem({
      addonGroups: [buildAddonGroup('Dips', 3, 3, { Hummus: '0.00', Tahini: '0.00', Labneh: '0.00' })],
    }),
  );
  await pressControl('checkbox', 'Hummus');
  await pressControl('checkbox', 'Tahini');

  await pressButton(/^Add to cart/);

  expect(screen.getByText('Choose 3 to continue')).toBeOnTheScreen();
});

test('a sold-out item cannot be added', async () => {
  await openItem(buildItem({ inStock: false }));

  expect(screen.getByRole('button', { name: 'Sold out' })).toBeDisabled();
});

test.each([
  ['Replace cart', 'item-falafel'],
  ['Keep my cart', 'item-sushi'],
])('"%s" leaves only %s in a cart that held another store', async (answer, expectedItemId) => {
  fillCartFromAnotherStore();
  await openItem(buildItem());
  await pressButton(/^Add to cart/);

  await pressButton(answer);

  expect(getCartLines()).toMatchObject([{ itemId: expectedItemId }]);
});

test('a linked item opens even if it is not on the first page', async () => {
  await renderStoreScreen({ items: [], itemId: SHAWARMA.id, routes: { [ITEM_ROUTE]: SHAWARMA } });

  expect(await screen.findByRole('button', { name: 'Add to cart · EGP 95' })).toBeOnTheScreen();
});

test('a linked item that was removed is reported', async () => {
  await renderStoreScreen({
    itemId: 'item-removed',
    routes: { [ITEM_ROUTE]: buildRefusal('not_found', {}, 404) },
  });

  expect(await screen.findByText('That item is no longer sold here.')).toBeOnTheScreen();
});
