const { expect } = require('@playwright/test');

const { getFirstButton, openTab } = require('./controls');

const getSearchField = (page) => page.getByRole('textbox', { name: 'Stores and items' });

/** Opens the store named `nameEn` through the Search tab. */
async function openStore(page, nameEn) {
  await openTab(page, 'Search');
  await getSearchField(page).fill(nameEn);
  await expect(page.getByRole('heading', { name: 'Stores' })).toBeVisible();
  await getFirstButton(page, new RegExp(`^${nameEn}`)).click();
}

module.exports = { getSearchField, openStore };
