import { expect, test } from 'vitest';
import { deriveFromFiling, readFiling } from '../../../support/reports';

test.each([
  [
    'بيان من X بشأن دعوة مجلس الإدارة',
    'دعوة مجلس الإدارة للانعقاد يوم 14/01/2027',
    1,
    'Oasis Glass calls a board meeting for 14 January',
  ],
  [
    'X - قرارات مجلس إدارة الشركة',
    'قرارات المجلس بجلسته المنعقدة بتاريخ 07/01/2027',
    1,
    'Oasis Glass – decisions of the board meeting on 7 January',
  ],
  [
    'X - ملخص قرارات الجمعية العامة غير العادية',
    '',
    1,
    'Oasis Glass – decisions of the extraordinary assembly',
  ],
  ['X - محضر اجتماع الجمعية العامة العادية (موثق)', '', 1, 'Oasis Glass – minutes of the ordinary assembly'],
  [
    'بيان من X بشأن شراء أسهم خزينة',
    'شراء أسهم خزينة بجلسة 07/01/2027',
    1,
    'Oasis Glass – purchase of treasury shares on 7 January',
  ],
  ['X - نموذج إفصاح بعد التنفيذ', '', 1, 'Oasis Glass – trade by a large shareholder or an insider'],
  ['بيان من X بخصوص إطارها التنظيمي', '', 1, 'Oasis Glass – update on its board or managers'],
  [
    'X - قرار لجنة القيد',
    'قررت لجنة القيد توقيع التزام مالي قدره 15.000 جنيه لعدم التزام الشركة بالمادة 30 من قواعد القيد',
    1,
    'The exchange fines Oasis Glass EGP 15,000 for a breach of listing rule 30',
  ],
  [
    'X - قرار لجنة القيد',
    'بالإشارة إلى المادة 46 الخاصة بإرسال القوائم المالية، قررت لجنة القيد توقيع التزام مالي قدره 5000 جنيه',
    1,
    'The exchange fines Oasis Glass EGP 5,000 for late financial statements',
  ],
  ['بيان من X بخصوص دعوى قضائية', '', 2, 'Oasis Glass – statement on a legal case'],
  [
    'X - قرار لجنة القيد',
    'قررت لجنة القيد قبول التظلم وإلغاء الالتزام المالي البالغ 5000 جنيه',
    1,
    'Oasis Glass – listing committee decision on a fine',
  ],
  ['بيان من X', 'تفيد الشركة بتوقيع عقد توريد', 2, 'Oasis Glass – statement on a contract or agreement'],
  [
    'بيان من X بخصوص سعر السهم',
    'تنفي الشركة، ولا توجد لديها أحداث جوهرية',
    1,
    'Oasis Glass says it has no undisclosed material news',
  ],
])('titles "%s: %s", at importance %d', (title, body, importance, expected) => {
  const event = deriveFromFiling({ ar: [title, body] });
  expect([event.text.title.en, event.importance]).toEqual([expected, importance]);
});

test('quotes the story that a company answers, and takes no action from it', () => {
  const { reading, text } = deriveFromFiling({
    ar: [
      'بيان من X',
      'بالإشارة إلى الخبر المنشور تحت عنوان "الواحة تستحوذ على 60% من النورس"، ورد بيان من الشركة.',
    ],
  });
  expect([reading.topic, text.title.ar]).toEqual([
    'company',
    '«الواحة للزجاج» ترد على خبر متداول: «الواحة تستحوذ على 60% من النورس»',
  ]);
});

test("an attachment's name shows that board decisions are a buyback", () => {
  const attachments = [{ name: 'إخطار شراء أسهم خزينة', url: 'https://example.com/1.pdf' }];
  expect(readFiling({ ar: ['X - قرارات مجلس إدارة الشركة'] }, { attachments }).kind).toBe('treasury_shares');
});

test.each([
  ['تقرر أن يكون يوم 14 يناير 2027 إجازة، على أن يستأنف العمل بالبورصة يوم 17 يناير 2027', ['2027-01-14']],
  [
    'تقرر أن تكون العطلة من 12/01/2027 حتى 14/01/2027، على أن يستأنف العمل يوم 17/01/2027',
    ['2027-01-12', '2027-01-13', '2027-01-14'],
  ],
  ['تقرر أن يكون يوم 28/01/2027 إجازة بدلًا من يوم 25/01/2027', ['2027-01-28']],
])('reads the holidays of "%s"', (body, expected) => {
  expect(readFiling({ ar: ['إجازة رسمية بالبورصة', body] }).facts.holidays).toEqual(expected);
});

test("a statement's title keeps the subject that each language gives", () => {
  const { text } = deriveFromFiling({
    ar: ['بيان من X بخصوص تشغيل الفرن الثالث (سوق الشركات الصغيرة والمتوسطة)'],
    en: ['Release from X Concerning the Third Furnace (SMEs Market)'],
  });
  expect(text.title).toEqual({
    ar: '«الواحة للزجاج» – بيان بشأن تشغيل الفرن الثالث',
    en: 'Oasis Glass – statement on the Third Furnace',
  });
});
