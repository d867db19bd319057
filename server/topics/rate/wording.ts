import { formatCount } from '@egx/rules/format';
import type { Localized } from '@egx/rules/language';
import type { RateFacts } from '../../model/facts';
import {
  describePercent,
  fillTemplate,
  joinPhrases,
  createLocalized,
  type TopicWording,
} from '../../wording/phrases';

const BASIS_POINTS_PER_POINT = 100;

const DECISIONS: Record<NonNullable<RateFacts['decision']>, { title: Localized; effect: Localized }> = {
  raised: {
    title: { ar: 'البنك المركزي يرفع أسعار الفائدة', en: 'Central bank raises interest rates' },
    effect: {
      ar: 'رفعها يزيد تكلفة الاقتراض على الشركات والأفراد، ويزيد عائد الادخار.',
      en: 'A rise makes borrowing dearer for companies and people, and saving pays more.',
    },
  },
  cut: {
    title: { ar: 'البنك المركزي يخفض أسعار الفائدة', en: 'Central bank cuts interest rates' },
    effect: {
      ar: 'خفضها يقلل تكلفة الاقتراض على الشركات والأفراد، ويقلل عائد الادخار.',
      en: 'A cut makes borrowing cheaper for companies and people, and saving pays less.',
    },
  },
  unchanged: {
    title: { ar: 'البنك المركزي يثبّت أسعار الفائدة', en: 'Central bank leaves interest rates unchanged' },
    effect: {
      ar: 'تثبيتها يُبقي أساس تكلفة الاقتراض وعائد الادخار دون تغيير.',
      en: 'No change leaves the basis of borrowing costs and savings returns where it was.',
    },
  },
};
const MEANING = {
  ar: 'فائدة البنك المركزي هي المرجع الذي تسعّر به البنوك القروض والودائع.',
  en: 'The central bank’s rates are the benchmark by which banks price loans and deposits.',
};
const SECTORS_NOTE = {
  ar: 'وأكثر القطاعات ارتباطًا بها في الدخل أو التمويل: البنوك والخدمات المالية غير المصرفية والعقارات.',
  en: 'Income or funding follows them most closely in banks, non-bank finance and real estate.',
};

export function composeRateWording(facts: RateFacts): TopicWording {
  const decision = facts.decision && DECISIONS[facts.decision];
  const depositRate = describePercent(facts.depositRatePercent);
  const change = facts.decision !== 'unchanged' && describePoints(facts.changeBasisPoints);
  const headline = decision && joinPhrases([decision.title, fillTemplate(change, 'بمقدار {}', 'by {}')]);
  const level = fillTemplate(depositRate, 'وعائد الإيداع {}', 'deposit rate at {}');
  return {
    title: headline && joinPhrases([headline, level], { ar: '، ', en: ', ' }),
    summary: [
      fillTemplate(
        depositRate,
        'تحصل البنوك على عائد سنوي {} على ما تودعه لدى البنك المركزي لليلة واحدة.',
        'Banks earn {} a year on overnight deposits at the central bank.',
      ),
      fillTemplate(
        describePercent(facts.lendingRatePercent),
        'يقرض البنك المركزي البنوك لليلة واحدة بفائدة سنوية {}.',
        'The central bank lends to banks overnight at {} a year.',
      ),
    ],
    why: [MEANING, decision?.effect, SECTORS_NOTE],
  };
}

function describePoints(basisPoints: number | undefined): Localized | null {
  if (!basisPoints) return null;
  const points = Math.abs(basisPoints) / BASIS_POINTS_PER_POINT;
  return createLocalized((language) => formatCount(points, 'percentagePoint', language, 'genitive'));
}
