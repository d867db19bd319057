import { formatAmount, formatCount, formatPercent } from '@egx/rules/format';
import { formatDate } from '@egx/rules/format-date';
import {
  compareProfit,
  getChangeFractionDigits,
  getMonthCount,
  hasUnequalPeriods,
  type ProfitChange,
} from '@egx/rules/results';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { useLanguage } from '../../../i18n/language';
import { bindFigures } from '../../../ui/bind-figures';
import { Callout } from '../../../ui/callout';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { ComparisonBar } from './comparison-bar';
import { SourcedFigure } from './sourced-figure';

const BASIS_TITLES = { consolidated: msg`Consolidated net result`, standalone: msg`Standalone net result` };

const ResultsFiguresFragment = graphql(`
  fragment ResultsFigures on ResultsFacts {
    basis
    currency
    netProfit
    priorNetProfit
    period {
      start
      end
      monthCount
    }
    priorPeriod {
      start
      end
      monthCount
    }
  }
`);

export const ResultsFactsFragment = graphql(
  `
    fragment ResultsFacts on ResultsFacts {
      ...ResultsFigures
      standalone {
        ...ResultsFigures
      }
    }
  `,
  [ResultsFiguresFragment],
);

type ResultsFigures = ResultOf<typeof ResultsFiguresFragment>;

interface PeriodResultProps {
  period: ResultsFigures['period'];
  isPrior?: boolean;
  netProfit: number;
  currency: string;
  /** The other period's figure, or null when the two must not be drawn side by side. */
  comparedNetProfit: number | null;
}

export function ResultsFacts({ facts }: { facts: ResultOf<typeof ResultsFactsFragment> }): ReactNode {
  return (
    <>
      <ResultsCard figures={facts} />
      {facts.standalone && <ResultsCard figures={facts.standalone} />}
    </>
  );
}

function ResultsCard({ figures }: { figures: ResultsFigures }): ReactNode {
  const { t } = useLingui();
  const { basis, currency, netProfit, priorNetProfit } = figures;
  if (netProfit === null || currency === null) return null;

  const change = compareProfit(figures);
  return (
    <Card>
      <Row gap="sm" justify="space-between" wraps>
        <Text role="heading" aria-level={2} variant="bodyStrong">
          {basis ? t(BASIS_TITLES[basis]) : t`Net result`}
        </Text>
        {change && <Tag variant="outlined" label={t(describeChange(change))} />}
      </Row>
      <PeriodResult
        period={figures.period}
        netProfit={netProfit}
        currency={currency}
        comparedNetProfit={change && priorNetProfit}
      />
      {priorNetProfit !== null && (
        <PeriodResult
          isPrior
          period={figures.priorPeriod}
          netProfit={priorNetProfit}
          currency={currency}
          comparedNetProfit={change && netProfit}
        />
      )}
      {hasUnequalPeriods(figures) && (
        <Callout
          tone="warning"
          icon={Info}
          text={t`The periods differ in length, so they are not comparable`}
        />
      )}
    </Card>
  );
}

function PeriodResult({
  period,
  isPrior = false,
  netProfit,
  currency,
  comparedNetProfit,
}: PeriodResultProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const amount = bindFigures(formatAmount(Math.abs(netProfit), currency, language));

  function describePeriod(): string {
    const monthCount = getMonthCount(period);
    if (!monthCount || !period?.end) return isPrior ? t`Prior period` : t`This period`;
    const duration = formatCount(monthCount, 'month', language);
    const endDate = formatDate(period.end, language, { hasYear: true });
    return t`${duration} to ${endDate}`;
  }

  return (
    <SourcedFigure fact={isPrior ? { priorNetProfit: netProfit } : { netProfit }}>
      <Text variant="caption" color="muted">
        {describePeriod()}
      </Text>
      <Text variant={isPrior ? 'body' : 'bodyStrong'}>
        {netProfit < 0 ? t`Loss of ${amount}` : t`Profit of ${amount}`}
      </Text>
      {comparedNetProfit !== null && (
        <ComparisonBar
          value={netProfit}
          otherValue={comparedNetProfit}
          color={isPrior ? 'outline' : 'brand'}
        />
      )}
    </SourcedFigure>
  );
}

function describeChange(change: ProfitChange): MessageDescriptor {
  const magnitude = change.percent ?? 0;
  const percent = formatPercent(magnitude, getChangeFractionDigits(magnitude));
  const descriptions = {
    profit_rose: msg`Profit up ${percent}`,
    profit_fell: msg`Profit down ${percent}`,
    loss_widened: msg`Loss up ${percent}`,
    loss_narrowed: msg`Loss down ${percent}`,
    turned_to_profit: msg`Turned to a profit`,
    turned_to_loss: msg`Turned to a loss`,
    unchanged: msg`Unchanged`,
  };
  return descriptions[change.kind];
}
