import type { Language } from '@egx/rules/language';
import type { Line } from '../model/document';

/** Spellings that the language does not have. A font with a wrong character map produces them without any error. */
const IMPOSSIBLE_WORD_PATTERNS: Record<Language, RegExp> = {
  ar: /ة[ء-ي]|^[ةىئؤ]|[اأإآ]{2}|([ء-ي])\1\1|^عمى$|مجمس|\ufffd|[ء-ي][^ء-ي\p{P}\p{N}]+[ء-ي]|[^\P{L}ء-يa-zA-Z]/u,
  en: /\ufffd.|.\ufffd|[^\P{L}ء-يa-zé]|^[b-df-hj-np-tv-xz]{5}|[a-z][#$*+<=>\\^`{|}~][a-z]/iu,
};
const MAX_IMPOSSIBLE_WORD_SHARE = 0.03;
/** A wrong map can affect the digits alone. It then shows in the year of a date. */
const IMPOSSIBLE_DATE_PATTERN = /\b(?!19|20|14)\d{4}\/\d\d?\/\d\d?\b|\b\d\d?\/\d\d?\/(?!19|20|14)\d{4}\b/;

/** True if the text layer's lines in `lang` do not say what the page shows. */
export function isLayerCorrupt(lines: readonly Line[], lang: Language): boolean {
  const words = lines
    .filter((line) => line.lang === lang)
    .flatMap((line) => line.words.map(({ text }) => text));
  const impossibleWords = words.filter((word) => IMPOSSIBLE_WORD_PATTERNS[lang].test(word));
  return (
    impossibleWords.length > Math.max(1, MAX_IMPOSSIBLE_WORD_SHARE * words.length) ||
    words.some((word) => IMPOSSIBLE_DATE_PATTERN.test(word))
  );
}
