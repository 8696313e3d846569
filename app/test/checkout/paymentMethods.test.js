import { screen } from '@testing-library/react-native';

import PaymentMethodsScreen from '../../src/screens/customer/checkout/PaymentMethodsScreen';
import { buildUser } from '../support/fixtures';
import { buildPage } from '../support/inMemoryServer';
import { pressButton } from '../support/interactions';
import { adapters, renderScreen, server } from '../support/render';
import { CARD } from './fixtures';

const SETUP = { url: 'https://gateway.example.org/setup', setupToken: 'setup-token' };

function renderMethods(initialMethods) {
  let methods = initialMethods;
  server.setRoutes({
    'GET /payment-methods': () => buildPage(methods),
    'POST /payment-setups': SETUP,
    'POST /payment-methods': () => {
      methods = [CARD];
      return CARD;
    },
    'DELETE /payment-methods/{payment_method_id}': () => {
      methods = [];
    },
  });
  return renderScreen(PaymentMethodsScreen, { user: buildUser() });
}

test('a card entered on the gateway’s page is listed', async () => {
  await renderMethods([]);

  await pressButton('Add a card');

  expect(adapters.browser.openSession).toHaveBeenCalledWith(SETUP.url);
  expect(await screen.findByText(/4242/)).toBeOnTheScreen();
});

test('closing the gateway’s page saves nothing', async () => {
  adapters.browser.openSession.mockResolvedValue(false);
  await renderMethods([]);

  await pressButton('Add a card');

  expect(server.listRequests('POST /payment-methods')).toEqual([]);
});

test('a card is removed after confirmation', async () => {
  await renderMethods([CARD]);

  await pressButton(/^Remove .*4242/);
  await pressButton('Remove');

  expect(await screen.findByText('No saved cards yet')).toBeOnTheScreen();
});
