import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildProblem } from '../admin/fixtures';
import { buildParcelOrder, DELIVERED_FIELDS } from '../orders/fixtures';
import { buildPage, buildRefusal, NETWORK_ERROR } from '../support/inMemoryServer';
import { pressButton, pressControl, pressRadio } from '../support/interactions';
import { server, socketServer } from '../support/render';
import { buildJob, openTab, renderRiderApp } from './fixtures';

const TRANSITION_ROUTE = 'PATCH /orders/{order_id}/status';
const PICKED_UP = { status: 'picked_up', allowedTransitions: ['delivered'] };
const WITH_PIN = { ...PICKED_UP, isPinRequired: true, remainingPinAttempts: 5 };

async function renderJob(job) {
  await renderRiderApp({ 'GET /orders': buildPage([job]), [TRANSITION_ROUTE]: job });
  await openTab('Active job');
}

function endJob(orderReply) {
  server.setRoutes({
    'GET /orders': buildPage([]),
    'GET /orders/{order_id}': orderReply,
    [TRANSITION_ROUTE]: orderReply,
  });
}

const listTransitions = () => server.listRequestBodies(TRANSITION_ROUTE);

test('pickup is blocked until the order is ready', async () => {
  await renderJob(buildJob({ status: 'preparing', allowedTransitions: [] }));

  expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
});

test('the summary shows the drop-off address before pickup', async () => {
  const job = buildJob();
  await renderJob(job);

  await pressButton(/^\d+ items?$/);

  expect(screen.getByText(job.dropoff.line, { exact: false })).toBeOnTheScreen();
});

test('the checklist counts the checked lines', async () => {
  await renderJob(buildJob());
  await pressButton('Picked up');

  await pressControl('checkbox', /Chicken shawarma/);

  expect(screen.getByText('1 of 1 checked')).toBeOnTheScreen();
});

test('confirming pickup leads to the customer', async () => {
  await renderJob(buildJob());
  server.setRoutes({ 'GET /orders': buildPage([buildJob(PICKED_UP)]) });
  await pressButton('Picked up');

  await pressButton('Confirm pickup');

  expect(await screen.findByText('Go to the customer')).toBeVisible();
  expect(listTransitions()).toEqual([{ status: 'picked_up' }]);
});

test('a picked-up parcel names its recipient', async () => {
  await renderJob(buildParcelOrder(PICKED_UP));

  expect(screen.getByText('Omar')).toBeVisible();
});

test('the call button dials the next stop', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderJob(buildJob(PICKED_UP));

  await pressButton('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:+201001234567');
});

test.each([
  ['cash_due', 'Cash collected', true],
  ['authorized', 'Confirm delivery', false],
])(
  'a delivery with payment %s reports whether cash was collected',
  async (paymentStatus, label, cashCollected) => {
    await renderJob(buildJob({ ...PICKED_UP, paymentStatus }));
    await pressButton('Delivered');

    await pressButton(label);

    expect(listTransitions()).toEqual([{ status: 'delivered', cashCollected }]);
  },
);

test('a delivery succeeds when retried after a network error', async () => {
  await renderJob(buildJob(PICKED_UP));
  server.setRoutes({ [TRANSITION_ROUTE]: NETWORK_ERROR });
  await pressButton('Delivered');
  await pressButton('Cash collected');
  await screen.findByText(/it won’t count twice/);
  endJob(buildJob(DELIVERED_FIELDS));

  await pressButton('Cash collected');

  expect(await screen.findByText('You earned EGP 38')).toBeVisible();
});

test('a PIN typed in Arabic-Indic digits is sent in ASCII', async () => {
  await renderJob(buildJob(WITH_PIN));
  await pressButton('Delivered');
  await userEvent.type(screen.getByLabelText('Delivery code'), '٧٣٠٥');

  await pressButton('Cash collected');

  expect(listTransitions()).toMatchObject([{ pin: '7305' }]);
});

test('a wrong PIN shows the remaining attempts', async () => {
  await renderJob(buildJob(WITH_PIN));
  server.setRoutes({ [TRANSITION_ROUTE]: buildRefusal('pin_incorrect', { remainingAttempts: 4 }) });
  await pressButton('Delivered');
  await userEvent.type(screen.getByLabelText('Delivery code'), '0000');

  await pressButton('Cash collected');

  expect(await screen.findByText('That code isn’t right. 4 tries left.')).toBeOnTheScreen();
});

test('a locked PIN directs the rider to support', async () => {
  await renderJob(buildJob({ ...WITH_PIN, remainingPinAttempts: 0 }));

  await pressButton('Delivered');

  expect(screen.getByText(/Report a problem so that support can help/)).toBeOnTheScreen();
});

test('a locked PIN can be reported from the delivery sheet', async () => {
  const route = 'POST /orders/{order_id}/problems';
  await renderJob(buildJob({ ...WITH_PIN, remainingPinAttempts: 0 }));
  server.setRoutes({ [route]: buildProblem() });
  await pressButton('Delivered');
  await pressButton('Report a problem');
  await pressRadio('No valid delivery code');

  await pressButton('Send report');

  expect(server.listRequestBodies(route)).toMatchObject([{ category: 'pin_unavailable' }]);
});

test('a rider leaves a job after confirming', async () => {
  await renderJob(buildJob());
  server.setRoutes({ 'DELETE /rider/jobs/{order_id}': null });
  endJob(buildRefusal('not_found', {}, 404));
  await pressButton('Leave job');

  await pressButton('Leave the job');

  expect(await screen.findByText('You’re off this job')).toBeVisible();
});

test('a cancellation replaces the job with an explanation', async () => {
  await renderJob(buildJob());
  endJob(buildJob({ status: 'cancelled', finishedAt: '2027-01-14T10:00:00Z' }));

  await socketServer.replayEvents(['order.status', { orderId: 'order-1', status: 'cancelled' }]);

  expect(await screen.findByText('This job was cancelled')).toBeVisible();
});
