import { screen } from '@testing-library/react-native';

import { salesScreens } from '../../src/screens/store/sales';
import { buildOrder, DELIVERED_FIELDS } from '../orders/fixtures';
import { buildFixture } from '../support/contract';
import { buildPage } from '../support/inMemoryServer';
import { pressButton, pressRadio } from '../support/interactions';
import { adapters, renderScreen, renderStack, server } from '../support/render';
import { buildSettlementEntry, ITEM, OPERATOR, OWN_STORE } from './fixtures';

beforeEach(() => {
  server.setRoutes({
    'GET /my-store': OWN_STORE,
    'GET /my-store/sales': {
      currency: 'EGP',
      orderCount: 3,
      amount: '450.00',
      averageAmount: '150.00',
      payable: '382.50',
      days: [
        { date: '2027-01-13', orderCount: 2, amount: '350.00' },
        { date: '2027-01-14', orderCount: 1, amount: '100.00' },
      ],
      topItems: [{ ...ITEM, qty: 5, amount: '300.00' }],
    },
    'GET /my-store/statement': buildFixture('StatementResponse', {
      currency: 'EGP',
      commissionAmount: '-67.50',
    }),
    'GET /my-store/statement/entries': buildPage([buildSettlementEntry()]),
    'GET /my-store/statement/export': 'content',
    'GET /orders': buildPage([buildOrder(DELIVERED_FIELDS)]),
  });
});

test('pressing a bar shows the figures of its day', async () => {
  await renderStack(salesScreens, OPERATOR);

  await pressButton(/Jan 13/);

  expect(screen.getByText('Wed, Jan 13 · 2 orders')).toBeOnTheScreen();
});

test('choosing a month requests all of its days', async () => {
  await renderStack(salesScreens, OPERATOR);

  await pressButton('Month');
  await pressRadio('December 2026');

  expect(server.getLastRequest('GET /my-store/sales').params).toEqual({
    startDate: '2026-12-01',
    endDate: '2026-12-31',
  });
});

test('the statement shows deductions with their sign', async () => {
  await renderStack(salesScreens, OPERATOR);

  await pressButton(/Statement/);

  expect(await screen.findByLabelText('Commission − EGP 67.50')).toBeOnTheScreen();
});

test('the statement of the selected period is exported', async () => {
  await renderStack(salesScreens, OPERATOR);
  await pressRadio('30 days');
  await pressButton(/Statement/);

  await pressButton('Export Excel');

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'statement-2026-12-16-2027-01-14.xlsx' }),
  );
});

test('a past order opens its details', async () => {
  const { navigationActions } = await renderScreen(salesScreens.OrderHistory, { user: OPERATOR });

  await pressButton(/Order 4821/);

  expect(navigationActions).toMatchObject([{ name: 'StoreOrder', params: { orderId: 'order-1' } }]);
});
