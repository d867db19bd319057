/** A Wednesday, after the close. */
export const NOW = '2026-06-17T15:00:00+03:00';

/** By default the close of the day of `NOW`. */
export function createQuote(symbol, changePct, fields = {}) {
  return { symbol, last: 100 + changePct, changePct, asOf: '2026-06-17T14:30', ...fields };
}

/** Shared reads are cached for each runtime, so a copy sees the database as it is now. */
export function createUncachedRuntime(server, overrides = {}) {
  return { ...server.runtime, ...overrides };
}
