import { DEFAULT_FEED_IMPORTANCE } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { EventByline } from '../../../components/event/event-byline';
import { EventText } from '../../../components/event/event-text';
import { openEvent } from '../../../navigation/open-event';
import { Callout } from '../../../ui/callout';
import { BackHeader } from '../../../ui/header';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { Screen, ScreenScroll } from '../../../ui/screen';
import { Tag } from '../../../ui/tag';
import { History } from '../history';
import { STATUS_LABELS } from '../review-labels';
import { ApprovalFooter } from './approval-footer';
import { Corrections } from './corrections';
import { ReviewDocuments } from './review-documents';
import type { ReviewEventProps } from './review-event';
import { ReviewEventLoader } from './review-event-loader';
import { ReviewReasons } from './review-reasons';
import { TextComparison } from './text-comparison';

export function ReviewEventScreen(): ReactNode {
  return <ReviewEventLoader content={ReviewEventContent} />;
}

function ReviewEventContent(props: ReviewEventProps): ReactNode {
  const { t } = useLingui();
  const { event } = props;
  const isPublished = event.review.status === 'published';
  return (
    <Screen>
      <BackHeader title={t`Review event`}>
        {isPublished && (
          <IconButton icon={Eye} label={t`View as a reader`} onPress={() => openEvent(event.id)} />
        )}
      </BackHeader>
      <ScreenScroll>
        <Row gap="sm" justify="space-between" wraps>
          <EventByline event={event} />
          <Tag variant={isPublished ? 'brand' : 'warning'} label={t(STATUS_LABELS[event.review.status])} />
        </Row>
        <EventText role="heading" aria-level={2} variant="headline" ar={event.titleAr} en={event.titleEn} />
        {isPublished && event.importance < DEFAULT_FEED_IMPORTANCE && (
          <Callout
            icon={Info}
            text={t`At this importance, the feed shows it only with routine items turned on.`}
          />
        )}
        <ReviewReasons review={event.review} />
        <ReviewDocuments eventId={event.id} />
        <TextComparison {...props} />
        <Corrections {...props} />
        <History actions={event.review.history} />
      </ScreenScroll>
      <ApprovalFooter {...props} />
    </Screen>
  );
}
