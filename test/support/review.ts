import { TEXT_FIELDS } from '@egx/rules/review';
import { composeExplanation } from '@egx/server/events/wording/explanation';
import { pick } from 'es-toolkit';

export const DIVIDEND_TITLE = 'Board proposes cash dividend 0.50 EGP';
export const ASSEMBLY_TITLE = 'AGM Invitation';
export const SUSPENSION_TITLE = 'Suspension of Trading on the Shares';
export const ADVICE_EXPLANATION = 'A good time to buy this share.';

export const EVENT_FIELDS = `
  id topic standing importance importanceReasons { code } sourceCount companies { symbol } ${TEXT_FIELDS.join(' ')}
  review {
    version status flagReasons editedFields
    actions { topic stage facts { name value sourceValue } }
    openReports { id reason note }
    sourceTexts { body hasWithheldFigures source { id title url publisherNameEn } }
    history { type editorEmail createdAt changes { field oldValue newValue } }
  }`;

const ARGUMENT_TYPES = {
  event: 'EventVersionInput!',
  target: 'EventVersionInput!',
  text: 'EventTextInput',
  correction: 'CorrectionInput',
  importance: 'Int',
  companyIds: '[ID!]',
  isHidden: 'Boolean!',
  sourceId: 'ID!',
  lastReportId: 'ID',
  confirmsFigures: 'Boolean!',
};

/** Returns an explainer that advises to buy the shares whose symbol starts with `symbolPrefix`. */
export function createAdvisingExplainer(symbolPrefix) {
  return (subject) => ({
    ...composeExplanation(subject),
    ...(subject.companies[0]?.symbol.startsWith(symbolPrefix) && { en: ADVICE_EXPLANATION }),
  });
}

let itemCount = 0;

/** Returns a symbol that no other test uses, so that tests can share a server. */
export function generateSymbol(prefix = 'TEST') {
  itemCount += 1;
  return `${prefix}${itemCount}.CA`;
}

/** Ingests one item, by default a new company's dividend filing, and returns the id of its event. */
export async function ingestItem(server, fields = {}) {
  itemCount += 1;
  const record = {
    kind: 'disclosure',
    sourceId: `item-${itemCount}`,
    symbol: generateSymbol(),
    title: DIVIDEND_TITLE,
    publishedAt: server.runtime.now().toISOString(),
    ...fields,
  };
  await server.ingestRecords({ items: [record] });
  const { eventId } = await server.db
    .selectFrom('sourceItems')
    .select('eventId')
    .where('sourceId', '=', record.sourceId)
    .executeTakeFirstOrThrow();
  return eventId;
}

export async function fetchReviewEvent(editor, id) {
  const { data } = await editor.executeQuery(
    `query ($id: ID!) { reviewEvent(id: $id) { ${EVENT_FIELDS} } }`,
    { id },
  );
  return data.reviewEvent;
}

export async function fetchPublicEvent(server, id) {
  const { data } = await server.executeQuery('query ($id: ID!) { event(id: $id) { id titleEn whyEn } }', {
    id,
  });
  return data.event;
}

/** Returns the event ids of every page of a review list. */
export async function fetchListIds(editor, list, after = null) {
  const { data } = await editor.executeQuery(
    'query ($list: ReviewList!, $after: String) { page: reviewEvents(list: $list, after: $after) { events { id } nextCursor } }',
    { list, after },
  );
  const { events, nextCursor } = data.page;
  return [...events.map(({ id }) => id), ...(nextCursor ? await fetchListIds(editor, list, nextCursor) : [])];
}

export function getEventVersion(event) {
  return { id: event.id, version: event.review.version };
}

/** Calls an editor's mutation on `event` as it was fetched. The result has the updated `event`, or `errors`. */
export async function mutateEvent(editor, mutationName, event, args = {}) {
  const variables = { event: getEventVersion(event), ...args };
  const names = Object.keys(variables);
  const response = await editor.executeQuery(
    `mutation (${names.map((name) => `$${name}: ${ARGUMENT_TYPES[name]}`)}) {
      event: ${mutationName}(${names.map((name) => `${name}: $${name}`)}) { ${EVENT_FIELDS} }
    }`,
    variables,
  );
  return { event: response.data?.event, errors: response.errors };
}

export function editText(editor, event, changes) {
  return mutateEvent(editor, 'editEventText', event, { text: { ...pick(event, TEXT_FIELDS), ...changes } });
}

/** `values` has facts by their field names. A null removes one. */
export function correctFacts(editor, event, values, classification = {}) {
  const facts = Object.entries(values).map(([name, value]) => ({ name, value: value?.toString() }));
  return mutateEvent(editor, 'correctEvent', event, { correction: { ...classification, facts } });
}

export function reportEvent(user, eventId, report = { reason: 'advice' }) {
  return user.executeQuery(
    'mutation ($eventId: ID!, $report: ReportInput!) { reportEvent(eventId: $eventId, report: $report) }',
    { eventId, report },
  );
}
