import type { Stage } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { Company } from '../../market/company';
import { composeCompanyClause, prefixCompanyName } from './company-name';
import { joinPhrases } from './phrases';

const COMPANY_VERBS: Partial<Record<Stage, Localized>> = {
  intended: { ar: 'تبحث', en: 'considers' },
  proposed: { ar: 'تقترح', en: 'proposes' },
  declared: { ar: 'تعلن', en: 'announces' },
};

const STAGE_NOTES: Partial<Record<Stage, Localized>> = {
  intended: {
    ar: 'الأمر في مرحلة الدراسة أو التفاوض، وقد لا يتم.',
    en: 'This is at the stage of study or talks, and may not happen.',
  },
  proposed: {
    ar: 'هذا مقترح يحتاج إلى موافقة قبل تنفيذه، وقد يتغير.',
    en: 'This is a proposal: it needs approval and may change.',
  },
  postponed: {
    ar: 'تأجل التنفيذ، فلم تعد المواعيد المعلنة من قبل سارية.',
    en: 'This was postponed, so any dates announced earlier no longer apply.',
  },
  cancelled: {
    ar: 'رُفض هذا الإجراء أو تقرر عدم تنفيذه.',
    en: 'This step was refused or decided against.',
  },
  denial: { ar: 'هذا نفي لخبر نُشر من قبل.', en: 'This denies an earlier report.' },
  correction: { ar: 'هذا تصحيح لإعلان سابق.', en: 'This corrects an earlier announcement.' },
};

/** True when the figures and dates of a reading at `stage` do not describe what will happen. */
export function isWithdrawn(stage: Stage): boolean {
  return stage === 'postponed' || stage === 'cancelled';
}

export function isTentative(stage: Stage): boolean {
  return stage === 'intended' || stage === 'proposed';
}

export function getStageNote(stage: Stage): Localized | undefined {
  return STAGE_NOTES[stage];
}

/** Words the noun phrase `action` at `stage`. It names no actor: a board, an assembly or a regulator may approve. */
export function describeStage(stage: Stage, action: Localized): Localized {
  switch (stage) {
    case 'intended':
      return { ar: `بحث ${action.ar}`, en: `${action.en} under consideration` };
    case 'proposed':
      return { ar: `مقترح ${action.ar}`, en: `${action.en} proposed` };
    case 'approved':
      return { ar: `الموافقة على ${action.ar}`, en: `${action.en} approved` };
    case 'completed':
      return { ar: `إتمام ${action.ar}`, en: `${action.en} completed` };
    case 'postponed':
      return { ar: `تأجيل ${action.ar}`, en: `${action.en} postponed` };
    case 'cancelled':
      return { ar: `عدم المضي في ${action.ar}`, en: `${action.en} not going ahead` };
    default:
      return action;
  }
}

/** Words the noun phrase `action` as the company's own step at `stage`. */
export function composeStageTitle(company: Company, stage: Stage, action: Localized): Localized {
  const verb = COMPANY_VERBS[stage];
  if (verb) return composeCompanyClause(company, joinPhrases([verb, action]));
  return prefixCompanyName(company, describeStage(stage, action));
}
