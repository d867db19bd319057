import type { EventAttachment } from '../../documents/event-documents';
import { MAX_DOCUMENTS_PER_FILING } from '../../documents/limits';
import { builder } from '../builder';
import { AttachmentType, loadAttachments } from '../events/documents';
import { FIELD_COSTS } from '../field-limits';
import { EventReviewType } from './event-review';

const UnreadAttachmentType = builder.objectRef<EventAttachment>('UnreadAttachment').implement({
  fields: (t) => ({
    attachment: t.field({ type: AttachmentType, resolve: (attachment) => attachment }),
    failure: t.string({ resolve: ({ failure }) => failure ?? '' }),
  }),
});

builder.objectField(EventReviewType, 'unreadAttachments', (t) =>
  t.field({
    type: [UnreadAttachmentType],
    description: 'The attachments whose download or reading failed.',
    extensions: { maxItems: MAX_DOCUMENTS_PER_FILING, cost: FIELD_COSTS.query },
    resolve: async (event, _args, context) =>
      ((await loadAttachments(context, event.id)) ?? []).filter(({ failure }) => failure),
  }),
);
