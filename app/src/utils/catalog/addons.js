export const EMPTY_OPTION = { nameEn: '', nameAr: '', price: '0' };
export const EMPTY_GROUP = { nameEn: '', nameAr: '', min: 0, max: 1, options: [EMPTY_OPTION] };

/** Returns the `min` and `max` of a group, lowered to what `optionCount` options allow. */
export function clampChoiceRange({ min, max }, optionCount) {
  const clampedMax = Math.min(max, optionCount);
  return { min: Math.min(min, clampedMax), max: clampedMax };
}
