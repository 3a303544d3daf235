import { addDaysToDate, DAY_MS, getLatestToday } from '../../src/time.js';

/** A context whose clock runs `dayCount` days behind, for writing history. */
export function rewindContext(context, dayCount) {
  return { ...context, clock: { now: () => context.clock.now() - Math.round(dayCount * DAY_MS) } };
}

export function getDateInDays({ clock }, dayCount) {
  return addDaysToDate(getLatestToday(clock), dayCount);
}
