const { openStore } = require('./browsing');

const ITEM_COUNT = 25_000;
const PAGE_SIZE = 200;

/** Gives every store 25,000 items named `Product INDEX`. Returns `{ loadedItemCount }`, which it updates. */
async function mockLargeCatalog(page) {
  const catalog = { loadedItemCount: 0 };
  await page.route(/\/stores\/[^/]+\/items\?/, async (route) => {
    const url = new URL(route.request().url());
    const startIndex = Number(url.searchParams.get('cursor'));
    const response = await route.fetch({ url: `${url.origin}${url.pathname}?limit=1` });
    const [template] = (await response.json()).items;
    const items = Array.from({ length: PAGE_SIZE }, (_, index) => ({
      ...template,
      id: `item-${startIndex + index}`,
      nameEn: `Product ${startIndex + index}`,
    }));
    const endIndex = startIndex + PAGE_SIZE;
    catalog.loadedItemCount = endIndex;
    await route.fulfill({
      response,
      json: { items, nextCursor: endIndex < ITEM_COUNT ? `${endIndex}` : null },
    });
  });
  return catalog;
}

/** Opens a pharmacy of 25,000 items and scrolls until `itemCount` are loaded. Returns the most tiles mounted. */
async function scrollLargeCatalog(page, itemCount) {
  const catalog = await mockLargeCatalog(page);
  await openStore(page, 'Al Shifa Pharmacy');
  const list = await page.getByText('Product 0', { exact: true }).evaluateHandle((tile) => {
    let ancestor = tile;
    while (getComputedStyle(ancestor).overflowY !== 'auto') ancestor = ancestor.parentElement;
    return ancestor;
  });

  const mountedCounts = [];
  while (catalog.loadedItemCount < itemCount) {
    // After a wheel event Chromium defers idle callbacks, so a script scrolls instead.
    await list.evaluate((element) => element.scrollBy(0, 3000));
    // The browser's list renders new rows only when the page is idle.
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve())));
    mountedCounts.push(await page.getByText(/^Product \d+$/).count());
    // FlatList looks for its end on scroll events. A finger keeps sending them there, and scrollBy does not.
    await list.evaluate((element) => element.scrollBy(0, -1));
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  return Math.max(...mountedCounts);
}

module.exports = { scrollLargeCatalog };
