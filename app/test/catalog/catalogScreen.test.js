import { screen, userEvent } from '@testing-library/react-native';

import CatalogScreen from '../../src/screens/store/catalog/CatalogScreen';
import SectionsScreen from '../../src/screens/store/catalog/SectionsScreen';
import { buildPage, NETWORK_ERROR } from '../support/inMemoryServer';
import { adapters, advanceTime, server } from '../support/render';
import {
  ITEM,
  listRequestBodies,
  pressControl,
  renderOperatorScreen,
  SAVORY,
  STORE,
  SWEET,
} from './fixtures';

const STOCK_ROUTE = 'PUT /my-store/items/{item_id}/stock';
const STOCK_SWITCH = 'Cheese feteer in stock';

const getLastItemQuery = () => server.listRequests('GET /my-store/items').at(-1).params;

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

    await pressControl(STOCK_SWITCH, 'switch');

    expect(screen.getByRole('switch', { name: STOCK_SWITCH })).not.toBeChecked();
    expect(listRequestBodies(STOCK_ROUTE)).toEqual([{ inStock: false }]);
  });

  test('the stock switch reverts when the request fails', async () => {
    server.setRoutes({ [STOCK_ROUTE]: NETWORK_ERROR });
    await renderOperatorScreen(CatalogScreen);

    await pressControl(STOCK_SWITCH, 'switch');

    expect(await screen.findByText(/We can’t reach Ataba/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: STOCK_SWITCH })).toBeChecked();
  });

  test('a section chip filters the list', async () => {
    await renderOperatorScreen(CatalogScreen);

    await pressControl('Sweet', 'radio');

    expect(getLastItemQuery().sectionId).toBe(SWEET.id);
  });

  test('a search covers every section', async () => {
    await renderOperatorScreen(CatalogScreen);
    await pressControl('Sweet', 'radio');

    await userEvent.paste(screen.getByLabelText('Search your items'), 'cheese');
    await advanceTime(500);

    expect(getLastItemQuery()).toEqual({ q: 'cheese', limit: 50, cursor: null });
  });

  test('an empty catalog offers an import', async () => {
    server.setRoutes({ 'GET /my-store/items': buildPage([]) });
    const { navigationActions } = await renderOperatorScreen(CatalogScreen);

    await pressControl('Import from a file');

    expect(navigationActions).toMatchObject([{ name: 'CatalogImport' }]);
  });

  test('an export opens the share sheet', async () => {
    server.setRoutes({ 'GET /my-store/catalog': 'Name,Price' });
    await renderOperatorScreen(CatalogScreen);

    await pressControl('Manage catalog');
    await pressControl(/Export as CSV/);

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

    await pressControl('Move Sweet up');

    expect(listRequestBodies('PUT /my-store/section-order')).toEqual([{ sectionIds: [SWEET.id, SAVORY.id] }]);
  });

  test('an Arabic name alone is enough', async () => {
    server.setRoutes({ 'POST /my-store/sections': SWEET });
    await pressControl('New section');
    await userEvent.paste(screen.getByLabelText('Name in Arabic'), 'مشروبات');

    await pressControl('Save section');

    expect(listRequestBodies('POST /my-store/sections')).toEqual([{ nameEn: '', nameAr: 'مشروبات' }]);
  });

  test('a section with items explains why it cannot be deleted', async () => {
    await pressControl('Savory · 1 item');

    expect(screen.getByText(/first move or delete its items/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete section' })).toBeNull();
  });
});
