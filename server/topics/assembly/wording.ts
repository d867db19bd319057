import { isWithdrawn } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { EventSubject } from '../../model/event';
import type { AssemblyFacts } from '../../model/facts';
import { composeCompanyClause, prefixCompanyName } from '../../wording/company-name';
import {
  composeSentence,
  describeDate,
  describeFullDate,
  describeTime,
  fillTemplate,
  joinPhrases,
  type TopicWording,
} from '../../wording/phrases';
import { composeMentionTitle, composeStageTitle } from '../../wording/stage';

const TYPES: Record<
  NonNullable<AssemblyFacts['type']> | 'unstated',
  { name: Localized; meaning: Localized }
> = {
  ordinary: {
    name: { ar: 'جمعية عامة عادية', en: 'ordinary general assembly' },
    meaning: {
      ar: 'في الجمعية العادية يصوّت المساهمون على أمور مثل القوائم المالية وتوزيع الأرباح وتشكيل مجلس الإدارة.',
      en: 'At an ordinary assembly, shareholders vote on matters such as the accounts, dividends and the board.',
    },
  },
  extraordinary: {
    name: { ar: 'جمعية عامة غير عادية', en: 'extraordinary general assembly' },
    meaning: {
      ar: 'في الجمعية غير العادية يصوّت المساهمون على تغييرات أساسية، مثل تعديل رأس المال أو النظام الأساسي.',
      en: 'At an extraordinary assembly, shareholders vote on basic changes, such as to the capital or the articles.',
    },
  },
  both: {
    name: { ar: 'جمعيتين عادية وغير عادية', en: 'ordinary and extraordinary assemblies' },
    meaning: {
      ar: 'تنظر الجمعية العادية في أمور مثل القوائم المالية والأرباح، وغير العادية في تغييرات مثل تعديل رأس المال.',
      en: 'An ordinary assembly votes on matters such as the accounts and dividends, an extraordinary one on changes such as to the capital.',
    },
  },
  unstated: {
    name: { ar: 'جمعية عامة', en: 'general assembly' },
    meaning: {
      ar: 'الجمعية العامة اجتماع يصوّت فيه المساهمون على أهم القرارات.',
      en: 'A general assembly is the meeting at which shareholders vote on the main decisions.',
    },
  },
};
const SECOND_MEETING_NOTE = {
  ar: 'هذا هو الاجتماع الثاني، ويُدعى إليه عندما لا يكتمل نصاب الأول.',
  en: 'This is the second meeting, which is called when the first lacks a quorum.',
};

export function composeAssemblyWording(facts: AssemblyFacts, subject: EventSubject): TopicWording {
  const { companies, reading, development } = subject;
  const { name, meaning } = TYPES[facts.type ?? 'unstated'];
  const [company] = companies;
  const why = [meaning];
  if (company && isWithdrawn(reading.stage)) {
    const newDate =
      reading.stage === 'postponed' && fillTemplate(describeDate(facts.date), 'إلى {}', 'to {}');
    return { title: joinPhrases([composeStageTitle(company, reading.stage, name), newDate]), why };
  }
  if (!company || !facts.date) return { title: composeMentionTitle(subject, name), why };

  const isMoved =
    development?.state === 'current' && development.changes.some((change) => change.name === 'date');
  const predicate = joinPhrases([
    isMoved ? { ar: 'تنقل موعد', en: 'moves' } : { ar: 'تدعو إلى', en: 'calls' },
    name,
    isMoved ? { ar: 'إلى', en: 'to' } : { ar: 'يوم', en: 'for' },
    describeDate(facts.date),
  ]);
  const announcement = joinPhrases([
    { ar: 'الدعوة إلى', en: '' },
    name,
    fillTemplate(describeDate(facts.date), 'يوم {}', 'called for {}'),
  ]);
  const schedule = composeSentence(
    fillTemplate(
      describeFullDate(facts.date),
      'موعد اجتماع المساهمين {}',
      'The shareholders’ meeting is set for {}',
    ),
    fillTemplate(describeTime(facts.time), 'الساعة {}', 'at {}'),
  );
  return {
    title: facts.isFromAuthority
      ? prefixCompanyName(company, announcement)
      : composeCompanyClause(company, predicate),
    summary: [schedule, facts.isSecondMeeting && SECOND_MEETING_NOTE],
    why,
  };
}
