const sharp = require('sharp');

const { guestApi, signUp } = require('../support/api');
const { openTab } = require('../support/controls');
const { buildCsvFile, chooseFile } = require('../support/files');
const { expect, test } = require('../support/fixtures');
const { createStore, signInAsStore } = require('../support/scenario');

const listPublicItems = async ({ store }) => (await guestApi.get(`/stores/${store.id}/items`)).items;

async function openCatalog(openApp, account) {
  const page = await openApp({ account });
  await openTab(page, 'Catalog');
  return page;
}

test('an operator applies with a pin and waits for approval', async ({ openApp }) => {
  const account = await signUp({ name: 'Hany Lotfy', role: 'store_operator' });
  const page = await openApp({ account });

  await page.getByRole('button', { name: /application/i }).click();
  await page.getByRole('radio', { name: 'Grocery' }).click();
  await page.getByLabel('Name in English').fill('Corner Market');
  await page.getByLabel('Name in Arabic').fill('ماركت الناصية');
  await page.getByRole('button', { name: 'Store location' }).click();
  await page.getByRole('button', { name: 'Confirm location' }).click();
  await page.getByLabel('Street address').fill('9 Tahrir St');
  await page.getByRole('button', { name: 'Send application' }).click();

  await expect(page.getByText('We’re reviewing your application')).toBeVisible();
  expect(await account.api.get('/my-store')).toMatchObject({ type: 'grocery', status: 'pending' });
});

test('an item added with a photo and a size reaches customers', async ({ openApp }) => {
  const account = await createStore();
  const page = await openCatalog(openApp, account);
  const buffer = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'orange' } })
    .jpeg()
    .toBuffer();

  await page.getByRole('button', { name: 'Add item' }).click();
  await chooseFile(page.getByRole('button', { name: 'Add photo' }), {
    name: 'feteer.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await page.getByLabel('Name in English').fill('Cheese feteer');
  await page.getByLabel('Price').fill('٩٥');
  await page.getByRole('button', { name: 'New section' }).click();
  await page.getByRole('dialog').getByLabel('Name in English').fill('Savory');
  await page.getByRole('button', { name: 'Save section' }).click();
  await page.getByRole('button', { name: 'Add a group of choices' }).click();
  await page.getByRole('dialog').getByLabel('Name in English').first().fill('Size');
  await page.getByRole('group', { name: 'Choice 1' }).getByLabel('Name in English').fill('Large');
  await page.getByLabel('Extra price').fill('30');
  await page.getByRole('button', { name: 'Use these choices' }).click();
  await page.getByRole('button', { name: 'Save item' }).click();

  await expect(page.getByRole('switch', { name: 'Cheese feteer in stock' })).toBeChecked();
  expect(await listPublicItems(account)).toMatchObject([
    {
      price: '95.00',
      photoUrl: expect.stringMatching(/^\/photos\//),
      addonGroups: [{ nameEn: 'Size', options: [{ nameEn: 'Large', price: '30.00' }] }],
    },
  ]);
});

test('a file with an unknown header is matched, previewed and imported', async ({ openApp }) => {
  const account = await createStore();
  const page = await openCatalog(openApp, account);

  await page.getByRole('button', { name: 'Import from a file' }).click();
  await chooseFile(
    page.getByRole('button', { name: 'Choose a file' }),
    buildCsvFile('menu.csv', ['Name;Tarif', 'Tea;12,5', 'Juice;5/8']),
  );
  await page.getByRole('button', { name: 'Match columns' }).click();
  await page.getByRole('button', { name: /^Price/ }).click();
  await page.getByRole('radio', { name: 'Tarif' }).click();
  await page.getByRole('button', { name: 'Use these columns' }).click();
  await expect(page.getByText('Row 3 · Column B · Tarif')).toBeVisible();
  await page.getByRole('button', { name: 'Import 1 item' }).click();
  await page.getByRole('button', { name: 'View catalog' }).click();

  await expect(page.getByRole('switch', { name: 'Tea in stock' })).toBeVisible();
  expect(await listPublicItems(account)).toMatchObject([{ nameEn: 'Tea', price: '12.50' }]);
});

test('an exported workbook imports back with nothing to change', async ({ openApp }) => {
  const page = await openCatalog(openApp, await signInAsStore());
  await page.getByRole('button', { name: 'Manage catalog' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export to Excel' }).click(),
  ]);

  await page.getByRole('button', { name: 'Import from a file' }).click();
  await chooseFile(page.getByRole('button', { name: 'Choose a file' }), await download.path());

  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  await expect(page.getByText(/^\d+ items are up to date$/)).toBeVisible();
});
