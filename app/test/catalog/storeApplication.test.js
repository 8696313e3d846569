import { screen } from '@testing-library/react-native';

import englishTexts from '../../src/locales/en/partners.json';
import StoreApplicationScreen from '../../src/screens/store/profile/StoreApplicationScreen';
import { CAIRO } from '../support/fixtures';
import { buildPage } from '../support/inMemoryServer';
import { enterText, pressButton, pressRadio } from '../support/interactions';
import { server } from '../support/render';
import { renderOperatorScreen, STORE } from './fixtures';

const APPLICATION_ROUTE = 'PUT /my-store/application';

const renderApplication = (approvalStatus) =>
  renderOperatorScreen(StoreApplicationScreen, {}, { approvalStatus });

beforeEach(() => server.setRoutes({ [APPLICATION_ROUTE]: STORE }));

test('an application sends its type, names and pin', async () => {
  await renderApplication(null);
  await pressRadio('Grocery');
  await enterText('Name in English', 'Corner Market');
  await enterText('Name in Arabic', 'ماركت الناصية');
  await enterText('Street address', '9 Tahrir St');
  await pressButton(/^Store location/);
  await pressButton('Confirm location');

  await pressButton('Send application');

  expect(server.listRequestBodies(APPLICATION_ROUTE)).toMatchObject([
    { type: 'grocery', nameEn: 'Corner Market', ...CAIRO.center },
  ]);
});

test('an application needs a pin', async () => {
  await renderApplication(null);

  await pressButton('Send application');

  expect(await screen.findByText('Set the pin on your store’s door')).toBeOnTheScreen();
});

test('a declined application opens filled in, with the reason', async () => {
  server.setRoutes({ 'GET /my-store': { ...STORE, status: 'declined', statusReason: 'Wrong pin' } });

  await renderApplication('declined');

  expect(await screen.findByText('What to fix: Wrong pin')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name in English')).toHaveDisplayValue(STORE.nameEn);
});

test('without an active city there is nothing to apply to', async () => {
  server.setRoutes({ 'GET /cities': buildPage([]) });

  await renderApplication(null);

  expect(await screen.findByText('No city is open yet')).toBeOnTheScreen();
});

test('a preset reason for the decline is translated', async () => {
  server.setRoutes({ 'GET /my-store': { ...STORE, status: 'declined', statusReason: 'no_openings' } });

  await renderApplication('declined');

  expect(await screen.findByText(`What to fix: ${englishTexts.reasons.no_openings}`)).toBeOnTheScreen();
});
