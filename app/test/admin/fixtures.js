import { buildOrder } from '../orders/fixtures';
import { buildFixture } from '../support/contract';
import { buildUser, CAIRO } from '../support/fixtures';
import { buildPage } from '../support/inMemoryServer';
import { renderScreen, server } from '../support/render';

export const ADMIN = buildUser({ role: 'admin', name: 'Dina' });

export const buildAdminCity = (fields) =>
  buildFixture('AdminCityResponse', { ...CAIRO, commissionPercent: 15, riderBasePay: '20.00', ...fields });

export const buildOrderDetails = (fields) =>
  buildFixture('AdminOrderResponse', {
    order: buildOrder(),
    customer: { name: 'Mona Adel', phone: '+201001234567', email: null },
    ...fields,
  });

export const buildProblem = (fields) =>
  buildFixture('ProblemResponse', { id: 'problem-1', description: 'No fries in the bag', ...fields });

export function renderAdminScreen(ScreenComponent, { cities = [buildAdminCity()], ...options } = {}) {
  server.setRoutes({ 'GET /admin/cities': buildPage(cities) });
  return renderScreen(ScreenComponent, { user: ADMIN, ...options });
}
