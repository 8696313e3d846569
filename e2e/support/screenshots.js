const { mkdirSync } = require('node:fs');
const path = require('node:path');
const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');
const sharp = require('sharp');

const { API_PORT } = require('./addresses');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');
const GAP = 16;
const NARROW_VIEWPORT = { width: 320, height: 640 };
const APPEARANCES = [
  { language: 'en', theme: 'light' },
  { language: 'ar', theme: 'light' },
  { language: 'en', theme: 'dark' },
  { language: 'ar', theme: 'dark' },
];

const isDataRequest = (url) => url.port === String(API_PORT) && !/^\/(health|photos)/.test(url.pathname);
const setAppearance = (page, appearance) =>
  page.evaluate((state) => window.atabaPreview.settingsStore.setState(state), appearance);
const resetQueries = (page) => page.evaluate(() => void window.atabaPreview.queryClient.resetQueries());

async function takeScreenshot(page) {
  await page.waitForTimeout(150);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  return page.screenshot();
}

async function captureAppearances(page) {
  const screenshots = [];
  for (const appearance of APPEARANCES) {
    await setAppearance(page, appearance);
    screenshots.push(await takeScreenshot(page));
  }
  await setAppearance(page, APPEARANCES[0]);
  return screenshots;
}

async function writeContactSheet(name, rows, { width, height }) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  const canvas = {
    width: rows[0].length * (width + GAP) + GAP,
    height: rows.length * (height + GAP) + GAP,
    channels: 3,
    background: '#9CA3AF',
  };
  const tiles = rows.flatMap((row, rowIndex) =>
    row.map((input, columnIndex) => ({
      input,
      left: GAP + columnIndex * (width + GAP),
      top: GAP + rowIndex * (height + GAP),
    })),
  );
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await sharp({ create: canvas }).composite(tiles).toFile(outputPath);
}

async function checkAccessibility(page, name) {
  // Keyboard focus on scroll views is a browser concern; a phone's screen reader scrolls them by gesture.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // react-native-web removes the role of a sheet while a second sheet covers it.
    .exclude('[aria-modal]:not([role])')
    .disableRules('scrollable-region-focusable')
    .analyze();
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

/** Saves the current screen in both languages and themes, and 320 dp wide, as one contact sheet. */
async function captureScreen(page, name) {
  const viewport = page.viewportSize();
  const screenshots = await captureAppearances(page);
  await page.setViewportSize(NARROW_VIEWPORT);
  screenshots.push(await takeScreenshot(page));
  await page.setViewportSize(viewport);
  await writeContactSheet(name, [screenshots], viewport);
  await checkAccessibility(page, name);
}

/** Saves the current screen offline, loading and failed, one row each, then lets it load again. */
async function captureQueryStates(page, name) {
  await page.context().setOffline(true);
  const offlineRow = await captureAppearances(page);
  await page.context().setOffline(false);

  await page.route(isDataRequest, () => {});
  await resetQueries(page);
  const loadingRow = await captureAppearances(page);

  await page.route(isDataRequest, (route) => route.abort());
  await resetQueries(page);
  await page.waitForFunction(() => window.atabaPreview.queryClient.isFetching() === 0);
  const failedRow = await captureAppearances(page);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await resetQueries(page);
  await writeContactSheet(`${name}.states`, [offlineRow, loadingRow, failedRow], page.viewportSize());
}

module.exports = { captureQueryStates, captureScreen };
