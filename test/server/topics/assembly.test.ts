import { expect, test } from 'vitest';
import { readTopic } from '../../support/reading';

test.each([
  ['دعوة الجمعية العامة العادية', 'ordinary'],
  ['دعوة الجمعية العامة غير العادية', 'extraordinary'],
  ['دعوة الجمعية العمومية الغير عادية', 'extraordinary'],
  ['دعوة الجمعية العامة العادية وغير العادية', 'both'],
  ['AGM Invitation', 'ordinary'],
  ['Extraordinary General Assembly Invitation', 'extraordinary'],
  ['AGM & EGM Invitation', 'both'],
])('reads the type of "%s"', (title, type) => {
  expect(readTopic('assembly', title).facts).toEqual({ type });
});

test.each([
  'قرر المجلس المنعقد في 07/01/2027 دعوة الجمعية للانعقاد في 07/02/2027 الساعة 03:30 مساءً لاعتماد السنة المنتهية في 30/09/2026',
  'The assembly will be held on 7 February 2027 at 3:30 PM, and in case there is no quorum a second meeting on 14 February',
])('takes the date of the meeting from "%s"', (body) => {
  expect(readTopic('assembly', 'Invitation', { body }).facts).toEqual({ date: '2027-02-07', time: '15:30' });
});

test('takes the new date and time of a postponement', () => {
  const title =
    'تأجيل الجمعية المقرر انعقادها في 17/01/2027 الساعة 10 صباحًا إلى يوم الأحد الموافق 07/02/2027 الساعة 2 ظهرًا';
  expect(readTopic('assembly', title, { stage: 'postponed' }).facts).toEqual({
    date: '2027-02-07',
    time: '14:00',
    formerDates: { date: '2027-01-17' },
  });
});

test('has no date when a postponement names only the old one', () => {
  const title = 'Postponement of the assembly to be held on 17/01/2027 at 10:00 AM';
  expect(readTopic('assembly', title, { stage: 'postponed' }).facts).toEqual({});
});

test('takes the corrected date of a correction', () => {
  const title = 'موعد الجمعية هو 07/02/2027 بدلًا من 17/01/2027';
  expect(readTopic('assembly', title, { stage: 'correction' }).facts).toEqual({
    date: '2027-02-07',
    formerDates: { date: '2027-01-17' },
  });
});

test('takes the date of a second meeting', () => {
  const title = 'لم يكتمل نصاب الجمعية في 09/01/2027 ويعقد الاجتماع الثاني في 17/01/2027';
  expect(readTopic('assembly', title).facts).toEqual({ date: '2027-01-17', isSecondMeeting: true });
});

test('omits and marks a date in the previous year', () => {
  expect(readTopic('assembly', 'Invitation to the assembly on 07/02/2026')).toEqual({
    topic: 'assembly',
    facts: {},
    hasImpossibleDate: true,
  });
});

test.each([
  'بناء على قرار مجلس الإدارة بتاريخ 09/01/2027 تدعو الشركة الجمعية للانعقاد يوم 13/02/2027',
  'على المساهمين تجميد أسهمهم قبل 10/02/2027 لحضور الجمعية يوم 13/02/2027',
  'Pursuant to the board decision on 09/01/2027, the AGM will convene on 13/02/2027',
])('skips the earlier date in "%s"', (body) => {
  expect(readTopic('assembly', 'Notice', { body }).facts.date).toBe('2027-02-13');
});
