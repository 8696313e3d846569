import { DAY_MS } from '../../constants/time';

const MIN_REFETCH_DELAY_MS = 5000;
// A timer fires at once if its delay overflows 32 bits.
const MAX_REFETCH_DELAY_MS = DAY_MS;

/** Returns the milliseconds from `currentTime` until the first flash sale of `items` ends, or false. */
export function calculateSaleRefetchDelay(items, currentTime) {
  const endTimes = items.filter((item) => item.flashSale).map((item) => Date.parse(item.flashSale.endsAt));
  if (endTimes.length === 0) return false;
  return Math.min(Math.max(Math.min(...endTimes) - currentTime, MIN_REFETCH_DELAY_MS), MAX_REFETCH_DELAY_MS);
}

/** Returns the store's sections, each with its `items`, after an `isPopular` one of the popular items in stock. */
export function buildMenuSections({ sections, popularItemIds }, items) {
  const popularItems = popularItemIds.flatMap((itemId) =>
    items.filter((item) => item.id === itemId && item.inStock),
  );
  return [
    { id: 'popular', isPopular: true, items: popularItems },
    ...sections.map((section) => ({
      ...section,
      items: items.filter((item) => item.sectionId === section.id),
    })),
  ];
}

/**
 * Returns a `{ section }` row for each section that has items, followed by its `{ item }` rows. Every row also has
 * an `id`, a `length` and an `offset`, so a list can scroll to rows that it has not rendered.
 */
export function buildMenuRows(sections, { titleHeight, itemHeight }) {
  const rows = [];
  let offset = 0;

  function appendRow(row) {
    rows.push({ ...row, offset });
    offset += row.length;
  }

  for (const section of sections) {
    if (section.items.length > 0) appendRow({ id: section.id, section, length: titleHeight });
    section.items.forEach((item) => appendRow({ id: `${section.id}/${item.id}`, item, length: itemHeight }));
  }
  return rows;
}

export function findSectionAtOffset(rows, offset) {
  return rows.findLast((row) => row.section && row.offset <= offset)?.section;
}
