import { tokenizeText } from '@egx/rules/folding';
import type { PhraseMatch } from '@egx/rules/phrases';
import { findCueIndex, hasAnyCue, matchesPattern, type Cue, type Passage } from './cues';
import { findDomesticInstitution } from './location';

/** The most tokens between the bank and its verb, as in "المركزي يخالف التوقعات ويخفض". */
const MAX_VERB_DISTANCE = 4;
const NEWS_FLASH_LABELS = new Set(tokenizeText('عاجل رسميا الآن breaking urgent update'));
const OTHER_SUBJECTS: readonly Cue[] = ['upcoming', 'bankProduct', 'bond', 'denial'];
const SPECULATION: readonly Cue[] = ['commentary', 'forecast', 'intended'];

function findSubject(headline: Passage): PhraseMatch<Cue> | undefined {
  const state = headline.cues.get('state');
  return (
    headline.cues.get('egyptianCentralBank') ??
    findDomesticInstitution(headline, 'centralBank') ??
    (state?.start === 0 ? state : undefined)
  );
}

/** True for "Research house: the central bank cuts...", which is that speaker's forecast. */
function hasSpeakerBefore(headline: Passage, subject: PhraseMatch<Cue>): boolean {
  const speaker = tokenizeText(headline.text.split(':', 1)[0] ?? '');
  return speaker.length <= subject.start && !speaker.every((token) => NEWS_FLASH_LABELS.has(token));
}

/** True for "المركزي: تثبيت الفائدة عند 19%", where a verbal noun and a figure state the decision. */
function isVerbalNounDecision(headline: Passage, subject: PhraseMatch<Cue>): boolean {
  const isOpening = headline.tokens.slice(0, subject.start).every((token) => NEWS_FLASH_LABELS.has(token));
  return (
    isOpening && headline.cues.get('rateAction')?.start === subject.end && headline.tokens.includes('num')
  );
}

/** True when a domestic `headline` states a decision that the Central Bank of Egypt has taken on its policy rates. */
export function isRateDecision(headline: Passage): boolean {
  const subject = findSubject(headline);
  if (!subject || hasSpeakerBefore(headline, subject) || !hasAnyCue(headline, ['interestRate', 'rates'])) {
    return false;
  }
  const cue = isVerbalNounDecision(headline, subject) ? 'rateAction' : 'rateDecision';
  const verbIndex = findCueIndex(headline, [cue]);
  const maxDistance = subject.value === 'state' ? 0 : MAX_VERB_DISTANCE;
  return (
    verbIndex >= subject.end &&
    verbIndex <= subject.end + maxDistance &&
    matchesPattern(headline, { cue, without: OTHER_SUBJECTS, notAfter: SPECULATION })
  );
}
