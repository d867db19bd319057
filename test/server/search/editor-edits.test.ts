import { expect, it } from 'vitest';
import { editText } from '../../support/review';
import { startReviewServer } from '../review/setup';

const { server, editor, createEvent } = await startReviewServer();

it('finds an event by a word that an editor wrote', async () => {
  const { event } = await editText(editor, await createEvent(), { titleEn: 'An exceptional dividend' });
  const { data } = await server.executeQuery('{ searchEvents(text: "exceptional") { events { id } } }');
  expect(data.searchEvents.events).toEqual([{ id: event.id }]);
});
