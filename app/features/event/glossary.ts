import type { Language, Localized } from '@egx/rules/language';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { sortBy } from 'es-toolkit';

export interface GlossaryTerm {
  name: MessageDescriptor;
  definition: MessageDescriptor;
  /** How the server's wording writes the term. */
  patterns: Localized<RegExp>;
}

interface TermMatch {
  term: GlossaryTerm;
  start: number;
  end: number;
}

/** Of two terms that overlap in a text, the one that starts first counts, and then the one that is listed first. */
const GLOSSARY: GlossaryTerm[] = [
  {
    name: msg`Consolidated results`,
    definition: msg`The results of the company together with its subsidiaries.`,
    patterns: { ar: /مجمعة/, en: /consolidated/i },
  },
  {
    name: msg`Standalone results`,
    definition: msg`The results of the company alone, without its subsidiaries. They can differ widely from the consolidated ones.`,
    patterns: { ar: /المستقلة/, en: /standalone/i },
  },
  {
    name: msg`Net profit`,
    definition: msg`What is left of income after all costs and taxes. Dividends come out of it. When costs exceed income, it is a net loss.`,
    patterns: { ar: /صافي (?:ال)?(?:ربح|خسارة)/, en: /net (?:profit|loss)/i },
  },
  {
    name: msg`Cut-off`,
    definition: msg`The last session in which the share carries a dividend, bonus shares or a subscription right. Whoever owns it at that close gets them.`,
    patterns: { ar: /نهاية الحق/, en: /cut-off/i },
  },
  {
    name: msg`General assembly`,
    definition: msg`The meeting at which shareholders vote. An ordinary one decides on the accounts and dividends, and an extraordinary one on changes such as to the capital.`,
    patterns: { ar: /جمعية (?:ال)?عامة/, en: /general assembly/i },
  },
  {
    name: msg`Bonus shares`,
    definition: msg`New shares that every owner gets at no cost. The price is adjusted to match, so by themselves they add no value.`,
    patterns: { ar: /أسهم (?:ال)?مجانية/, en: /bonus (?:shares|issue)/i },
  },
  {
    name: msg`Rights issue`,
    definition: msg`Shareholders may pay for new shares in proportion to what they own. The right usually trades separately for some days, and then expires.`,
    patterns: { ar: /اكتتاب ل?قدامى المساهمين|حق الاكتتاب/, en: /rights issue/i },
  },
  {
    name: msg`Reverse split`,
    definition: msg`Several shares are combined into one at a higher price. By itself this changes no value.`,
    patterns: { ar: /دمج (?:الأسهم|كل)/, en: /reverse split/i },
  },
  {
    name: msg`Share split`,
    definition: msg`Each share is divided into several at a lower price. By itself this adds no value.`,
    patterns: { ar: /تجزئة السهم/, en: /\bsplit\b/i },
  },
  {
    name: msg`Tender offer`,
    definition: msg`A bidder invites shareholders to hand over their shares on stated terms within a set period. Control of the company may change.`,
    patterns: { ar: /عرض (?:ال)?شراء/, en: /tender offer/i },
  },
];

/** Finds the first occurrence of each term, in order. A match covers whole words, so that Arabic letters stay joined. */
export function findTerms(text: string, language: Language): TermMatch[] {
  const matches = GLOSSARY.flatMap((term) => {
    const { source, flags } = term.patterns[language];
    const match = new RegExp(`[\\u0621-\\u0652]*(?:${source})[\\u0621-\\u0652]*`, flags).exec(text);
    return match ? { term, start: match.index, end: match.index + match[0].length } : [];
  });
  return sortBy(matches, ['start']).filter(
    (match, index, sorted) => match.start >= (sorted[index - 1]?.end ?? 0),
  );
}
