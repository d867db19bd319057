import { createCacheExchange } from '@egx/app/api/cache';
import { Client, fetchExchange } from 'urql';

const INBOX_QUERY = `query Inbox($after: String) {
  viewer { id inbox(after: $after) { alerts { id event { id } } nextCursor } }
}`;

/** A client of a stub API with two inbox pages. Each has one alert of `event`. */
function createInboxClient(event) {
  async function fetchInboxPage(_url, { body }) {
    const { after } = JSON.parse(body).variables;
    const alerts = [{ __typename: 'Alert', id: after ? 'older' : 'newer', event }];
    const inbox = { __typename: 'AlertPage', alerts, nextCursor: after ? null : 'newer' };
    const data = { viewer: { __typename: 'User', id: '1', inbox } };
    return new Response(JSON.stringify({ data }), { headers: { 'content-type': 'application/json' } });
  }
  return new Client({
    url: 'http://127.0.0.1',
    preferGetMethod: false,
    fetch: fetchInboxPage,
    exchanges: [createCacheExchange(), fetchExchange],
  });
}

function readAlertIds(client) {
  return client.readQuery(INBOX_QUERY, {}).data.viewer.inbox.alerts.map(({ id }) => id);
}

it('drops the later pages of the inbox when its first page is reloaded', async () => {
  const client = createInboxClient({ __typename: 'Event', id: 'event-1' });
  await client.query(INBOX_QUERY, {});
  await client.query(INBOX_QUERY, { after: 'newer' });
  expect(readAlertIds(client)).toEqual(['newer', 'older']);

  await client.query(INBOX_QUERY, {}, { requestPolicy: 'network-only' });
  expect(readAlertIds(client)).toEqual(['newer']);
});

it('lists an alert that has no event', async () => {
  const client = createInboxClient(null);
  await client.query(INBOX_QUERY, {});
  expect(readAlertIds(client)).toEqual(['newer']);
});
