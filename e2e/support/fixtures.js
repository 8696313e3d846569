const { test: baseTest, expect } = require('@playwright/test');

const { STORAGE_KEYS } = require('../../app/src/constants/storageKeys');
const { sendDevtoolsCommand } = require('./devtools');
const { cleanUpScenario } = require('./scenario');
const { API_PORT, APP_ORIGIN } = require('./urls');

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

function buildDeviceStorage({ account, city, address, language }) {
  const serializeState = (state) => JSON.stringify({ state, version: 1 });
  const valuesByKey = {
    [STORAGE_KEYS.settings]: serializeState({ language, theme: 'system' }),
    [STORAGE_KEYS.destination]: serializeState({ city, address, point: null }),
    ...(account && {
      [STORAGE_KEYS.token]: account.token,
      [STORAGE_KEYS.session]: serializeState({ user: account.user }),
    }),
  };
  return Object.entries(valuesByKey).map(([name, value]) => ({ name, value }));
}

const test = baseTest.extend({
  /**
   * `openApp(options)` opens the app on a new device and returns its page. With no options it is a fresh install
   * with location denied. `account` signs it in, and `point` grants location at `{ lat, lng }`.
   */
  openApp: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(
      async ({
        account,
        city = account?.city ?? null,
        address = account?.address ?? null,
        point,
        language = 'en',
        apiPort = API_PORT,
        ...contextOptions
      } = {}) => {
        const localStorage = buildDeviceStorage({ account, city, address, language });
        const context = await browser.newContext({
          storageState: { cookies: [], origins: [{ origin: APP_ORIGIN, localStorage }] },
          permissions: ['clipboard-read', 'clipboard-write', ...(point ? ['geolocation'] : [])],
          geolocation: point && { latitude: point.lat, longitude: point.lng },
          reducedMotion: 'reduce',
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.stack));
        await sendDevtoolsCommand(page, 'Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
        // Without this API NetInfo follows the online and offline events, which context.setOffline() fires.
        await page.addInitScript(() => delete Navigator.prototype.connection);
        await page.goto(`${APP_ORIGIN}/?apiPort=${apiPort}`, { timeout: 0 });
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    await cleanUpScenario();
    expect(pageErrors).toEqual([]);
  },
});

module.exports = { expect, test };
