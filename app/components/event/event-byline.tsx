import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { getSubjectLabel } from './event-labels';
import { ImportanceBadge } from './importance-badge';
import { StandingLabel } from './standing-label';

export const EventBylineFragment = graphql(`
  fragment EventByline on Event {
    importance
    topic
    action
    standing
  }
`);

/** The line above a title: importance, subject and standing. */
export function EventByline({ event }: { event: ResultOf<typeof EventBylineFragment> }): ReactNode {
  const { t } = useLingui();
  return (
    <Row gap="sm" wraps>
      <Row gap="sm" style={styles.subject}>
        <ImportanceBadge importance={event.importance} />
        <Text variant="captionStrong">{t(getSubjectLabel(event))}</Text>
      </Row>
      <StandingLabel standing={event.standing} topic={event.topic} />
    </Row>
  );
}

const styles = StyleSheet.create({
  subject: { flexShrink: 1 },
});
