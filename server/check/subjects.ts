import type { FilingKind, MaterialTopic } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { Terms } from '../model/matter';
import { LEXICON } from '../topics/lexicon';

export interface SubjectDefinition {
  label: Localized;
  /** The phrases of filings, and those that only a chat message uses. */
  phrases: string[];
  /** Single words that an event on the subject has, in either language. Search treats them as synonyms. */
  searchWords: string;
  topic?: MaterialTopic;
  /** The actions of `topic` that the subject can mean. All of them by default. */
  actions?: Terms['action'][];
  /** For a subject without a topic, the filings that announce it. */
  kinds?: FilingKind[];
}

const DEFINITIONS = {
  results: {
    label: { ar: 'نتائج الأعمال', en: 'Results' },
    phrases: [
      ...LEXICON.results,
      'نتائج|ميزانية|قوائم-مالية|القوائم',
      'results|financials|earnings',
      'results just| dropped',
    ],
    searchWords: 'نتائج results',
    topic: 'results',
  },
  dividend: {
    label: { ar: 'توزيعات نقدية', en: 'Cash dividend' },
    phrases: LEXICON.dividend,
    searchWords: 'توزيعات dividend dividends',
    topic: 'dividend',
  },
  bonus: {
    label: { ar: 'أسهم مجانية', en: 'Bonus shares' },
    phrases: [...LEXICON.bonus, 'مجاني|مجانية|مجانيات|توزيع-أسهم', 'bonus'],
    searchWords: 'مجاني مجانية مجانيا bonus',
    topic: 'capital',
    actions: ['bonus'],
  },
  rights: {
    label: { ar: 'اكتتاب في زيادة رأس المال', en: 'Rights issue' },
    phrases: [...LEXICON.rights, ...LEXICON.subscription, 'rights'],
    searchWords: 'اكتتاب subscription rights',
    topic: 'capital',
    actions: ['rights'],
  },
  split: {
    label: { ar: 'تجزئة السهم', en: 'Share split' },
    phrases: [...LEXICON.split, 'تجزئة|تقسيم|سبليت', 'split|splits|splitting'],
    searchWords: 'تجزئة split',
    topic: 'capital',
    actions: ['split'],
  },
  reverseSplit: {
    label: { ar: 'تجميع الأسهم', en: 'Reverse split' },
    phrases: [...LEXICON.reverseSplit, 'دمج|تجميع أسهم|سهم|للأسهم|للسهم'],
    searchWords: 'تجميع reverse',
    topic: 'capital',
    actions: ['reverse_split'],
  },
  capitalIncrease: {
    label: { ar: 'زيادة رأس المال', en: 'Capital increase' },
    phrases: [...LEXICON.increase, 'رأسمال|رأس-مال', 'raised|increased its| capital'],
    searchWords: 'رأسمال capital',
    topic: 'capital',
    actions: ['increase', 'rights', 'bonus'],
  },
  capitalDecrease: {
    label: { ar: 'تخفيض رأس المال', en: 'Capital reduction' },
    phrases: [...LEXICON.decrease, 'إعدام|أعدمت|تعدم|هتعدم أسهم خزينة|', 'reduced its| capital'],
    searchWords: '',
    topic: 'capital',
    actions: ['decrease'],
  },
  tenderOffer: {
    label: { ar: 'عرض شراء', en: 'Tender offer' },
    phrases: [...LEXICON.tenderOffer, 'عرض استحواذ|إجباري|لشراء|', 'offer|bid|buyout'],
    searchWords: 'عرض offer',
    topic: 'deal',
    actions: ['tender_offer'],
  },
  acquisition: {
    label: { ar: 'استحواذ', en: 'Acquisition' },
    phrases: [...LEXICON.acquisition, 'صفقة استحواذ|', 'بيعت', 'deal'],
    searchWords: 'استحواذ تستحوذ يستحوذ استحوذت acquisition acquire acquires acquired acquiring takeover',
    topic: 'deal',
    actions: ['acquisition', 'tender_offer', 'stake_sale', undefined],
  },
  merger: {
    label: { ar: 'اندماج', en: 'Merger' },
    phrases: [...LEXICON.merger, 'merged'],
    searchWords: 'اندماج دمج merger merge merges',
    topic: 'deal',
    actions: ['merger'],
  },
  stakeSale: {
    label: { ar: 'بيع حصة', en: 'Stake sale' },
    phrases: [...LEXICON.stakeSale, 'تخارجت|اتخارجت|هتتخارج'],
    searchWords: 'تخارج تتخارج exit exits divests',
    topic: 'deal',
    actions: ['stake_sale'],
  },
  suspension: {
    label: { ar: 'إيقاف التداول', en: 'Trading suspension' },
    phrases: [...LEXICON.suspension, 'إيقاف', 'suspended|suspension|halted|halt'],
    searchWords: 'إيقاف suspension suspended suspends halt',
    topic: 'halt',
    actions: ['suspension'],
  },
  resumption: {
    label: { ar: 'استئناف التداول', en: 'Trading resumption' },
    phrases: [...LEXICON.resumption, 'عودة للتداول|يتداول|تتداول', 'فك|فكوا|زيادة إيقاف', 'resumed|resumes'],
    searchWords: 'استئناف resumption resumes resumed',
    topic: 'halt',
    actions: ['resumption', 'suspension'],
  },
  delisting: {
    label: { ar: 'الشطب من البورصة', en: 'Delisting' },
    phrases: [...LEXICON.delisting, 'خروج|تخرج|هتخرج|خارجة|خرجت من البورصة'],
    searchWords: 'شطب delisting delist delisted',
    topic: 'halt',
    actions: ['delisting'],
  },
  ipo: {
    label: { ar: 'طرح في البورصة', en: 'Public offering' },
    phrases: [...LEXICON.publicOffering, 'طرح|تطرح|هتطرح|هيطرح|هيتطرح|هتتطرح'],
    searchWords: 'طرح ipo',
    topic: 'ipo',
  },
  assembly: {
    label: { ar: 'الجمعية العامة', en: 'General assembly' },
    phrases: [...LEXICON.assembly, ...LEXICON.ordinary, ...LEXICON.bothAssemblies],
    searchWords: 'جمعية assembly',
    topic: 'assembly',
  },
  extraordinaryAssembly: {
    label: { ar: 'الجمعية العامة غير العادية', en: 'Extraordinary assembly' },
    phrases: LEXICON.extraordinary,
    searchWords: 'egm extraordinary',
    topic: 'assembly',
  },
  treasury: {
    label: { ar: 'أسهم خزينة', en: 'Treasury shares' },
    phrases: [...LEXICON.treasury, 'خزينة', 'buyback|buy-back|buying-back'],
    searchWords: 'خزينة treasury buyback',
    kinds: ['treasury_shares', 'treasury_trade'],
  },
  fine: {
    label: { ar: 'غرامة', en: 'Fine' },
    phrases: [...LEXICON.fine, 'fined'],
    searchWords: 'غرامة تغرم fine fines fined penalty',
    kinds: ['fine'],
  },
  lawsuit: {
    label: { ar: 'دعوى قضائية', en: 'Lawsuit' },
    phrases: [...LEXICON.lawsuit, 'دعوى', 'sued'],
    searchWords: 'دعوى قضية تحكيم lawsuit arbitration',
    kinds: ['lawsuit'],
  },
  contract: {
    label: { ar: 'تعاقد', en: 'Contract' },
    phrases: [...LEXICON.contract, 'وقعت|وقع|ربحت|توقيع| عقد|عقدا|اتفاقية', 'توقيع', 'signed'],
    searchWords: 'عقد تعاقد اتفاقية contract agreement',
    kinds: ['contract'],
  },
} satisfies Record<string, SubjectDefinition>;

/** What a message can be about: finer than a topic, so that a rights issue does not confirm bonus shares. */
export type Subject = keyof typeof DEFINITIONS;
export const SUBJECTS: Record<Subject, SubjectDefinition> = DEFINITIONS;

export function isSubject(concept: string): concept is Subject {
  return Object.hasOwn(SUBJECTS, concept);
}
