const { signUp } = require('../support/api');
const { getButton, openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { createCustomer, getCity, signInAsAdmin } = require('../support/scenario');
const { captureOverlay, captureQueryStates, captureScreen } = require('../support/screenshots');

const WORK_ADDRESS = { label: 'Work', line: 'Nile City Towers, Corniche El Nil', lat: 30.0719, lng: 31.2275 };

const goBack = (page) => getButton(page, /^Back$/).click();

async function openAccountTab(openApp, account) {
  const page = await openApp({ account });
  await openTab(page, 'Account');
  return page;
}

test('account, profile and tastes', async ({ openApp }) => {
  const customer = await createCustomer();
  customer.user = await customer.api.patch('/me', { preferredCuisines: ['shawarma', 'pizza', 'desserts'] });
  const page = await openAccountTab(openApp, customer);
  await captureScreen(page, 'account/customer');

  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'account/profile');
  await goBack(page);

  await getButton(page, 'Your tastes').click();
  await captureScreen(page, 'account/cuisines');
  await goBack(page);

  await getButton(page, /^City/).click();
  await captureScreen(page, 'account/city-picker');
});

test('settings, privacy and deletion', async ({ openApp }) => {
  const page = await openAccountTab(openApp, await createCustomer());
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'account/settings');

  await captureOverlay(page, 'account/sign-out', getButton(page, 'Sign out'));

  await getButton(page, 'Privacy').click();
  await captureScreen(page, 'account/privacy');
  await goBack(page);

  await getButton(page, 'Delete my data').click();
  await captureScreen(page, 'account/deletion');
  await captureOverlay(page, 'account/deletion-confirmation', getButton(page, 'Request deletion'));
  await getButton(page, 'Request deletion').click();
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Request received')).toBeVisible();
  await captureScreen(page, 'account/deletion-pending');
  await captureQueryStates(page, 'account/deletion-pending');
});

test('addresses', async ({ openApp }) => {
  const customer = await createCustomer();
  await customer.api.post('/addresses', WORK_ADDRESS);
  const page = await openAccountTab(openApp, customer);
  await getButton(page, 'Addresses').click();
  await expect(page.getByText(WORK_ADDRESS.line)).toBeVisible();
  await captureScreen(page, 'account/addresses');
  await captureQueryStates(page, 'account/addresses');

  await getButton(page, /^Home/).click();
  await captureScreen(page, 'account/address-editor');
  await captureOverlay(page, 'account/address-deletion', getButton(page, /^Delete$/));
  await getButton(page, 'Close').click();
  await goBack(page);

  await openTab(page, 'Home');
  await getButton(page, 'Deliver to').click();
  await captureScreen(page, 'account/destination-sheet');
});

test('no addresses', async ({ openApp }) => {
  const page = await openAccountTab(openApp, { ...(await signUp({ name: 'Salma' })), city: await getCity() });
  await getButton(page, 'Addresses').click();
  await expect(page.getByText('No addresses yet')).toBeVisible();
  await captureScreen(page, 'account/addresses-empty');

  await getButton(page, 'Add an address').click();
  await getButton(page, 'Save address').click();
  await captureScreen(page, 'account/address-editor-invalid');

  await getButton(page, 'Set the pin on the map').click();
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

  await getButton(page, 'Start application').click();
  await page.getByLabel('Plate number').fill('4821');
  await captureScreen(page, 'application/rider-form');

  await getButton(page, 'Send application').click();
  await expect(page.getByText('We’re reviewing your application')).toBeVisible();
  await captureScreen(page, 'application/pending');

  await setStatus('declined', 'The plate number is missing its letters.');
  await expect(page.getByText('From our team')).toBeVisible();
  await captureScreen(page, 'application/declined');

  await getButton(page, 'Edit and resubmit').click();
  await expect(page.getByLabel('Plate number')).toBeVisible();
  await captureQueryStates(page, 'application/rider-form');
  await page.getByLabel('Plate number').fill('KMS 4821');
  await getButton(page, 'Send application').click();
  await expect(page.getByText('We’re reviewing your application')).toBeVisible();
  await setStatus('approved');
  await openTab(page, 'Account');
  await expect(page.getByText('KMS 4821')).toBeVisible();
  await captureScreen(page, 'account/rider');

  await setStatus('suspended', 'Please hand in last week’s cash at the office.');
  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await captureScreen(page, 'application/suspended');
});
