import type { PhraseMatch } from '@egx/rules/phrases';
import { findCueIndex, type Cue, type Passage } from './cues';

const INSTITUTIONS = ['centralBank', 'exchange'] as const;
type Institution = (typeof INSTITUTIONS)[number];

const LOCATIVE_PREPOSITIONS = ['في', 'in', 'of'];
const NEUTRAL_OPENING_WORDS = ['the', 'breaking', 'num', 'yyyy'];

/** Detects a country that the vocabulary lacks by its position: "المركزي الأوزبكي", "Ruritania's central bank". */
function hasCountryQualifier({ tokens }: Passage, bank: PhraseMatch<Cue>): boolean {
  const previousToken = tokens[bank.start - 1] ?? '';
  const isEnglishAdjective =
    bank.start === 1 && /^[a-z]/.test(previousToken) && !NEUTRAL_OPENING_WORDS.includes(previousToken);
  return (
    isEnglishAdjective ||
    previousToken === 's' ||
    /^(?:ال.+ي|of)$/.test(tokens[bank.end] ?? '') ||
    tokens[bank.start - 2] === 'بنك'
  );
}

/** Returns the match of "the central bank" or "the exchange" unless `headline` places it in another country. */
export function findDomesticInstitution(headline: Passage, cue: Institution): PhraseMatch<Cue> | undefined {
  const match = headline.cues.get(cue);
  if (!match || (cue === 'centralBank' && hasCountryQualifier(headline, match))) return undefined;
  // A country named later is only a cause, as in "the exchange falls on US tariffs".
  const countryIndex = findCueIndex(headline, ['foreign']);
  const isLocated = LOCATIVE_PREPOSITIONS.includes(headline.tokens[countryIndex - 1] ?? '');
  return countryIndex <= match.end || isLocated ? undefined : match;
}

/** The Egyptian press leaves Egypt implicit, so an item is domestic unless it points elsewhere. */
export function isForeignItem(headline: Passage, lead: Passage): boolean {
  if (headline.cues.has('egypt')) return false;
  const institutions = INSTITUTIONS.filter((cue) => headline.cues.has(cue));
  if (institutions.length === 0) {
    return headline.cues.has('foreign') || findCueIndex(lead, ['foreign']) < findCueIndex(lead, ['egypt']);
  }
  const isDomestic = institutions.some(
    (cue) =>
      findDomesticInstitution(headline, cue) &&
      (lead.cues.has('egypt') || !lead.cues.has(cue) || findDomesticInstitution(lead, cue)),
  );
  return !isDomestic;
}
