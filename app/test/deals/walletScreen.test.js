import { screen } from '@testing-library/react-native';

import WalletScreen from '../../src/screens/customer/deals/WalletScreen';
import { buildFixture } from '../support/contract';
import { buildUser } from '../support/fixtures';
import { buildPage, buildRefusal, NETWORK_ERROR } from '../support/inMemoryServer';
import { enterText, pressButton } from '../support/interactions';
import { adapters, renderScreen, server, socketServer } from '../support/render';
import { buildWallet } from './fixtures';

function renderWallet({ wallet = buildWallet(), entries = [] } = {}) {
  server.setRoutes({ 'GET /wallet': wallet, 'GET /wallet/entries': buildPage(entries) });
  return renderScreen(WalletScreen, { user: buildUser() });
}

async function submitReferralCode(code) {
  await pressButton(/Have an invite code/);
  await enterText('Invite code', code);
  await pressButton('Add code');
}

test('a guest is asked to sign in', async () => {
  await renderScreen(WalletScreen);

  expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
});

test.each([
  ['points_earn', '1272', '+ 1,272'],
  ['cashback_spend', '-20.00', '− EGP 20.00'],
])('a %s entry of %s reads %s', async (kind, amount, expectedText) => {
  await renderWallet({ entries: [buildFixture('LedgerEntryResponse', { kind, amount, currency: 'EGP' })] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an order event refreshes the balance', async () => {
  await renderWallet();
  await screen.findByText('EGP 86.50');
  server.setRoutes({ 'GET /wallet': buildWallet({ cashback: '91.95' }) });

  await socketServer.replayEvents(['order.status', { orderId: 'order-1', status: 'delivered', version: 6 }]);

  expect(await screen.findByText('EGP 91.95')).toBeOnTheScreen();
});

test('the shared invitation has the code and the bonus', async () => {
  await renderWallet();

  await pressButton('Share');

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/K7M2QX4P.*EGP\s50/));
});

test('a city without a bonus promises none', async () => {
  await renderWallet({ wallet: buildWallet({ referralBonus: '0.00' }) });

  await pressButton('Share');

  expect(adapters.sharing.shareText).toHaveBeenCalledWith('Join me on Ataba with the invite code K7M2QX4P');
});

test('an accepted invite code shows the pending bonus', async () => {
  await renderWallet({ wallet: buildWallet({ referralStatus: 'open' }) });
  server.setRoutes({ 'PUT /me/referrer': null, 'GET /wallet': buildWallet({ referralStatus: 'pending' }) });

  await submitReferralCode('ABCD2345');

  expect(await screen.findByText('EGP 50 cashback is yours after your first delivery.')).toBeOnTheScreen();
});

test('a refused invite code is explained and kept', async () => {
  await renderWallet({ wallet: buildWallet({ referralStatus: 'open' }) });
  server.setRoutes({ 'PUT /me/referrer': buildRefusal('referral_code_not_found') });

  await submitReferralCode('ABCD');

  expect(await screen.findByText('We don’t recognize that invite code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD');
});

test('balances that failed to load can be retried', async () => {
  await renderWallet({ wallet: NETWORK_ERROR });
  await screen.findByText('We couldn’t load this');
  server.setRoutes({ 'GET /wallet': buildWallet() });

  await pressButton('Try again');

  expect(await screen.findByText('1,240 points')).toBeOnTheScreen();
});
