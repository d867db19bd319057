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

/** Wraps the Latin words and signed numbers of Arabic text in isolates, so that a sign stays with its number. */
export function isolateLtrRuns(text: string): string {
  return text.replace(LEFT_TO_RIGHT_RUNS, (run, isolatedRun?: string) => isolatedRun ?? isolateLtr(run));
}

/** Prepares a line for a plain-text surface, where only a leading mark can set an Arabic line's direction. */
export function formatBidiLine(line: string): string {
  return detectLanguage(line) === 'ar' ? `${RIGHT_TO_LEFT_MARK}${isolateLtrRuns(line)}` : line;
}
