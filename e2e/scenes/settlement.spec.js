const { openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { createStore, signInAsAdmin, signInAsSeedUser } = require('../support/scenario');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

async function openSales(openApp, account) {
  const page = await openApp({ account });
  await openTab(page, 'Sales');
  await expect(page.getByText('Ataba owes you')).toBeVisible();
  return page;
}

test('sales', async ({ openApp }) => {
  const page = await openSales(openApp, await signInAsSeedUser('store'));
  await captureScreen(page, 'settlement/sales');
  await captureQueryStates(page, 'settlement/sales');
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByText('Top items')).toBeVisible();
  await captureScreen(page, 'settlement/sales-30-days');
  await page
    .getByText(/\d sold/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'settlement/sales-top-items');
  await page.getByRole('button', { name: 'Month' }).click();
  await captureScreen(page, 'settlement/sales-month');
});

test('statement and order history', async ({ openApp }) => {
  const page = await openSales(openApp, await signInAsSeedUser('store'));
  await page.getByRole('button', { name: 'Statement' }).click();
  await expect(page.getByText('Sale', { exact: true }).first()).toBeVisible();
  await captureScreen(page, 'settlement/statement');
  await captureQueryStates(page, 'settlement/statement');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Order history' }).click();
  await expect(page.getByRole('button', { name: /^Order \d+/ }).first()).toBeVisible();
  await captureScreen(page, 'settlement/order-history');
  await captureQueryStates(page, 'settlement/order-history');
});

test('sales of a new store', async ({ openApp }) => {
  const page = await openSales(openApp, await createStore());
  await captureScreen(page, 'settlement/sales-empty');
  await page.getByRole('button', { name: 'Statement' }).click();
  await expect(page.getByText('No transactions')).toBeVisible();
  await captureScreen(page, 'settlement/statement-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Order history' }).click();
  await expect(page.getByText('No past orders yet')).toBeVisible();
  await captureScreen(page, 'settlement/order-history-empty');
});

test('settlement', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsAdmin() });
  const firstAccount = page.getByRole('button', { name: /EGP/ }).first();
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Settlement' }).click();
  await expect(firstAccount).toBeVisible();
  await captureScreen(page, 'settlement/stores');
  await captureQueryStates(page, 'settlement/stores');
  await page.getByLabel('Search by name').fill('zzz');
  await expect(page.getByText('No matching name')).toBeVisible();
  await captureScreen(page, 'settlement/no-matches');
  await page.getByRole('radio', { name: 'Riders' }).click();
  await expect(firstAccount).toBeVisible();
  await captureScreen(page, 'settlement/riders');
  await firstAccount.click();
  await expect(page.getByText('Delivery pay').first()).toBeVisible();
  await captureScreen(page, 'settlement/account');
  await captureQueryStates(page, 'settlement/account');
  await page.getByRole('button', { name: 'Record deposit' }).click();
  await captureScreen(page, 'settlement/deposit');
  await page.getByRole('textbox', { name: 'Amount' }).fill('999999');
  await page.getByRole('button', { name: 'Confirm deposit' }).click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'settlement/deposit-refused');
});
