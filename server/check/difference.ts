import type { Language, Localized } from '@egx/rules/language';
import type { MessageTerm } from './annotate';

/** A part of a claim that the evidence contradicts or does not state. */
export interface Difference {
  kind: 'figure' | 'date' | 'period' | 'outcome' | 'state' | 'wording';
  term: MessageTerm;
  /** Defaults to the message's own words. */
  claimed?: Localized;
  /** What the evidence says instead. Undefined when it says nothing. */
  published?: Localized;
}

export function localize(formatText: (language: Language) => string): Localized {
  return { ar: formatText('ar'), en: formatText('en') };
}
