import { isWithdrawn, type Stage } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { Company } from '../model/company';
import type { EventSubject } from '../model/event';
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
    ar: 'رُفض هذا الإجراء أو تقرر عدم تنفيذه، فلا تسري أي شروط أو مواعيد أُعلنت له.',
    en: 'This step was refused or decided against, so any terms and dates announced for it do not apply.',
  },
  denial: { ar: 'هذا نفي لخبر نُشر من قبل.', en: 'This denies an earlier report.' },
  correction: {
    ar: 'هذا تصحيح أو تعديل لإعلان سابق.',
    en: 'This corrects or changes an earlier announcement.',
  },
};

export function isTentative(stage: Stage): boolean {
  return stage === 'intended' || stage === 'proposed';
}

export function getStageNote(stage: Stage): Localized | undefined {
  return STAGE_NOTES[stage];
}

/**
 * Words the noun phrase `action` at `stage`. It names no actor: a board, an assembly or a regulator may approve.
 * A stage at which the action may not happen comes first, because a push can truncate the title.
 */
export function describeStage(stage: Stage, action: Localized): Localized {
  switch (stage) {
    case 'intended':
      return { ar: `بحث ${action.ar}`, en: `possible ${action.en}` };
    case 'proposed':
      return { ar: `مقترح ${action.ar}`, en: `proposed ${action.en}` };
    case 'approved':
      return { ar: `الموافقة على ${action.ar}`, en: `${action.en} approved` };
    case 'completed':
      return { ar: `إتمام ${action.ar}`, en: `${action.en} completed` };
    case 'postponed':
      return { ar: `تأجيل ${action.ar}`, en: `${action.en} postponed` };
    case 'cancelled':
      return { ar: `عدم المضي في ${action.ar}`, en: `not going ahead: ${action.en}` };
    default:
      return action;
  }
}

/** For a filing that names `action` with no stage that was read. It may as well be ending the action. */
export function describeMention(action: Localized): Localized {
  return { ar: `بيان بشأن ${action.ar}`, en: `notice on ${action.en}` };
}

/** Titles a filing that names `action` and gives none of its terms. A press item keeps its headline. */
export function composeMentionTitle(
  { companies, standing, reading }: EventSubject,
  action: Localized,
): Localized | null {
  const [company] = companies;
  if (!company || standing !== 'official') return null;
  const withdrawal =
    isWithdrawn(reading.stage) &&
    describeStage(reading.stage, { ...action, en: action.en.replace(/^a /, '') });
  return prefixCompanyName(company, withdrawal || describeMention(action));
}

/** Words the noun phrase `action` as the company's own step at `stage`. */
export function composeStageTitle(company: Company, stage: Stage, action: Localized): Localized {
  const verb = COMPANY_VERBS[stage];
  if (verb) return composeCompanyClause(company, joinPhrases([verb, action]));
  return prefixCompanyName(company, describeStage(stage, action));
}
