import { formatPercent } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { FactsCard } from './facts-card';
import { useMoneyFigure } from './use-money-figure';

export const TenderOfferFactsFragment = graphql(`
  fragment TenderOfferFacts on DealFacts {
    pricePerShare
    currency
    stakePercent
    offerStart
    offerEnd
  }
`);

export function TenderOfferFacts({ facts }: { facts: ResultOf<typeof TenderOfferFactsFragment> }): ReactNode {
  const { t } = useLingui();
  const { pricePerShare, currency, stakePercent } = facts;
  const price = useMoneyFigure(pricePerShare, currency);
  return (
    <FactsCard
      figures={[
        { label: t`Offer per share`, value: price, fact: { pricePerShare } },
        {
          label: t`Largest stake sought`,
          value: stakePercent ? formatPercent(stakePercent, 2) : null,
          fact: { stakePercent },
        },
      ]}
      dates={[
        { label: t`Offer opens`, date: facts.offerStart, factName: 'offerStart' },
        { label: t`Offer closes`, date: facts.offerEnd, factName: 'offerEnd' },
      ]}
    />
  );
}
