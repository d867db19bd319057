import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { EventText } from '../../components/event/event-text';
import { StandingLabel } from '../../components/event/standing-label';
import { openEvent } from '../../navigation/open-event';
import { Card, CardHeading } from '../../ui/card';
import { ForwardChevron } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { getStepState, VerticalStep } from '../../ui/timeline';
import { Touchable } from '../../ui/touchable';
import { useDateFormatter } from '../../ui/use-date-formatter';

export const ThreadFragment = graphql(`
  fragment Thread on Event {
    id
    thread {
      id
      reportedTitleAr
      reportedTitleEn
      topic
      standing
      rankedAt
    }
  }
`);

/** The stages, denials and corrections of one matter, as a timeline. Each has the title of its own time. */
export function Thread({ event }: { event: ResultOf<typeof ThreadFragment> }): ReactNode {
  const { t } = useLingui();
  const { thread } = event;
  if (thread.length === 0) return null;
  const currentIndex = thread.findIndex((entry) => entry.id === event.id);
  return (
    <Card>
      <CardHeading>{t`How this developed`}</CardHeading>
      <Column>
        {thread.map((entry, index) => (
          <VerticalStep
            key={entry.id}
            state={getStepState(index, currentIndex)}
            isLast={index === thread.length - 1}
          >
            <ThreadEntry entry={entry} isCurrent={index === currentIndex} />
          </VerticalStep>
        ))}
      </Column>
    </Card>
  );
}

interface ThreadEntryProps {
  entry: ResultOf<typeof ThreadFragment>['thread'][number];
  isCurrent: boolean;
}

function ThreadEntry({ entry, isCurrent }: ThreadEntryProps): ReactNode {
  const { formatTimestamp } = useDateFormatter();
  const content = (
    <Column gap="xxs">
      <Row gap="sm" wraps>
        <Text variant="caption" color="muted">
          {formatTimestamp(entry.rankedAt)}
        </Text>
        <StandingLabel standing={entry.standing} topic={entry.topic} />
      </Row>
      <Row gap="xs">
        <Column grows>
          <EventText
            variant={isCurrent ? 'labelStrong' : 'label'}
            ar={entry.reportedTitleAr}
            en={entry.reportedTitleEn}
          />
        </Column>
        {!isCurrent && <ForwardChevron />}
      </Row>
    </Column>
  );
  return isCurrent ? content : <Touchable onPress={() => openEvent(entry.id)}>{content}</Touchable>;
}
