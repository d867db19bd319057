import { seedBundledCompanies } from '@egx/server/market/companies';
import { loadCompanyDirectory } from '@egx/server/market/company-cache';
import { storeBatch } from '@egx/server/pipeline/intake';
import { beforeAll, expect, test, vi } from 'vitest';
import { createQuoteRow, startExchangeServer } from '../../support/exchange-server';
import { createPoller, createTestFeed } from '../../support/polling';
import { startTestServer } from '../../support/server';

const NOW = '2026-08-16T12:00:00+03:00';

let server, exchange, poller;

beforeAll(async () => {
  server = await startTestServer({ time: NOW });
  exchange = await startExchangeServer();
  poller = await createPoller(server, createTestFeed({ type: 'egx-quotes', url: exchange.url }));
  return () => Promise.all([server.stop(), exchange.stop()]);
});

async function getCompany(symbol) {
  return (await loadCompanyDirectory(server.db)).findBySymbol(symbol);
}

function createListing({ isin, symbol, nameAr, nameEn }, overrides = {}) {
  return createQuoteRow({ isin, reuters: symbol, nameA: nameAr, name: nameEn, ...overrides });
}

async function pollRows(...rows) {
  exchange.quotes = rows;
  await poller.pollNow();
  expect((await poller.getStatus()).lastError).toBeNull();
}

test('adds a new listing, with the stored spelling of its sector', async () => {
  await pollRows(createQuoteRow({ sector: 'Basic Resources', sectorA: 'موارد اساسيه' }));
  expect(await getCompany('NPML.CA')).toMatchObject({
    id: 'EGS99991C011',
    nameAr: 'مصانع النيل للورق',
    nameEn: 'Nile Paper Mills',
    sectorAr: 'موارد أساسية',
  });
});

test('a changed symbol keeps the company id, and its quote follows', async () => {
  const company = await getCompany('ETEL.CA');
  await pollRows(createListing(company, { reuters: 'WEEG.CA', closePrice: 44 }));
  const { data } = await server.executeQuery('{ company(id: "ETEL.CA") { id symbol quote { last } } }');
  expect(data.company).toEqual({ id: company.id, symbol: 'WEEG.CA', quote: { last: 44 } });
});

test('a company that was first seen by its symbol gains its ISIN and names', async () => {
  await server.ingestRecords({ quotes: [{ symbol: 'DLTA.CA', last: 5, changePct: 0, asOf: NOW }] });
  await pollRows(createQuoteRow({ isin: 'EGS99992C019', reuters: 'DLTA.CA', name: 'Delta Glass' }));
  expect(await getCompany('DLTA.CA')).toMatchObject({
    id: 'DLTA.CA',
    isin: 'EGS99992C019',
    nameEn: 'Delta Glass',
  });
});

test("keeps a bundled name that differs from the exchange's", async () => {
  const company = await getCompany('ABUK.CA');
  await pollRows(createListing(company, { nameA: 'ابوقير للاسمده' }));
  await pollRows(createListing(company, { nameA: 'أبو قير للاسمدة' }));
  expect((await getCompany('ABUK.CA')).nameAr).toBe(company.nameAr);
});

test('renames a company when the exchange changes its name, also across a restart', async () => {
  const company = await getCompany('AALR.CA');
  await pollRows(createListing(company));
  await pollRows(createListing(company, { nameA: 'الواحة القابضة' }));
  await seedBundledCompanies(server.db);
  expect(await getCompany('AALR.CA')).toMatchObject({
    nameAr: 'الواحة القابضة',
    shortNameAr: 'الواحة القابضة',
    nameEn: company.nameEn,
    aliases: expect.arrayContaining([company.nameAr, company.shortNameAr]),
  });
});

test('renames a company that is first listed with a new symbol and a new name', async () => {
  await pollRows(createListing(await getCompany('ACAMD.CA'), { reuters: 'OASS.CA', name: 'Oasis Assets' }));
  expect((await getCompany('OASS.CA')).nameEn).toBe('Oasis Assets');
});

test('a reassigned symbol goes to a new company, and its previous holder is delisted', async () => {
  const previousHolder = await getCompany('SWDY.CA');
  await pollRows(createQuoteRow({ isin: 'EGS99993C017', reuters: 'SWDY.CA' }));
  const directory = await loadCompanyDirectory(server.db);
  expect(directory.findBySymbol('SWDY.CA').id).toBe('EGS99993C017');
  expect(directory.findById(previousHolder.id).isListed).toBe(false);
});

test('a company that is absent from the list stays listed', async () => {
  await pollRows(createQuoteRow());
  expect((await getCompany('COMI.CA')).isListed).toBe(true);
});

test('follows a change of index membership', async () => {
  await pollRows(createListing(await getCompany('COMI.CA'), { case30: 'N' }));
  expect((await getCompany('COMI.CA')).isEgx30).toBe(false);
});

test.each([
  ['Y', true],
  [null, false],
])('reads the EGX70 and Sharia index flag %s', async (flag, isMember) => {
  await pollRows(createListing(await getCompany('JUFO.CA'), { egx70: flag, shariah: flag }));
  const { data } = await server.executeQuery('{ company(id: "JUFO") { isEgx70 isInShariaIndex } }');
  expect(data.company).toEqual({ isEgx70: isMember, isInShariaIndex: isMember });
});

test("serves a session's figures", async () => {
  await pollRows(createListing(await getCompany('JUFO.CA')));
  const { data } = await server.executeQuery(
    '{ company(id: "JUFO") { quote { high low previousClose volume turnoverEgp marketValue } } }',
  );
  expect(data.company.quote).toEqual({
    high: 12.9,
    low: 12.3,
    previousClose: 12.65,
    volume: 40_000,
    turnoverEgp: 502_000,
    marketValue: 2_500_000_000,
  });
});

test('reloads the company cache only when a company has changed', async () => {
  const reloadDirectory = vi.fn(server.runtime.companies.reloadDirectory);
  const runtime = { ...server.runtime, companies: { ...server.runtime.companies, reloadDirectory } };
  const batch = {
    items: [],
    quotes: [],
    companies: [{ isin: 'EGS99994C015', symbol: 'SINA.CA', nameEn: 'Sinai Salt' }],
  };
  await storeBatch(runtime, 'listings', batch);
  await storeBatch(runtime, 'listings', batch);
  expect(reloadDirectory).toHaveBeenCalledOnce();
});
