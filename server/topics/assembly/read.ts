import type { Stage } from '@egx/rules/events';
import { compileVocabulary } from '@egx/rules/phrases';
import type { AssemblyFacts } from '../../model/facts';
import type { DateCheck } from '../../model/reading';
import { removeReferenceClause } from '../../text/clauses';
import { findCueBefore, listCueValues, truncateAtCue } from '../../text/cues';
import { findDates, type DateMention } from '../../text/dates';
import type { ItemText } from '../../text/item-text';
import { sliceSentence, type Sentence } from '../../text/sentences';
import { findTimes } from '../../text/times';
import { checkDate, isNewDate, REFERENCE_DATE_PHRASES } from '../schedule';

interface MeetingDate extends DateMention {
  isNewDate: boolean;
  /** The text from this date to the next one. */
  clause: Sentence;
}

const POSSIBLE_DAYS = { min: -3, max: 120 };

export const ASSEMBLY_PHRASES = {
  ordinary: ['جمعية|عمومية عامة|عمومية| عادية', 'AGM|OGM', 'ordinary|annual general assembly|meeting'],
  extraordinary: [
    'جمعية|عمومية عامة|عمومية| غير عادية',
    'EGM',
    'extraordinary|extra-ordinary general| assembly|meeting',
  ],
  both: [
    'عادية وغير|والغير|و-غير عادية',
    'غير عادية والعادية',
    'ordinary and| extraordinary general| assembly|assemblies|meeting|meetings',
  ],
  unspecified: ['جمعية عامة|عمومية', 'general|shareholders assembly|meeting'],
};
const ASSEMBLY_TYPES = compileVocabulary(ASSEMBLY_PHRASES);
const SECOND_MEETING = compileVocabulary({
  second: ['اجتماع|انعقاد|دعوة ثان|ثاني|ثانية', 'second|2nd meeting|call'],
});
/** What follows these describes a fallback meeting, not the one that is called. */
const CONDITIONS = compileVocabulary({ condition: ['حالة|حال عدم', 'إذا لم', 'in case', 'if'] });
const DATE_CUES = compileVocabulary({
  meeting: [
    'جمعية|عمومية|انعقاد|عقد|تنعقد|اجتماع|موعد|إلى|ليصبح|لتصبح',
    'AGM|OGM|EGM|assembly|meeting|be-held|to',
  ],
  other: [
    ...REFERENCE_DATE_PHRASES,
    'كان|كانت من| المقرر|مقررا انعقاد|عقد|',
    'اجتماع مجلس',
    'بجلسته|تجميد|أقصاه',
    'before|deadline|no-later-than',
    'الاجتماع الأول',
    'first|board|directors meeting',
  ],
});

export function readAssemblyFacts(text: ItemText, stage: Stage): AssemblyFacts & DateCheck {
  const sentences = text.sentences.map((sentence) => truncateAtCue(sentence, CONDITIONS));
  const isSecondMeeting = listCueValues(SECOND_MEETING, sentences).length > 0;
  const dates = sentences.flatMap((sentence) => findMeetingDates(removeReferenceClause(sentence), text));
  const isMoved = stage === 'postponed' || stage === 'correction' || isSecondMeeting;
  const meeting = isMoved ? selectNewDate(dates, stage === 'postponed' && !isSecondMeeting) : dates[0];
  const timeSources = [...(meeting ? [meeting.clause] : []), ...(isMoved ? [] : sentences)];
  return {
    type: findAssemblyType(text.title) ?? findAssemblyType(text.body),
    ...checkDate(meeting, text.publicationDay, POSSIBLE_DAYS),
    time: timeSources.flatMap(findTimes)[0]?.value,
    isSecondMeeting: isSecondMeeting || undefined,
  };
}

function findAssemblyType(sentences: Sentence[]): AssemblyFacts['type'] {
  const types = listCueValues(ASSEMBLY_TYPES, sentences).filter((type) => type !== 'unspecified');
  return new Set(types).size > 1 ? 'both' : types[0];
}

function findMeetingDates(sentence: Sentence, { publicationDay }: ItemText): MeetingDate[] {
  const cues = DATE_CUES.findLongest(sentence.tokens);
  return findDates(sentence, publicationDay)
    .map((mention, index, mentions) => ({
      ...mention,
      isNewDate: isNewDate(sentence, mention),
      clause: sliceSentence(sentence, mention.end, mentions[index + 1]?.start),
    }))
    .filter((mention) => findCueBefore(cues, mention)?.value !== 'other');
}

/** A postponement that names one date without "to" names the date that no longer holds. */
function selectNewDate(dates: MeetingDate[], requiresCue: boolean): MeetingDate | undefined {
  return dates.findLast(({ isNewDate }) => isNewDate) ?? (requiresCue ? undefined : dates.at(-1));
}
