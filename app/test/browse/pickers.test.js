import { screen, userEvent } from '@testing-library/react-native';

import ItemPickerSheet from '../../src/components/browse/ItemPickerSheet';
import StorePickerSheet from '../../src/components/browse/StorePickerSheet';
import { buildPage } from '../support/inMemoryServer';
import { pressButton } from '../support/interactions';
import { renderScreen, server } from '../support/render';
import { buildItem, buildStore } from './fixtures';

test('the store picker returns a store that was searched for', async () => {
  const onSelect = jest.fn();
  server.setRoutes({ 'GET /stores': ({ params }) => buildPage(params.q === 'bayt' ? [buildStore()] : []) });
  await renderScreen(() => (
    <StorePickerSheet cityId="city-cairo" title="Store" onSelect={onSelect} onClose={jest.fn()} />
  ));

  await userEvent.type(screen.getByLabelText('Search'), 'bayt');
  await pressButton(/^Bayt Al Sham/);

  expect(onSelect).toHaveBeenCalledWith(buildStore());
});

test('the item picker does not offer a sold-out item', async () => {
  server.setRoutes({ 'GET /stores/{store_id}/items': buildPage([buildItem({ inStock: false })]) });

  await renderScreen(() => (
    <ItemPickerSheet storeId="store-sham" title="Item" onSelect={jest.fn()} onClose={jest.fn()} />
  ));

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Falafel plate/ })).toBeNull();
});
