import { screen } from '@testing-library/react-native';

import ItemEditorScreen from '../../src/screens/store/catalog/ItemEditorScreen';
import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { adapters, server } from '../support/render';
import { ITEM, PICKED_FILE, renderOperatorScreen, SAVORY, STORE, SWEET } from './fixtures';

const UPDATE_ROUTE = 'PUT /my-store/items/{item_id}';
const SMALL = { id: 'option-small', nameEn: 'Small', nameAr: '', price: '0.00' };
const LARGE = { id: 'option-large', nameEn: 'Large', nameAr: '', price: '30.00' };
const SIZE_GROUP = { id: 'group-size', nameEn: 'Size', nameAr: '', min: 2, max: 2, options: [SMALL, LARGE] };

beforeEach(() => {
  server.setRoutes({
    'GET /my-store': STORE,
    'GET /my-store/sections': buildPage([SAVORY, SWEET]),
    'POST /my-store/items': ITEM,
    [UPDATE_ROUTE]: ITEM,
  });
  adapters.filePicker.pickPhoto.mockResolvedValue(PICKED_FILE);
});

test('a new item is saved in the section that was open', async () => {
  await renderOperatorScreen(ItemEditorScreen, { sectionId: SWEET.id });
  await enterText('Name in English', 'Honey feteer');
  await enterText('Price', '٧٠٫٥');

  await pressButton('Save item');

  expect(server.listRequestBodies('POST /my-store/items')).toMatchObject([
    { nameEn: 'Honey feteer', price: '70.5', sectionId: SWEET.id },
  ]);
});

test('an item needs a name and a price', async () => {
  await renderOperatorScreen(ItemEditorScreen, {});

  await pressButton('Save item');

  expect(await screen.findAllByText('Fill in this field')).toHaveLength(2);
});

test('an Arabic name resolves the error of the empty English one', async () => {
  await renderOperatorScreen(ItemEditorScreen, {});
  await enterText('Price', '70');
  await pressButton('Save item');
  await screen.findByText('Fill in this field');

  await enterText('Name in Arabic', 'فطيرة عسل');

  expect(screen.queryByText('Fill in this field')).toBeNull();
});

test('a refused item code keeps the typed text', async () => {
  server.setRoutes({ [UPDATE_ROUTE]: buildRefusal('sku_taken') });
  await renderOperatorScreen(ItemEditorScreen, { item: ITEM });
  await enterText('Item code (optional)', 'A1');

  await pressButton('Save item');

  expect(await screen.findAllByText('Another item already has this code.')).toHaveLength(2);
  expect(screen.getByLabelText('Item code (optional)')).toHaveDisplayValue('A1');
});

test('an uploaded photo is saved with the item', async () => {
  server.setRoutes({ 'POST /photos': { id: 'photo-1', url: '/photos/photo-1' } });
  await renderOperatorScreen(ItemEditorScreen, { item: ITEM });
  await pressButton('Add photo');

  await pressButton('Save item');

  expect(server.listRequestBodies(UPDATE_ROUTE)).toMatchObject([{ photoId: 'photo-1' }]);
});

test('saving waits while a photo shows its progress', async () => {
  server.setRoutes({ 'POST /photos': () => new Promise(() => {}) });
  await renderOperatorScreen(ItemEditorScreen, { item: ITEM });

  await pressButton('Add photo');

  expect(await screen.findByRole('progressbar', { name: 'Uploading photo…' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save item' })).toBeDisabled();
});

test('a photo over the limit is refused before it is sent', async () => {
  adapters.filePicker.pickPhoto.mockResolvedValue({ ...PICKED_FILE, size: 16 * 1024 * 1024 });
  await renderOperatorScreen(ItemEditorScreen, { item: ITEM });

  await pressButton('Add photo');

  expect(await screen.findByText(/Choose a photo under 15 MB/)).toBeOnTheScreen();
});

test('removing a choice leaves a valid group with the same ids', async () => {
  await renderOperatorScreen(ItemEditorScreen, { item: { ...ITEM, addonGroups: [SIZE_GROUP] } });
  await pressButton(/^Size/);

  await pressButton('Remove choice 1');
  await pressButton('Use these choices');
  await pressButton('Save item');

  expect(server.listRequestBodies(UPDATE_ROUTE)[0].addonGroups).toEqual([
    { ...SIZE_GROUP, min: 1, max: 1, options: [LARGE] },
  ]);
});

test('switching off Required makes a group optional', async () => {
  await renderOperatorScreen(ItemEditorScreen, { item: { ...ITEM, addonGroups: [SIZE_GROUP] } });
  await pressButton(/^Size/);

  await pressControl('switch', 'Required');
  await pressButton('Use these choices');
  await pressButton('Save item');

  expect(server.listRequestBodies(UPDATE_ROUTE)[0].addonGroups).toMatchObject([{ min: 0, max: 2 }]);
});

test('an item is deleted after a confirmation', async () => {
  server.setRoutes({ 'DELETE /my-store/items/{item_id}': null });
  await renderOperatorScreen(ItemEditorScreen, { item: ITEM });

  await pressButton('Delete item');
  await pressButton('Delete');

  expect(await screen.findByText('Item deleted')).toBeOnTheScreen();
});
