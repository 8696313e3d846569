// `scope` is a page or a locator. A string `name` matches part of the accessible name, except in getExactButton.
const getButton = (scope, name) => scope.getByRole('button', { name });
const getExactButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** For a name that repeats on one screen, such as a store in several rows. */
const getFirstButton = (scope, name) => getButton(scope, name).first();

/** The last match is the one in the topmost sheet or dialog. */
const getLastButton = (scope, name) => getButton(scope, name).last();

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await scope.getByRole('textbox', { name: label }).fill(value);
  }
}

module.exports = { fillFields, getButton, getExactButton, getFirstButton, getLastButton, openTab };
