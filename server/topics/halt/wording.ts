import { isWithdrawn } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { Company } from '../../model/company';
import type { EventSubject } from '../../model/event';
import type { HaltFacts, HaltReason } from '../../model/facts';
import { getCompanyName } from '../../wording/company-name';
import {
  describeDate,
  describeTime,
  fillTemplate,
  joinPhrases,
  type OptionalPhrase,
  type TopicWording,
} from '../../wording/phrases';
import { describeMention, describeStage, isTentative } from '../../wording/stage';

// A notice may arrive after trading has resumed, so no text here states the share's present state.
const ACTIONS: Record<NonNullable<HaltFacts['action']>, { title: Localized; meaning: Localized }> = {
  suspension: {
    title: { ar: 'إيقاف التداول على سهم {}', en: 'suspension of trading in {}' },
    meaning: {
      ar: 'لا تُنفَّذ أي عملية على السهم خلال مدة الإيقاف، وتبقى الأسهم ملكًا لأصحابها. تعلن البورصة إعادة التداول في إشعار منفصل، وقد يكون ذلك في الجلسة نفسها.',
      en: 'No trades take place during a suspension, and owners keep their shares. The exchange announces a resumption separately, sometimes within the same session.',
    },
  },
  resumption: {
    title: { ar: 'إعادة التداول على سهم {}', en: 'resumption of trading in {}' },
    meaning: {
      ar: 'إعادة التداول تنهي إيقافًا سابقًا، فتُقبل الأوامر على السهم مجددًا من الموعد الذي حددته البورصة.',
      en: 'A resumption ends an earlier suspension: orders for the share are accepted again from the time that the exchange set.',
    },
  },
  delisting: {
    title: { ar: 'شطب أسهم {} من البورصة', en: 'delisting of {}' },
    meaning: {
      ar: 'الشطب يُخرج السهم من جداول البورصة، فيتوقف تداوله في جلساتها المعتادة. تبقى الأسهم ملكًا لأصحابها، لكن التعامل عليها يصبح أصعب.',
      en: 'Delisting takes a share off the exchange, so it stops trading in regular sessions. Owners keep their shares, but trading them becomes harder.',
    },
  },
};
const PAUSE = {
  title: { ar: 'إيقاف مؤقت لسهم {}', en: 'short pause in trading in {}' },
  meaning: {
    ar: 'توقف البورصة السهم لدقائق بعد حركة سعرية كبيرة أو عند نشر خبر مهم، ثم يعود التداول. هذا إجراء معتاد وليس عقوبة.',
    en: 'The exchange pauses a share for some minutes after a large price move or important news, and then trading goes on. It is routine and not a penalty.',
  },
};
const REASONS: Record<HaltReason, Localized> = {
  price_limit: { ar: 'لبلوغه الحد السعري', en: 'at its price limit' },
  pending_reply: { ar: 'بعد استفسار رسمي', en: 'after an official query' },
  pending_disclosure: { ar: 'لحين الإفصاح عن قرارات اجتماع', en: 'pending a meeting’s decisions' },
  late_statements: { ar: 'لأمر يتعلق بالقوائم المالية', en: 'over its financial statements' },
  tender_offer: { ar: 'بسبب عرض شراء', en: 'over a tender offer' },
  capital_change: {
    ar: 'بسبب تعديل في هيكل الشركة أو رأس مالها',
    en: 'over a change in its structure or capital',
  },
  regulator_decision: { ar: 'لأمر لدى الرقابة المالية', en: 'over a matter before the regulator' },
};
const ENDED_MEANING = {
  ar: 'أعلنت البورصة إنهاء هذا الإيقاف، وتُقبل الأوامر على السهم من الموعد الذي حددته.',
  en: 'The exchange has lifted this suspension, and accepts orders for the share from the time that it set.',
};
const MEANING = {
  ar: 'يتعلق هذا الإعلان بإمكان تداول السهم في البورصة.',
  en: 'This notice concerns whether the share can be traded on the exchange.',
};

export function composeHaltWording(
  facts: HaltFacts,
  { companies, reading, standing }: EventSubject,
): TopicWording {
  // A reading that awaits its reread can have an action that no longer exists.
  if (!facts.action || !(facts.action in ACTIONS)) return { why: [MEANING] };
  const { title, meaning } = facts.durationMinutes ? PAUSE : ACTIONS[facts.action];
  const [company] = companies;
  if (!company || standing !== 'official') return { why: [meaning] };
  if (facts.endDate) return { title: composeEndedTitle(facts, company), why: [ENDED_MEANING] };

  const action = joinPhrases([
    fillTemplate(getCompanyName(company), title.ar, title.en),
    fillTemplate(describeTime(facts.time), 'من الساعة {}', 'from {}'),
    facts.time
      ? fillTemplate(describeDate(facts.date), 'يوم {}', 'on {}')
      : fillTemplate(describeDate(facts.date), 'اعتبارًا من {}', 'from {}'),
    facts.reason && REASONS[facts.reason],
  ]);
  const { stage } = reading;
  if (facts.action === 'delisting' && stage === 'unstated' && !facts.date)
    return { title: describeMention(action), why: [meaning] };
  // Only a delisting passes through approvals; the exchange's other decisions are final when announced.
  const hasStage = facts.action === 'delisting' || isTentative(stage) || isWithdrawn(stage);
  return { title: hasStage ? describeStage(stage, action) : action, why: [meaning] };
}

/** Words a lifted suspension as one line, with its reason and the times that the two notices state. */
function composeEndedTitle({ date, time, endDate, endTime, reason }: HaltFacts, company: Company): Localized {
  const describeMoment = (day: string | undefined, clockTime: string | undefined): OptionalPhrase =>
    (day ?? clockTime) !== undefined &&
    joinPhrases([
      fillTemplate(describeTime(clockTime), 'الساعة {}', '{}'),
      clockTime ? fillTemplate(describeDate(day), 'يوم {}', 'on {}') : describeDate(day),
    ]);
  const isOneDay = date === endDate;
  return joinPhrases([
    fillTemplate(getCompanyName(company), 'أُوقف التداول على سهم {}', 'trading in {} was suspended'),
    isOneDay && !endTime && { ar: 'لجزء من الجلسة', en: 'for part of the session' },
    fillTemplate(describeMoment(isOneDay ? undefined : date, time), 'من {}', 'from {}'),
    fillTemplate(describeMoment(isOneDay ? undefined : endDate, endTime), 'حتى {}', 'until {}'),
    isOneDay && fillTemplate(describeDate(date), 'يوم {}', 'on {}'),
    reason && REASONS[reason],
  ]);
}
