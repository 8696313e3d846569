const { expect } = require('@playwright/test');

/** Returns the first button that matches `name`; a store can appear in several rows of one screen. */
const getButton = (page, name) => page.getByRole('button', { name }).first();

const getSearchField = (page) => page.getByRole('textbox', { name: 'Stores, dishes, products' });

/** Opens the store named `nameEn` through the Search tab. */
async function openStore(page, nameEn) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await getSearchField(page).fill(nameEn);
  await expect(page.getByRole('heading', { name: 'Stores' })).toBeVisible();
  await getButton(page, new RegExp(`^${nameEn}`)).click();
}

module.exports = { getButton, getSearchField, openStore };
