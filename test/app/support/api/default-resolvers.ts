import { hash } from 'node:crypto';
import { DEFAULT_PAGE_SIZE, MAX_USER_STOCKS } from '@egx/rules/limits';
import { applyEdits } from '@egx/rules/watchlist';
import { serverData } from './server-data';

const CHALLENGE = { challengeId: 'challenge-1', codeLength: 8 };

/** Returns resolvers, by root field, that select from `serverData`. The server's rules have their own tests. */
export function createDefaultResolvers() {
  const lastSequenceByClientId = {};
  return {
    feed: ({ after, first, ...filters }) => getPage('events', listEvents(filters), after, first),
    briefing: ({ markers }) => createBriefing(markers),
    event: ({ id }) => serverData.events.find((event) => event.id === id),
    events: ({ ids }) => serverData.events.filter(({ id }) => ids.includes(id)),
    eventManifest: ({ knownDigest }) => getManifest(knownDigest),
    companies: () => serverData.companies,
    company: ({ id }) => findCompany(id),
    stock: ({ id }) => findCompany(id) && createStock(findCompany(id).id),
    marketState: () => 'open',
    watchedStocks: ({ markers }) => markers.map((marker) => createWatchedStock(marker)),
    calendarEntries: () => serverData.calendarEntries,

    startSignIn: () => CHALLENGE,
    startSignUp: () => CHALLENGE,
    startPasswordReset: () => CHALLENGE,
    exchangeCode: createSessionTokens,
    refreshSession: createSessionTokens,
    viewer: getUser,
    updateSettings: ({ settings }) => Object.assign(serverData.user, settings),
    markAlertsRead: () => markAlertsRead(serverData.alerts),
    markEventAlertsRead: ({ eventId }) =>
      markAlertsRead(serverData.alerts.filter(({ event }) => event?.id === eventId)),
    syncWatchlist({ clientId, edits }) {
      const lastSequence = lastSequenceByClientId[clientId] ?? 0;
      const newEdits = edits.filter(({ sequence }) => sequence > lastSequence);
      const { items, refusedEdits } = applyEdits(serverData.watchlist, newEdits, MAX_USER_STOCKS);
      serverData.watchlist = items;
      lastSequenceByClientId[clientId] = lastSequence + newEdits.length;
      return {
        items,
        lastSequence: lastSequenceByClientId[clientId],
        refusedEdits: refusedEdits.map((edit) => ({ ...edit, reason: 'limit' })),
      };
    },
  };
}

export function createStock(id, overrides = {}) {
  return {
    id,
    chart: ({ range }) => ({ range }),
    events: ({ after, ...filter }) => getPage('events', listEvents({ ...filter, companyIds: [id] }), after),
    ...overrides,
  };
}

export function createWatchedStock({ companyId, lastReadAt }, overrides = {}) {
  return { id: companyId, lastReadAt, company: findCompany(companyId), ...overrides };
}

export function createBriefing(markers, overrides = {}) {
  const now = new Date().toISOString();
  const stocks = markers.flatMap(({ companyId, lastReadAt }) => {
    const company = findCompany(companyId);
    const events = listUnreadEvents(companyId, lastReadAt);
    return company ? { company, events, eventCount: events.length } : [];
  });
  return { fetchedAt: now, checkedAt: now, stocks, ...overrides };
}

function listUnreadEvents(companyId, lastReadAt) {
  return listEvents({ companyIds: [companyId], omitsPaperwork: true }).filter(
    ({ rankedAt }) => Date.parse(rankedAt) > Date.parse(lastReadAt),
  );
}

function findCompany(id) {
  return serverData.companies.find((company) => company.id === id.toUpperCase());
}

function listEvents({ companyIds, kinds, topic, day, omitsPaperwork, minImportance = 1 }) {
  return serverData.events
    .filter((event) => (!topic || event.topic === topic) && (!day || event.day === day))
    .filter(({ importance }) => importance >= minImportance)
    .filter(({ isPaperwork }) => !(omitsPaperwork && isPaperwork))
    .filter(({ kind }) => !kinds || kinds.includes(kind))
    .filter(({ companies }) => !companyIds || companies.some(({ id }) => companyIds.includes(id)));
}

function getPage(itemsField, items, cursor, pageSize = DEFAULT_PAGE_SIZE) {
  const start = Number(cursor ?? 0);
  const end = start + pageSize;
  return { [itemsField]: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

function getManifest(knownDigest) {
  const computeDigest = (value) => hash('sha1', JSON.stringify(value));
  const entries = serverData.events.map((event) => ({ eventId: event.id, revision: computeDigest(event) }));
  const digest = computeDigest(entries);
  return digest === knownDigest ? null : { digest, entries };
}

function getUser() {
  return {
    ...serverData.user,
    unreadAlertCount: serverData.alerts.filter(({ isRead }) => !isRead).length,
    inbox: ({ after }) => getPage('alerts', serverData.alerts, after),
  };
}

function markAlertsRead(alerts) {
  for (const alert of alerts) alert.isRead = true;
  return getUser();
}

function createSessionTokens() {
  const { id } = serverData.user;
  return { accessToken: `${id}-access-2`, refreshToken: `${id}-family.secret-2`, user: getUser() };
}
