import type { Standing, Topic } from './events';
import type { Localized } from './language';

// The texts that cards, pushes, shared messages and web pages must word alike.

export const APP_NAME: Localized = { ar: 'أخبار البورصة', en: 'EGX News' };

export const DISCLAIMER: Localized = {
  ar: 'للمعلومات فقط، وليست نصيحة استثمارية.',
  en: 'Facts for information only, not investment advice.',
};

export function getStandingLabel(standing: Standing, topic: Topic): Localized {
  if (standing === 'denied') return { ar: 'نفته الشركة', en: 'Denied by the company' };
  // An installed app must not label a newer server's standing as official.
  if (standing !== 'official') return { ar: 'تقرير صحفي غير مؤكد', en: 'Unconfirmed report' };
  // The central bank and the regulator issue decisions, not filings.
  return topic === 'rate' || topic === 'market'
    ? { ar: 'مصدر رسمي', en: 'Official source' }
    : { ar: 'إفصاح رسمي', en: 'Official filing' };
}
