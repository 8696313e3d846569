import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { pressButton } from '../support/interactions';
import { adapters, advanceTime, server, setOnline, socketServer } from '../support/render';
import { buildJob, buildOffer, buildStatus, openTab, renderRiderApp } from './fixtures';

const ONE_OFFER = { 'GET /rider/offers': buildPage([buildOffer()]) };

test('an offer shows its pay, pickup and distance', async () => {
  await renderRiderApp(ONE_OFFER);

  expect(screen.getByText('EGP 38')).toBeVisible();
  expect(screen.getByText('Bayt Al Sham')).toBeVisible();
  expect(screen.getByText('3.1 km in total · about 9 min')).toBeVisible();
});

test.each([
  [844, ['You’re online', 'New offer']],
  [640, ['New offer', 'You’re online']],
])('a window %i dp high orders the sections as %j', async (height, expectedHeadings) => {
  Dimensions.set({ window: { width: 360, height, scale: 2, fontScale: 1 } });

  await renderRiderApp(ONE_OFFER);

  expect(screen.getAllByRole('heading').flatMap((heading) => heading.children)).toEqual(expectedHeadings);
});

test('an offer counts down', async () => {
  await renderRiderApp(ONE_OFFER);

  await advanceTime(13_000);

  expect(screen.getByRole('timer', { name: '32 seconds left' })).toBeVisible();
});

test('an offer and its alert end at expiry even while offline', async () => {
  await renderRiderApp(ONE_OFFER);
  const stopSound = adapters.alertSound.startLoop.mock.results[0].value;
  await setOnline(false);

  await advanceTime(45_000);

  expect(screen.getByText('Offers are paused')).toBeVisible();
  expect(stopSound).toHaveBeenCalled();
});

test('the offer toggle silences the alert', async () => {
  await renderRiderApp(ONE_OFFER, { notifyOffers: false });

  expect(adapters.alertSound.startLoop).not.toHaveBeenCalled();
});

test('the banner of a new offer opens the offers tab', async () => {
  await renderRiderApp();
  await openTab('Active job');
  server.setRoutes(ONE_OFFER);
  await socketServer.replayEvents(['rider.changed', {}]);

  await pressButton('View');

  expect(screen.getByRole('tab', { name: 'Offers' })).toBeSelected();
});

test('accepting an offer opens the job', async () => {
  await renderRiderApp(ONE_OFFER);
  server.setRoutes({
    'POST /rider/offers/{offer_id}/accept': buildJob(),
    'GET /orders': buildPage([buildJob()]),
  });

  await pressButton('Accept');

  expect(await screen.findByText('Go to the store')).toBeVisible();
});

test('a refused acceptance shows its reason', async () => {
  await renderRiderApp({
    ...ONE_OFFER,
    'POST /rider/offers/{offer_id}/accept': buildRefusal('offer_unavailable'),
  });

  await pressButton('Accept');

  expect(await screen.findByText('This offer is no longer available.')).toBeVisible();
});

test('declining an offer removes it', async () => {
  await renderRiderApp(ONE_OFFER);
  server.setRoutes({ 'POST /rider/offers/{offer_id}/decline': null, 'GET /rider/offers': buildPage([]) });

  await pressButton('Decline');

  expect(await screen.findByText('Looking for jobs near you')).toBeVisible();
  expect(server.listRequests('POST /rider/offers/{offer_id}/decline')).toHaveLength(1);
});

test('a rider over the cash limit is told to hand cash in', async () => {
  await renderRiderApp({ 'GET /rider/status': buildStatus({ isOverCashLimit: true, cashLimit: '2000.00' }) });

  expect(screen.getByText(/more than EGP 2,000/)).toBeVisible();
});

test('a rider who was set unavailable is told why', async () => {
  await renderRiderApp({ 'GET /rider/status': buildStatus({ isAvailable: false, hasMissedOffers: true }) });

  expect(screen.getByText(/missed several offers in a row/)).toBeVisible();
});
