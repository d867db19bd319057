import { findPeriod } from '@egx/server/reading/text/periods';
import { parseSentence } from '@egx/server/reading/text/sentences';
import { expect, test } from 'vitest';

test.each([
  ['من 01/07/2026 إلى 31/12/2026', '2027-02-10', '2026-07-01', '2026-12-31', 6],
  ['في الربع الثاني', '2026-08-10', '2026-04-01', '2026-06-30', 3],
  ['بالنصف الأول من 2026', '2026-08-10', '2026-01-01', '2026-06-30', 6],
  ['خلال التسعة أشهر الأولى', '2026-11-10', '2026-01-01', '2026-09-30', 9],
  ['in 3Q 2026', '2026-11-10', '2026-07-01', '2026-09-30', 3],
  ['in 9M-25', '2026-11-10', '2025-01-01', '2025-09-30', 9],
  ['خلال 2026', '2027-02-20', '2026-01-01', '2026-12-31', 12],
  ['Year Ended 06/30/2026', '2026-10-20', '2025-07-01', '2026-06-30', 12],
  ['in Q1-26/27', '2026-11-10', '2026-07-01', '2026-09-30', 3],
  ['النصف الأول من العام المالي الجاري', '2027-02-10', '2026-07-01', '2026-12-31', 6],
  ['in FY25/26', '2026-08-10', '2025-07-01', '2026-06-30', 12],
  ['الثلاثة أشهر المنتهية في نوفمبر 2026', '2027-01-10', '2026-09-01', '2026-11-30', 3],
])('dates "%s" published on %s', (text, day, start, end, monthCount) => {
  expect(findPeriod(parseSentence(text), day)).toEqual({ start, end, monthCount });
});

test.each([
  ['في الربع الأول', '2026-11-10', 3],
  ['خلال 3 أشهر', '2026-08-10', 3],
  ['in Q1-26/27', '2027-01-15', 3],
  ['in FY21/22', '2026-08-10', 12],
])('gives only the length of "%s" published on %s', (text, day, monthCount) => {
  expect(findPeriod(parseSentence(text), day)).toEqual({ monthCount });
});

test.each(['EGP 9m', 'في 2026'])('finds no period in "%s" during 2026', (text) => {
  expect(findPeriod(parseSentence(text), '2026-08-10')).toBeUndefined();
});
