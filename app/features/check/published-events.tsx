import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { EventText } from '../../components/event/event-text';
import { StandingLabel } from '../../components/event/standing-label';
import { openEvent } from '../../navigation/open-event';
import { Card } from '../../ui/card';
import { ForwardChevron } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SectionHeading } from '../../ui/screen';
import { Text } from '../../ui/text';
import { VerticalStep } from '../../ui/timeline';
import { Touchable } from '../../ui/touchable';
import { useDateFormatter } from '../../ui/use-date-formatter';
import type { MessageCheck } from './check-query';

/** The thread of the checked matter, newest first. */
export function PublishedEvents({ check: { thread, verdict, event } }: { check: MessageCheck }): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormatter();
  if (thread.length === 0) return null;
  const currentId = verdict === 'nothing_found' ? undefined : event?.id;
  return (
    <>
      <SectionHeading>
        {verdict === 'nothing_found' ? t`Older news on this subject` : t`What was published on this`}
      </SectionHeading>
      <Card>
        <Column>
          {thread.map((entry, index) => (
            <VerticalStep
              key={entry.id}
              state={entry.id === currentId ? 'current' : 'past'}
              isLast={index === thread.length - 1}
            >
              <Touchable onPress={() => openEvent(entry.id)}>
                <Row gap="sm" wraps>
                  <StandingLabel standing={entry.standing} topic={entry.topic} />
                  <Text variant="caption" color="muted">
                    {formatTimestamp(entry.rankedAt)}
                  </Text>
                </Row>
                <Row gap="xs">
                  <Column grows>
                    <EventText
                      variant={entry.id === currentId ? 'labelStrong' : 'label'}
                      ar={entry.reportedTitleAr ?? entry.titleAr}
                      en={entry.reportedTitleEn ?? entry.titleEn}
                    />
                  </Column>
                  <ForwardChevron />
                </Row>
              </Touchable>
            </VerticalStep>
          ))}
        </Column>
      </Card>
    </>
  );
}
