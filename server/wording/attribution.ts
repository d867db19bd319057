import type { Standing } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import { lowerFirst } from 'es-toolkit';

/** Precedes a composed title. A kept headline is already in its publisher's words. */
export const TITLE_LABELS: Partial<Record<Standing, Localized>> = {
  reported: { ar: 'تقرير:', en: 'Report:' },
  denied: { ar: 'تقرير جرى نفيه:', en: 'Denied report:' },
};

export const PRESS_QUOTE_LABEL: Localized = { ar: 'ونشرت الصحافة:', en: 'The press reported:' };

export const UNCONFIRMED_NOTE: Localized = {
  ar: 'المصدر تقارير صحفية، وليس إعلانًا رسميًا.',
  en: 'This comes from press reports, not an official statement.',
};

/** The English of `sentence` must not start with a proper name. */
export function attributeToPress(sentence: Localized): Localized {
  return {
    ar: `بحسب ما نشرته الصحافة، ${sentence.ar}`,
    en: `According to the press, ${lowerFirst(sentence.en)}`,
  };
}
