const { getLastButton, openTab } = require('../support/controls');
const { buildCsvFile, chooseFile } = require('../support/files');
const { expect, test } = require('../support/fixtures');
const { createStore, signInAsStore } = require('../support/scenario');
const { captureOverlay, captureQueryStates, captureScreen } = require('../support/screenshots');

const PRICE_LIST = [
  'Section,Name,الاسم,Price',
  'Savory,Cheese feteer,فطيرة جبنة,95',
  'Savory,Sausage feteer,فطيرة سجق,120',
  'Savory,Tuna feteer,فطيرة تونة,110/150',
  'Sweet,Honey feteer,فطيرة عسل,70',
  'Sweet,Custard feteer,فطيرة كاسترد,',
  'Sweet,Party tray,صينية حفلات,1.250',
];

async function closeSheet(page) {
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('catalog', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsStore() });
  await openTab(page, 'Catalog');
  await page
    .getByRole('switch', { name: /in stock/ })
    .first()
    .waitFor();
  await captureScreen(page, 'catalog/items');
  await captureQueryStates(page, 'catalog/items');

  await page.getByLabel('Search your items').fill('qqqq');
  await page.getByText('No items found').waitFor();
  await captureScreen(page, 'catalog/items-no-match');

  await getLastButton(page, 'Manage catalog').click();
  await captureScreen(page, 'catalog/tools');
  await getLastButton(page, /^Sections/).click();
  await captureScreen(page, 'catalog/sections');
  await captureQueryStates(page, 'catalog/sections');
  await getLastButton(page, /\d items$/).click();
  await captureScreen(page, 'catalog/section-sheet');
});

test('item editor', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsStore() });
  await openTab(page, 'Catalog');
  await page.getByRole('button', { name: /EGP/ }).first().click();
  await captureScreen(page, 'catalog/item-editor');
  await getLastButton(page, 'Delete item').scrollIntoViewIfNeeded();
  await captureScreen(page, 'catalog/item-editor-end');
  await captureOverlay(page, 'catalog/delete-item', getLastButton(page, 'Delete item'));
  await getLastButton(page, /^Size/).click();
  await captureScreen(page, 'catalog/addon-group');
  await getLastButton(page, 'Add a choice').click();
  await getLastButton(page, 'Use these choices').click();
  await captureScreen(page, 'catalog/addon-group-invalid');
});

test('empty catalog', async ({ openApp }) => {
  const page = await openApp({ account: await createStore() });
  await openTab(page, 'Catalog');
  await page.getByText('Fill your shelves').waitFor();
  await captureScreen(page, 'catalog/items-empty');
  await getLastButton(page, 'New item').click();
  await getLastButton(page, 'Save item').click();
  await captureScreen(page, 'catalog/item-editor-invalid');
  await getLastButton(page, 'Back').click();
  await getLastButton(page, 'Manage catalog').click();
  await getLastButton(page, /^Sections/).click();
  await captureScreen(page, 'catalog/sections-empty');
});

test('catalog import', async ({ openApp }) => {
  const account = await createStore();
  const section = await account.api.post('/my-store/sections', { nameEn: 'Savory' });
  await account.api.post('/my-store/items', { sectionId: section.id, nameEn: 'Cheese feteer', price: '85' });
  const page = await openApp({ account });
  await openTab(page, 'Catalog');
  await getLastButton(page, 'Manage catalog').click();
  await getLastButton(page, 'Import from a file').click();
  await captureScreen(page, 'catalog/import-intro');

  await chooseFile(getLastButton(page, 'Choose a file'), buildCsvFile('menu.csv', ['Name,Price']));
  await page.getByText('Nothing was imported').waitFor();
  await captureScreen(page, 'catalog/import-failed');

  await chooseFile(getLastButton(page, 'Choose a file'), buildCsvFile('menu.csv', PRICE_LIST.slice(1)));
  await page.getByText('Which column is which?').waitFor();
  await captureScreen(page, 'catalog/import-unmapped');

  await chooseFile(getLastButton(page, 'menu.csv'), buildCsvFile('Winter menu.csv', PRICE_LIST));
  await page.getByText('Tuna feteer').waitFor();
  await captureScreen(page, 'catalog/import-refused');
  await page.getByRole('radio', { name: 'Changed' }).click();
  await page.getByText('Row 2').waitFor();
  await captureScreen(page, 'catalog/import-changed');
  await getLastButton(page, 'Match columns').click();
  await captureScreen(page, 'catalog/import-mapping');
  await closeSheet(page);

  await page.route(/imports\/[^/]+$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), status: 'applying', appliedCount: 2 },
    });
  });
  await getLastButton(page, 'Import 3 items').click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '67');
  await captureScreen(page, 'catalog/import-applying');
  await page.unrouteAll({ behavior: 'wait' });
  await page.getByText('Tuna feteer').waitFor();
  await captureScreen(page, 'catalog/import-done');

  await getLastButton(page, 'View catalog').click();
  await page.getByRole('switch', { name: 'Honey feteer in stock' }).click();
  await captureScreen(page, 'catalog/items-without-photos');
});
