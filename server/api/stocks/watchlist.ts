import { MAX_USER_STOCKS } from '@egx/rules/limits';
import {
  ALERT_LEVELS,
  MAX_EDITS_PER_REQUEST,
  REFUSAL_REASONS,
  type RefusedEdit,
  type WatchItem,
} from '@egx/rules/watchlist';
import { object, string } from 'yup';
import { parseInput } from '../../platform/validation';
import { parseEdits } from '../../watchlist/edit-input';
import { listWatchItems } from '../../watchlist/items';
import { syncWatchlist, type SyncResult } from '../../watchlist/sync';
import { UserType } from '../accounts/user';
import { builder } from '../builder';
import { getQueryCost } from '../field-limits';
import { requireUser } from '../viewer';

const clientSchema = object({
  clientId: string().matches(
    /^[\w-]{8,64}$/,
    '${path} must be 8 to 64 letters, digits, hyphens or underscores',
  ),
});

const AlertLevelEnum = builder.enumType('AlertLevel', { values: ALERT_LEVELS });
const RefusalReasonEnum = builder.enumType('RefusalReason', { values: REFUSAL_REASONS });
const EditTypeEnum = builder.enumType('WatchlistEditType', {
  values: ['add', 'remove', 'restore', 'set_owned', 'set_alert_level', 'move', 'mark_read'] as const,
});

const WatchItemType = builder.objectRef<WatchItem>('WatchItem').implement({
  fields: (t) => ({
    companyId: t.exposeID('companyId'),
    isOwned: t.exposeBoolean('isOwned'),
    alertLevel: t.expose('alertLevel', { type: AlertLevelEnum }),
    lastReadAt: t.field({ type: 'DateTime', resolve: (item) => new Date(item.lastReadAt) }),
  }),
});

const RefusedEditType = builder.objectRef<RefusedEdit>('RefusedEdit').implement({
  fields: (t) => ({
    sequence: t.exposeInt('sequence'),
    companyId: t.exposeID('companyId'),
    reason: t.expose('reason', { type: RefusalReasonEnum }),
  }),
});

const SyncResultType = builder.objectRef<SyncResult>('WatchlistSync').implement({
  fields: (t) => ({
    items: t.field({
      type: [WatchItemType],
      extensions: { maxItems: MAX_USER_STOCKS },
      resolve: (result) => result.items,
    }),
    lastSequence: t.exposeInt('lastSequence', {
      description: 'Edits up to this number can leave the outbox.',
    }),
    refusedEdits: t.expose('refusedEdits', {
      type: [RefusedEditType],
      extensions: { maxItems: MAX_EDITS_PER_REQUEST },
    }),
  }),
});

const EditInput = builder.inputType('WatchlistEditInput', {
  fields: (t) => ({
    sequence: t.int({ required: true, description: 'Counts from 1 for each `clientId`, without gaps.' }),
    type: t.field({ type: EditTypeEnum, required: true }),
    companyId: t.id({ required: true }),
    isOwned: t.boolean({ description: 'For `add`, `restore` and `set_owned`.' }),
    alertLevel: t.field({ type: AlertLevelEnum, description: 'For `add`, `restore` and `set_alert_level`.' }),
    index: t.int({ description: 'For `restore`: the position before the removal, from 0.' }),
    afterCompanyId: t.id({ description: 'For `move`. Null moves to the top.' }),
    lastReadAt: t.field({
      type: 'DateTime',
      description: 'For `add`, `restore` and `mark_read`. The default and the maximum is now.',
    }),
  }),
});

builder.objectField(UserType, 'watchlist', (t) =>
  t.field({
    type: [WatchItemType],
    extensions: { maxItems: MAX_USER_STOCKS, cost: getQueryCost(MAX_USER_STOCKS) },
    resolve: (user, _args, { runtime }) => listWatchItems(runtime.db, user.id),
  }),
);

builder.mutationField('syncWatchlist', (t) =>
  t.field({
    type: SyncResultType,
    description:
      'Applies each edit exactly once and in order, and returns the list. Without edits it only reads.',
    args: {
      clientId: t.arg.id({ required: true, description: 'A random id of the outbox.' }),
      edits: t.arg({ type: [EditInput], required: true }),
    },
    resolve: async (_root, { clientId, edits }, context) => {
      const { runtime } = context;
      const viewer = await requireUser(context);
      parseInput(clientSchema, { clientId });
      return syncWatchlist(runtime, { userId: viewer.id, clientId, edits: parseEdits(edits, runtime.now()) });
    },
  }),
);
