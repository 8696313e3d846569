import { screen } from '@testing-library/react-native';

import StoreOpenToggle from '../../src/components/storeProfile/StoreOpenToggle';
import { storeProfileScreens } from '../../src/screens/store/profile';
import { buildRefusal } from '../support/inMemoryServer';
import { enterText, pressButton, pressControl, pressRadio } from '../support/interactions';
import { server, socketServer } from '../support/render';
import { renderOperatorScreen, STORE } from './fixtures';

const { StoreDelivery, StoreDetails, StoreHours, StoreProfile } = storeProfileScreens;

const listUpdates = () => server.listRequestBodies('PATCH /my-store');

beforeEach(() => server.setRoutes({ 'GET /my-store': STORE, 'PATCH /my-store': STORE }));

describe('availability', () => {
  test('switching off pauses for the chosen time', async () => {
    server.setRoutes({ 'PATCH /my-store': { ...STORE, open: false, pausedUntil: '2027-01-14T10:30:00Z' } });
    await renderOperatorScreen(StoreProfile);

    await pressControl('switch', 'Taking orders');
    await pressButton(/^30 min/);

    expect(listUpdates()).toEqual([{ pauseMinutes: 30 }]);
    expect(await screen.findByText(/Back on: Today, 12:30/)).toBeOnTheScreen();
  });

  test('an account change reloads the store', async () => {
    server.setRoutes({ 'GET /my-store': { ...STORE, open: false } });
    await renderOperatorScreen(StoreOpenToggle);
    server.setRoutes({ 'GET /my-store': STORE });

    await socketServer.replayEvents(['account.changed', {}]);

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  test('switching on takes one tap', async () => {
    server.setRoutes({ 'GET /my-store': { ...STORE, isAcceptingOrders: false, open: false } });
    await renderOperatorScreen(StoreOpenToggle);

    await pressControl('switch', 'Taking orders');

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  test('busy mode starts with its defaults in two taps', async () => {
    await renderOperatorScreen(StoreProfile);

    await pressControl('switch', 'Busy mode');
    await pressButton('Start busy mode');

    expect(listUpdates()).toEqual([{ busyMode: { extraMinutes: 15, durationMinutes: 60 } }]);
  });
});

describe('editors', () => {
  test('a cuisine is added', async () => {
    await renderOperatorScreen(StoreDetails, { store: STORE });

    await pressControl('checkbox', 'Bakery');
    await pressButton('Save');

    expect(listUpdates()).toMatchObject([{ cuisines: ['bakery'] }]);
  });

  test('a phone number gets the calling code of the store’s country', async () => {
    const store = { ...STORE, phone: null, city: { ...STORE.city, country: 'KW' } };
    await renderOperatorScreen(StoreDetails, { store });

    await enterText('Store phone (optional)', '22456789');
    await pressButton('Save');

    expect(listUpdates()).toMatchObject([{ phone: '+96522456789' }]);
  });

  test('delivery settings are sent in the types of the API', async () => {
    await renderOperatorScreen(StoreDelivery, { store: STORE });
    await enterText('Delivery fee', '12.5');

    await pressButton('Save');

    expect(listUpdates()).toMatchObject([{ deliveryFee: '12.5', prepMinutes: 20, deliveryRadiusKm: 7 }]);
  });
});

describe('opening hours', () => {
  beforeEach(() => renderOperatorScreen(StoreHours, { store: STORE }));

  async function saveSheet() {
    await pressButton('Use these hours');
    await pressButton('Save');
  }

  test('a second shift starts after the first', async () => {
    await pressButton(/^Monday/);
    await pressButton('Add another shift');

    await saveSheet();

    expect(listUpdates()[0].hours).toEqual([...STORE.hours, { day: 1, open: '18:00', close: '21:00' }]);
  });

  test('one day is copied to the whole week', async () => {
    await pressButton(/^Monday/);
    await pressControl('checkbox', 'Use for every day');

    await saveSheet();

    expect(listUpdates()[0].hours).toHaveLength(7);
  });

  test('a week with no open day is not saved', async () => {
    await pressButton(/^Monday/);
    await pressRadio('Closed');

    await saveSheet();

    expect(await screen.findByText('Open on at least one day')).toBeOnTheScreen();
  });

  test('a special date closes the store for a day', async () => {
    await pressButton(/^Add special dates/);
    await enterText('Occasion', 'Eid');
    await pressRadio('Closed');

    await saveSheet();

    expect(listUpdates()[0].hoursOverrides).toEqual([
      { label: 'Eid', startsOn: '2027-01-14', endsOn: '2027-01-14', intervals: [] },
    ]);
  });

  test('the day whose shifts overlap is marked', async () => {
    server.setRoutes({ 'PATCH /my-store': buildRefusal('hours_overlap', { day: 1 }) });

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Monday.*Shifts overlap$/ })).toBeOnTheScreen();
  });

  test('overlapping hours are explained', async () => {
    server.setRoutes({ 'PATCH /my-store': buildRefusal('hours_overlap') });

    await pressButton('Save');

    expect(await screen.findByText(/Some opening hours overlap/)).toBeOnTheScreen();
  });
});
