import { describe, expect, it } from 'vitest';
import { classifyWithoutCompany } from './classify';

describe('interest rate news', () => {
  it.each([
    'عاجل: البنك المركزي يرفع الفائدة 150 نقطة أساس',
    'للمرة السابعة.. «المركزي» يُبقي على أسعار الفائدة دون تغيير',
    'خلافًا للتوقعات.. المركزي المصري يرفع الفائدة',
    'لجنة السياسة النقدية بالبنك المركزي تقرر الإبقاء على سعري عائد الإيداع والإقراض',
    'وسط مخاوف التضخم.. مصر تثبت أسعار الفائدة',
    'رسميًا.. خفض الفائدة في مصر',
    'مصر تخفض أسعار الفائدة نصف نقطة',
    'البنك المركزي: تثبيت أسعار الفائدة عند 17% للإيداع',
    'المركزي يثبت الفائدة ويتوقع تراجع التضخم العام المقبل',
    'المركزي يثبت الفائدة وسط اضطراب الأسواق العالمية',
    'على خطى الفيدرالي.. المركزي المصري يخفض الفائدة',
    'المركزي يفتتح العام بخفض الفائدة',
    'البنك المركزي المصري يستهل أول اجتماعات 2027 بتثبيت أسعار الفائدة',
    'المركزي يحسم الجدل برفع جديد للفائدة',
    'المركزي يعود إلى خفض الفائدة',
    'عاجل.. قرار من البنك المركزي بخفض الفائدة 1%',
    'CBE kicks off 2027 with 100 bps rate cut',
    'CBE announces 1% rate cut',
    'CBE cuts rates by 100 bps as inflation rate cools',
    "Egypt's central bank keeps key rates on hold",
  ])('is rate for the decision "%s"', (title) => {
    expect(classifyWithoutCompany(title)).toEqual({ topic: 'rate', stage: 'unstated' });
  });

  it.each([
    ['a question', 'المركزي يخفض الفائدة اليوم؟'],
    ["a speaker's forecast", 'دلتا كابيتال: المركزي يخفض الفائدة 1% في ديسمبر'],
    ["a speaker's forecast for the country", 'دلتا كابيتال: مصر تثبت الفائدة في ديسمبر'],
    ['an option', 'رفع الفائدة في مصر.. خيار مطروح'],
    ['a preview', 'المركزي يحسم أسعار الفائدة مساء الخميس'],
    ['a possibility', 'المركزي قد يرفع الفائدة'],
    ['a comment', 'بعد قرار المركزي خفض الفائدة.. ما القطاعات المستفيدة'],
    ['a raised forecast', 'المركزي يرفع توقعاته للتضخم بعد تثبيت الفائدة'],
    ["a year's total", 'المركزي المصري يخفض الفائدة 6% خلال 2028'],
    ['a threat', 'المركزي يلوح برفع الفائدة'],
    ['a demand', 'المركزي يبدأ اجتماعه وسط مطالب بخفض الفائدة'],
    ['an expected cut', 'المركزي يفتتح العام بخفض متوقع للفائدة'],
    ['an attributed forecast', 'المركزي يفتتح العام بخفض الفائدة وفق محللين'],
    ["a decision's effect", 'قرار المركزي بخفض الفائدة 1% ينعش أسهم العقارات'],
    ["a year's review", 'المركزي يختتم 2026 بخفض الفائدة 7% على مدار العام'],
    ['a deferral', 'CBE holds off on rate cut'],
    ['a meeting', 'CBE opens 2027 with rate decision on Thursday'],
    ['a prospect', 'CBE starts the year with rate cut in sight'],
    ['a poll', 'CBE expected to hold rates on Thursday'],
  ])('is market for %s', (_description, title) => {
    expect(classifyWithoutCompany(title).topic).toBe('market');
  });

  it.each([
    'المركزي الهندي يبقي الفائدة دون تغيير',
    'المركزي الأوزبكي يخفض الفائدة',
    'المركزي التركي يفتتح العام بخفض الفائدة',
    'البنك المركزي في تركيا يرفع الفائدة',
    'بنك كازاخستان المركزي يرفع الفائدة',
    'الفيدرالي يخفض الفائدة ربع نقطة',
    'Czech central bank holds interest rates',
    'بنك مصر يخفض الفائدة على الشهادات',
  ])('is off_topic for the other bank in "%s"', (title) => {
    expect(classifyWithoutCompany(title).topic).toBe('off_topic');
  });

  it('is not rate when a foreign decision mentions Egypt', () => {
    expect(classifyWithoutCompany('المركزي التركي يرفع الفائدة وينافس مصر').topic).not.toBe('rate');
  });

  it('is off_topic when only the lead names the foreign bank', () => {
    const lead = 'قرر البنك المركزي الروسي خفض الفائدة.';
    expect(classifyWithoutCompany('المركزي يخفض الفائدة', lead).topic).toBe('off_topic');
  });
});
