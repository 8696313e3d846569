import { screen } from '@testing-library/react-native';

import CatalogScreen from '../../src/screens/store/catalog/CatalogScreen';
import SectionsScreen from '../../src/screens/store/catalog/SectionsScreen';
import { buildPage, NETWORK_ERROR } from '../support/inMemoryServer';
import { enterText, pressButton, pressControl, pressRadio } from '../support/interactions';
import { adapters, advanceTime, server } from '../support/render';
import { ITEM, renderOperatorScreen, SAVORY, STORE, SWEET } from './fixtures';

const STOCK_ROUTE = 'PUT /my-store/items/{item_id}/stock';
const STOCK_SWITCH = 'Cheese feteer in stock';

const getLastItemQuery = () => server.getLastRequest('GET /my-store/items').params;

beforeEach(() => {
  server.setRoutes({
    'GET /my-store': STORE,
    'GET /my-store/sections': buildPage([SAVORY, SWEET]),
    'GET /my-store/items': buildPage([ITEM]),
  });
});

describe('catalog', () => {
  test('the stock switch responds before the server does', async () => {
    server.setRoutes({ [STOCK_ROUTE]: () => new Promise(() => {}) });
    await renderOperatorScreen(CatalogScreen);

    await pressControl('switch', STOCK_SWITCH);

    expect(screen.getByRole('switch', { name: STOCK_SWITCH })).not.toBeChecked();
    expect(server.listRequestBodies(STOCK_ROUTE)).toEqual([{ inStock: false }]);
  });

  test('the stock switch reverts when the request fails', async () => {
    server.setRoutes({ [STOCK_ROUTE]: NETWORK_ERROR });
    await renderOperatorScreen(CatalogScreen);

    await pressControl('switch', STOCK_SWITCH);

    expect(await screen.findByText(/We can’t reach Ataba/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: STOCK_SWITCH })).toBeChecked();
  });

  test('a section chip filters the list', async () => {
    await renderOperatorScreen(CatalogScreen);

    await pressRadio('Sweet');

    expect(getLastItemQuery().sectionId).toBe(SWEET.id);
  });

  test('a search covers every section', async () => {
    await renderOperatorScreen(CatalogScreen);
    await pressRadio('Sweet');

    await enterText('Search your items', 'cheese');
    await advanceTime(500);

    expect(getLastItemQuery()).toEqual({ q: 'cheese', limit: 50, cursor: null });
  });

  test('an empty catalog offers an import', async () => {
    server.setRoutes({ 'GET /my-store/items': buildPage([]) });
    const { navigationActions } = await renderOperatorScreen(CatalogScreen);

    await pressButton('Import from a file');

    expect(navigationActions).toMatchObject([{ name: 'CatalogImport' }]);
  });

  test('an export opens the share sheet', async () => {
    server.setRoutes({ 'GET /my-store/catalog': 'Name,Price' });
    await renderOperatorScreen(CatalogScreen);

    await pressButton('Manage catalog');
    await pressButton(/Export as CSV/);

    expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'catalog.csv',
      mimeType: 'text/csv',
      content: 'Name,Price',
    });
  });
});

describe('sections', () => {
  beforeEach(() => renderOperatorScreen(SectionsScreen));

  test('moving a section saves the new order', async () => {
    server.setRoutes({ 'PUT /my-store/section-order': null });

    await pressButton('Move Sweet up');

    expect(server.listRequestBodies('PUT /my-store/section-order')).toEqual([
      { sectionIds: [SWEET.id, SAVORY.id] },
    ]);
  });

  test('an Arabic name alone is enough', async () => {
    server.setRoutes({ 'POST /my-store/sections': SWEET });
    await pressButton('New section');
    await enterText('Name in Arabic', 'مشروبات');

    await pressButton('Save section');

    expect(server.listRequestBodies('POST /my-store/sections')).toEqual([{ nameEn: '', nameAr: 'مشروبات' }]);
  });

  test('a section with items explains why it cannot be deleted', async () => {
    await pressButton('Savory · 1 item');

    expect(screen.getByText(/first move or delete its items/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete section' })).toBeNull();
  });
});
