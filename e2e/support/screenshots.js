const { mkdirSync } = require('node:fs');
const path = require('node:path');
const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');
const sharp = require('sharp');

const { sendDevtoolsCommand } = require('./devtools');
const { API_PORT } = require('./urls');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');
const GAP = 16;
const NARROW_VIEWPORT = { width: 320, height: 640 };
// Consecutive entries differ in one setting, which halves the number of text layouts. The audited entries, which
// cover both languages and both themes, also get the narrow capture and the accessibility check.
const APPEARANCES = [
  { language: 'en', theme: 'light', isAudited: true },
  { language: 'en', theme: 'dark' },
  { language: 'ar', theme: 'dark', isAudited: true },
  { language: 'ar', theme: 'light' },
];
// Layout callbacks and the renders that they cause finish within this many frames.
const SETTLING_FRAME_COUNT = 4;
// axe takes joined Arabic letters for an icon ligature and skips them. No text reaches a threshold above 1.
const AXE_CHECK_OPTIONS = { 'label-content-name-mismatch': { options: { pixelThreshold: 2 } } };

const isDataRequest = (url) => url.port === String(API_PORT) && !/^\/(health|photos)/.test(url.pathname);
const setAppearance = (page, { language, theme }) =>
  page.evaluate((state) => window.atabaPreview.settingsStore.setState(state), { language, theme });
const resetQueries = (page) => page.evaluate(() => void window.atabaPreview.queryClient.resetQueries());
const waitForQueries = (page) =>
  page.waitForFunction(() => window.atabaPreview.queryClient.isFetching() === 0);

async function takeScreenshot(page) {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
    const visibleImages = [...document.images].filter((image) => {
      const { top, bottom, left, right } = image.getBoundingClientRect();
      return bottom > 0 && right > 0 && top < window.innerHeight && left < window.innerWidth;
    });
    await Promise.allSettled(visibleImages.filter((image) => !image.complete).map((image) => image.decode()));
  }, SETTLING_FRAME_COUNT);

  // page.screenshot() has no option for fast PNG encoding.
  const { data } = await sendDevtoolsCommand(page, 'Page.captureScreenshot', { optimizeForSpeed: true });
  return Buffer.from(data, 'base64');
}

async function takeNarrowScreenshot(page) {
  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  const screenshot = await takeScreenshot(page);
  await page.setViewportSize(viewport);
  return screenshot;
}

/** Shows each appearance in turn, and returns the results of `captureAppearance(appearance)`. */
async function captureAppearances(page, captureAppearance = () => takeScreenshot(page)) {
  const results = [];
  for (const appearance of APPEARANCES) {
    await setAppearance(page, appearance);
    results.push(await captureAppearance(appearance));
  }
  await setAppearance(page, APPEARANCES[0]);
  return results;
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
  await sharp({ create: canvas }).composite(tiles).png({ compressionLevel: 1 }).toFile(outputPath);
}

async function checkAccessibility(page, name) {
  // An empty statement as axeSource reuses the injected copy, which is slow to compile.
  const isAxeInjected = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeInjected ? ';' : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], checks: AXE_CHECK_OPTIONS })
    // react-native-web removes the role of a sheet while a second sheet covers it.
    .exclude('[aria-modal]:not([role])')
    // Keyboard focus on scroll views is a browser concern; a phone's screen reader scrolls them by gesture.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

/**
 * Saves the current screen in both languages and themes, and 320 dp wide, as one contact sheet.
 * `prepareScreen` runs before each screenshot and accessibility check.
 */
async function captureScreen(page, name, prepareScreen = () => {}) {
  await waitForQueries(page);
  const narrowScreenshots = [];
  const screenshots = await captureAppearances(page, async ({ language, theme, isAudited }) => {
    await prepareScreen();
    const screenshot = await takeScreenshot(page);
    if (isAudited) {
      await prepareScreen();
      await checkAccessibility(page, `${name} (${language}, ${theme})`);
      await prepareScreen();
      narrowScreenshots.push(await takeNarrowScreenshot(page));
    }
    return screenshot;
  });
  await writeContactSheet(name, [[...screenshots, ...narrowScreenshots]], page.viewportSize());
}

/** Saves the dialog or toast that `trigger` opens. Either keeps its language, so it is reopened for each capture. */
async function captureOverlay(page, name, trigger) {
  // Unlike the locator, the handle still refers to the element after its label is translated.
  const triggerHandle = await trigger.elementHandle();
  const dialog = page.getByRole('alertdialog');

  async function cancelDialog() {
    if (await dialog.isVisible()) await dialog.getByRole('button').last().click();
  }

  await captureScreen(page, name, async () => {
    await cancelDialog();
    await triggerHandle.click();
    await dialog.or(page.getByRole('status')).first().waitFor();
  });
  await cancelDialog();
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
  await page.evaluate(() => window.atabaPreview.queryClient.setQueryDefaults([], { retryDelay: 0 }));
  await resetQueries(page);
  await waitForQueries(page);
  const failedRow = await captureAppearances(page);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await resetQueries(page);
  await writeContactSheet(`${name}.states`, [offlineRow, loadingRow, failedRow], page.viewportSize());
}

module.exports = { captureOverlay, captureQueryStates, captureScreen };
