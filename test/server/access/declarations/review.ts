import { saveManualEntry } from '@egx/server/calendar/manual';
import { logAction } from '@egx/server/review/action-log';
import { memoize, pick } from 'es-toolkit';
import { createUser } from '../../../support/accounts';
import { generateSymbol, ingestItem, reportEvent } from '../../../support/review';

const REPORT_NOTE = 'A note that only editors read';
const SOURCE_URL = 'https://egx.example/statement';

const createSharedEvent = memoize((server) => ingestItem(server));

async function getEventVersion(server, id) {
  return server.db
    .selectFrom('events')
    .select(['id', 'version'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

/** Declares an editor's mutation of a published event. */
function declareEdit(getArguments = () => ({})) {
  return {
    access: 'editor',
    getArguments: async ({ server }) => ({
      event: await getEventVersion(server, await createSharedEvent(server)),
      ...(await getArguments(server)),
    }),
  };
}

/** The reporter is not the owner, whose export rightly contains the owner's own notes. */
const createReport = memoize(async (server) => {
  await reportEvent(await createUser(server), await createSharedEvent(server), {
    reason: 'wrong',
    note: REPORT_NOTE,
  });
});

export async function seedFixture({ server, owner, editorSecrets }) {
  await createReport(server);
  await reportEvent(owner, await createSharedEvent(server));
  editorSecrets.push(REPORT_NOTE);
}

async function createWithheldItem({ server }) {
  const title = `Broker ${generateSymbol()} sets a target price for Juhayna`;
  await ingestItem(server, { kind: 'news', symbol: null, title });
  return server.db
    .selectFrom('sourceItems')
    .select('id')
    .where('title', '=', title)
    .executeTakeFirstOrThrow();
}

export const fields = {
  'Query.withheldItems': { access: 'editor' },
  'Mutation.restoreWithheldItem': { access: 'editor', getArguments: createWithheldItem },
  'Query.reviewEvents': { access: 'editor', getArguments: () => ({ list: 'hidden' }) },
  'Query.reviewEventCount': { access: 'editor', getArguments: () => ({ list: 'flagged' }) },
  'Query.reviewEvent': { access: 'editor', getArguments: ({ hiddenEventId }) => ({ id: hiddenEventId }) },
  'Query.reviewCalendarEntry': {
    access: 'editor',
    getArguments: ({ server }) =>
      server.db.selectFrom('calendarEntries').select('id').executeTakeFirstOrThrow(),
  },
  'Mutation.saveCalendarEntry': {
    access: 'editor',
    getArguments: ({ companyId }) => ({
      input: { type: 'agm', status: 'scheduled', companyId, date: '2026-08-02' },
    }),
  },
  'Query.manualCalendarEntries': { access: 'editor' },
  'Mutation.deleteCalendarEntry': {
    access: 'editor',
    getArguments: async ({ server: { db, runtime }, companyId }) => {
      const context = { transaction: db, directory: runtime.companies.getDirectory(), now: runtime.now() };
      const { current } = await saveManualEntry(context, { type: 'agm', companyId, date: '2026-08-09' });
      return { entry: pick(current, ['id', 'sequence']) };
    },
  },
  'Mutation.reportEvent': {
    access: 'user',
    getArguments: async ({ server }) => ({
      eventId: await createSharedEvent(server),
      report: { reason: 'advice' },
    }),
  },
  'Mutation.approveEvent': declareEdit(),
  'Mutation.correctEvent': declareEdit(),
  'Mutation.undoEventAction': declareEdit(async (server) => {
    const action = {
      eventId: await createSharedEvent(server),
      type: 'approve',
      changes: [],
      previousOverrides: {},
    };
    await logAction(server.db, { ...action, editorId: null, createdAt: server.runtime.now() });
    return {};
  }),
  'Mutation.editEventText': declareEdit(),
  'Mutation.setEventImportance': declareEdit(),
  'Mutation.setEventCompanies': declareEdit(),
  'Mutation.setEventHidden': declareEdit(() => ({ isHidden: false })),
  'Mutation.mergeEvent': declareEdit(async (server) => ({
    event: await getEventVersion(server, await ingestItem(server)),
    target: await getEventVersion(server, await ingestItem(server)),
  })),
  'Mutation.splitSource': declareEdit(async (server) => {
    const symbol = generateSymbol();
    await ingestItem(server, { symbol });
    const eventId = await ingestItem(server, { symbol, kind: 'news', sourceName: 'paper.example' });
    const item = await server.db
      .selectFrom('sourceItems')
      .select('id')
      .where('eventId', '=', eventId)
      .executeTakeFirst();
    return { event: await getEventVersion(server, eventId), sourceId: item.id };
  }),
  'Mutation.addRateDecision': {
    access: 'editor',
    getArguments: () => ({
      input: { decision: 'unchanged', depositRatePercent: 19, lendingRatePercent: 20, url: SOURCE_URL },
    }),
  },
  'Mutation.addEvent': {
    access: 'editor',
    getArguments: () => ({
      input: { titleAr: 'تعديل مواعيد الجلسة', companyIds: [], origin: 'egx', url: SOURCE_URL },
    }),
  },
};
