const { signUp } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const { createCustomer, getCity, signInAsAdmin } = require('../support/scenario');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

const WORK_ADDRESS = { label: 'Work', line: 'Nile City Towers, Corniche El Nil', lat: 30.0719, lng: 31.2275 };

const clickButton = (page, name) => page.getByRole('button', { name }).click();
const goBack = (page) => clickButton(page, /^Back$/);

async function openAccountTab(openApp, account) {
  const page = await openApp({ account });
  await page.getByRole('tab', { name: 'Account' }).click();
  return page;
}

test('account, profile and tastes', async ({ openApp }) => {
  const customer = await createCustomer();
  customer.user = await customer.api.patch('/me', { preferredCuisines: ['shawarma', 'pizza', 'desserts'] });
  const page = await openAccountTab(openApp, customer);
  await captureScreen(page, 'account/customer');

  await clickButton(page, 'Edit profile');
  await captureScreen(page, 'account/profile');
  await goBack(page);

  await clickButton(page, 'Your tastes');
  await captureScreen(page, 'account/cuisines');
  await goBack(page);

  await clickButton(page, /^City/);
  await captureScreen(page, 'account/city-picker');
});

test('settings, privacy and deletion', async ({ openApp }) => {
  const page = await openAccountTab(openApp, await createCustomer());
  await clickButton(page, 'Settings');
  await captureScreen(page, 'account/settings');

  await clickButton(page, 'Sign out');
  await captureScreen(page, 'account/sign-out');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Privacy');
  await captureScreen(page, 'account/privacy');
  await goBack(page);

  await clickButton(page, 'Delete my data');
  await captureScreen(page, 'account/deletion');
  await clickButton(page, 'Request deletion');
  await clickButton(page, 'Delete my account');
  await expect(page.getByText('Request received')).toBeVisible();
  await captureScreen(page, 'account/deletion-pending');
  await captureQueryStates(page, 'account/deletion-pending');
});

test('addresses', async ({ openApp }) => {
  const customer = await createCustomer();
  await customer.api.post('/addresses', WORK_ADDRESS);
  const page = await openAccountTab(openApp, customer);
  await clickButton(page, 'Addresses');
  await expect(page.getByText(WORK_ADDRESS.line)).toBeVisible();
  await captureScreen(page, 'account/addresses');
  await captureQueryStates(page, 'account/addresses');

  await clickButton(page, /^Home/);
  await captureScreen(page, 'account/address-editor');
  await clickButton(page, 'Close');
  await goBack(page);

  await page.getByRole('tab', { name: 'Home' }).click();
  await clickButton(page, 'Deliver to');
  await captureScreen(page, 'account/destination-sheet');
});

test('no addresses', async ({ openApp }) => {
  const page = await openAccountTab(openApp, { ...(await signUp({ name: 'Salma' })), city: await getCity() });
  await clickButton(page, 'Addresses');
  await expect(page.getByText('No addresses yet')).toBeVisible();
  await captureScreen(page, 'account/addresses-empty');

  await clickButton(page, 'Add an address');
  await clickButton(page, 'Save address');
  await captureScreen(page, 'account/address-editor-invalid');

  await clickButton(page, 'Set the pin on the map');
  await captureScreen(page, 'account/address-pin');
});

test('rider application', async ({ openApp }) => {
  const admin = await signInAsAdmin();
  const rider = await signUp({ name: 'Karim Fathy', role: 'rider' });
  const setStatus = (status, reason) =>
    admin.api.patch(`/admin/riders/${rider.user.id}/status`, { status, reason });
  const page = await openApp({ account: rider });
  await expect(page.getByText('Ride with Ataba')).toBeVisible();
  await captureScreen(page, 'application/new');

  await clickButton(page, 'Start application');
  await page.getByLabel('Plate number').fill('4821');
  await captureScreen(page, 'application/rider-form');

  await clickButton(page, 'Send application');
  await expect(page.getByText('We’re reviewing your application')).toBeVisible();
  await captureScreen(page, 'application/pending');

  await setStatus('declined', 'The plate number is missing its letters.');
  await expect(page.getByText('From our team')).toBeVisible();
  await captureScreen(page, 'application/declined');

  await clickButton(page, 'Edit and resubmit');
  await expect(page.getByLabel('Plate number')).toBeVisible();
  await captureQueryStates(page, 'application/rider-form');
  await page.getByLabel('Plate number').fill('KMS 4821');
  await clickButton(page, 'Send application');
  await expect(page.getByText('We’re reviewing your application')).toBeVisible();
  await setStatus('approved');
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('KMS 4821')).toBeVisible();
  await captureScreen(page, 'account/rider');

  await setStatus('suspended', 'Please hand in last week’s cash at the office.');
  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await captureScreen(page, 'application/suspended');
});
