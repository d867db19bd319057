import { SOURCE_HEALTH_VALUES } from '../../sources/health';
import { listRecentRejections, RECENT_REJECTION_COUNT } from '../../sources/rejections';
import { getFilingsBehindSince, listSourceStatuses, type SourceStatus } from '../../sources/status';
import type { RejectedRecord } from '../../sources/tables';
import { builder } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { requireEditor } from '../viewer';

const MAX_LISTED_STATUSES = 60;

const SourceHealthEnum = builder.enumType('SourceHealth', { values: SOURCE_HEALTH_VALUES });

const RejectedRecordType = builder.objectRef<RejectedRecord>('RejectedRecord').implement({
  description: 'A record that failed validation.',
  fields: (t) => ({
    id: t.exposeID('digest'),
    reason: t.exposeString('reason'),
    excerpt: t.exposeString('excerpt'),
    receivedAt: t.expose('receivedAt', { type: 'DateTime' }),
  }),
});

const SourceStatusType = builder.objectRef<SourceStatus>('SourceStatus').implement({
  fields: (t) => ({
    id: t.exposeID('name', { description: "The source's name in the operator's settings." }),
    health: t.expose('health', { type: SourceHealthEnum }),
    behindSince: t.expose('behindSince', {
      type: 'DateTime',
      nullable: true,
      description: 'The time from which records may be missing. Null while the source is healthy.',
    }),
    lastSuccessAt: t.expose('lastSuccessAt', { type: 'DateTime', nullable: true }),
    lastRecordAt: t.expose('lastRecordAt', { type: 'DateTime', nullable: true }),
    nextPollAt: t.expose('nextPollAt', { type: 'DateTime' }),
    failureCount: t.exposeInt('failureCount', { description: 'Consecutive failed polls.' }),
    lastError: t.exposeString('lastError', { nullable: true }),
    rejectedRecords: t.field({
      type: [RejectedRecordType],
      description: 'The 20 most recent, newest first.',
      extensions: { maxItems: RECENT_REJECTION_COUNT, cost: FIELD_COSTS.query },
      resolve: (status, _args, { runtime }) => listRecentRejections(runtime.db, status.name),
    }),
  }),
});

builder.queryFields((t) => ({
  filingsBehindSince: t.field({
    type: 'DateTime',
    nullable: true,
    description: "The time from which the exchange's filings may be missing. Null while they are up to date.",
    extensions: { cost: FIELD_COSTS.query },
    resolve: (_root, _args, { runtime }) => getFilingsBehindSince(runtime),
  }),
  sourceStatuses: t.field({
    type: [SourceStatusType],
    description: 'For editors.',
    extensions: { maxItems: MAX_LISTED_STATUSES, cost: FIELD_COSTS.query },
    resolve: async (_root, _args, context) => {
      await requireEditor(context);
      const { db, feeds, now } = context.runtime;
      return listSourceStatuses(db, feeds, now());
    },
  }),
}));
