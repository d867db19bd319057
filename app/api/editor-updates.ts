import type { UpdateResolver } from '@urql/exchange-graphcache';

const EDITOR_MUTATIONS = [
  'addEvent',
  'approveEvent',
  'correctEvent',
  'deleteCalendarEntry',
  'editEventText',
  'mergeEvent',
  'restoreWithheldItem',
  'saveCalendarEntry',
  'setEventHidden',
  'setEventImportance',
  'splitSource',
  'undoEventAction',
];

const UNAFFECTED_FIELDS = ['companies', 'viewer'];

/** An editor's action can add to, remove from or reorder any list of events. Mounted queries reload. */
const invalidateEventQueries: UpdateResolver = (_result, _args, cache) => {
  for (const { fieldName, fieldKey } of cache.inspectFields('Query')) {
    if (!UNAFFECTED_FIELDS.includes(fieldName)) cache.invalidate('Query', fieldKey);
  }
};

export const editorUpdates = Object.fromEntries(
  EDITOR_MUTATIONS.map((name) => [name, invalidateEventQueries]),
);
