import { screen, userEvent } from '@testing-library/react-native';

import StoreScreen from '../../src/screens/customer/browse/StoreScreen';
import { buildPage } from '../support/inMemoryServer';
import { renderScreen, server } from '../support/render';
import { buildStoreDetail, FALAFEL, SHAWARMA } from './fixtures';

/** Scrolls the screen's virtualized list to `offset`. */
export function scrollList(offset) {
  const [list] = screen.container.queryAll(({ props }) => Boolean(props.renderItem));
  const viewport = { width: 390, height: 800 };
  return userEvent.scrollTo(list, {
    y: offset,
    layoutMeasurement: viewport,
    contentSize: { ...viewport, height: 5000 },
  });
}

export function renderStoreScreen({
  store = buildStoreDetail(),
  items = [SHAWARMA, FALAFEL],
  itemId,
  routes,
  ...options
} = {}) {
  server.setRoutes({
    'GET /stores/{store_id}': store,
    'GET /stores/{store_id}/items': buildPage(items),
    ...routes,
  });
  return renderScreen(StoreScreen, { params: { storeId: 'store-sham', itemId }, ...options });
}
