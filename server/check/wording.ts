import type { Stage } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { Verdict } from '@egx/rules/message-check';
import { partition, uniqBy } from 'es-toolkit';
import { locateTerm } from './annotate';
import { localize, type Difference } from './difference';

export interface WordedDifference {
  claimed: Localized;
  published: Localized | null;
}

export const MAX_DIFFERENCE_COUNT = 3;
const MAX_UNCONFIRMED_TERM_COUNT = 4;

/** None says that a message is false: the absence of a filing does not show that. */
const HEADLINES: Record<Verdict, Localized> = {
  official: { ar: 'يوجد إفصاح رسمي بذلك', en: 'An official filing says so' },
  differs: {
    ar: 'يوجد إفصاح، ولم نتأكد من كل التفاصيل',
    en: 'There is a filing, but we could not confirm every detail',
  },
  reported: {
    ar: 'خبر صحفي، ولم نجد إفصاحًا يؤكده',
    en: 'In the press, but we found no filing that confirms it',
  },
  denied: { ar: 'الشركة نفت خبرًا في هذا الشأن', en: 'The company denied a report on this' },
  nothing_found: { ar: 'لم نجد إفصاحًا حديثًا بذلك', en: 'We found no recent filing that says so' },
  unclear: { ar: 'لم نتعرف على الشركة المقصودة', en: 'We could not tell which company this is about' },
};

const TENTATIVE_HEADLINE: Localized = {
  ar: 'يوجد إفصاح رسمي، والأمر لم يُحسم بعد',
  en: 'Officially filed, but not final yet',
};

const DIFFERENCE_HEADLINES: Partial<Record<Difference['kind'], Localized>> = {
  figure: { ar: 'الخبر رسمي، والرقم مختلف', en: 'Official, but the figure differs' },
  date: { ar: 'الخبر رسمي، والموعد مختلف', en: 'Official, but the date differs' },
  period: { ar: 'النتائج المعلنة عن فترة أخرى', en: 'The filed results cover another period' },
  outcome: { ar: 'النتائج المعلنة تقول غير ذلك', en: 'The filed results say otherwise' },
  state: { ar: 'الوضع في آخر إفصاح مختلف', en: 'The latest filing says otherwise' },
};

export function composeHeadline(
  verdict: Verdict,
  differences: Difference[],
  stage: Stage | undefined,
): Localized {
  if (verdict === 'official' && (stage === 'intended' || stage === 'proposed')) return TENTATIVE_HEADLINE;
  const contradiction = verdict === 'differs' ? differences.find(({ published }) => published) : undefined;
  return (contradiction && DIFFERENCE_HEADLINES[contradiction.kind]) ?? HEADLINES[verdict];
}

/** Returns the contradictions, or without any, one entry for all that could not be confirmed. */
export function wordDifferences(text: string, differences: Difference[]): WordedDifference[] {
  const worded = differences.map(({ term, claimed, published = null }) => ({
    claimed: claimed ?? localize(() => text.slice(...locateTerm(term))),
    published,
  }));
  const [contradictions, unconfirmed] = partition(worded, ({ published }) => published !== null);
  if (contradictions.length > 0 || unconfirmed.length === 0)
    return uniqBy(contradictions, ({ published }) => published?.en).slice(0, MAX_DIFFERENCE_COUNT);
  const parts = unconfirmed.slice(0, MAX_UNCONFIRMED_TERM_COUNT);
  return [
    {
      claimed: localize((language) => parts.map(({ claimed }) => claimed[language]).join(' · ')),
      published: null,
    },
  ];
}
