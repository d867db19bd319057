import { expect, test } from 'vitest';
import { readTopic } from '../../support/reading';

test.each([
  [
    'EGX decided to suspend trading on the shares from the 10/01/2027 session at 10:20 AM until the company replies',
    { action: 'suspension', date: '2027-01-10', time: '10:20', reason: 'pending_reply' },
  ],
  [
    'تقرر إيقاف التعامل على أسهم الشركة لحين إرسال قرارات المجلس المنعقد في 07/01/2027',
    { action: 'suspension', reason: 'pending_disclosure' },
  ],
  [
    'إلحاقًا بإيقاف التعامل الساعة 10:20، تقرر إعادة التعامل اعتبارًا من الساعة 11:30 من جلسة 10/01/2027',
    { action: 'resumption', date: '2027-01-10', time: '11:30' },
  ],
  ['الموافقة على الشطب الاختياري ودعوة الجمعية للانعقاد يوم 14/02/2027', { action: 'delisting' }],
  [
    "Pending the company's reply, EGX suspended trading on its shares",
    { action: 'suspension', reason: 'pending_reply' },
  ],
  ['لحين ورود رد الشركة، جرى إيقاف التعامل على أسهمها', { action: 'suspension', reason: 'pending_reply' }],
  ['Orders are kept until the resumption of trading', {}],
  ['تقرر رفع إيقاف التعامل على أسهم الشركة', { action: 'resumption' }],
  ['EGX decided to lift the suspension of trading', { action: 'resumption' }],
  ['قررت اللجنة شطب قيد سندات الإصدار الأول', {}],
  ["The committee decided the delisting of the company's subscription rights", {}],
  [
    'تم إيقاف الورقة المالية لمدة 10 دقائق لتجاوزها الحد',
    { action: 'suspension', durationMinutes: 10, reason: 'price_limit' },
  ],
  [
    'تم إيقاف الورقة المالية لمدة 10 دقائق وينتهي الإيقاف الساعة 11:42',
    { action: 'suspension', durationMinutes: 10 },
  ],
  [
    'Trading on the share was halted for 10 minutes, and reopens at 11:42',
    { action: 'suspension', durationMinutes: 10 },
  ],
  ['تقرر إيقاف التعامل على الأسهم، وذلك اعتبارًا من الساعة 10:20', { action: 'suspension', time: '10:20' }],
  ['بعد النظر في الطلب وافقت لجنة القيد على شطب أسهم الشركة', { action: 'delisting' }],
  [
    'قررت اللجنة المنعقدة في 06/01/2027 شطب قيد أسهم الشركة اعتبارًا من 14/01/2027',
    { action: 'delisting', date: '2027-01-14' },
  ],
])('reads "%s"', (body, expected) => {
  expect(readTopic('halt', 'Notice', { body }).facts).toEqual(expected);
});
