const { test } = require('../support/fixtures');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

test('settings', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Appearance' }).click();
  await captureScreen(page, 'account/settings');
  await captureQueryStates(page, 'account/settings');
});
