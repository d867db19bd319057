import { afterAll } from 'vitest';
import { createUser } from '../../support/accounts';
import { createAdvisingExplainer, fetchReviewEvent, generateSymbol, ingestItem } from '../../support/review';
import { startTestServer } from '../../support/server';

export const NOW = '2026-06-17T09:00:00.000Z';
const HELD_SYMBOL_PREFIX = 'HELD';

/** Starts one server and editor for a test file. */
export async function startReviewServer(services = {}) {
  const explain = createAdvisingExplainer(HELD_SYMBOL_PREFIX);
  const server = await startTestServer({ time: NOW, services: { explain, ...services } });
  afterAll(() => server.stop());
  const editor = await createUser(server, { role: 'editor' });

  const createEvent = async (fields = {}) => fetchReviewEvent(editor, await ingestItem(server, fields));
  return {
    server,
    editor,
    createEvent,
    createHeldEvent: (fields = {}) => createEvent({ symbol: generateSymbol(HELD_SYMBOL_PREFIX), ...fields }),
    /** Ingests a press report that repeats the first source of `event`, and returns the event that it joined. */
    addPressReport: (event, fields = {}) =>
      createEvent({
        kind: 'news',
        sourceName: 'paper.example',
        symbol: event.companies[0].symbol,
        title: event.review.sourceTexts[0].source.title,
        ...fields,
      }),
  };
}
