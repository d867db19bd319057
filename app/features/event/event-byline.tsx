import type { IsoDate } from '@egx/rules/market-time';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { getSubjectLabel } from './event-labels';
import { ImportanceBadge } from './importance-badge';
import { StandingLabel } from './standing-label';

export const EventBylineFragment = graphql(`
  fragment EventByline on Event {
    importance
    topic
    action
    standing
    rankedAt
  }
`);

interface EventBylineProps {
  event: ResultOf<typeof EventBylineFragment>;
  /** The day of the enclosing section, which the time then omits. */
  sectionDay?: IsoDate;
}

/** The line above a title: importance, subject, standing and time. */
export function EventByline({ event, sectionDay }: EventBylineProps): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormatter();
  return (
    <Row gap="sm" wraps>
      <ImportanceBadge importance={event.importance} />
      <Text variant="captionStrong">{t(getSubjectLabel(event))}</Text>
      <StandingLabel standing={event.standing} topic={event.topic} />
      <Row justify="flex-end" style={styles.time}>
        <Text variant="caption" color="muted">
          {formatTimestamp(event.rankedAt, sectionDay)}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 1, flexShrink: 1 },
});
