import { screen } from '@testing-library/react-native';

import ProblemOutcomes from '../../src/components/problems/ProblemOutcomes';
import ReportProblemSheet from '../../src/components/problems/ReportProblemSheet';
import { buildOrder, DELIVERED_FIELDS } from '../orders/fixtures';
import { buildUser } from '../support/fixtures';
import { buildPage } from '../support/inMemoryServer';
import { pressButton, pressRadio } from '../support/interactions';
import { renderScreen, server, socketServer } from '../support/render';
import { buildProblem } from './fixtures';

const REPORT_ROUTE = 'POST /orders/{order_id}/problems';
const LIST_ROUTE = 'GET /orders/{order_id}/problems';

function renderSheet(role, orderFields) {
  server.setRoutes({ [REPORT_ROUTE]: buildProblem() });
  return renderScreen(() => <ReportProblemSheet order={buildOrder(orderFields)} onClose={jest.fn()} />, {
    user: buildUser({ role }),
  });
}

test('a customer reports missing items', async () => {
  await renderSheet('customer', DELIVERED_FIELDS);

  await pressRadio('Items are missing');
  await pressButton('Send report');

  expect(server.listRequestBodies(REPORT_ROUTE)).toEqual([{ category: 'missing_items', description: '' }]);
});

test('the category "other" needs a description', async () => {
  await renderSheet('customer', DELIVERED_FIELDS);

  await pressRadio('Something else');
  await pressButton('Send report');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

test('a rider can report the delivery code of an order that has one', async () => {
  await renderSheet('rider', { status: 'picked_up', isPinRequired: true });

  expect(screen.getByRole('radio', { name: 'No valid delivery code' })).toBeOnTheScreen();
});

test('the reply appears when the report is resolved', async () => {
  server.setRoutes({ [LIST_ROUTE]: buildPage([buildProblem()]) });
  await renderScreen(() => <ProblemOutcomes orderId="order-1" />, { user: buildUser() });
  await screen.findByText('In review');
  server.setRoutes({
    [LIST_ROUTE]: buildPage([buildProblem({ resolvedAt: '2027-01-14T10:00:00Z', resolution: 'refunded' })]),
  });

  await socketServer.replayEvents(['problem.resolved', { orderId: 'order-1' }]);

  expect(await screen.findByText('We’re sorry. We’ve issued a refund.')).toBeVisible();
});
