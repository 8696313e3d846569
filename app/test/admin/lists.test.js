import { screen } from '@testing-library/react-native';

import openApiDocument from '../../../server/openapi.json';
import AuditLogScreen from '../../src/screens/admin/operations/AuditLogScreen';
import MoreScreen from '../../src/screens/admin/operations/MoreScreen';
import OrderSearchScreen from '../../src/screens/admin/operations/OrderSearchScreen';
import { i18n } from '../../src/services/i18n';
import { buildOrder } from '../orders/fixtures';
import { buildFixture } from '../support/contract';
import { buildPage } from '../support/inMemoryServer';
import { enterText, pressButton } from '../support/interactions';
import { server } from '../support/render';
import { renderAdminScreen } from './fixtures';

test('More opens the list of riders', async () => {
  const { navigationActions } = await renderAdminScreen(MoreScreen);

  await pressButton('Riders');

  expect(navigationActions).toMatchObject([{ name: 'Partners', params: { kind: 'riders' } }]);
});

test('an order that is found by its number opens', async () => {
  server.setRoutes({
    'GET /admin/orders': ({ params }) => buildPage(params.q === '4821' ? [buildOrder()] : []),
  });
  const { navigationActions } = await renderAdminScreen(OrderSearchScreen);

  await enterText('Order number or phone', '4821');
  await pressButton(/Bayt Al Sham/);

  expect(navigationActions).toMatchObject([{ name: 'AdminOrder', params: { orderId: 'order-1' } }]);
});

test.each([
  [
    { action: 'order_refunded', orderId: 'order-1', subjectEn: '4821', amount: '1.250', currency: 'KWD' },
    'Order 4821 · KWD 1.250',
  ],
  [
    { action: 'store_suspended', subjectEn: 'Volt', subjectUserName: 'Hany', reason: 'customer_complaints' },
    'Volt · Repeated customer complaints',
  ],
  [{ action: 'rider_approved', subjectUserName: '' }, 'Deleted account'],
])('the audit log describes %j', async (fields, expectedText) => {
  server.setRoutes({ 'GET /admin/audit-entries': buildPage([buildFixture('AuditEntryResponse', fields)]) });

  await renderAdminScreen(AuditLogScreen);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test.each([
  ['AuditAction', 'admin.audit.actions'],
  ['AdminOrderAction', 'admin.actions'],
  ['FlagKind', 'admin.flags'],
  ['OfferStatus', 'admin.order.offerStatuses'],
  ['ProblemCategory', 'problems.categories'],
])('every %s has a translation', (schemaName, keyPrefix) => {
  const translatedValues = Object.keys(i18n.t(keyPrefix, { returnObjects: true }));

  expect(translatedValues).toEqual(
    expect.arrayContaining(openApiDocument.components.schemas[schemaName].enum),
  );
});
