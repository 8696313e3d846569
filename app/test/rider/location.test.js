import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { buildPage } from '../support/inMemoryServer';
import { pressButton, pressControl } from '../support/interactions';
import { adapters, server, socketServer } from '../support/render';
import { buildJob, buildOffer, buildStatus, openTab, renderRiderApp } from './fixtures';

const OFF_DUTY = { 'GET /rider/status': buildStatus({ isAvailable: false }) };
const ON_JOB = { 'GET /orders': buildPage([buildJob()]) };
// 1 km south of the job's pickup.
const REPORT = { lat: 30.0354, lng: 31.2357, heading: 0 };

const getTrackingOptions = () => adapters.location.startTracking.mock.lastCall[0];
const reportLocation = (report = REPORT) => act(() => getTrackingOptions().onReport(report));

beforeEach(() => {
  socketServer.onEvent('rider.location', () => ({ data: { isTrackingRequired: true } }));
});

test('an explanation comes before the permission prompt', async () => {
  adapters.location.getPermission.mockResolvedValue('undetermined');
  await renderRiderApp(OFF_DUTY);

  await pressButton('Go online');

  expect(screen.getByText('Share your location')).toBeOnTheScreen();
  expect(adapters.location.requestPermission).not.toHaveBeenCalled();
});

test('granting permission makes the rider available', async () => {
  adapters.location.getPermission.mockResolvedValue('undetermined');
  await renderRiderApp(OFF_DUTY);
  await pressButton('Go online');

  await pressButton('Continue');

  expect(await screen.findByText('You’re online')).toBeVisible();
});

test('denied permission leads to system settings', async () => {
  adapters.location.getPermission.mockResolvedValue('denied');
  await renderRiderApp(OFF_DUTY);
  await pressButton('Go online');

  await pressButton('Open settings');

  expect(adapters.location.openSettings).toHaveBeenCalled();
});

test('permission revoked in the background blocks accepting', async () => {
  await renderRiderApp({ 'GET /rider/offers': buildPage([buildOffer()]) });
  adapters.location.getPermission.mockResolvedValue('denied');

  await act(async () => focusManager.onFocus());

  expect(await screen.findByRole('button', { name: 'Accept', disabled: true })).toBeVisible();
});

test.each([
  ['while available', {}, 30_000],
  ['on a job, even off duty', { ...OFF_DUTY, ...ON_JOB }, 10_000],
])('location is reported %s', async (_, routes, expectedIntervalMs) => {
  await renderRiderApp(routes);

  expect(getTrackingOptions().intervalMs).toBe(expectedIntervalMs);
});

test('tracking stops when the rider goes off duty with no job', async () => {
  await renderRiderApp();

  await pressControl('switch', 'Available for offers');

  expect(adapters.location.stopTracking).toHaveBeenCalled();
});

test('tracking stops when sign-out unmounts the rider screens', async () => {
  await renderRiderApp();

  await screen.unmount();

  expect(adapters.location.stopTracking).toHaveBeenCalled();
});

test('a failure to start tracking is shown', async () => {
  adapters.location.startTracking.mockRejectedValue(new Error('location services are disabled'));

  await renderRiderApp();

  expect(await screen.findByText(/turn on location services/)).toBeVisible();
});

test('a report goes over the socket', async () => {
  await renderRiderApp();

  await reportLocation();

  expect(socketServer.listPayloads('rider.location')).toEqual([REPORT]);
});

test('a report goes over HTTP while the socket is down', async () => {
  await renderRiderApp({ 'POST /rider/location': { isTrackingRequired: true } });
  await socketServer.setReachable(false);

  await reportLocation();

  expect(server.listRequests('POST /rider/location')).toMatchObject([{ body: REPORT }]);
});

test('a report updates the distance to the next stop', async () => {
  await renderRiderApp(ON_JOB);
  await openTab('Active job');

  await reportLocation();

  expect(screen.getByText('1 km · 3 min')).toBeVisible();
});

test('a report at the next stop shows the arrival', async () => {
  const { lat, lng } = buildJob().pickup;
  await renderRiderApp(ON_JOB);
  await openTab('Active job');

  await reportLocation({ ...REPORT, lat, lng });

  expect(screen.getByText('You’re there')).toBeVisible();
});
