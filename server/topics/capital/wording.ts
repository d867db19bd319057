import { isWithdrawn } from '@egx/rules/events';
import { formatCount } from '@egx/rules/format';
import type { Localized } from '@egx/rules/language';
import { range } from 'es-toolkit';
import type { EventSubject } from '../../model/event';
import type { CapitalFacts } from '../../model/facts';
import {
  describeAmount,
  describeFullDate,
  describeMoney,
  fillTemplate,
  joinPhrases,
  createLocalized,
  type OptionalPhrase,
  type TopicWording,
} from '../../wording/phrases';
import { appendCutOff, describeSchedule, explainEntitlement } from '../../wording/schedule';
import { composeMentionTitle, composeStageTitle } from '../../wording/stage';
import { EXAMPLE_SHARE_COUNT, explainCapitalChange } from './explanation';

type CapitalAction = NonNullable<CapitalFacts['action']>;

const MAX_RATIO_DENOMINATOR = 20;
const RATIO_TOLERANCE = 1e-6;

const NAMES: Record<CapitalAction | 'unstated', Localized> = {
  bonus: { ar: 'توزيع أسهم مجانية', en: 'bonus shares' },
  rights: { ar: 'اكتتاب قدامى المساهمين', en: 'a rights issue' },
  split: { ar: 'تجزئة السهم', en: 'a share split' },
  reverse_split: { ar: 'دمج الأسهم', en: 'a reverse split' },
  increase: { ar: 'زيادة رأس المال', en: 'a capital increase' },
  decrease: { ar: 'خفض رأس المال', en: 'a capital reduction' },
  unstated: { ar: 'تعديل رأس المال', en: 'a change in capital' },
};
const MEANINGS: Record<CapitalAction | 'unstated', Localized> = {
  bonus: {
    ar: 'الأسهم المجانية تزيد عدد أسهم كل مساهم دون مقابل، ويُعدَّل سعر السهم بما يعادلها، فلا تغيّر وحدها قيمة ما يملكه.',
    en: 'Bonus shares add to each owner’s shares at no cost. The price is adjusted to match, so by themselves they add no value.',
  },
  rights: {
    ar: 'حق الاكتتاب يتيح للمساهم دفع ثمن أسهم جديدة بنسبة ما يملكه، وتقل نسبة ملكية من لا يستخدمه.',
    en: 'A rights issue lets shareholders pay for new shares in proportion to what they own. Whoever does not take part owns a smaller part of the company.',
  },
  split: {
    ar: 'التجزئة تقسم السهم إلى عدد أكبر من الأسهم بسعر أقل، فلا تغيّر وحدها قيمة ما يملكه المساهم.',
    en: 'A split divides each share into more shares at a lower price, so by itself it adds no value.',
  },
  reverse_split: {
    ar: 'دمج الأسهم يجمع عدة أسهم في سهم واحد بسعر أعلى، فلا يغيّر وحده قيمة ما يملكه المساهم.',
    en: 'A reverse split combines several shares into one at a higher price, so by itself it changes no value.',
  },
  increase: {
    ar: 'زيادة رأس المال تتم عادةً بإصدار أسهم جديدة، وتقل نسبة ملكية المساهم إن لم يحصل على نصيبه منها.',
    en: 'A capital increase usually issues new shares. A shareholder who gets none of them owns a smaller part of the company.',
  },
  decrease: {
    ar: 'خفض رأس المال يتم بإلغاء أسهم أو بتقليل قيمتها الاسمية، ويختلف أثره على المساهم بحسب الطريقة.',
    en: 'A capital reduction cancels shares or lowers their par value. Its effect on shareholders depends on the method.',
  },
  unstated: {
    ar: 'تعديل رأس المال قد يغيّر عدد الأسهم ونسبة ملكية كل مساهم.',
    en: 'A change in capital can alter the number of shares and each shareholder’s part of the company.',
  },
};
const ENTITLEMENTS: Partial<Record<CapitalAction, Localized>> = {
  bonus: { ar: 'الأسهم المجانية', en: 'the bonus shares' },
  rights: { ar: 'المشاركة في الاكتتاب', en: 'the option to subscribe' },
};

export function composeCapitalWording(facts: CapitalFacts, subject: EventSubject): TopicWording {
  const { companies, reading } = subject;
  const [company] = companies;
  const action = describeAction(facts);
  const name = NAMES[facts.action ?? 'unstated'];
  const meaning = MEANINGS[facts.action ?? 'unstated'];
  if (!company || !action) return { title: composeMentionTitle(subject, name), why: [meaning] };
  const title = composeStageTitle(company, reading.stage, action);
  if (isWithdrawn(reading.stage)) return { title, why: [] };

  const entitlement = facts.action && ENTITLEMENTS[facts.action];
  return {
    title: entitlement && !facts.isSecondRound ? appendCutOff(title, facts) : title,
    summary: [describeExample(facts), describeCapitalChange(facts), ...describeDates(facts)],
    why: reading.stage === 'completed' ? [] : explainCapitalChange(facts, subject.quote),
    meaning: (entitlement && explainEntitlement(entitlement, facts)) ?? meaning,
  };
}

/** Returns null when the facts say less than the source's own title is likely to. */
function describeAction(facts: CapitalFacts): Localized | null {
  const capital = describeAmount(facts.newCapital, facts.currency);
  const price = describeMoney(facts.pricePerShare, facts.currency);
  if (!capital && !price && !facts.shareRatio && !describeDates(facts).some(Boolean)) return null;
  switch (facts.action) {
    case 'bonus':
      if (capital && !facts.shareRatio)
        return fillTemplate(
          capital,
          'زيادة رأس المال إلى {} بأسهم مجانية',
          'bonus issue raising capital to {}',
        );
      return joinPhrases([{ ar: 'توزيع أسهم مجانية', en: 'bonus issue' }, describeRatio(facts.shareRatio)]);
    case 'rights':
      if (facts.isSecondRound)
        return joinPhrases([
          { ar: 'فتح الاكتتاب في الأسهم المتبقية من زيادة رأس المال', en: 'second round of rights issue' },
          fillTemplate(price, 'بسعر {} للسهم', 'at {} a share'),
        ]);
      return joinPhrases([
        { ar: 'زيادة رأس المال', en: 'rights issue' },
        fillTemplate(!price && capital, 'إلى {}', 'raising capital to {}'),
        { ar: 'باكتتاب لقدامى المساهمين', en: '' },
        fillTemplate(price, 'بسعر {} للسهم', 'at {} a share'),
      ]);
    case 'split':
      return joinPhrases([
        { ar: 'تجزئة السهم', en: 'split of each share' },
        fillTemplate(describeShares(facts.shareRatio), 'إلى {}', 'into {}'),
      ]);
    case 'reverse_split':
      return (
        fillTemplate(
          describeShares(facts.shareRatio && 1 / facts.shareRatio),
          'دمج كل {} في سهم واحد',
          'reverse split of every {} into one',
        ) ?? {
          ar: 'دمج الأسهم',
          en: 'reverse split',
        }
      );
    case 'increase':
      return fillTemplate(capital, 'زيادة رأس المال إلى {}', 'capital increase to {}');
    case 'decrease':
      return fillTemplate(capital, 'خفض رأس المال إلى {}', 'capital reduction to {}');
    default:
      return null;
  }
}

function describeShares(count: number | undefined): Localized | null {
  return count ? createLocalized((language) => formatCount(count, 'share', language, 'genitive')) : null;
}

/** Words 0.25 as one share for every four, and a ratio without a small denominator as a decimal. */
export function describeRatio(shareRatio: number | undefined): OptionalPhrase {
  if (!shareRatio) return null;
  const isWhole = (value: number): boolean => Math.abs(value - Math.round(value)) < RATIO_TOLERANCE;
  const heldCount = range(1, MAX_RATIO_DENOMINATOR + 1).find((count) => isWhole(count * shareRatio)) ?? 1;
  return joinPhrases([
    fillTemplate(describeShares(heldCount * shareRatio), 'بواقع {}', 'of {}'),
    fillTemplate(
      heldCount > 1 ? describeShares(heldCount) : { ar: 'سهم', en: 'share' },
      'لكل {}',
      'for every {}',
    ),
  ]);
}

function describeExample({ action, shareRatio = 0 }: CapitalFacts): OptionalPhrase {
  // No fraction of a share is issued, and filings truncate a ratio such as one tenth.
  const shares = describeShares(Math.floor((shareRatio + RATIO_TOLERANCE) * EXAMPLE_SHARE_COUNT));
  const owner = { ar: `مالك ${EXAMPLE_SHARE_COUNT} سهم`, en: `The owner of ${EXAMPLE_SHARE_COUNT} shares` };
  switch (action) {
    case 'bonus':
      return fillTemplate(
        shares,
        `يحصل ${owner.ar} على {} دون مقابل.`,
        `${owner.en} gets another {} at no cost.`,
      );
    case 'rights':
      return fillTemplate(
        shares,
        `يحق ل${owner.ar} الاكتتاب في {}.`,
        `${owner.en} may subscribe for another {}.`,
      );
    case 'split':
    case 'reverse_split':
      return fillTemplate(
        shares,
        `يحصل ${owner.ar} على {} بدلًا منها.`,
        `${owner.en} gets {} in their place.`,
      );
    default:
      return null;
  }
}

function describeCapitalChange({ oldCapital, newCapital, currency }: CapitalFacts): OptionalPhrase {
  const before = describeAmount(oldCapital, currency);
  const after = describeAmount(newCapital, currency);
  if (!before || !after) return null;
  return {
    ar: `يبلغ رأس المال ${before.ar} قبل التعديل و${after.ar} بعده.`,
    en: `The capital is ${before.en} before the change and ${after.en} after it.`,
  };
}

function describeDates(facts: CapitalFacts): OptionalPhrase[] {
  if (facts.action !== 'split' && facts.action !== 'reverse_split') return describeSchedule(facts);
  const change = facts.action === 'split' ? 'التجزئة' : 'الدمج';
  return [
    fillTemplate(
      describeFullDate(facts.cutOffDate),
      `آخر جلسة قبل ${change}: {}.`,
      'Last session before the split: {}.',
    ),
    fillTemplate(
      describeFullDate(facts.exDate ?? facts.paymentDate),
      `سريان ${change}: {}.`,
      'The split takes effect: {}.',
    ),
  ];
}
