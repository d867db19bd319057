import type { Stage } from '@egx/rules/events';
import type { AssemblyFacts } from '../../model/facts';
import { getIsoValue, listFigures } from '../../text/figures';
import type { AnnotatedSentence, Term } from '../../text/terms';
import type { Statement } from '../definition';
import { assertsAny, isTermOf, listAsserted, type AnnotatedText } from '../lexicon';
import { buildSchedule, findScheduledDates, readFormerDates, type ScheduledDate } from '../schedule';

export function readAssembly(text: AnnotatedText, stage: Stage): Statement<AssemblyFacts> {
  const isSecondMeeting = assertsAny(text.sentences, 'secondMeeting');
  const dates = findScheduledDates(text).filter(({ context }) => context !== 'conditional');
  // The notice of a failed quorum also gives the day of the meeting that failed.
  const isMoved = isSecondMeeting || stage === 'postponed' || assertsAny(text.sentences, 'noQuorum');
  const candidates = listFigures(dates, 'date').filter(
    ({ value }) => !isMoved || String(value) > text.publicationDay,
  );
  // A postponement that names one date without "to" names the date that no longer holds.
  const meeting =
    candidates.findLast(isNewDate) ??
    (stage === 'postponed' && !isSecondMeeting ? undefined : candidates.at(isSecondMeeting ? -1 : 0));
  const time = meeting && findMeetingTime(meeting);
  const [titleType, bodyType] = [findAssemblyType(text.title), findAssemblyType(text.body)];
  return {
    facts: {
      type: (meeting && findOwnType(meeting)) ?? titleType ?? bodyType,
      ...buildSchedule(meeting ? [meeting] : [], ['date'], text.publicationDay),
      time: getIsoValue(time),
      isSecondMeeting: isSecondMeeting || undefined,
      isFromAuthority:
        (meeting !== undefined && assertsAny(text.title, 'regulator', 'otherAuthority')) || undefined,
      ...(meeting && readFormerDates(dates, ['date'])),
    },
    figures: meeting && time ? [meeting, { ...meeting, ...time, role: 'time' }] : candidates,
    disputedFacts: [titleType, bodyType].sort().join() === 'extraordinary,ordinary' ? ['type'] : [],
  };
}

export function findAssemblyType(sentences: AnnotatedSentence[]): AssemblyFacts['type'] {
  const [first, ...rest] = listAsserted(sentences, ['ordinary', 'extraordinary', 'bothAssemblies']);
  return first === 'bothAssemblies' || rest.some((type) => type !== first) ? 'both' : first;
}

/** Returns the type of the assembly that `date` belongs to, when its sentence dates the two assemblies apart. */
function findOwnType({ sentence, start, value }: ScheduledDate): AssemblyFacts['type'] {
  const terms = sentence.terms.filter(({ context }) => !context);
  const hasOtherDate = terms.some(
    (term, index) => term.concept === 'DATE' && term.value !== value && terms[index - 1]?.concept !== 'held',
  );
  const owner = terms.findLast(
    (term) => term.start < start && isTermOf(term, ['ordinary', 'extraordinary', 'bothAssemblies']),
  );
  const namesBoth = assertsAny([sentence], 'ordinary') && assertsAny([sentence], 'extraordinary');
  return hasOtherDate && namesBoth && owner ? findAssemblyType([{ ...sentence, terms: [owner] }]) : undefined;
}

function isNewDate({ sentence, start }: ScheduledDate): boolean {
  const previous = sentence.terms.findLast((term) => term.start < start);
  return (
    isTermOf(previous, ['to', 'becomes', 'until']) ||
    /^(will|سيتم|ستنعقد)$/.test(sentence.tokens[previous?.start ?? -1] ?? '')
  );
}

/** Returns the time next to the date, or the only time of a sentence that has no other date. */
function findMeetingTime({ sentence, start }: ScheduledDate): Term | undefined {
  const values = sentence.terms.filter((term) => isTermOf(term, ['DATE', 'TIME']) && !term.context);
  const next = values.find((term) => term.start > start);
  return next?.concept === 'TIME'
    ? next
    : values.find(({ concept }) => concept === 'TIME' && values.length === 2);
}
