import type { Language } from '@egx/rules/language';
import {
  listEventAttachments,
  listEventPassages,
  MAX_EVENT_PASSAGES,
  type EventAttachment,
  type EventPassage,
} from '../../documents/event-documents';
import { MAX_CROP_BYTES, MAX_PASSAGE_LENGTH } from '../../documents/limits';
import { hasImplausibleFigures } from '../../events/flags';
import { MAX_ATTACHMENTS_PER_ITEM } from '../../sources/records';
import { builder, LanguageEnum } from '../builder';
import { FIELD_COSTS, getTextCost } from '../field-limits';
import { createBatchLoader } from '../loader';
import { EventType } from './event';

export const loadAttachments = createBatchLoader(({ runtime }, eventIds) =>
  listEventAttachments(runtime.db, eventIds),
);
const PASSAGE_LOADERS = { ar: createPassageLoader('ar'), en: createPassageLoader('en') };

function createPassageLoader(lang: Language): ReturnType<typeof createBatchLoader<EventPassage[]>> {
  return createBatchLoader(({ runtime }, eventIds) => listEventPassages(runtime.db, eventIds, lang));
}

export const AttachmentType = builder.objectRef<EventAttachment>('Attachment').implement({
  description: "A file on the publisher's site.",
  fields: (t) => ({
    url: t.exposeString('url'),
    nameAr: t.string({ resolve: ({ name }) => name.ar }),
    nameEn: t.string({ resolve: ({ name }) => name.en }),
    sizeBytes: t.exposeFloat('sizeBytes', { nullable: true, description: 'As the publisher states it.' }),
  }),
});

const CropType = builder.objectRef<{ image: Buffer; width: number; height: number }>('Crop').implement({
  description: 'The part of a scanned page that holds a passage, with the passage marked.',
  fields: (t) => ({
    uri: t.string({
      description: 'A WebP image as a `data:` URI, so that it is saved with its event.',
      extensions: { cost: getTextCost(MAX_CROP_BYTES) },
      resolve: ({ image }) => `data:image/webp;base64,${image.toString('base64')}`,
    }),
    width: t.exposeInt('width'),
    height: t.exposeInt('height'),
  }),
});

const PassageType = builder.objectRef<EventPassage>('Passage').implement({
  description: "A sentence that tells an attachment's news.",
  fields: (t) => ({
    id: t.id({ resolve: ({ id }) => String(id) }),
    lang: t.expose('lang', { type: LanguageEnum }),
    text: t.exposeString('text', {
      description:
        'With a `crop`, it has OCR errors and `[…]` for unconfirmed digits, and is only for screen readers.',
      extensions: { cost: getTextCost(MAX_PASSAGE_LENGTH) },
    }),
    crop: t.field({
      type: CropType,
      nullable: true,
      resolve: ({ cropImage: image, cropWidth: width, cropHeight: height }) =>
        image && width && height ? { image, width, height } : null,
    }),
    page: t.exposeInt('page'),
    pageCount: t.exposeInt('pageCount'),
    attachmentUrl: t.exposeString('url'),
  }),
});

builder.objectFields(EventType, (t) => ({
  attachments: t.field({
    type: [AttachmentType],
    extensions: { maxItems: MAX_ATTACHMENTS_PER_ITEM, cost: MAX_ATTACHMENTS_PER_ITEM * FIELD_COSTS.row },
    resolve: async (event, _args, context) => (await loadAttachments(context, event.id)) ?? [],
  }),
  passages: t.field({
    type: [PassageType],
    description:
      'Best first. In the other language if the attachments have none in `lang`. Empty while figures are withheld.',
    args: { lang: t.arg({ type: LanguageEnum, required: true, defaultValue: 'ar' }) },
    extensions: { maxItems: MAX_EVENT_PASSAGES, cost: MAX_ATTACHMENTS_PER_ITEM * FIELD_COSTS.row },
    resolve: async (event, { lang }, context) =>
      hasImplausibleFigures(event) ? [] : ((await PASSAGE_LOADERS[lang](context, event.id)) ?? []),
  }),
}));
