import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { openEvent } from '../../navigation/open-event';
import { ForwardChevron } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { EventByline, EventBylineFragment } from './event-byline';
import { EventText } from './event-text';

export const EventRowFragment = graphql(
  `
    fragment EventRow on Event {
      id
      titleAr
      titleEn
      rankedAt
      ...EventByline
    }
  `,
  [EventBylineFragment],
);

/** An event inside a card, under a divider. */
export function EventRow({ event }: { event: ResultOf<typeof EventRowFragment> }): ReactNode {
  const styles = useStyles();
  const { formatTimestamp } = useDateFormatter();
  return (
    <Touchable onPress={() => openEvent(event.id)} style={styles.row}>
      <Row gap="sm">
        <Column grows gap="xxs">
          <EventByline event={event} />
          <EventText variant="labelStrong" numberOfLines={3} ar={event.titleAr} en={event.titleEn} />
          <Text variant="caption" color="muted">
            {formatTimestamp(event.rankedAt)}
          </Text>
        </Column>
        <ForwardChevron />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
