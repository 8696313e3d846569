import { globSync } from 'node:fs';
import { screen } from '@testing-library/react-native';

import openApiDocument from '../../../server/openapi.json';
import { i18n } from '../../src/services/i18n';
import { OWN_STORE } from '../deals/fixtures';
import { buildFixture } from '../support/contract';
import { buildUser, CAIRO } from '../support/fixtures';
import { renderScreen, server } from '../support/render';

const SCREENS_DIRECTORY = `${__dirname}/../../src/screens`;
const ROLES_BY_DIRECTORY = {
  admin: 'admin',
  customer: 'customer',
  rider: 'rider',
  shared: 'rider',
  store: 'store_operator',
};

// The union of the route parameters that any screen requires.
const ROUTE_PARAMS = {
  city: buildFixture('AdminCityResponse', CAIRO),
  currency: CAIRO.currency,
  kind: 'stores',
  orderId: 'order-1',
  parcel: buildFixture('ParcelOrderInput', {
    description: 'Keys',
    recipientName: 'Omar',
    recipientPhone: '+201001234567',
  }),
  partyId: OWN_STORE.id,
  rule: buildFixture('RewardRuleResponse', { currency: CAIRO.currency }),
  store: OWN_STORE,
  storeId: OWN_STORE.id,
  timeZone: CAIRO.timeZone,
};

beforeEach(() => {
  const routes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  server.setRoutes(Object.fromEntries(routes.map((route) => [route, () => new Promise(() => {})])));
});

// Loaded states are covered by the tests of each feature.
test.each(globSync('**/*Screen.js', { cwd: SCREENS_DIRECTORY }))(
  '%s renders in Arabic before any response',
  async (path) => {
    const { default: ScreenComponent } = require(`${SCREENS_DIRECTORY}/${path}`);
    const role = ROLES_BY_DIRECTORY[path.split('/')[0]];
    const user = buildUser({ role, approvalStatus: 'pending' });

    await renderScreen(ScreenComponent, { params: ROUTE_PARAMS, user, language: 'ar' });

    expect(screen.queryByText(i18n.t('errors.internal_error'))).toBeNull();
  },
);
