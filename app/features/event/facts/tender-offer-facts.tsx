import { formatMoney, formatPercent } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { useLanguage } from '../../../i18n/language';
import { FactsCard } from './facts-card';

export const TenderOfferFactsFragment = graphql(`
  fragment TenderOfferFacts on DealFacts {
    pricePerShare
    currency
    stakePercent
  }
`);

export function TenderOfferFacts({ facts }: { facts: ResultOf<typeof TenderOfferFactsFragment> }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { pricePerShare, currency, stakePercent } = facts;
  return (
    <FactsCard
      figures={[
        {
          label: t`Offer per share`,
          value:
            pricePerShare && currency ? formatMoney(pricePerShare, currency, language, 'nominative') : null,
        },
        { label: t`Largest stake sought`, value: stakePercent ? formatPercent(stakePercent, 2) : null },
      ]}
    />
  );
}
