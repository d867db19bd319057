import { HALT_PHRASES } from './phrases';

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
  notHalt: HALT_PHRASES.notHalt,
} as const;
