import { formatAmount } from '@egx/rules/format';
import { getMarketDay } from '@egx/rules/market-time';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { Card, CardHeading } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { BreadthBar } from './breadth';
import type { Market } from './market-query';
import { Statistic } from './statistic';

export function SessionCard({ market: { summary, isTurnoverEstimated } }: { market: Market }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { formatDay } = useDateFormatter();
  if (!summary) return null;
  const day = formatDay(getMarketDay(new Date(summary.asOf)));
  const turnover = summary.turnoverEgp
    ? formatAmount(summary.turnoverEgp, 'EGP', language, isTurnoverEstimated ? 'genitive' : 'nominative')
    : null;
  return (
    <Card>
      <CardHeading>{t`Shares on ${day}`}</CardHeading>
      <Row gap="lg" justify="space-between" wraps>
        <Statistic label={t`Rising`} value={summary.risingCount} color="priceUp" />
        <Statistic label={t({ message: 'Unchanged', context: 'shares' })} value={summary.unchangedCount} />
        <Statistic label={t`Falling`} value={summary.fallingCount} color="priceDown" />
      </Row>
      <BreadthBar summary={summary} />
      {turnover !== null && (
        <Text variant="label">
          {isTurnoverEstimated ? t`Turnover: about ${turnover}` : t`Turnover: ${turnover}`}
        </Text>
      )}
    </Card>
  );
}
