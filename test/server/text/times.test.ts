import { parseSentence } from '@egx/server/text/sentences';
import { findTimes } from '@egx/server/text/times';
import { expect, test } from 'vitest';

test.each([
  ['on 14/02/2027 - 04:30 PM', '16:30'],
  ['at 10.15 a.m.', '10:15'],
  ['at 2 pm', '14:00'],
  ['12:00 PM', '12:00'],
  ['الساعة 13:05', '13:05'],
  ['الساعة 1:20', '13:20'],
  ['الساعة ٩ صباحًا', '09:00'],
  ['الساعة الثالثة والنصف عصرًا', '15:30'],
  ['الساعة الثانية عشرة ظهرًا', '12:00'],
])('reads %s', (text, expected) => {
  expect(findTimes(parseSentence(text))[0]?.value).toBe(expected);
});

test.each(['ISO 14001:2015', '25:00', '10:75', '12:00 AM', 'الدعوة الثانية', 'Article 12'])(
  'finds no time in %s',
  (text) => {
    expect(findTimes(parseSentence(text))[0]?.value).toBeUndefined();
  },
);
