import { screen } from '@testing-library/react-native';

import CityPickerScreen from '../../src/screens/customer/addresses/CityPickerScreen';
import WelcomeScreen from '../../src/screens/customer/addresses/WelcomeScreen';
import SignInScreen from '../../src/screens/shared/account/SignInScreen';
import { useDestinationStore } from '../../src/state/destinationStore';
import { CAIRO } from '../support/fixtures';
import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { pressButton } from '../support/interactions';
import { adapters, advanceTime, renderScreen, renderStack, server } from '../support/render';
import { buildAddress, KUWAIT_CITY } from './fixtures';

beforeEach(() => {
  useDestinationStore.setState({ city: null });
  server.setRoutes({ 'GET /cities': buildPage([CAIRO, KUWAIT_CITY]), 'GET /cities/match': CAIRO });
});

test('a granted location selects its city on the first run', async () => {
  await renderScreen(WelcomeScreen);

  expect(await screen.findByText('Showing stores near you in Cairo')).toBeOnTheScreen();
  expect(useDestinationStore.getState()).toMatchObject({ city: CAIRO, point: CAIRO.center });
});

test('the permission prompt is not shown before the user asks', async () => {
  adapters.location.getPermission.mockResolvedValue('undetermined');

  await renderScreen(WelcomeScreen);

  expect(await screen.findByRole('button', { name: 'Use my location' })).toBeEnabled();
  expect(adapters.location.requestPermission).not.toHaveBeenCalled();
});

test('with location denied a city is chosen from the list', async () => {
  adapters.location.getPermission.mockResolvedValue('denied');
  await renderScreen(WelcomeScreen);

  await pressButton(/Kuwait City/);

  expect(useDestinationStore.getState().city).toEqual(KUWAIT_CITY);
});

test('a denied location leads to the system settings', async () => {
  adapters.location.getPermission.mockResolvedValue('denied');
  await renderScreen(WelcomeScreen);

  await pressButton('Turn on');

  expect(adapters.location.openSettings).toHaveBeenCalled();
});

test('a location that is not served is explained beside the served cities', async () => {
  server.setRoutes({ 'GET /cities/match': buildRefusal('city_not_served') });

  await renderScreen(WelcomeScreen);

  expect(await screen.findByText(/We don’t deliver to your area yet/)).toBeOnTheScreen();
  expect(screen.getByText('Cairo')).toBeOnTheScreen();
});

test('sign-in is offered before any city is open', async () => {
  server.setRoutes({ 'GET /cities': buildPage([]) });
  const { navigationActions } = await renderScreen(WelcomeScreen);

  await pressButton('Sign in');

  expect(navigationActions).toMatchObject([{ name: 'SignIn' }]);
});

test('the language can be switched on the first run', async () => {
  await renderScreen(WelcomeScreen);

  await pressButton('العربية');

  expect(await screen.findByText('مدينة الكويت')).toBeOnTheScreen();
});

test.each([
  ['Cairo', buildAddress()],
  ['Kuwait City', null],
])('choosing %s keeps only an address in that city', async (cityName, expectedAddress) => {
  useDestinationStore.getState().selectAddress(buildAddress());
  await renderScreen(CityPickerScreen);

  await pressButton(new RegExp(cityName));

  expect(useDestinationStore.getState().address).toEqual(expectedAddress);
});

test('a location match that arrives during sign-in does not interrupt it', async () => {
  const match = Promise.withResolvers();
  server.setRoutes({ 'GET /cities/match': () => match.promise });
  await renderStack({ Welcome: WelcomeScreen, SignIn: SignInScreen });
  await pressButton('Sign in');

  match.resolve(CAIRO);
  await advanceTime(0);

  expect(useDestinationStore.getState().city).toBeNull();
});
