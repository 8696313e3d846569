import { MINUTE_MS } from '../../constants/time';

const SLOT_DURATION_MS = 30 * MINUTE_MS;
const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'];
const HOURS_PER_DAY_PART = 6;

export function calculateSlotEnd(startsAt) {
  return Date.parse(startsAt) + SLOT_DURATION_MS;
}

/** Returns the first slot of each local date. `slots` are in chronological order. */
export function listFirstSlotsOfDays(slots) {
  return slots.filter((slot, index) => slot.localDate !== slots[index - 1]?.localDate);
}

/** Returns `{ dayPart, slots }` for each part of `localDate` that has slots. */
export function groupSlotsByDayPart(slots, localDate) {
  return DAY_PARTS.map((dayPart, index) => ({
    dayPart,
    slots: slots.filter(
      (slot) => slot.localDate === localDate && Math.floor(slot.localHour / HOURS_PER_DAY_PART) === index,
    ),
  })).filter((group) => group.slots.length > 0);
}
