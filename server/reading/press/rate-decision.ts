import { tokenizeText } from '@egx/rules/folding';
import type { PhraseMatch } from '@egx/rules/phrases';
import { CLAUSE_BREAK, getPunctuation, parseSentence } from '../text/sentences';
import { findCueIndex, hasAnyCue, type Cue, type Passage } from './cues';
import { findDomesticInstitution } from './location';

/** The most tokens between subject, verb and object, as in "المركزي يخالف التوقعات ويخفض". */
const MAX_GAP = 4;
/** A cue further than this after the object belongs to another clause. */
const MAX_MODIFIER_DISTANCE = 4;
const NEWS_FLASH_LABELS = new Set(tokenizeText('عاجل رسميا الآن breaking urgent update'));
const OTHER_SUBJECTS: readonly Cue[] = ['upcoming', 'retrospective', 'bankProduct', 'bond', 'denial'];
const SPECULATION: readonly Cue[] = ['commentary', 'forecast', 'intended'];

function isWithinGap(gap: number, maxGap: number): boolean {
  return gap >= 0 && gap <= maxGap;
}

function opensClause({ text }: Passage, { start }: PhraseMatch<Cue>): boolean {
  return start === 0 || CLAUSE_BREAK.test(getPunctuation(parseSentence(text), start));
}

function findSubject(headline: Passage): PhraseMatch<Cue> | undefined {
  const state = headline.cues.get('state');
  return (
    headline.cues.get('egyptianCentralBank') ??
    findDomesticInstitution(headline, 'centralBank') ??
    (state && opensClause(headline, state) ? state : undefined)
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
  if (/[?؟]/.test(headline.text)) return false;
  if (headline.cues.has('rateAnnouncement')) return !hasAnyCue(headline, [...OTHER_SUBJECTS, ...SPECULATION]);
  const subject = findSubject(headline);
  if (!subject || hasSpeakerBefore(headline, subject)) return false;
  const verb = headline.cues.get(isVerbalNounDecision(headline, subject) ? 'rateAction' : 'rateDecision');
  const object = headline.cues.get('interestRate') ?? headline.cues.get('rates');
  if (!verb || !object) return false;
  return (
    isWithinGap(verb.start - subject.end, subject.value === 'state' ? 0 : MAX_GAP) &&
    isWithinGap(object.start - verb.end, MAX_GAP) &&
    findCueIndex(headline, SPECULATION) > object.start &&
    findCueIndex(headline, OTHER_SUBJECTS) >= object.end + MAX_MODIFIER_DISTANCE
  );
}
