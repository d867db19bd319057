import { STAGES, TOPICS } from '@egx/rules/events';
import { loadBundledCompanies } from '@egx/server/market/bundled-companies';
import { createCompanyDirectory } from '@egx/server/model/company';
import { readItem } from '@egx/server/reading/read-report';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { classifyWithCompany, classifyWithoutCompany } from './classify';

const DIRECTORY = createCompanyDirectory(loadBundledCompanies());
const EQUIVALENT_CHARACTERS = ['اأإآ', 'يى', 'ةه', '%٪', '«»"“”', '0٠۰', '1١۱', '2٢۲', '5٥۵', '7٧۷'];
const HEADLINES = [
  'أرباح «الشركة» تقفز 25% إلى 170 مليون جنيه في 2027',
  'عمومية الشركة تقر توزيع 75 قرشا للسهم',
  'الشركة تنفي زيادة رأس المال',
  'البنك المركزي يخفض أسعار الفائدة 100 نقطة أساس',
  'المركزي الأوزبكي يرفع الفائدة إلى 15%',
  '«دلتا» تدرس طرح 20% من أسهمها في البورصة',
  'سهم الشركة يستهدف 12 جنيها',
  'رئيس الشعبة لـ«البورصة»: وفرة في محصول البصل',
  'Acme completes acquisition of a 51% stake',
];

function generateCharacterVariant(character: string) {
  const equivalents = EQUIVALENT_CHARACTERS.find((group) => group.includes(character));
  const marks = /[ء-ي]/.test(character) ? ['', '', '\u064E', '\u0651', '\u0640', '\u200F'] : [''];
  return fc
    .tuple(
      fc.constantFrom(...(equivalents ?? character + character.toUpperCase())),
      fc.constantFrom(...marks),
    )
    .map((parts) => parts.join(''));
}

function generateSpellingVariant(title: string) {
  return fc
    .tuple(...[...title].map(generateCharacterVariant))
    .map((characters) => ({ title, variant: characters.join('') }));
}

function readHeadline(title: string) {
  return readItem(
    {
      kind: 'news',
      publisher: 'example',
      sourceName: 'Example',
      sourceId: 'n1',
      lang: 'ar',
      title,
      body: '',
      url: null,
      symbol: null,
      publishedAt: new Date('2027-03-01T10:00:00Z'),
    },
    DIRECTORY,
  );
}

describe('classifyPressItem', () => {
  it('gives the same result for every spelling and digit variant', () => {
    fc.assert(
      fc.property(fc.constantFrom(...HEADLINES).chain(generateSpellingVariant), ({ title, variant }) => {
        expect(classifyWithCompany(variant)).toEqual(classifyWithCompany(title));
        expect(classifyWithoutCompany(variant)).toEqual(classifyWithoutCompany(title));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('returns a topic and a stage for arbitrary text', () => {
    const text = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(text, text, (title, body) => {
        const { topic, stage } = classifyWithCompany(title, body);
        expect(TOPICS).toContain(topic);
        expect(STAGES).toContain(stage);
      }),
      { seed: 1 },
    );
  });
});

describe('readItem on a press item', () => {
  it('reads a live gold price as off topic with no company', () => {
    expect(readHeadline('تحديث فوري لسعر الذهب')).toMatchObject({ topic: 'off_topic', companyIds: [] });
  });

  it('reads a report of talks as an intended deal', () => {
    expect(readHeadline('«جهينة» تتفاوض لبيع حصة من مصنعها')).toMatchObject({
      topic: 'deal',
      stage: 'intended',
    });
  });

  it('reads the answer to a report of talks as a denial', () => {
    expect(readHeadline('«جهينة» تنفي التفاوض لبيع حصة من مصنعها').stage).toBe('denial');
  });
});
