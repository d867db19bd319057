import { expect, it } from 'vitest';
import { waitForPipeline } from '../../../dev/tooling/pipeline';
import { editText } from '../../support/review';
import { startReviewServer } from '../review/setup';

const { server, editor, createEvent } = await startReviewServer();

it('finds an event by a word that an editor wrote', async () => {
  const { event } = await editText(editor, await createEvent(), { titleEn: 'An exceptional dividend' });
  await waitForPipeline(server.runtime);
  const { data } = await server.executeQuery('{ searchEvents(text: "exceptional") { events { id } } }');
  expect(data.searchEvents.events).toEqual([{ id: event.id }]);
});
