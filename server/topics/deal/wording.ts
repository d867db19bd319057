import { containsAdvice } from '@egx/rules/advice';
import { isWithdrawn } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { EventSubject } from '../../model/event';
import type { DealFacts } from '../../model/facts';
import { getCompanyName, prefixCompanyName } from '../../wording/company-name';
import {
  compareWithQuote,
  describeAmount,
  describeDate,
  describeFullDate,
  describeMoney,
  describePercent,
  fillTemplate,
  joinPhrases,
  type OptionalPhrase,
  type TopicWording,
} from '../../wording/phrases';
import { composeMentionTitle, describeMention, describeStage } from '../../wording/stage';

type DealAction = NonNullable<DealFacts['action']> | 'unstated';

const DEAL_NAMES: Record<DealAction, Localized> = {
  tender_offer: { ar: 'عرض شراء', en: 'tender offer' },
  acquisition: { ar: 'صفقة استحواذ', en: 'acquisition' },
  merger: { ar: 'صفقة اندماج', en: 'merger' },
  stake_sale: { ar: 'صفقة بيع حصة', en: 'stake sale' },
  unstated: { ar: 'صفقة', en: 'deal' },
};
const MEANINGS: Record<DealAction, Localized> = {
  tender_offer: {
    ar: 'عرض الشراء دعوة لمساهمي الشركة المستهدفة إلى نقل أسهمهم لمقدم العرض بمقابل معلن خلال مدة محددة. الاستجابة له اختيارية، وقد تتغير بعده الجهة المسيطرة على الشركة.',
    en: 'A tender offer invites the target’s shareholders to hand their shares to the bidder on stated terms within a set period. Taking part is optional, and control of the company may change.',
  },
  acquisition: {
    ar: 'الاستحواذ ينقل ملكية شركة أو حصة فيها إلى مالك جديد، فينتقل معها نصيبها من الأرباح وقد تتغير الإدارة.',
    en: 'An acquisition moves a company, or a stake in it, to a new owner. Its share of the profit moves too, and management may change.',
  },
  merger: {
    ar: 'الاندماج يجمع شركتين أو أكثر في كيان واحد، وقد تُستبدل فيه أسهم المساهمين وفق نسبة معلنة.',
    en: 'A merger combines companies into one, and shares may be exchanged at a stated ratio.',
  },
  stake_sale: {
    ar: 'بيع حصة ينقل جزءًا من ملكية شركة إلى طرف آخر، ويذهب الثمن إلى مالك الحصة السابق.',
    en: 'A stake sale moves part of a company to another owner, and the money goes to the stake’s former owner.',
  },
  unstated: {
    ar: 'قد تغيّر الصفقة هيكل ملكية الشركة أو ما تملكه من أصول.',
    en: 'A deal can change who owns the company or what the company owns.',
  },
};

export function composeDealWording(facts: DealFacts, subject: EventSubject): TopicWording {
  const meaning = MEANINGS[facts.action ?? 'unstated'];
  // The facts do not name the parties' roles, which a press headline does.
  if (subject.standing !== 'official') return { why: [meaning] };
  return {
    title: composeTitle(facts, subject),
    summary: isWithdrawn(subject.reading.stage) ? [] : describeOfferPeriod(facts),
    why: explainOffer(facts, subject),
    meaning,
  };
}

function describeOfferPeriod({ offerStart, offerEnd }: DealFacts): OptionalPhrase[] {
  return [
    fillTemplate(describeFullDate(offerStart), 'بدء سريان العرض: {}.', 'The offer opens: {}.'),
    fillTemplate(describeFullDate(offerEnd), 'نهاية سريان العرض: {}.', 'The offer closes: {}.'),
  ];
}

function composeTitle(facts: DealFacts, subject: EventSubject): OptionalPhrase {
  const { companies, reading } = subject;
  const [company] = companies;
  if (!company) return null;
  const dealName = DEAL_NAMES[facts.action ?? 'unstated'];
  const stake = describePercent(facts.stakePercent);
  const price = fillTemplate(
    describeMoney(facts.pricePerShare, facts.currency),
    'بسعر {} للسهم',
    'at {} a share',
  );
  if (facts.action === 'tender_offer') {
    const describeOffer = (terms: OptionalPhrase[]): Localized => {
      const offer = joinPhrases([dealName, ...terms]);
      return reading.stage === 'unstated' ? describeMention(offer) : describeStage(reading.stage, offer);
    };
    if (facts.hasUnknownTarget) return prefixCompanyName(company, describeOffer([price]));
    // A completed offer's stake may be the one acquired, and not the ceiling.
    const ceiling = reading.stage !== 'completed' && stake;
    const scope = fillTemplate(ceiling, 'حتى {} من أسهم', 'for up to {} of') ?? { ar: 'لأسهم', en: 'for' };
    const { ar, en } = facts.bidder ?? {};
    const bidder = { ar: ar ? `من ${ar}` : '', en: en ? `by ${en}` : '' };
    return describeOffer([scope, getCompanyName(company), price, bidder]);
  }

  const terms = [
    fillTemplate(stake, 'بنسبة {}', 'of {}'),
    fillTemplate(describeAmount(facts.value, facts.currency), 'مقابل {}', 'for {}') ?? price,
  ];
  if (!terms.some(Boolean)) return facts.action && composeMentionTitle(subject, dealName);
  return prefixCompanyName(company, describeStage(reading.stage, joinPhrases([dealName, ...terms])));
}

function explainOffer(facts: DealFacts, { quote, reading }: EventSubject): OptionalPhrase[] {
  if (facts.action !== 'tender_offer' || reading.stage === 'completed' || isWithdrawn(reading.stage))
    return [];
  const { ar, en } = facts.bidder ?? {};
  // A name is the source's text, and must not make the offer wait for an editor.
  const bidder = ar && en && !containsAdvice(`${ar} ${en}`, 'strict') ? { ar, en } : null;
  return [
    !facts.hasUnknownTarget && compareWithQuote({ ar: 'سعر العرض', en: 'The offer' }, facts, quote),
    fillTemplate(
      describeDate(facts.offerEnd),
      'الاستجابة للعرض اختيارية، وآخر يوم لها {}.',
      'Taking part is optional, and the last day is {}.',
    ),
    fillTemplate(bidder, 'مقدم العرض: {}.', 'The bidder is {}.'),
  ];
}
