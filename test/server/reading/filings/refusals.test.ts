import { expect, test } from 'vitest';
import { readRelease } from '../../../support/reading';

test.each([
  ['The proposed dividend of EGP 2 per share was not approved by the assembly', 'cancelled'],
  ['The dividend of EGP 2 per share was rejected by the assembly', 'cancelled'],
  ['The capital increase to EGP 150 million failed to obtain the required majority', 'cancelled'],
  ['اقترح المجلس توزيع كوبون 2 جنيه للسهم إلا أن الجمعية قررت ترحيل الأرباح بالكامل', 'cancelled'],
  ['The company terminated the agreement to acquire 60% of Tiba', 'cancelled'],
  ['قضت المحكمة ببطلان قرار زيادة رأس المال إلى 200 مليون جنيه', 'cancelled'],
  ['اعترضت الهيئة على زيادة رأس المال إلى 200 مليون جنيه', 'cancelled'],
  ['The board decided to suspend the dividend of EGP 1 per share', 'postponed'],
  ['قرر المجلس وقف صرف الكوبون البالغ 1 جنيه للسهم', 'postponed'],
])('"%s" has the stage %s', (body, stage) => {
  expect(readRelease(body).stage).toBe(stage);
});

test('the refusal of an appeal does not cancel the action that it was against', () => {
  const body = 'The appeal against the capital increase to EGP 200 million was rejected by the court';
  expect(readRelease(body).stage).toBe('unstated');
});
