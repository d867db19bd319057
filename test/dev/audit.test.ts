import { expect, test } from 'vitest';
import { auditReport } from '../../dev/commands/audit/findings';
import { readVersions } from '../support/reports';

function auditFiling(linesByLanguage) {
  const items = readVersions(linesByLanguage);
  return auditReport(
    items,
    items.map(({ reading }) => reading),
  );
}

const DIVIDEND_FORM = [
  'X Declares Cash Dividends',
  'Dividend per Share : EGP 2',
  'Dividend Date : 19/01/2027',
  'Payment Date : 24/01/2027',
];

test('a form with all its facts is whole', () => {
  expect(auditFiling({ en: DIVIDEND_FORM })).toEqual({
    form: { name: 'dividend', isWhole: true },
    findings: [],
  });
});

test('reports languages that disagree, and their form as not whole', () => {
  expect(
    auditFiling({ ar: ['X تعلن عن توزيع نقدي', 'قيمة الكوبون : 3 جنيه'], en: DIVIDEND_FORM }).findings,
  ).toEqual(['languages disagree: dividend.perShare', 'form not whole: dividend.perShare']);
});

test('reports instalments that miss their total', () => {
  const { findings } = auditFiling({
    en: [...DIVIDEND_FORM, 'First installment: EGP 1', 'Second installment: EGP 0.5'],
  });
  expect(findings).toContain('failed arithmetic: dividend.perShare');
});
