import type { IsoTime } from '@egx/rules/market-time';
import { compileVocabulary, createPhraseMatcher } from '@egx/rules/phrases';
import { findCueAfter, findCueBefore } from './cues';
import type { Sentence, Span } from './sentences';

type ClockReading = Span & { hour: number; minute: number; hasColon: boolean };

/** Meetings and sessions are in the daytime, so "3:00" is 15:00 and "12:00 AM" is a typing error. */
const EARLIEST_HOUR = 8;

const TIME_CUES = compileVocabulary({
  clock: ['الساعة'],
  morning: ['صباحا|صباح|ص', 'am|a.m'],
  afternoon: ['مساء|مساءا|ظهرا|ظهر|عصرا|عصر|م', 'بعد الظهر', 'pm|p.m|noon'],
});
const HOUR_WORDS = createPhraseMatcher(
  [
    'الواحدة',
    'الثانية',
    'الثالثة',
    'الرابعة',
    'الخامسة',
    'السادسة',
    'السابعة',
    'الثامنة',
    'التاسعة',
    'العاشرة',
    'الحادية عشرة|عشر',
    'الثانية عشرة|عشر',
  ].map((name, index) => [name, index + 1] as const),
);
const MINUTE_WORDS = createPhraseMatcher([
  ['والربع', 15],
  ['والثلث', 20],
  ['والنصف|ونصف', 30],
]);

/** Finds times of day: 03:00 PM, 10.30 am, 12:55, الساعة الثالثة والنصف عصرًا. */
export function findTimes(sentence: Sentence): (Span & { value: IsoTime })[] {
  const cues = TIME_CUES.findLongest(sentence.tokens);
  return [...findDigitReadings(sentence), ...findWordReadings(sentence)].flatMap((reading) => {
    const dayPart = findCueAfter(
      cues.filter(({ value }) => value !== 'clock'),
      reading,
      0,
    );
    if (!reading.hasColon && !dayPart && findCueBefore(cues, reading, 0)?.value !== 'clock') return [];

    const isAfternoon = dayPart
      ? dayPart.value === 'afternoon' || reading.hour > 12
      : reading.hour < EARLIEST_HOUR || reading.hour >= 12;
    const hour = (reading.hour % 12) + (isAfternoon ? 12 : 0);
    if (hour < EARLIEST_HOUR || reading.hour === 0 || reading.hour > 23 || reading.minute > 59) return [];
    const value = [hour, reading.minute].map((part) => String(part).padStart(2, '0')).join(':');
    return { start: reading.start, end: (dayPart ?? reading).end, value };
  });
}

function findDigitReadings({ tokens, separators }: Sentence): ClockReading[] {
  return tokens.flatMap((token, start) => {
    const continuesTime = separators[start] === ':' && /^\d/.test(tokens[start - 1] ?? '');
    const hasColon = separators[start + 1] === ':';
    const match = /^(\d{1,2})(?:[.:](\d\d))?$/.exec(hasColon ? `${token}:${tokens[start + 1]}` : token);
    if (!match || continuesTime) return [];
    const end = start + (hasColon ? 2 : 1);
    return [{ start, end, hour: Number(match[1]), minute: Number(match[2] ?? 0), hasColon }];
  });
}

function findWordReadings({ tokens }: Sentence): ClockReading[] {
  const minuteWords = MINUTE_WORDS.findLongest(tokens);
  return HOUR_WORDS.findLongest(tokens).map((hour) => {
    const minute = findCueAfter(minuteWords, hour, 0);
    return {
      start: hour.start,
      end: (minute ?? hour).end,
      hour: hour.value,
      minute: minute?.value ?? 0,
      hasColon: false,
    };
  });
}
