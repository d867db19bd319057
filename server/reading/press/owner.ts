import { tokenizeText } from '@egx/rules/folding';
import type { Company } from '../../model/company';
import { parseSentence } from '../../text/sentences';
import { ISSUER_TOKEN, type Cue, type Passage } from './cues';

/** A construct noun that its owner follows: "زيادة رأسمال «س»", "أرباح «س»". */
const OWNED_CUES: readonly Cue[] = [
  'capitalChange',
  'capital',
  'profit',
  'revenue',
  'assembly',
  'dividend',
  'halt',
];

/** Outlets open a quotation with either curly quote. */
const NAME_OPENING = / ["«“”»]$/;

/** A quotation that starts with a word of a listed company's name is that company's short name. */
function startsUnlistedName(headline: Passage, index: number, companies: readonly Company[]): boolean {
  if (!NAME_OPENING.test(parseSentence(headline.text).separators[index] ?? '')) return false;
  const nameTokens = tokenizeText(companies.map(({ nameAr }) => nameAr).join(' '));
  const [first = '', second] = headline.tokens.slice(index);
  return ![first, second].includes(ISSUER_TOKEN) && !nameTokens.some((token) => token.endsWith(first));
}

/** True when `headline` gives the capital, results, dividend or assembly to a company other than `companies`. */
export function hasUnlistedOwner(headline: Passage, companies: readonly Company[]): boolean {
  const [owned] = OWNED_CUES.flatMap((cue) => headline.cues.get(cue) ?? []).sort(
    (first, second) => first.start - second.start,
  );
  // A company that speaks of a quoted unit's revenue is reporting its own results.
  return (
    owned !== undefined && owned.value !== 'revenue' && startsUnlistedName(headline, owned.end, companies)
  );
}
