import { screen } from '@testing-library/react-native';

import RootNavigator from '../../src/navigation/RootNavigator';
import { useDestinationStore } from '../../src/state/destinationStore';
import { buildUser, CAIRO } from '../support/fixtures';
import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { enterText, pressButton, pressRadio } from '../support/interactions';
import { adapters, renderInShell, server, socketServer } from '../support/render';
import { applyAccountUpdate } from './fixtures';

const APPLICATION = { cityId: CAIRO.id, vehicleType: 'car', plateNumber: 'KMS 4821', status: 'pending' };

const buildRider = (approvalStatus, approvalReason = null) =>
  buildUser({ role: 'rider', approvalStatus, approvalReason });
const renderApp = (user) => renderInShell(<RootNavigator />, { user });

beforeEach(() => {
  useDestinationStore.setState({ city: null });
  adapters.location.getPermission.mockResolvedValue('denied');
  server.setRoutes({
    'GET /addresses': buildPage([]),
    'GET /rider/application': APPLICATION,
    'PATCH /me': applyAccountUpdate,
    'PUT /rider/application': () => {
      server.setRoutes({ 'GET /me': buildRider('pending') });
      return APPLICATION;
    },
  });
});

test('a sent application leads to the waiting screen', async () => {
  await renderApp(buildRider(null));
  await pressButton('Start application');
  await enterText('Plate number', 'KMS 4821');

  await pressButton('Send application');

  expect(await screen.findByText('We’re reviewing your application')).toBeOnTheScreen();
});

test('a motorcycle requires a plate number', async () => {
  await renderApp(buildRider(null));
  await pressButton('Start application');

  await pressButton('Send application');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

test('a bicycle is sent without a plate number', async () => {
  await renderApp(buildRider(null));
  await pressButton('Start application');
  await pressRadio('Bicycle');

  await pressButton('Send application');

  expect(server.listRequestBodies('PUT /rider/application')).toEqual([
    { cityId: CAIRO.id, vehicleType: 'bicycle', plateNumber: null },
  ]);
});

test('a decline appears with its reason without a refresh', async () => {
  await renderApp(buildRider('pending'));
  server.setRoutes({ 'GET /me': buildRider('declined', 'The plate is unreadable') });

  await socketServer.replayEvents(['account.changed', {}]);

  expect(await screen.findByText(/The plate is unreadable/)).toBeOnTheScreen();
});

test('a declined application reopens with its values', async () => {
  await renderApp(buildRider('declined', 'The plate is unreadable'));

  await pressButton('Edit and resubmit');

  expect(await screen.findByLabelText('Plate number')).toHaveDisplayValue('KMS 4821');
});

test('a declined applicant can continue as a customer', async () => {
  await renderApp(buildRider('declined', 'The plate is unreadable'));

  await pressButton('Continue as a customer');

  expect(await screen.findByText('Where should we deliver?')).toBeOnTheScreen();
});

test('a suspended store operator sees the suspension instead of the tabs', async () => {
  await renderApp(buildUser({ role: 'store_operator', approvalStatus: 'suspended' }));

  expect(screen.getByText('Your account is suspended')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('interrupted onboarding resumes at the next launch', async () => {
  await renderApp(buildUser({ name: '' }));

  expect(await screen.findByText('Nice to meet you')).toBeOnTheScreen();
});

test('a revoked session closes the screens of the account', async () => {
  await renderApp(buildRider('pending'));
  await pressButton('Settings');
  await pressButton(/Delete my data/);
  server.setRoutes({ 'GET /me': buildRefusal('unauthorized', {}, 401) });

  await socketServer.replayEvents(['account.changed', {}]);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
