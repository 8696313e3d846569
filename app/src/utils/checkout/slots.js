import { getLocalDate } from '../format';

const SLOT_DURATION_MS = 30 * 60_000;

export function calculateSlotEnd(startsAt) {
  return Date.parse(startsAt) + SLOT_DURATION_MS;
}

/** Returns `slots` keyed by their YYYY-MM-DD date in `timeZone`, in order. */
export function groupSlotsByDate(slots, timeZone) {
  const slotsByDate = {};
  for (const slot of slots) {
    const localDate = getLocalDate(slot.startsAt, timeZone);
    slotsByDate[localDate] = [...(slotsByDate[localDate] ?? []), slot];
  }
  return slotsByDate;
}
