import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useQuery } from 'urql';
import { graphql } from '../../../api/graphql';
import { QueryFallback } from '../../../api/query-fallback';
import { AttachmentFragment, AttachmentRow } from '../../../components/document/attachment-row';
import { Documents, DocumentsFragment } from '../../../components/document/documents';
import { Paragraph } from '../../../components/event/event-text';
import { useLanguage } from '../../../i18n/language';
import { Callout } from '../../../ui/callout';
import { Card } from '../../../ui/card';

export const ReviewDocumentsQuery = graphql(
  `
    query ReviewDocuments($id: ID!, $lang: Language!) {
      reviewEvent(id: $id) {
        id
        ...Documents
        review {
          unreadAttachments {
            failure
            attachment {
              ...Attachment
            }
          }
        }
      }
    }
  `,
  [AttachmentFragment, DocumentsFragment],
);

/** An event's passages and attachments, and why an attachment was not read. */
export function ReviewDocuments({ eventId }: { eventId: string }): ReactNode {
  const { t } = useLingui();
  const [result, reexecuteQuery] = useQuery({
    query: ReviewDocumentsQuery,
    variables: { id: eventId, lang: useLanguage() },
    requestPolicy: 'cache-and-network',
  });
  const event = result.data?.reviewEvent;
  if (!event) return result.error && <QueryFallback result={result} onRetry={reexecuteQuery} />;
  return (
    <>
      <Documents event={event} />
      {event.review?.unreadAttachments.map(({ attachment, failure }) => (
        <Card key={attachment.url}>
          <Callout tone="warning" icon={TriangleAlert} text={t`This attachment could not be read`} />
          <Paragraph variant="label" text={failure} language="en" />
          <AttachmentRow attachment={attachment} />
        </Card>
      ))}
    </>
  );
}
