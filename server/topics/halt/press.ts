import { HALT_PHRASES } from './read';

export const HALT_VOCABULARY = {
  halt: [
    ...HALT_PHRASES.suspension,
    ...HALT_PHRASES.resumption,
    ...HALT_PHRASES.delisting,
    'موقوف|موقوفة|إيقاف عن التداول',
    'الخروج|الانسحاب|تخرج|تنسحب|التخارج من البورصة',
    'egx suspends|halts',
    'shares|stock halted|suspended',
  ],
  priceLimitPause: ['دقائق|دقيقة|نصف-ساعة', 'minutes|circuit-breaker'],
  notHalt: HALT_PHRASES.other,
} as const;
