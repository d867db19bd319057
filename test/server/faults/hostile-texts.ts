import { findTablesContaining } from '../../support/table-scan';

export const RIGHT_TO_LEFT_OVERRIDE = '\u202e';
const FATHA = '\u064e';

export const CONTROL_CHARACTERS = `Profit\u0000 ${RIGHT_TO_LEFT_OVERRIDE}rose\ud800`;

export const createHugeText = () => 'a'.repeat(10_000_000);
export const createCombiningMarks = (count) => `ربح${FATHA.repeat(count)}`;
export const createNestedJson = (depth) => `${'['.repeat(depth)}${']'.repeat(depth)}`;
export const createNestedMarkup = (depth) => `${'<b>'.repeat(depth)}text${'</b>'.repeat(depth)}`;

/** Returns the tables that hold a bidi override or a long run of combining marks. */
export async function listUnsanitizedTables(db) {
  const scans = [RIGHT_TO_LEFT_OVERRIDE, FATHA.repeat(4)].map((text) => findTablesContaining(db, text));
  return (await Promise.all(scans)).flat();
}
