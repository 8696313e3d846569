import { screen, userEvent } from '@testing-library/react-native';

import Screen from '../../src/components/layout/Screen';
import QueryList from '../../src/components/states/QueryList';
import Text from '../../src/components/ui/Text';
import { useCities } from '../../src/hooks/addresses/useCities';
import { CAIRO } from '../support/fixtures';
import { buildPage, NETWORK_ERROR } from '../support/inMemoryServer';
import { renderScreen, server, setOnline } from '../support/render';

function CityListScreen() {
  return (
    <Screen title="Cities">
      <QueryList
        query={useCities()}
        emptyState={<Text>No cities</Text>}
        renderItem={({ item }) => <Text>{item.nameEn}</Text>}
      />
    </Screen>
  );
}

test('an empty list shows its empty state', async () => {
  server.setRoutes({ 'GET /cities': buildPage([]) });

  await renderScreen(CityListScreen);

  expect(await screen.findByText('No cities')).toBeVisible();
});

test('a failed list loads after a retry', async () => {
  server.setRoutes({ 'GET /cities': NETWORK_ERROR });
  await renderScreen(CityListScreen);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.setRoutes({ 'GET /cities': buildPage([CAIRO]) });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Cairo')).toBeVisible();
});

test('loaded content stays under the offline banner', async () => {
  await renderScreen(CityListScreen);

  await setOnline(false);

  expect(screen.getByText('You’re offline. Showing what we saved.')).toBeVisible();
  expect(screen.getByText('Cairo')).toBeVisible();
});
