// The riders and customers of `npm run bench:realtime`, on the app's own socket client.
// Reads the deliveries as JSON from standard input, and writes one JSON line for each event.
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { REPORT_INTERVALS_MS } from '../../app/src/constants/riderTracking.js';
import { createSocketClient, maintainConnection } from '../../app/src/services/socketClient.js';
import { emitEvent } from '../../app/src/services/socketRequests.js';

// A multiple of the report interval, so that the reports are spread evenly.
const RAMP_UP_MS = 3 * REPORT_INTERVALS_MS.onJob;

const writeEvent = (name, fields) => console.log(JSON.stringify({ name, ...fields }));

async function sendRequest({ apiUrl, token }, method, path, body) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  try {
    const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
    await response.arrayBuffer();
    if (!response.ok) writeEvent('requestFailed', { at: Date.now() });
  } catch {
    writeEvent('requestFailed', { at: Date.now() });
  }
}

function connectSocket(user) {
  const socket = createSocketClient({ apiUrl: user.apiUrl, getToken: () => user.token });
  socket.on('connect', () => {
    writeEvent('connected');
    socket.once('disconnect', () => writeEvent('disconnected'));
  });
  // The app refetches on every reconnection, which is most of the load after a restart.
  socket.once('disconnect', () =>
    socket.on('connect', () => sendRequest(user, 'GET', '/orders?scope=active')),
  );
  maintainConnection(socket);
  return socket;
}

function startCustomer(orderId, customer) {
  connectSocket(customer).on('rider.location', (event) => {
    if (event.orderId !== orderId) throw new Error(`customer of order ${orderId} received ${event.orderId}`);
    writeEvent('received', { orderId, sentAt: Date.parse(event.at), at: Date.now() });
  });
}

function startRider(orderId, rider, point) {
  const socket = connectSocket(rider);
  setInterval(async () => {
    const report = { ...point, at: new Date().toISOString() };
    writeEvent('sent', { orderId, sentAt: Date.parse(report.at) });
    const { data, error } = await emitEvent(socket, 'rider.location', report);
    if (!data && !error) await sendRequest(rider, 'POST', '/rider/location', report);
  }, REPORT_INTERVALS_MS.onJob);
}

const deliveries = await json(process.stdin);
await Promise.all(
  deliveries.map(async ({ orderId, customer, rider, point }, index) => {
    await sleep((RAMP_UP_MS * index) / deliveries.length);
    startCustomer(orderId, customer);
    startRider(orderId, rider, point);
  }),
);
