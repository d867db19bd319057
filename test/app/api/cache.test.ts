import { createCacheExchange } from '@egx/app/api/cache';
import { Client, fetchExchange } from 'urql';

const INBOX_QUERY = `query Inbox($after: String) {
  viewer { id inbox(after: $after) { alerts { id event { id } } nextCursor } }
}`;

async function fetchInboxPage(_url, { body }) {
  const { after } = JSON.parse(body).variables;
  const id = after ? 'older' : 'newer';
  const alerts = [{ __typename: 'Alert', id, event: { __typename: 'Event', id } }];
  const inbox = { __typename: 'AlertPage', alerts, nextCursor: after ? null : id };
  const data = { viewer: { __typename: 'User', id: '1', inbox } };
  return new Response(JSON.stringify({ data }), { headers: { 'content-type': 'application/json' } });
}

it('drops the later pages of the inbox when its first page is reloaded', async () => {
  const client = new Client({
    url: 'http://127.0.0.1',
    preferGetMethod: false,
    fetch: fetchInboxPage,
    exchanges: [createCacheExchange(), fetchExchange],
  });
  const readAlerts = () => client.readQuery(INBOX_QUERY, {}).data.viewer.inbox.alerts;
  await client.query(INBOX_QUERY, {});
  await client.query(INBOX_QUERY, { after: 'newer' });
  expect(readAlerts()).toHaveLength(2);

  await client.query(INBOX_QUERY, {}, { requestPolicy: 'network-only' });
  expect(readAlerts()).toMatchObject([{ id: 'newer' }]);
});
