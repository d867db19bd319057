import { getShortTitle } from '@egx/app/components/event/short-title';

const COMPANY = { shortNameAr: 'فوري', shortNameEn: 'Fawry' };

function shortenTitle(title, standing = 'official') {
  return getShortTitle({ titleAr: title, titleEn: title, standing }, COMPANY);
}

it.each([
  ['ar', 'أرباح «فوري» المجمعة ترتفع 38%', 'الأرباح المجمعة ترتفع 38%'],
  ['ar', '«فوري» – قرارات مجلس الإدارة', 'قرارات مجلس الإدارة'],
  ['en', 'Fawry consolidated profit rises 38%', 'Consolidated profit rises 38%'],
  ['en', 'Fawry proposes a dividend', 'Proposes a dividend'],
])('drops the leading name in %s from "%s"', (language, title, expected) => {
  expect(shortenTitle(title)[language]).toBe(expected);
});

it.each([
  ['ar', 'إيقاف التداول على سهم «فوري»'],
  ['ar', '«فوري بلس» تفتتح فرعًا'],
  ['en', 'Fawry for Banking Technology - Release'],
  ['en', 'Fawry Plus opens a branch'],
])('keeps the whole title in %s of "%s"', (language, title) => {
  expect(shortenTitle(title)[language]).toBe(title);
});

it('keeps a press headline whole', () => {
  expect(shortenTitle('Fawry plans a new service', 'reported').en).toBe('Fawry plans a new service');
});
