import { isolateLtr } from './format';
import { detectLanguage } from './language';

const RIGHT_TO_LEFT_MARK = '\u200f';

const ISOLATED_RUN = /\u2066[^\u2066\u2069]*\u2069/u;
const LATIN_RUN = /[A-Za-z][A-Za-z\d]*(?:[ .,&'/-]{1,3}[A-Za-z][A-Za-z\d]*)*/u;
const SIGNED_NUMBER = /(?<![\p{L}\d%])[+−-]\d+(?:[.,]\d+)*%?/u;
const LEFT_TO_RIGHT_RUNS = new RegExp(
  `(${ISOLATED_RUN.source})|${LATIN_RUN.source}|${SIGNED_NUMBER.source}`,
  'gu',
);

/**
 * Prepares a line for a plain-text surface, such as a notification. An Arabic line gets a right-to-left base
 * direction, and isolates around its Latin words and signed numbers.
 */
export function formatBidiLine(line: string): string {
  if (detectLanguage(line) !== 'ar') return line;
  const isolatedLine = line.replace(
    LEFT_TO_RIGHT_RUNS,
    (run, isolatedRun?: string) => isolatedRun ?? isolateLtr(run),
  );
  return `${RIGHT_TO_LEFT_MARK}${isolatedLine}`;
}
