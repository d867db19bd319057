/** The forms that an Arabic noun takes when it is counted. */
export interface ArabicNoun {
  one: string;
  oneAccusative: string;
  dual: string;
  /** The accusative and genitive dual. */
  dualOblique: string;
  /** After 3 to 10. */
  plural: string;
  /** After 11 to 99. */
  singularAccusative: string;
  /** After hundreds and decimal numbers. */
  singular: string;
}

function declineMasculineNoun(singular: string, plural: string): ArabicNoun {
  return {
    one: `${singular} واحد`,
    oneAccusative: `${singular}ًا واحدًا`,
    dual: `${singular}ان`,
    dualOblique: `${singular}ين`,
    plural,
    singularAccusative: `${singular}ًا`,
    singular,
  };
}

export const NOUNS = {
  share: { ar: declineMasculineNoun('سهم', 'أسهم'), en: { singular: 'share', plural: 'shares' } },
  month: { ar: declineMasculineNoun('شهر', 'أشهر'), en: { singular: 'month', plural: 'months' } },
  quarter: { ar: declineMasculineNoun('فصل', 'فصول'), en: { singular: 'quarter', plural: 'quarters' } },
  instalment: {
    ar: declineMasculineNoun('قسط', 'أقساط'),
    en: { singular: 'instalment', plural: 'instalments' },
  },
  percentagePoint: {
    ar: {
      one: 'نقطة مئوية واحدة',
      oneAccusative: 'نقطة مئوية واحدة',
      dual: 'نقطتان مئويتان',
      dualOblique: 'نقطتين مئويتين',
      plural: 'نقاط مئوية',
      singularAccusative: 'نقطة مئوية',
      singular: 'نقطة مئوية',
    },
    en: { singular: 'percentage point', plural: 'percentage points' },
  },
};

/** By ISO 4217 code. A currency that is not listed is shown as its code. */
export const CURRENCY_NOUNS: Partial<Record<string, ArabicNoun>> = {
  EGP: declineMasculineNoun('جنيه', 'جنيهات'),
  USD: declineMasculineNoun('دولار', 'دولارات'),
  SAR: declineMasculineNoun('ريال', 'ريالات'),
  AED: declineMasculineNoun('درهم', 'دراهم'),
  EUR: {
    one: 'يورو واحد',
    oneAccusative: 'يورو واحدًا',
    dual: '2 يورو',
    dualOblique: '2 يورو',
    plural: 'يورو',
    singularAccusative: 'يورو',
    singular: 'يورو',
  },
};
