import { screen } from '@testing-library/react-native';

import AddressBar from '../../src/components/addresses/AddressBar';
import AddressesScreen from '../../src/screens/customer/addresses/AddressesScreen';
import { buildUser, CAIRO } from '../support/fixtures';
import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { enterText, pressButton, pressRadio } from '../support/interactions';
import { renderScreen, server } from '../support/render';
import { buildAddress } from './fixtures';

const user = buildUser();

function serveAddresses(initialAddresses) {
  let addresses = initialAddresses;
  function saveAddress({ body }) {
    addresses = [buildAddress(body)];
    return addresses[0];
  }
  server.setRoutes({
    'GET /addresses': () => buildPage(addresses),
    'POST /addresses': saveAddress,
    'PUT /addresses/{address_id}': saveAddress,
    'DELETE /addresses/{address_id}': () => {
      addresses = [];
    },
  });
}

async function submitWorkAddress() {
  await pressButton('Add an address');
  await pressButton(/Set the pin/);
  await pressButton('Confirm location');
  await enterText('Street and building', '5 Nile St');
  await pressButton('Work');
  await pressButton('Save address');
}

describe('address list', () => {
  test('a new address is sent with its pin and preset label', async () => {
    serveAddresses([]);
    await renderScreen(AddressesScreen, { user });

    await submitWorkAddress();

    expect(server.listRequestBodies('POST /addresses')).toEqual([
      { label: 'Work', line: '5 Nile St', notes: '', ...CAIRO.center },
    ]);
  });

  test('a new address starts with the first unused preset label', async () => {
    serveAddresses([buildAddress({ label: 'Home' })]);
    await renderScreen(AddressesScreen, { user });

    await pressButton('Add an address');

    expect(screen.getByLabelText('Save as')).toHaveDisplayValue('Work');
  });

  test('a preset label is shown in the current language', async () => {
    serveAddresses([buildAddress({ label: 'Home' })]);

    await renderScreen(AddressesScreen, { user, language: 'ar' });

    expect(await screen.findByText('المنزل')).toBeOnTheScreen();
  });

  test('a pin is required', async () => {
    serveAddresses([]);
    await renderScreen(AddressesScreen, { user });
    await pressButton('Add an address');

    await pressButton('Save address');

    expect(await screen.findByText('Set the pin so that the rider can find you')).toBeOnTheScreen();
  });

  test('a pin outside every city is explained and the text is kept', async () => {
    serveAddresses([]);
    server.setRoutes({ 'POST /addresses': buildRefusal('city_not_served') });
    await renderScreen(AddressesScreen, { user });

    await submitWorkAddress();

    expect(await screen.findByText('We don’t deliver there yet.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Street and building')).toHaveDisplayValue('5 Nile St');
  });

  test('an edit appears in the list', async () => {
    serveAddresses([buildAddress()]);
    await renderScreen(AddressesScreen, { user });
    await pressButton(/14 Brazil St/);
    await enterText('Street and building', '16 Brazil St');

    await pressButton('Save address');

    expect(await screen.findByText(/16 Brazil St/)).toBeOnTheScreen();
  });

  test('an address is deleted after confirmation', async () => {
    serveAddresses([buildAddress()]);
    await renderScreen(AddressesScreen, { user });
    await pressButton(/14 Brazil St/);
    await pressButton('Delete');

    await pressButton('Delete address');

    expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
  });
});

describe('address bar', () => {
  test('a chosen address becomes the destination', async () => {
    serveAddresses([buildAddress()]);
    await renderScreen(AddressBar, { user });
    await pressButton(/Cairo · City center/);

    await pressRadio(/14 Brazil St/);

    expect(screen.getByLabelText(/Home · 14 Brazil St/)).toBeOnTheScreen();
  });

  test('an added address becomes the destination', async () => {
    serveAddresses([]);
    await renderScreen(AddressBar, { user });
    await pressButton(/Deliver to/);

    await submitWorkAddress();

    expect(await screen.findByLabelText(/Work · 5 Nile St/)).toBeOnTheScreen();
  });

  test('the location of the device becomes the destination', async () => {
    server.setRoutes({ 'GET /cities/match': CAIRO });
    await renderScreen(AddressBar);
    await pressButton(/Deliver to/);

    await pressButton(/Use my location/);

    expect(await screen.findByLabelText(/Cairo · Near you/)).toBeOnTheScreen();
  });

  test('an address in an inactive city cannot be chosen', async () => {
    serveAddresses([buildAddress({ city: { ...CAIRO, active: false } })]);
    await renderScreen(AddressBar, { user });

    await pressButton(/Deliver to/);

    expect(await screen.findByRole('radio', { name: /14 Brazil St/ })).toBeDisabled();
  });

  test('a guest signs in to save an address', async () => {
    const { navigationActions } = await renderScreen(AddressBar);
    await pressButton(/Deliver to/);

    await pressButton('Sign in to save an address');

    expect(navigationActions).toMatchObject([{ name: 'SignIn' }]);
  });
});
