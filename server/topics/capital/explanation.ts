import { round } from 'es-toolkit';
import type { CapitalFacts } from '../../model/facts';
import type { Quote } from '../../model/quote';
import {
  compareWithQuote,
  describeDate,
  describeMoney,
  describePercent,
  fillTemplate,
  type OptionalPhrase,
} from '../../wording/phrases';

export const EXAMPLE_SHARE_COUNT = 100;

export function explainCapitalChange(facts: CapitalFacts, quote: Quote | null): OptionalPhrase[] {
  const { action, shareRatio } = facts;
  if (action === 'rights') return explainRightsIssue(facts, quote);
  if (!shareRatio || (action !== 'bonus' && action !== 'split' && action !== 'reverse_split')) return [];

  const factor = action === 'bonus' ? 1 + shareRatio : shareRatio;
  const percent = describePercent((1 / factor - 1) * 100, 1);
  const adjustment =
    factor > 1
      ? fillTemplate(
          percent,
          'تخفض البورصة سعر السهم {} مقابل زيادة عدد الأسهم',
          'lowers the share price by {} to match the larger number of shares',
        )
      : fillTemplate(
          percent,
          'ترفع البورصة سعر السهم {} مقابل نقص عدد الأسهم',
          'raises the share price by {} to match the smaller number of shares',
        );
  return [
    fillTemplate(
      adjustment,
      'عند التنفيذ {}، فلا تتغير بذلك قيمة ما يملكه المساهم.',
      'When it takes effect, the exchange {}, so by itself it changes no owner’s value.',
    ),
  ];
}

function explainRightsIssue(
  { shareRatio = 0, pricePerShare = 0, currency, subscriptionEnd }: CapitalFacts,
  quote: Quote | null,
): OptionalPhrase[] {
  return [
    fillTemplate(
      describeMoney(round(shareRatio * pricePerShare * EXAMPLE_SHARE_COUNT, 2), currency, 'accusative'),
      `يكلّف الاكتتاب {} عن كل ${EXAMPLE_SHARE_COUNT} سهم.`,
      `Subscribing costs {} for every ${EXAMPLE_SHARE_COUNT} shares owned.`,
    ),
    fillTemplate(describeDate(subscriptionEnd), 'آخر يوم للاكتتاب {}.', 'The last day to subscribe is {}.'),
    fillTemplate(
      describePercent((shareRatio / (1 + shareRatio)) * 100, 1),
      'من لا يفعل شيئًا يسقط حقه، وتقل نسبة ملكيته بما يصل إلى {}.',
      'An owner who does nothing loses the right, and their part of the company shrinks by up to {}.',
    ),
    compareWithQuote(
      { ar: 'سعر الاكتتاب', en: 'The subscription price' },
      { pricePerShare, currency },
      quote,
    ),
  ];
}
