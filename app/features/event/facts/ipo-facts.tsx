import { formatPercent } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { FactsCard } from './facts-card';
import { useMoneyFigure } from './use-money-figure';

export const IpoFactsFragment = graphql(`
  fragment IpoFacts on IpoFacts {
    pricePerShare
    currency
    stakePercent
    subscriptionStart
    subscriptionEnd
  }
`);

export function IpoFacts({ facts }: { facts: ResultOf<typeof IpoFactsFragment> }): ReactNode {
  const { t } = useLingui();
  const { pricePerShare, currency, stakePercent } = facts;
  const price = useMoneyFigure(pricePerShare, currency);
  return (
    <FactsCard
      figures={[
        { label: t`Price per share`, value: price, fact: { pricePerShare } },
        {
          label: t`Stake offered`,
          value: stakePercent ? formatPercent(stakePercent, 2) : null,
          fact: { stakePercent },
        },
      ]}
      dates={[
        { label: t`Subscription opens`, date: facts.subscriptionStart, factName: 'subscriptionStart' },
        { label: t`Subscription closes`, date: facts.subscriptionEnd, factName: 'subscriptionEnd' },
      ]}
    />
  );
}
