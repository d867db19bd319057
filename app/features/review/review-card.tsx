import { useLingui } from '@lingui/react/macro';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { SymbolTag } from '../../components/company/symbol-tag';
import { EventByline, EventBylineFragment } from '../../components/event/event-byline';
import { EventText } from '../../components/event/event-text';
import { Callout } from '../../ui/callout';
import { PressableCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { ReportCountTag } from './report-count-tag';
import { getFlagLabel, STATUS_LABELS } from './review-labels';

export const ReviewCardFragment = graphql(
  `
    fragment ReviewCard on Event {
      id
      titleAr
      titleEn
      rankedAt
      companies {
        id
        symbol
      }
      review {
        status
        flagReasons
        openReportCount
      }
      ...EventByline
    }
  `,
  [EventBylineFragment],
);

export type ReviewCardEvent = ResultOf<typeof ReviewCardFragment>;

export function ReviewCard({ event, onPress }: { event: ReviewCardEvent; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormatter();
  const { review } = event;
  return (
    <PressableCard onPress={onPress}>
      <EventByline event={event} />
      <EventText variant="bodyStrong" numberOfLines={3} ar={event.titleAr} en={event.titleEn} />
      <Row gap="sm" wraps>
        {review && review.status !== 'published' && (
          <Tag variant="warning" label={t(STATUS_LABELS[review.status])} />
        )}
        <ReportCountTag reportCount={review?.openReportCount ?? 0} />
        {event.companies.map((company) => (
          <SymbolTag key={company.id} company={company} />
        ))}
        <Text variant="caption" color="muted">
          {formatTimestamp(event.rankedAt)}
        </Text>
      </Row>
      {review?.flagReasons.map((reason) => (
        <Callout key={reason} tone="warning" icon={Flag} text={t(getFlagLabel(reason).title)} />
      ))}
    </PressableCard>
  );
}
