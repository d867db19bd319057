import { loadCompanyDirectory } from '@egx/server/market/company-cache';
import { refreshCompanies } from '@egx/server/sources/company-refresh';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createUser } from '../../support/accounts';
import { fetchReviewEvent, mutateEvent } from '../../support/review';
import { startTestServer } from '../../support/server';

const TIME = '2026-06-15T12:00:00+03:00';
const COMMITTEE_APPROVAL = 'The Listing Committee held on 15/06/2026 has approved';

let server;
beforeAll(async () => {
  server = await startTestServer({ time: TIME });
});
afterAll(() => server.stop());

function ingestFiling(title, body) {
  return server.ingestRecords({ items: [{ kind: 'disclosure', title, body, publishedAt: TIME }] });
}

async function queryEvent(title, selection) {
  const { eventId } = await server.db
    .selectFrom('sourceItems')
    .select('eventId')
    .where('title', '=', title)
    .executeTakeFirstOrThrow();
  return (await server.executeQuery(`query ($id: ID!) { event(id: $id) { ${selection} } }`, { id: eventId }))
    .data.event;
}

async function findCompany(symbol) {
  return (await loadCompanyDirectory(server.db)).findBySymbol(symbol);
}

test('a holiday notice fills the holidays table', async () => {
  await ingestFiling(
    'EGX Holiday',
    'EGX will be on holiday on 23/06/2026. Trading will be resumed on 24/06/2026.',
  );
  const rows = await server.db
    .selectFrom('holidays')
    .select('day')
    .where('day', 'in', ['2026-06-23', '2026-06-24'])
    .execute();
  expect(rows).toEqual([{ day: '2026-06-23' }]);
});

test('a final delisting unlists its company', async () => {
  await ingestFiling('Final De-listing of Juhayna (JUFO.CA)', `${COMMITTEE_APPROVAL} the final de-listing.`);
  expect((await findCompany('JUFO')).isListed).toBe(false);
});

test("the exchange's list does not list a delisted company again before its last session", async () => {
  await ingestFiling('Final De-listing of Domty (DOMT.CA)', `${COMMITTEE_APPROVAL} the final de-listing.`);
  const { isin, symbol } = await findCompany('DOMT');
  await refreshCompanies(server.runtime, [{ isin, symbol }]);
  expect((await findCompany('DOMT')).isListed).toBe(false);
});

test("the exchange's list lists a company again once an editor hides its delisting", async () => {
  const title = 'Final De-listing of Eastern Company (EAST.CA)';
  await ingestFiling(title, `${COMMITTEE_APPROVAL} the final de-listing.`);
  const editor = await createUser(server, { role: 'editor' });
  const event = await fetchReviewEvent(editor, (await queryEvent(title, 'id')).id);
  const { isin, symbol, isListed } = await findCompany('EAST');
  await mutateEvent(editor, 'setEventHidden', event, { isHidden: true });
  await refreshCompanies(server.runtime, [{ isin, symbol }]);
  expect([isListed, (await findCompany('EAST')).isListed]).toEqual([false, true]);
});

test('permission to start a delisting keeps the company listed', async () => {
  await ingestFiling(
    'Edita (EFID.CA) - Voluntary De-listing',
    `${COMMITTEE_APPROVAL} to go through the procedures of de-listing.`,
  );
  expect((await findCompany('EFID')).isListed).toBe(true);
});

test('a new company takes its name from the title of its filing', async () => {
  await ingestFiling('Release from Gull Foods (GULL.CA)', '');
  expect((await findCompany('GULL')).nameEn).toBe('Gull Foods');
});

test("the API gives a filing's other action", async () => {
  const title = 'CIB (COMI.CA) - AGM Resolutions';
  await ingestFiling(title, 'Approved a dividend of EGP 2 per share and 1 bonus share for every 10 shares.');
  expect((await queryEvent(title, 'otherActions { action titleEn }')).otherActions).toEqual([
    { action: 'bonus', titleEn: 'CIB – bonus issue of 1 share for every 10 shares approved' },
  ]);
});

test('the API gives the source line of a published figure, and none of a withheld one', async () => {
  const title = 'Telecom Egypt (ETEL.CA) Declares Cash Dividends';
  const lines = [
    'Dividend per Share : EGP 15',
    'First installment: EGP 1',
    'Second installment: EGP 0.5',
    'Dividend Date : 21/06/2026',
  ];
  await ingestFiling(title, lines.join('\n'));
  expect((await queryEvent(title, 'factSources { name value before figure }')).factSources).toEqual([
    { name: 'cutOffDate', value: '2026-06-21', before: 'Dividend Date : ', figure: '21/06/2026' },
  ]);
});
