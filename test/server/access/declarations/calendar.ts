import { saveEntryOfEvent } from '../../../support/calendar';
import { createEvents } from './events';

const HIDDEN_TITLE = 'Entry of a hidden event';

export async function seedFixture({ server, companyId, editorSecrets }) {
  const { eventId, hiddenEventId } = await createEvents(server);
  await saveEntryOfEvent(server, eventId, { type: 'dividend_cutoff', companyId, date: '2026-07-01' });
  await saveEntryOfEvent(server, hiddenEventId, {
    type: 'agm',
    companyId,
    date: '2026-07-05',
    titleEn: HIDDEN_TITLE,
  });
  editorSecrets.push(HIDDEN_TITLE);
}

export const fields = {
  'Query.calendarEntries': { access: 'public' },
  'Query.calendarSuccessors': {
    access: 'public',
    getArguments: async ({ server }) => ({
      ids: (
        await server.db.selectFrom('calendarEntries').select('id').where('eventId', 'is not', null).execute()
      ).map(({ id }) => id),
    }),
  },
};
