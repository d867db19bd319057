import { ANY_MONTH } from '../../text/dates';
import { AGENDA_PHRASES } from '../stage-vocabulary';

export const ASSEMBLY_VOCABULARY = {
  assembly: [
    'عمومية|جمعية-عامة|جمعية-عادية|جمعية-غير-عادية|يجتمعون|يناقشون|يبحثون|للتصويت',
    'agm|ogm|egm|general-assembly|general-meeting|shareholders-meeting',
  ],
  assemblyResolution: [
    'تقر|أقرت|توافق|وافقت|تعتمد|اعتمدت|تقرر|قررت|تصادق|ترفض|رفضت|تنتخب',
    'approve|approves|approved|oks|nods|greenlights|ratifies|rejects|elects',
  ],
  agenda: AGENDA_PHRASES,
  assemblyCall: [
    'تدعو|يدعو|دعوة|انعقاد|تنعقد|تعقد|يعقد|تجتمع|موعد|تحدد|يحدد|تأجيل|تؤجل|يؤجل',
    'تناقش|مناقشة|تبحث|لبحث|تنظر|للنظر|تحسم|تصوت|يناقشون|يبحثون|المقبل|الجاري|غدا',
    'تقرر|توافق على| دعوة|عقد|تأجيل',
    `NUM ${ANY_MONTH}`,
    'calls|invites|convene|convenes|sets|schedules|postpones|discuss|vote',
    'to hold|approve|consider|review|discuss|vote',
  ],
} as const;
