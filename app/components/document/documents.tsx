import { useLingui } from '@lingui/react/macro';
import { partition } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { Card, CardHeading, Divider } from '../../ui/card';
import { Column } from '../../ui/layout';
import { AttachmentFragment, AttachmentRow } from './attachment-row';
import { Passage, PassageFragment } from './passage';

/** Its operation declares `$lang`. */
export const DocumentsFragment = graphql(
  `
    fragment Documents on Event {
      attachments {
        ...Attachment
      }
      passages(lang: $lang) {
        ...Passage
      }
    }
  `,
  [AttachmentFragment, PassageFragment],
);

/** What each attachment says, above its link. Attachments without a passage follow. */
export function Documents({
  event: { attachments, passages },
}: {
  event: ResultOf<typeof DocumentsFragment>;
}): ReactNode {
  const { t } = useLingui();
  if (attachments.length === 0) return null;
  const documents = attachments.map((attachment) => ({
    attachment,
    quotes: passages.filter(({ attachmentUrl }) => attachmentUrl === attachment.url),
  }));
  const [quotedDocuments, otherDocuments] = partition(documents, ({ quotes }) => quotes.length > 0);
  const firstPassage = quotedDocuments[0]?.quotes[0];
  return (
    <Card>
      {!firstPassage && <CardHeading>{t`Attachments`}</CardHeading>}
      <Column>
        {[...quotedDocuments, ...otherDocuments].map(({ attachment, quotes }) => (
          <Fragment key={attachment.url}>
            <Column gap="md">
              {quotes.map((passage) => (
                <Passage
                  key={passage.id}
                  passage={passage}
                  heading={passage === firstPassage && <CardHeading>{t`From the document`}</CardHeading>}
                />
              ))}
              <Divider />
            </Column>
            <AttachmentRow attachment={attachment} />
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}
