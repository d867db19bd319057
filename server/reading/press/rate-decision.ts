import { tokenizeText } from '@egx/rules/folding';
import { compileVocabulary, type PhraseMatch } from '@egx/rules/phrases';
import { CLAUSE_BREAK, getPunctuation, parseSentence, type Span } from '../../text/sentences';
import { FRAME_WORDS } from '../../topics/rate/press';
import { findCueIndex, hasAnyCue, type Cue, type Passage } from './cues';
import { findDomesticInstitution } from './location';

/** The most tokens between subject, verb and object, as in "المركزي يخالف التوقعات ويخفض". */
const MAX_GAP = 4;
/** A cue further than this after the object belongs to another clause. */
const MAX_MODIFIER_DISTANCE = 4;
const NEWS_FLASH_LABELS = new Set(tokenizeText('عاجل رسميا الآن breaking urgent update'));
const ANNOUNCEMENT_OPENINGS = ['', 'قرار من'];
const FRAME_MATCHER = compileVocabulary({ word: FRAME_WORDS });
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

/** Finds the verbal noun of "المركزي: تثبيت الفائدة عند 19%" and "قرار من المركزي بخفض الفائدة 1%". */
function findAnnouncedAction(headline: Passage, subject: PhraseMatch<Cue>): PhraseMatch<Cue> | undefined {
  const opening = headline.tokens.slice(0, subject.start).filter((token) => !NEWS_FLASH_LABELS.has(token));
  const action = headline.cues.get('rateAction');
  const isAnnouncement = ANNOUNCEMENT_OPENINGS.includes(opening.join(' ')) && headline.tokens.includes('num');
  return isAnnouncement && action?.start === subject.end ? action : undefined;
}

/** Finds "يفتتح العام بخفض" and "opens the year with", where the verb only frames a decision that a noun states. */
function findFramedAction({ tokens, cues }: Passage): Span | undefined {
  const verb = cues.get('framingVerb');
  const action = cues.get('framedAction');
  if (!verb || !action || action.start < verb.end) return undefined;
  const frame = tokens.slice(verb.end, action.start);
  return FRAME_MATCHER.findLongest(frame).length === frame.length
    ? { start: verb.start, end: action.end }
    : undefined;
}

/** Finds the words between the bank and its rates, when a noun and not a verb states the decision. */
function findNominalPredicate(headline: Passage, subject: PhraseMatch<Cue>): Span | undefined {
  // In English the noun is part of the object: "rate cut" states a decision, and "rate decision" does not.
  if (headline.cues.has('rateMove')) return headline.cues.get('announcement') ?? findFramedAction(headline);
  if (headline.tokens.includes('with')) return undefined;
  return findAnnouncedAction(headline, subject) ?? findFramedAction(headline);
}

/** True when a domestic `headline` states a decision that the Central Bank of Egypt has taken on its policy rates. */
export function isRateDecision(headline: Passage): boolean {
  if (/[?؟]/.test(headline.text)) return false;
  if (headline.cues.has('rateAnnouncement')) return !hasAnyCue(headline, [...OTHER_SUBJECTS, ...SPECULATION]);
  const subject = findSubject(headline);
  if (!subject || hasSpeakerBefore(headline, subject)) return false;
  const nominalPredicate = findNominalPredicate(headline, subject);
  const verb = nominalPredicate ?? headline.cues.get('rateDecision');
  const object = headline.cues.get('interestRate') ?? headline.cues.get('rates');
  if (!verb || !object) return false;
  // A noun has no tense, so a later word can still make it a forecast: "with a rate cut expected".
  const statementEnd = nominalPredicate ? object.end + 1 : object.start;
  return (
    isWithinGap(verb.start - subject.end, subject.value === 'state' ? 0 : MAX_GAP) &&
    // A move in basis points can only be the rates', however far they are from the verb.
    isWithinGap(object.start - verb.end, headline.tokens.includes('bps') ? Infinity : MAX_GAP) &&
    findCueIndex(headline, SPECULATION) > statementEnd &&
    findCueIndex(headline, OTHER_SUBJECTS) >= object.end + MAX_MODIFIER_DISTANCE
  );
}
