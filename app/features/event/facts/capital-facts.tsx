import { formatNumber } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { FactsCard } from './facts-card';
import { useMoneyFigure } from './use-money-figure';

const RATIO_FRACTION_DIGITS = 6;

export const CapitalFactsFragment = graphql(`
  fragment CapitalFacts on CapitalFacts {
    action
    shareRatio
    pricePerShare
    currency
    cutOffDate
    exDate
    paymentDate
    subscriptionStart
    subscriptionEnd
  }
`);

export function CapitalFacts({ facts }: { facts: ResultOf<typeof CapitalFactsFragment> }): ReactNode {
  const { t } = useLingui();
  const { shareRatio, pricePerShare, currency } = facts;
  const price = useMoneyFigure(pricePerShare, currency);
  return (
    <FactsCard
      figures={[
        {
          label:
            facts.action === 'split' || facts.action === 'reverse_split'
              ? t`Shares afterwards, per share held`
              : t`New shares per share held`,
          value: shareRatio ? formatNumber(shareRatio, RATIO_FRACTION_DIGITS) : null,
          fact: { shareRatio },
        },
        { label: t`Price per share`, value: price, fact: { pricePerShare } },
      ]}
      dates={[
        { label: t`Cut-off`, date: facts.cutOffDate, factName: 'cutOffDate' },
        { label: t`Ex-date`, date: facts.exDate, factName: 'exDate' },
        { label: t`Shares credited`, date: facts.paymentDate, factName: 'paymentDate' },
        { label: t`Subscription opens`, date: facts.subscriptionStart, factName: 'subscriptionStart' },
        { label: t`Subscription closes`, date: facts.subscriptionEnd, factName: 'subscriptionEnd' },
      ]}
    />
  );
}
