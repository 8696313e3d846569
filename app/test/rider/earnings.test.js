import { screen } from '@testing-library/react-native';

import { DELIVERED_FIELDS } from '../orders/fixtures';
import { buildFixture } from '../support/contract';
import { buildPage } from '../support/inMemoryServer';
import { pressButton } from '../support/interactions';
import { server } from '../support/render';
import { buildJob, openTab, renderRiderApp } from './fixtures';

const WEEK = {
  currency: 'EGP',
  timeZone: 'Africa/Cairo',
  amount: '700.00',
  deliveryCount: 21,
  days: ['08', '09', '10', '11', '12', '13', '14'].map((day) => ({
    date: `2027-01-${day}`,
    amount: '100.00',
    deliveryCount: 3,
  })),
};

async function renderEarnings(entryFields) {
  const entry = buildFixture('EarningEntryResponse', {
    kind: 'delivery_pay',
    amount: '38.00',
    currency: 'EGP',
    storeNameEn: 'Bayt Al Sham',
    ...entryFields,
  });
  await renderRiderApp({
    'GET /rider/earnings': WEEK,
    'GET /rider/earnings/entries': buildPage([entry]),
    'GET /orders/{order_id}': buildJob(DELIVERED_FIELDS),
  });
  await openTab('Earnings');
}

test('earnings open on the total of the week', async () => {
  await renderEarnings();

  expect(await screen.findByText('EGP 700')).toBeVisible();
});

test('a bar selects the total and the jobs of its day', async () => {
  await renderEarnings();

  await pressButton(/^Tuesday/);

  expect(screen.getByText('EGP 100')).toBeVisible();
  expect(server.getLastRequest('GET /rider/earnings/entries').params).toMatchObject({
    firstDate: '2027-01-12',
    dayCount: 1,
  });
});

test('the back arrow loads the previous week', async () => {
  await renderEarnings();

  await pressButton('Previous week');

  expect(server.getLastRequest('GET /rider/earnings').params).toEqual({ weeksAgo: 1 });
});

test('a refund charge shows as a deduction', async () => {
  await renderEarnings({ kind: 'refund_charge', amount: '-20.00' });

  expect(await screen.findByText('− EGP 20.00')).toBeVisible();
});

test('a job opens its details', async () => {
  await renderEarnings();

  await pressButton(/Bayt Al Sham/);

  expect(await screen.findByText('Your pay')).toBeVisible();
  expect(screen.getByText('EGP 38.00')).toBeVisible();
});
