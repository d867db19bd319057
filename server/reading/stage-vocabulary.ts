import { conjugateVerbs } from './text/verbs';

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
    conjugateVerbs('لغي رفض'),
    'إلغاء|ألغت|رفض|رفضت|عدول',
    'عدم توزيع|إجراء-توزيعات|الموافقة|المضي',
    'cancel|cancels|cancelled|canceled|cancellation|withdraws|withdrawal|rejects|rejected|rejection|refusal',
    'no|not-distributing cash| dividend|dividends',
    'not to| pay|distribute|proceed|approve',
  ],
  postponed: [
    conjugateVerbs('ؤجل'),
    'تأجيل|أجلت|إرجاء|تعديل-موعد|تغيير-موعد',
    'postpone|postpones|postponed|postponement|postponing|adjourns|adjourned|rescheduled',
  ],
  intended: [
    conjugateVerbs('درس عتزم تفاوض'),
    'دراسة|نية|اعتزام|مفاوضات|محادثات|غير-ملزم',
    'فحص نافي|ناف',
    'studies|studying|intention|intends|talks|negotiations|non-binding|due-diligence',
  ],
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
