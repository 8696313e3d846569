import { screen } from '@testing-library/react-native';

import { settlementScreens } from '../../src/screens/admin/settlement';
import { buildFixture } from '../support/contract';
import { buildPage, buildRefusal, NETWORK_ERROR } from '../support/inMemoryServer';
import { enterText, pressButton, pressRadio } from '../support/interactions';
import { renderStack, server } from '../support/render';
import { ADMIN, ADMIN_CITY, buildSettlementEntry } from './fixtures';

const ACCOUNT_ROUTE = 'GET /admin/settlement-accounts/{party_id}';
const TRANSFER_ROUTE = 'POST /admin/settlement-accounts/{party_id}/transfers';

const buildRiderAccount = (fields) =>
  buildFixture('SettlementAccount', {
    party: 'rider',
    nameEn: 'Karim',
    currency: 'EGP',
    payable: '312.00',
    cash: '940.00',
    ...fields,
  });

async function openRiderAccount(fields) {
  const account = buildRiderAccount(fields);
  server.setRoutes({
    'GET /admin/cities': buildPage([ADMIN_CITY]),
    'GET /admin/cities/{city_id}/settlement': buildFixture('SettlementTotals', { currency: 'EGP' }),
    'GET /admin/cities/{city_id}/settlement-accounts': ({ params }) =>
      buildPage(params.party === 'rider' ? [account] : []),
    [ACCOUNT_ROUTE]: account,
    [`${ACCOUNT_ROUTE}/entries`]: buildPage([buildSettlementEntry({ kind: 'delivery_pay' })]),
    [TRANSFER_ROUTE]: account,
  });
  await renderStack(settlementScreens, ADMIN);
  await pressRadio('Riders');
  await pressButton(/Karim/);
}

test('a deposit is by default all of the cash', async () => {
  await openRiderAccount();
  await pressButton('Record deposit');

  await pressButton('Confirm deposit');

  expect(server.getLastRequest(TRANSFER_ROUTE).body).toMatchObject({
    kind: 'cash_deposit',
    amount: '940.00',
  });
});

test('the account shows as settled after its last payout', async () => {
  await openRiderAccount({ cash: '0.00' });
  await pressButton('Record payout');
  server.setRoutes({ [ACCOUNT_ROUTE]: buildRiderAccount({ cash: '0.00', payable: '0.00' }) });

  await pressButton('Confirm payout');

  expect(await screen.findByText('This account is settled.')).toBeOnTheScreen();
});

test('a partial payout shows the balance that remains', async () => {
  await openRiderAccount();
  await pressButton('Record payout');

  await enterText('Amount', '300');

  expect(screen.getByLabelText('Balance after EGP 12.00')).toBeOnTheScreen();
});

test('a retry after a network error has the same idempotency key', async () => {
  await openRiderAccount();
  server.setRoutes({ [TRANSFER_ROUTE]: NETWORK_ERROR });
  await pressButton('Record payout');

  await pressButton('Confirm payout');
  await pressButton('Confirm payout');

  const [firstRequest, secondRequest] = server.listRequests(TRANSFER_ROUTE);
  expect(secondRequest.body.idempotencyKey).toBe(firstRequest.body.idempotencyKey);
});

test('an amount over the balance is explained beside the field and the button', async () => {
  await openRiderAccount();
  server.setRoutes({ [TRANSFER_ROUTE]: buildRefusal('amount_exceeds_balance') });
  await pressButton('Record payout');

  await pressButton('Confirm payout');

  expect(await screen.findAllByText('That’s more than the current balance.')).toHaveLength(2);
});

test('a negative balance is owed to the platform and cannot be paid out', async () => {
  await openRiderAccount({ payable: '-20.00' });

  expect(await screen.findByText('Owed to Ataba')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record payout' })).toBeNull();
});
