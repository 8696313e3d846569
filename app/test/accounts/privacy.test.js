import { screen } from '@testing-library/react-native';

import DataDeletionScreen from '../../src/screens/shared/account/DataDeletionScreen';
import PrivacyScreen from '../../src/screens/shared/account/PrivacyScreen';
import { buildUser } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { renderScreen, server } from '../support/render';

const DELETION_REQUEST = {
  status: 'received',
  createdAt: '2027-01-14T10:00:00Z',
  dueAt: '2027-01-21T10:00:00Z',
};

beforeEach(() => {
  server.setRoutes({
    'GET /deletion-requests/current': DELETION_REQUEST,
    'POST /deletion-requests': () => {
      server.setRoutes({ 'GET /me': buildUser({ isDeletionPending: true }) });
      return DELETION_REQUEST;
    },
    'DELETE /deletion-requests/current': () => server.setRoutes({ 'GET /me': buildUser() }),
  });
});

test.each([
  ['en', /one-way fingerprint/],
  ['ar', /بصمة رقمية/],
])('the privacy screen discloses the identity hash in %s', async (language, expectedText) => {
  await renderScreen(PrivacyScreen, { language });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a confirmed deletion request shows its due date', async () => {
  await renderScreen(DataDeletionScreen, { user: buildUser() });
  await pressButton('Request deletion');

  await pressButton('Delete my account');

  expect(await screen.findByText(/Jan 21/)).toBeOnTheScreen();
});

test('cancelling the confirmation sends no request', async () => {
  await renderScreen(DataDeletionScreen, { user: buildUser() });
  await pressButton('Request deletion');

  await pressButton('Cancel');

  expect(server.listRequests('POST /deletion-requests')).toEqual([]);
});

test('a pending deletion request can be withdrawn', async () => {
  await renderScreen(DataDeletionScreen, { user: buildUser({ isDeletionPending: true }) });

  await pressButton('Keep my account');

  expect(await screen.findByRole('button', { name: 'Request deletion' })).toBeOnTheScreen();
});

test.each(['rider', 'store_operator'])(
  'the %s role is told that an unsettled balance is kept',
  async (role) => {
    await renderScreen(DataDeletionScreen, { user: buildUser({ role }) });

    expect(screen.getByText(/unsettled/)).toBeOnTheScreen();
  },
);
