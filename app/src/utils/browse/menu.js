const MIN_REFETCH_DELAY_MS = 5000;
// A timer fires at once if its delay overflows 32 bits.
const MAX_REFETCH_DELAY_MS = 24 * 60 * 60 * 1000;

/** Returns the milliseconds from `currentTime` until the first flash sale of `items` ends, or false. */
export function calculateSaleRefetchDelay(items, currentTime) {
  const endTimes = items.filter((item) => item.flashSale).map((item) => Date.parse(item.flashSale.endsAt));
  if (endTimes.length === 0) return false;
  return Math.min(Math.max(Math.min(...endTimes) - currentTime, MIN_REFETCH_DELAY_MS), MAX_REFETCH_DELAY_MS);
}
