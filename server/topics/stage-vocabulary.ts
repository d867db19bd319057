import type { Stage } from '@egx/rules/events';
import { conjugateVerbs } from '../text/verbs';

/** "Approved the postponement" is a postponement. */
export const APPROVABLE_STAGES: readonly Stage[] = ['cancelled', 'postponed', 'intended'];

export const CANCELLING_PHRASES = [
  conjugateVerbs('لغي رفض'),
  'إلغاء|ألغت|رفض|رفضت|عدول',
  'تصرف|يصرف|صرف النظر',
  'cancel|cancels|cancelled|canceled|cancellation|withdraws|withdrawal|rejects|rejected|rejection|refusal',
  'refuses|refused|withdrew|withdrawn|lapsed|non-acceptance|turned-down|turns-down|calls-off|called-off',
  'declined|declines the|to-approve',
];

/** Phrases that state a stage in a filing and in a headline alike. Each classifier adds its own. */
export const STAGE_PHRASES = {
  denial: [
    conjugateVerbs('نفي'),
    'نفي|نفت|تنفيان|ينفيان',
    'لا|عدم صحة',
    'لا أساس',
    'غير صحيح|صحيحة',
    'عار|عارية تماما| من|عن الصحة',
    'deny|denies|denied|denial|refutes|untrue|unfounded|baseless|no-truth|not-true',
  ],
  correction: [conjugateVerbs('ستدرك صحح'), 'استدراك', 'correction|corrects|corrigendum|erratum'],
  cancelled: [
    ...CANCELLING_PHRASES,
    'عدم توزيع|إجراء-توزيعات|الموافقة|المضي|السير|اعتماد|إتمام|استكمال|شطب',
    `لن|لا|لم توزيعات|${conjugateVerbs('وزع وافق قر عتمد')}`,
    'تسحب|يسحب|سحب عرض',
    'no|not-distributing cash| dividend|dividends',
    'not to| pay|distribute|proceed|approve|approved|accept|accepted|delist',
  ],
  postponed: [
    conjugateVerbs('ؤجل'),
    'تأجيل|أجلت|إرجاء|تعديل-موعد|تغيير-موعد',
    'postpone|postpones|postponed|postponement|postponing|adjourns|adjourned|rescheduled|defers|deferred',
  ],
  intended: [conjugateVerbs('درس تفاوض'), 'دراسة|مفاوضات|محادثات', 'studies|studying|talks|negotiations'],
  planned: [conjugateVerbs('عتزم نوي'), 'نية|اعتزام', 'intention|intends'],
  tentative: ['غير ملزم', 'فحص نافي|ناف', 'non-binding|due-diligence'],
  proposed: [
    conjugateVerbs('قترح وصي'),
    'اقتراح|اقترح|اقترحت|مقترح|مقترحا|أوصى',
    'propose|proposes|proposed|proposal|proposing|recommend|recommends|recommended',
  ],
  approved: [
    conjugateVerbs('وافق قر عتمد صادق'),
    'موافقة|وافق|وافقت|إقرار|أقرت|اعتماد|اعتمدت',
    'approve|approves|approved|approval|approving|ratifies|ratified',
  ],
  declared: ['تعلن|يعلن عن| توزيع|توزيعا|توزيعات|كوبون|صرف|تجزئة', 'declare|declares|declared'],
  completed: ['إتمام|أتمت|تغطية', 'completes|completed|completion'],
};

/** These deny the plan, talks or offer that follows them. */
export const NEGATION_PHRASES = [
  `لا نية|علم|${conjugateVerbs('نوي عتزم خطط درس تفاوض')}`,
  'لا|لا-توجد|لا-يوجد|لا-وجود|عدم-وجود أي|أية| مفاوضات|لمفاوضات|محادثات|عروض|عرض|خطط|خطة|نية',
  `لم ${conjugateVerbs('تلق تلقى تقدم تفاوض')}`,
  'عدم تلقي',
  'ليس|ليست لدينا|لديها|هناك أي| نية|خطط|خطة|مفاوضات|عروض',
  'no plan|plans|talks|negotiations|intention|offer|offers',
  'not in-talks|intend|planning|considering|received|for-sale|aware',
];

/** A stage after one of these is that of an item on an assembly's agenda, not of the assembly. */
export const AGENDA_PHRASES = [
  'للنظر|لمناقشة|تناقش|لبحث|للتصويت|للموافقة|جدول-أعمال',
  'to consider|discuss|approve|vote',
  'agenda',
];
