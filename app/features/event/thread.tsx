import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { SectionHeading } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { EventText } from './event-text';
import { openEvent } from './open-event';
import { StandingLabel } from './standing-label';

export const ThreadFragment = graphql(`
  fragment Thread on Event {
    id
    thread {
      id
      titleAr
      titleEn
      topic
      standing
      rankedAt
    }
  }
`);

interface ThreadEntryProps {
  entry: ResultOf<typeof ThreadFragment>['thread'][number];
  isCurrent: boolean;
  isLast: boolean;
}

/** The stages, denials and corrections of one matter, as a timeline. */
export function Thread({ event }: { event: ResultOf<typeof ThreadFragment> }): ReactNode {
  const { t } = useLingui();
  if (event.thread.length === 0) return null;
  return (
    <>
      <SectionHeading>{t`How this developed`}</SectionHeading>
      <Card>
        {event.thread.map((entry, index) => (
          <ThreadEntry
            key={entry.id}
            entry={entry}
            isCurrent={entry.id === event.id}
            isLast={index === event.thread.length - 1}
          />
        ))}
      </Card>
    </>
  );
}

function ThreadEntry({ entry, isCurrent, isLast }: ThreadEntryProps): ReactNode {
  const styles = useStyles();
  const { formatTimestamp } = useDateFormatter();
  const content = (
    <Row gap="md" align="stretch">
      <Column align="center">
        <View style={[styles.marker, isCurrent && styles.currentMarker]} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column gap="xxs" grows style={styles.text}>
        <Row gap="sm" wraps>
          <Text variant="caption" color="muted">
            {formatTimestamp(entry.rankedAt)}
          </Text>
          <StandingLabel standing={entry.standing} topic={entry.topic} />
        </Row>
        <EventText
          variant={isCurrent ? 'labelStrong' : 'label'}
          color={isCurrent ? 'text' : 'brand'}
          ar={entry.titleAr}
          en={entry.titleEn}
        />
      </Column>
    </Row>
  );
  return isCurrent ? content : <Touchable onPress={() => openEvent(entry.id)}>{content}</Touchable>;
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: 12,
    height: 12,
    marginVertical: 5,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.full,
  },
  currentMarker: { borderColor: colors.brand, backgroundColor: colors.brand },
  connector: { flex: 1, width: 2, marginBottom: -SPACING.sm, backgroundColor: colors.border },
  text: { paddingBottom: SPACING.xs },
}));
