import { screen } from '@testing-library/react-native';

import FavoritesScreen from '../../src/screens/customer/browse/FavoritesScreen';
import { buildUser } from '../support/fixtures';
import { buildPage, NETWORK_ERROR } from '../support/inMemoryServer';
import { pressButton } from '../support/interactions';
import { renderScreen, server, setOnline } from '../support/render';
import { buildStore } from './fixtures';
import { renderStoreScreen } from './support';

const ADD_LABEL = 'Add Bayt Al Sham to favorites';
const REMOVE_LABEL = 'Remove Bayt Al Sham from favorites';
const user = buildUser();

function serveFavorites(initialStores) {
  let stores = initialStores;
  server.setRoutes({
    'GET /favorites': () => buildPage(stores),
    'PUT /favorites/{store_id}': () => {
      stores = [buildStore()];
    },
    'DELETE /favorites/{store_id}': () => {
      stores = [];
    },
  });
}

test('the heart fills before the server answers', async () => {
  serveFavorites([]);
  await renderStoreScreen({ user, routes: { 'PUT /favorites/{store_id}': () => new Promise(() => {}) } });

  await pressButton(ADD_LABEL);

  expect(await screen.findByRole('button', { name: REMOVE_LABEL })).toBeVisible();
});

test('the heart empties again when saving fails offline', async () => {
  serveFavorites([]);
  await renderStoreScreen({ user, routes: { 'PUT /favorites/{store_id}': NETWORK_ERROR } });
  await setOnline(false);

  await pressButton(ADD_LABEL);

  expect(server.listRequests('PUT /favorites/{store_id}')).toHaveLength(1);
  expect(await screen.findByRole('button', { name: ADD_LABEL })).toBeVisible();
});

test('the heart asks a guest to sign in', async () => {
  const { navigationActions } = await renderStoreScreen();

  await pressButton(ADD_LABEL);

  expect(navigationActions).toMatchObject([{ name: 'SignIn' }]);
});

test('removing the last favorite shows the empty state', async () => {
  serveFavorites([buildStore()]);
  await renderScreen(FavoritesScreen, { user });

  await pressButton(REMOVE_LABEL);

  expect(await screen.findByText('Tap the heart on a store to save it.')).toBeVisible();
});

test('a removal can be undone', async () => {
  serveFavorites([buildStore()]);
  await renderScreen(FavoritesScreen, { user });
  await pressButton(REMOVE_LABEL);

  await pressButton('Undo');

  expect(await screen.findByText('Bayt Al Sham')).toBeVisible();
  expect(server.listRequests('PUT /favorites/{store_id}')).toHaveLength(1);
});

test('the list asks a guest to sign in', async () => {
  await renderScreen(FavoritesScreen);

  expect(screen.getByText('Sign in to continue')).toBeVisible();
});
