const { signUp } = require('../support/api');
const { openTab } = require('../support/controls');
const { test } = require('../support/fixtures');
const { createStore, signInAsAdmin, signInAsStore } = require('../support/scenario');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

async function openProfile(openApp, account) {
  const page = await openApp({ account });
  await openTab(page, 'Store');
  await page.getByRole('button', { name: 'Opening hours' }).waitFor();
  return page;
}

test('store profile', async ({ openApp }) => {
  const page = await openProfile(openApp, await signInAsStore());
  await captureScreen(page, 'storeProfile/profile');
  await captureQueryStates(page, 'storeProfile/profile');
  await page.getByRole('button', { name: 'Store details' }).click();
  await captureScreen(page, 'storeProfile/details');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Delivery/ }).click();
  await captureScreen(page, 'storeProfile/delivery');
});

test('settings of an operator', async ({ openApp }) => {
  const page = await openProfile(openApp, await signInAsStore());
  await page.getByRole('button', { name: 'Settings' }).click();
  await captureScreen(page, 'storeProfile/settings');
});

test('pause and busy mode', async ({ openApp }) => {
  const page = await openProfile(openApp, await createStore());
  await page.getByRole('switch', { name: 'Busy mode' }).click();
  await captureScreen(page, 'storeProfile/busy-sheet');
  await page.getByRole('button', { name: 'Start busy mode' }).click();
  await page.getByRole('switch', { name: 'Taking orders' }).click();
  await captureScreen(page, 'storeProfile/pause-sheet');
  await page.getByRole('button', { name: '30 min' }).click();
  await page.getByText('Orders are paused').waitFor();
  await captureScreen(page, 'storeProfile/paused');
});

test('opening hours', async ({ openApp }) => {
  const account = await createStore({
    hours: [
      ...[6, 7, 2, 3].map((day) => ({ day, open: '10:00', close: '23:00' })),
      { day: 4, open: '00:00', close: '00:00' },
      { day: 5, open: '08:00', close: '11:30' },
      { day: 5, open: '14:00', close: '02:00' },
    ],
  });
  const nextYear = new Date().getFullYear() + 1;
  const ramadan = { label: 'Ramadan', startsOn: `${nextYear}-01-28`, endsOn: `${nextYear}-02-25` };
  await account.api.patch('/my-store', {
    hoursOverrides: [{ ...ramadan, intervals: [{ open: '17:00', close: '03:00' }] }],
  });
  const page = await openProfile(openApp, account);
  await page.getByRole('button', { name: 'Opening hours' }).click();
  await captureScreen(page, 'storeProfile/hours');
  await page.getByRole('button', { name: 'Friday' }).click();
  await captureScreen(page, 'storeProfile/day-sheet');
  await page
    .getByRole('button', { name: /^Closes/ })
    .first()
    .click();
  await page.getByLabel('time', { exact: true }).fill('15:00');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Use these hours' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Shifts overlap').waitFor();
  await captureScreen(page, 'storeProfile/hours-overlap');
  await page.getByRole('button', { name: /^Ramadan/ }).click();
  await captureScreen(page, 'storeProfile/override-sheet');
});

test('store application', async ({ openApp }) => {
  const page = await openApp({ account: await signUp({ name: 'Hany Lotfy', role: 'store_operator' }) });
  await page.getByRole('button', { name: /application/i }).click();
  await page.getByText('What do you run?').waitFor();
  await captureScreen(page, 'storeProfile/application');
  await page.getByRole('button', { name: 'Send application' }).click();
  await page.getByRole('button', { name: 'Sunday' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'storeProfile/application-invalid');
  await captureQueryStates(page, 'storeProfile/application');
});

test('declined store application', async ({ openApp }) => {
  const account = await createStore({
    isApproved: false,
    type: 'pharmacy',
    nameEn: 'Nour Pharmacy',
    nameAr: 'صيدلية نور',
  });
  const admin = await signInAsAdmin();
  await admin.api.patch(`/admin/stores/${account.store.id}/status`, {
    status: 'declined',
    reason: 'The pin is not at your address',
  });
  const page = await openApp({ account: { ...account, user: await account.api.get('/me') } });
  await page.getByRole('button', { name: 'Edit and resubmit' }).click();
  await page.getByText('What to fix').waitFor();
  await captureScreen(page, 'storeProfile/application-declined');
});
