const { fillFields, getButton, getExactButton, getFirstButton, openTab } = require('../support/controls');
const { runWithEmptyServer } = require('../support/emptyServer');
const { expect, test: baseTest } = require('../support/fixtures');
const { enterCode, requestEmailCode } = require('../support/signInSteps');

const ADMIN_EMAIL = 'first.admin@example.org';
const RIDER_POSITION = { latitude: 23.6, longitude: 58.58 };
const TEST_TIMEOUT_MS = 600_000;

const test = baseTest.extend({
  /** `signInOnNewDevice(email)` signs in to the empty server from a fresh install and returns its page. */
  emptyServer: ({ openApp }, provideFixture) =>
    runWithEmptyServer(({ port, api, runFlask }) => {
      async function signInOnNewDevice(email) {
        const page = await openApp({ apiPort: port });
        await getButton(page, 'Sign in').click();
        await enterCode(page, await requestEmailCode(page, email, api));
        return page;
      }

      return provideFixture({ runFlask, signInOnNewDevice });
    }),
});

async function completeOnboarding(page, roleLabel, name) {
  await page.getByRole('radio', { name: roleLabel }).click();
  await fillFields(page, { 'Your name': name });
  await getButton(page, 'Continue').click();
}

async function confirmDefaultPin(page, fieldLabel) {
  await getButton(page, fieldLabel).click();
  await getButton(page, 'Confirm location').click();
}

async function openCity(adminPage) {
  await openTab(adminPage, 'Cities');
  await getButton(adminPage, 'Add a city').click();
  await fillFields(adminPage, { 'Name in English': 'Muscat', 'Name in Arabic': 'مسقط' });
  await getButton(adminPage, 'Country').click();
  await adminPage.getByRole('radio', { name: 'Oman', exact: true }).click();
  await confirmDefaultPin(adminPage, 'City center');
  await fillFields(adminPage, {
    Commission: '10',
    'Pay per job': '0.750',
    'Pay per km': '0',
    'Cash limit': '100',
    'Base price': '1',
    'Price per km': '0.200',
    'Medium adds': '0.250',
    'Large adds': '0.500',
  });
  await getButton(adminPage, 'Create city').click();
  await adminPage.getByRole('switch', { name: 'Muscat is open' }).click();
  await expect(adminPage.getByRole('switch', { name: 'Muscat is open' })).toBeChecked();
}

async function applyAsStore(storePage) {
  await completeOnboarding(storePage, 'Sell', 'Hany Lotfy');
  await getButton(storePage, 'Start application').click();
  await fillFields(storePage, {
    'Name in English': 'Shuwa House',
    'Name in Arabic': 'بيت الشواء',
    'Street address': '12 Al Bahri Road',
  });
  await confirmDefaultPin(storePage, 'Store location');
  await getButton(storePage, 'Saturday').click();
  await storePage.getByRole('radio', { name: '24 hours' }).click();
  await storePage.getByRole('checkbox', { name: 'Use for every day' }).click();
  await getButton(storePage, 'Use these hours').click();
  await getButton(storePage, 'Send application').click();
  await expect(storePage.getByText('We’re reviewing your application')).toBeVisible();
}

async function applyAsRider(riderPage) {
  await completeOnboarding(riderPage, 'Deliver', 'Karim Fathy');
  await getButton(riderPage, 'Start application').click();
  await riderPage.getByRole('radio', { name: 'Bicycle' }).click();
  await getButton(riderPage, 'Send application').click();
  await expect(riderPage.getByText('We’re reviewing your application')).toBeVisible();
}

async function grantLocation(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(RIDER_POSITION);
  await page.reload();
}

async function approveApplication(adminPage, queueName, applicantName) {
  const application = adminPage.getByRole('group', { name: applicantName });
  await adminPage.getByRole('radio', { name: queueName }).click();
  await getButton(application, 'Approve').click();
  await expect(application).toBeHidden();
}

async function configureStore(storePage) {
  await openTab(storePage, 'Store');
  await getButton(storePage, /^Delivery/).click();
  await fillFields(storePage, { 'Delivery fee': '0.500' });
  await getExactButton(storePage, 'Save').click();

  await openTab(storePage, 'Catalog');
  await getButton(storePage, 'Add item').click();
  await fillFields(storePage, { 'Name in English': 'Lamb shuwa', Price: '5' });
  await getButton(storePage, 'New section').click();
  await fillFields(storePage.getByRole('dialog'), { 'Name in English': 'Mains' });
  await getButton(storePage, 'Save section').click();
  await getButton(storePage, 'Save item').click();
  await expect(storePage.getByRole('switch', { name: 'Lamb shuwa in stock' })).toBeChecked();
}

async function placeCashOrder(customerPage) {
  await completeOnboarding(customerPage, 'Order', 'Mona Adel');
  await getButton(customerPage, 'Muscat').click();
  await getFirstButton(customerPage, /^Shuwa House/).click();
  await getButton(customerPage, 'Add Lamb shuwa').click();
  await getButton(customerPage, 'View cart').click();
  await getButton(customerPage, /^Go to checkout/).click();
  await getButton(customerPage, 'Choose an address').click();
  await getButton(customerPage, 'Add an address').click();
  await confirmDefaultPin(customerPage, 'Set the pin on the map');
  await fillFields(customerPage, { 'Street and building': '3 Al Noor Street' });
  await getButton(customerPage, 'Save address').click();
  await getButton(customerPage, /^Place order · OMR\s5\.500$/).click();
}

async function prepareOrder(storePage) {
  await getButton(storePage, /new order/i).click();
  await getButton(storePage, /^Accept/).click();
  await storePage.getByRole('radio', { name: 'Preparing' }).click();
  await getButton(storePage, 'Start preparing').click();
  await getButton(storePage, 'Mark ready').click();
}

async function deliverOrder(riderPage) {
  for (const label of ['Go online', 'Accept', 'Picked up', 'Confirm pickup', 'Delivered', 'Cash collected']) {
    await getExactButton(riderPage, label).click();
  }
}

async function refundAtStoreExpense(adminPage, amount) {
  await openTab(adminPage, 'Live');
  await getButton(adminPage, 'Find an order').click();
  await getButton(adminPage, 'Shuwa House').click();
  await getExactButton(adminPage, 'Refund').click();
  await fillFields(adminPage, { Amount: amount });
  await adminPage.getByRole('radio', { name: 'The store' }).click();
  await getButton(adminPage, /^Refund OMR/).click();
  await getExactButton(adminPage, 'Back').click();
  await getExactButton(adminPage, 'Back').click();
}

/** Records each of `expectedAmounts`, keyed 'payout' or 'deposit', which the sheets must prefill. */
async function settleAccount(adminPage, accountName, expectedAmounts) {
  await getButton(adminPage, accountName).click();
  for (const [transferKind, expectedAmount] of Object.entries(expectedAmounts)) {
    await getButton(adminPage, `Record ${transferKind}`).click();
    await expect(adminPage.getByRole('textbox', { name: 'Amount' })).toHaveValue(expectedAmount);
    await getButton(adminPage, `Confirm ${transferKind}`).click();
  }
  await expect(adminPage.getByText('This account is settled.')).toBeVisible();
  await getExactButton(adminPage, 'Back').click();
}

test.describe.configure({ timeout: TEST_TIMEOUT_MS });

test('an empty database reaches a delivered, partly refunded and settled order through the screens', async ({
  emptyServer: { runFlask, signInOnNewDevice },
}) => {
  await runFlask('create-admin', ADMIN_EMAIL, '--name', 'Laila Hassan');
  const adminPage = await signInOnNewDevice(ADMIN_EMAIL);
  await openCity(adminPage);

  const storePage = await signInOnNewDevice('first.store@example.org');
  await applyAsStore(storePage);
  const riderPage = await signInOnNewDevice('first.rider@example.org');
  await applyAsRider(riderPage);
  await grantLocation(riderPage);
  await openTab(adminPage, 'Approvals');
  await approveApplication(adminPage, 'Stores', 'Shuwa House');
  await approveApplication(adminPage, 'Riders', 'Karim Fathy');
  await configureStore(storePage);

  const customerPage = await signInOnNewDevice('first.customer@example.org');
  await placeCashOrder(customerPage);
  await prepareOrder(storePage);
  await deliverOrder(riderPage);
  await expect(customerPage.getByRole('heading', { name: 'Delivered' })).toBeVisible();

  await refundAtStoreExpense(adminPage, '1.250');
  await expect(customerPage.getByRole('group', { name: 'Refunded' })).toContainText('1.250');

  await openTab(adminPage, 'More');
  await getButton(adminPage, 'Settlement').click();
  // 5.000 for the item, less 10% commission and the 1.250 refund.
  await settleAccount(adminPage, 'Shuwa House', { payout: '3.250' });
  await adminPage.getByRole('radio', { name: 'Riders' }).click();
  await settleAccount(adminPage, 'Karim Fathy', { deposit: '5.500', payout: '0.750' });

  expect(await runFlask('verify-ledger')).toMatch(/^All \d+ checks passed/);
});
