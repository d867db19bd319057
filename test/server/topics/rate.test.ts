import { expect, test } from 'vitest';
import { readTopic } from '../../support/reading';

const LEVELS = { depositRatePercent: 18.5, lendingRatePercent: 19.5 };

test.each([
  'قررت اللجنة خفض سعري عائد الإيداع والإقراض لليلة واحدة وسعر العملية الرئيسية بواقع 150 نقطة أساس إلى 18.50% و19.50% و19.00% على الترتيب',
  'The Committee decided to cut the overnight deposit rate, overnight lending rate and the rate of the main operation by 150 basis points to 18.50 percent, 19.50 percent and 19.00 percent, respectively',
  'المركزي يخفض الفائدة 1.5% إلى 18.5% للإيداع و19.5% للإقراض',
  'CBE cuts rates by 1.5 percentage points, taking the lending rate to 19.5% from 21% and the deposit rate to 18.5%',
])('reads a cut from "%s"', (title) => {
  expect(readTopic('rate', title).facts).toEqual({ decision: 'cut', changeBasisPoints: 150, ...LEVELS });
});

test.each([
  'المركزي يثبت الفائدة عند 18.5% للإيداع و19.5% للإقراض',
  'بعد خفض 100 نقطة أساس، المركزي يبقي على سعري عائد الإيداع والإقراض عند 18.5% و19.5%',
  'CBE leaves the deposit rate at 18.5% and the lending rate at 19.5%',
])('reads no change from "%s"', (title) => {
  expect(readTopic('rate', title).facts).toEqual({ decision: 'unchanged', ...LEVELS });
});

test.each([
  ['an unnamed level', 'المركزي يرفع الفائدة إلى 21%'],
  ['inflation', 'CBE raises rates as inflation climbs by 2%'],
  ['earlier changes', 'CBE raises rates after 300 bps of easing'],
  ["the year's total", 'المركزي يرفع الفائدة ليصل إجمالي الزيادة إلى 500 نقطة أساس'],
])('takes no figure from %s', (_, title) => {
  expect(readTopic('rate', title).facts).toEqual({ decision: 'raised' });
});

test.each([
  ['المركزي ينهي دورة التثبيت بخفض الفائدة', 'cut'],
  ['المركزي يقرر خفض نسبة الاحتياطي ويثبت أسعار الفائدة', 'unchanged'],
  ['المركزي يقرر الإبقاء على أسعار الفائدة وخفض نسبة الاحتياطي', 'unchanged'],
  ['CBE ends its hold with an interest rate cut', 'cut'],
])('takes the verb whose object is the rate in "%s"', (title, expected) => {
  expect(readTopic('rate', title).facts.decision).toBe(expected);
});
