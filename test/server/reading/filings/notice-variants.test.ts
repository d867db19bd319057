import { expect, test } from 'vitest';
import { readOfficialItem, readRelease } from '../../../support/reading';
import { deriveFromFiling } from '../../../support/reports';

test('does not name the company as the caller of an assembly that an authority announces', () => {
  const { text } = deriveFromFiling({
    ar: ['X - بيان من الهيئة العامة للاستثمار', 'دعوة الجمعية العامة العادية للانعقاد يوم 30/01/2027'],
  });
  expect(text.title.en).toBe('Oasis Glass – ordinary general assembly called for 30 January');
});

test('a listed increase is no rights issue, also when a name with periods splits its sentence', () => {
  const body =
    'قيد أسهم زيادة رأس المال لشركة ايه. بي. سي من 40 مليون جنيه إلى 50 مليون جنيه، سددها قدامى المساهمين';
  expect(readRelease(body).facts.action).toBe('increase');
});

test('an offer that the regulator is studying is proposed', () => {
  expect(readRelease('ورد عرض شراء إجباري لأسهم الشركة وجاري دراسة العرض لدى الهيئة').stage).toBe('proposed');
});

test('an executed offering is completed, whatever approvals its notice recalls', () => {
  const title = 'Execution of the Public Offering of Oasis Glass (GLAS.CA)';
  expect(readOfficialItem(title, 'The committee approved the listing in October').stage).toBe('completed');
});

test('names a bidder once when the filing repeats its name in Latin letters', () => {
  const body = 'إيداع عرض الشراء المقدم من شركة نور هولدنج ليمتد NOUR HOLDING LTD بسعر 9 جنيهات للسهم';
  expect(readRelease(body).facts.bidder).toEqual({ ar: 'شركة نور هولدنج ليمتد' });
});

test("a quoted headline keeps the issuer's name", () => {
  const { facts } = readRelease(
    'Company Name : Oasis Glass\nReferring to what was published under the title “A new furnace for Oasis Glass”, the company sent a release',
  );
  expect(facts.quote).toEqual({ en: 'A new furnace for Oasis Glass' });
});

test('takes the profit after tax when it follows the one before tax', () => {
  const body = 'حققت الشركة صافي ربح قبل الضرائب 90 مليون جنيه وبعد الضرائب 70 مليون جنيه';
  expect(readRelease(body).facts.netProfit).toBe(70e6);
});

test("does not title another authority's statement as the regulator's", () => {
  const { text } = deriveFromFiling({
    ar: ['X - بيان من الهيئة العامة للاستثمار', 'ورد بيان من الهيئة العامة للاستثمار'],
  });
  expect(text.title.ar).toContain('الهيئة العامة للاستثمار');
});
