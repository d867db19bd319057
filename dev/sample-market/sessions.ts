import type { DateTime } from 'luxon';

/** Friday and Saturday, in Luxon's numbering. */
const WEEKEND_DAYS = [5, 6];

export function isSessionDay(time: DateTime): boolean {
  return !WEEKEND_DAYS.includes(time.weekday);
}

/** Moves `time` by `sessionCount` trading days, backwards if negative. The sample market has no holidays. */
function addSessions(time: DateTime, sessionCount: number): DateTime {
  let result = time;
  for (let remainingCount = Math.abs(sessionCount); remainingCount > 0;) {
    result = result.plus({ days: Math.sign(sessionCount) });
    if (isSessionDay(result)) remainingCount -= 1;
  }
  return result;
}

/** Returns a wall-clock time on the trading day that is `sessionCount` sessions from `time`. */
export function getSessionTime(time: DateTime, sessionCount: number, hour: number, minute: number): DateTime {
  return addSessions(time, sessionCount).set({ hour, minute }).startOf('minute');
}

export function formatFilingDate(time: DateTime): string {
  return time.toFormat('dd/MM/yyyy');
}

/** Formats the trading day that is `sessionCount` sessions from `time`. */
export function formatSessionDate(time: DateTime, sessionCount: number): string {
  return formatFilingDate(addSessions(time, sessionCount));
}
