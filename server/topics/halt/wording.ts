import { isWithdrawn } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { EventSubject } from '../../model/event';
import type { HaltFacts } from '../../model/facts';
import { getCompanyName } from '../../wording/company-name';
import {
  describeDate,
  describeTime,
  fillTemplate,
  joinPhrases,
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
  price_limit_pause: {
    title: { ar: 'إيقاف مؤقت لسهم {} لبلوغه الحد السعري', en: 'price-limit pause in {}' },
    meaning: {
      ar: 'توقف البورصة السهم تلقائيًا لدقائق عندما يتحرك سعره بنسبة كبيرة، ثم يعود التداول. هذا إجراء معتاد وليس عقوبة.',
      en: 'The exchange pauses a share for some minutes after a large price move, and then trading goes on. It is automatic and not a penalty.',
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
const MEANING = {
  ar: 'يتعلق هذا الإعلان بإمكان تداول السهم في البورصة.',
  en: 'This notice concerns whether the share can be traded on the exchange.',
};

export function composeHaltWording(
  facts: HaltFacts,
  { companies, reading, standing }: EventSubject,
): TopicWording {
  if (!facts.action) return { why: [MEANING] };
  const { title, meaning } = ACTIONS[facts.action];
  const [company] = companies;
  if (!company || standing !== 'official') return { why: [meaning] };

  const action = joinPhrases([
    fillTemplate(getCompanyName(company), title.ar, title.en),
    fillTemplate(describeTime(facts.time), 'من الساعة {}', 'from {}'),
    facts.time
      ? fillTemplate(describeDate(facts.date), 'يوم {}', 'on {}')
      : fillTemplate(describeDate(facts.date), 'اعتبارًا من {}', 'from {}'),
  ]);
  const { stage } = reading;
  if (facts.action === 'delisting' && stage === 'unstated' && !facts.date)
    return { title: describeMention(action), why: [meaning] };
  // Only a delisting passes through approvals; the exchange's other decisions are final when announced.
  const hasStage = facts.action === 'delisting' || isTentative(stage) || isWithdrawn(stage);
  return { title: hasStage ? describeStage(stage, action) : action, why: [meaning] };
}
