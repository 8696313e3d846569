const { expect } = require('@playwright/test');

const { getSentCode } = require('./api');

/** On the sign-in screen, requests a code for `email`. Resolves to the code once the app asks for it. */
async function requestEmailCode(page, email, api) {
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Enter your code')).toBeVisible();
  return getSentCode(email, api);
}

const enterCode = (page, code) => page.getByLabel('6-digit code').fill(code);

module.exports = { enterCode, requestEmailCode };
