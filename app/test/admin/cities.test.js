import { screen } from '@testing-library/react-native';

import CitiesScreen from '../../src/screens/admin/cities/CitiesScreen';
import CityEditorScreen from '../../src/screens/admin/cities/CityEditorScreen';
import { buildPage } from '../support/inMemoryServer';
import { enterText, pressButton, pressControl, pressRadio } from '../support/interactions';
import { server } from '../support/render';
import { buildAdminCity, renderAdminScreen } from './fixtures';

const ACTIVATION_ROUTE = 'PUT /admin/cities/{city_id}/activation';
const EGYPT = {
  code: 'EG',
  nameEn: 'Egypt',
  nameAr: 'مصر',
  currency: { code: 'EGP', nameEn: 'Egyptian Pound', nameAr: 'جنيه مصري' },
  timeZones: [{ id: 'Africa/Cairo', nameEn: 'Cairo', nameAr: 'القاهرة', center: { lat: 30.05, lng: 31.25 } }],
};

async function startNewCity() {
  await renderAdminScreen(CityEditorScreen);
  await enterText(/English/, 'Giza');
  await enterText(/Arabic/, 'الجيزة');
  await pressButton(/^Country/);
  await pressRadio('Egypt');
}

beforeEach(() =>
  server.setRoutes({
    'GET /admin/countries': buildPage([EGYPT]),
    'POST /admin/cities': buildAdminCity(),
    'PUT /admin/cities/{city_id}': buildAdminCity(),
    [ACTIVATION_ROUTE]: buildAdminCity(),
  }),
);

test('the switch opens a city', async () => {
  await renderAdminScreen(CitiesScreen, { cities: [buildAdminCity({ active: false })] });

  await pressControl('switch', 'Cairo is open');

  expect(server.listRequestBodies(ACTIVATION_ROUTE)).toEqual([{ active: true }]);
});

test('a city is closed only after confirmation', async () => {
  await renderAdminScreen(CitiesScreen);

  await pressControl('switch', 'Cairo is open');
  expect(server.listRequestBodies(ACTIVATION_ROUTE)).toEqual([]);

  await pressButton('Close the city');
  expect(server.listRequestBodies(ACTIVATION_ROUTE)).toEqual([{ active: false }]);
});

test('the country supplies the currency, time zone and tariffs of a new city', async () => {
  await startNewCity();
  await pressButton(/City center/);
  await pressButton('Confirm location');

  await pressButton('Create city');

  expect(server.listRequestBodies('POST /admin/cities')).toMatchObject([
    { nameEn: 'Giza', currency: 'EGP', timeZone: 'Africa/Cairo', riderBasePay: '20.00' },
  ]);
});

test('a new city needs a center', async () => {
  await startNewCity();

  await pressButton('Create city');

  expect(await screen.findByText(/Some details aren’t right/)).toBeVisible();
  expect(server.listRequestBodies('POST /admin/cities')).toEqual([]);
});

test('an edited commission is saved as a number', async () => {
  await renderAdminScreen(CityEditorScreen, { params: { city: buildAdminCity() } });

  await enterText('Commission', '١٢٫٥');
  await pressButton('Save');

  expect(server.listRequestBodies('PUT /admin/cities/{city_id}')).toMatchObject([
    { commissionPercent: 12.5 },
  ]);
});

test('the currency of a city in use cannot be chosen', async () => {
  await renderAdminScreen(CityEditorScreen, { params: { city: buildAdminCity({ isCurrencyLocked: true }) } });

  expect(await screen.findByRole('button', { name: /Currency/ })).toBeDisabled();
});
