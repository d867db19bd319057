import type { Localized } from '@egx/rules/language';
import type { Operator } from '../../platform/operator';
import { groupPublishers, type PublisherGroups } from '../../sources/publishers';
import { builder } from '../builder';
import { FIELD_COSTS } from '../field-limits';

const MAX_SOURCE_COUNT = 100;

const PublisherType = builder.objectRef<{ name: Localized }>('Publisher').implement({
  fields: (t) => ({
    nameAr: t.string({ resolve: ({ name }) => name.ar }),
    nameEn: t.string({ resolve: ({ name }) => name.en }),
  }),
});

const AboutType = builder.objectRef<Operator & PublisherGroups>('About').implement({
  description: 'Who runs this server, and whose news it carries.',
  fields: (t) => ({
    publisher: t.field({ type: PublisherType, resolve: (about) => about }),
    address: t.exposeString('address', { nullable: true }),
    email: t.exposeString('email'),
    phone: t.exposeString('phone', { nullable: true }),
    officialSources: t.expose('official', {
      type: [PublisherType],
      extensions: { maxItems: MAX_SOURCE_COUNT },
    }),
    pressSources: t.expose('press', { type: [PublisherType], extensions: { maxItems: MAX_SOURCE_COUNT } }),
  }),
});

builder.queryField('about', (t) =>
  t.field({
    type: AboutType,
    extensions: { cost: FIELD_COSTS.value },
    resolve: (_root, _args, { runtime }) => ({
      ...runtime.config.operator,
      ...groupPublishers(runtime.feeds),
    }),
  }),
);
