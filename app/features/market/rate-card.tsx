import { formatPercent } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { openEvent } from '../../navigation/open-event';
import { Card, CardHeading } from '../../ui/card';
import { ForwardChevron } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useDateFormatter } from '../../ui/use-date-formatter';
import type { Market } from './market-query';
import { Statistic } from './statistic';

export function RateCard({ market: { policyRate, nextRateMeeting } }: { market: Market }): ReactNode {
  const { t } = useLingui();
  const { formatDay } = useDateFormatter();
  if (!policyRate && !nextRateMeeting) return null;
  return (
    <Card>
      <CardHeading>{t`Central bank`}</CardHeading>
      <Row gap="lg" justify="space-between" wraps>
        {policyRate && (
          <Statistic label={t`Deposit rate`} value={formatPercent(policyRate.depositRatePercent, 2)} />
        )}
        {policyRate && policyRate.lendingRatePercent !== null && (
          <Statistic label={t`Lending rate`} value={formatPercent(policyRate.lendingRatePercent, 2)} />
        )}
        <Statistic
          label={t`Next meeting`}
          value={nextRateMeeting ? formatDay(nextRateMeeting) : t`Not known`}
          color={nextRateMeeting ? 'text' : 'muted'}
        />
      </Row>
      {policyRate && <LastDecision day={formatDay(policyRate.decidedOn)} eventId={policyRate.eventId} />}
    </Card>
  );
}

function LastDecision({ day, eventId }: { day: string; eventId: string | null }): ReactNode {
  const { t } = useLingui();
  const label = <Text variant="label" color={eventId ? 'brand' : 'muted'}>{t`Last decision: ${day}`}</Text>;
  if (!eventId) return label;
  return (
    <Touchable onPress={() => openEvent(eventId)}>
      <Row justify="space-between">
        {label}
        <ForwardChevron />
      </Row>
    </Touchable>
  );
}
