import { formatPercent } from '@egx/rules/format';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { FactsCard } from './facts-card';

const BASIS_POINTS_PER_PERCENTAGE_POINT = 100;
export const DECISION_LABELS = {
  raised: msg`Rates raised`,
  cut: msg`Rates cut`,
  unchanged: msg`Rates unchanged`,
};

export const RateFactsFragment = graphql(`
  fragment RateFacts on RateFacts {
    decision
    changeBasisPoints
    depositRatePercent
    lendingRatePercent
  }
`);

export function RateFacts({ facts }: { facts: ResultOf<typeof RateFactsFragment> }): ReactNode {
  const { t } = useLingui();
  const { decision, changeBasisPoints, depositRatePercent, lendingRatePercent } = facts;
  const decisionLabel = decision && t(DECISION_LABELS[decision]);
  const points = changeBasisPoints && Math.abs(changeBasisPoints) / BASIS_POINTS_PER_PERCENTAGE_POINT;
  return (
    <FactsCard
      figures={[
        decisionLabel && points
          ? { label: decisionLabel, value: t`${plural(points, { one: '# point', other: '# points' })}` }
          : { label: t`Decision`, value: decisionLabel },
        { label: t`Deposit rate`, value: depositRatePercent ? formatPercent(depositRatePercent, 2) : null },
        { label: t`Lending rate`, value: lendingRatePercent ? formatPercent(lendingRatePercent, 2) : null },
      ]}
    />
  );
}
