import { formatMoney, formatPercent } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { useLanguage } from '../../../i18n/language';
import { FactsCard } from './facts-card';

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
  const language = useLanguage();
  const { pricePerShare, currency, stakePercent } = facts;
  return (
    <FactsCard
      figures={[
        {
          label: t`Price per share`,
          value:
            pricePerShare && currency ? formatMoney(pricePerShare, currency, language, 'nominative') : null,
        },
        { label: t`Stake offered`, value: stakePercent ? formatPercent(stakePercent, 2) : null },
      ]}
      dates={[
        { label: t`Subscription opens`, date: facts.subscriptionStart },
        { label: t`Subscription closes`, date: facts.subscriptionEnd },
      ]}
    />
  );
}
