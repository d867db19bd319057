import { readFileSync } from 'node:fs';
import { resolveServerPath } from '@egx/server/platform/paths';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runAdmin } from '../../support/admin';
import { startTestServer } from '../../support/server';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const directory = createTemporaryDirectory();

let server, settings;
beforeAll(async () => {
  server = await startTestServer();
  settings = { DATABASE_URL: server.runtime.config.databaseUrl, INIT_CWD: directory.path };
});
afterAll(() => server.stop());

function importFile(subject, content, ...options) {
  directory.writeFile('import.csv', content);
  return runAdmin([`import-${subject}`, 'import.csv', ...options], settings);
}

function listRows(table, filter = {}) {
  return server.db
    .selectFrom(table)
    .selectAll()
    .where((row) => row.and(filter))
    .execute();
}

function findCompany(symbol) {
  return server.runtime.companies.getDirectory().findBySymbol(symbol);
}

test.each([
  ['companies.csv', 'companies'],
  ['holidays.csv', 'holidays'],
  ['rate-meetings.csv', 'calendar'],
])('importing the bundled %s changes nothing', async (fileName, subject) => {
  const { stdout } = await importFile(subject, readFileSync(resolveServerPath(`data/${fileName}`)));
  expect(stdout).toMatch(/^0 added, 0 updated/);
});

test('a file that lacks a required column names it', async () => {
  const { stderr } = await importFile(
    'campaigns',
    'Ads\nid;advertiser_ar;advertiser_en;text_ar;url;start_date;end_date',
  );
  expect(stderr).toBe('The header lacks required columns: text_en\nNothing was imported.');
});

test('a campaign that promotes a listed share is refused', async () => {
  const { stderr } = await importFile(
    'campaigns',
    'id,advertiser_ar,advertiser_en,text_ar,text_en,url,start_date,end_date\n' +
      'tip,وسيط,Broker,افتح حسابًا,Invest in COMI today,https://broker.example/,2031-03-01,2031-03-31',
  );
  expect(stderr).toContain('Row 2: text_en reads as investment advice on COMI.CA');
});

test.each([
  [
    'companies',
    'companies',
    'symbol,isin,name_en,aliases\nNPML,EGS99991C011,Nile Paper Mills,NPM|Nile Paper',
  ],
  ['holidays', 'holidays', 'day,early_close_time\n2031-03-03,13:30'],
  ['calendar', 'calendarEntries', 'type,date,symbol,time\nAGM,2031-03-04,comi,3:00 PM'],
  [
    'campaigns',
    'adCampaigns',
    'id,advertiser_ar,advertiser_en,text_ar,text_en,url,start_date,end_date\n' +
      'spring,قهوة النيل,Nile Coffee,قهوة طازجة كل صباح,Fresh coffee every morning,https://coffee.example/,2031-03-01,2031-03-31',
  ],
])('a second import of %s changes nothing', async (subject, table, content) => {
  expect((await importFile(subject, content)).stdout).toBe('1 added, 0 updated, 0 unchanged.');
  const expectedRows = new Set(await listRows(table));
  expect((await importFile(subject, content)).stdout).toBe('0 added, 0 updated, 1 unchanged.');
  expect(new Set(await listRows(table))).toEqual(expectedRows);
});

test('a file with errors lists all of them and stores no row', async () => {
  const { exitCode, stderr } = await importFile(
    'calendar',
    [
      'type,date,symbol,end_date',
      'rate_decision,2031-05-01,,',
      'agm,2031-05-02,NONE,',
      'party,tomorrow,,',
      'ipo,2031-05-04,COMI,2031-05-03',
      'rate_decision,2031-05-01,,2031-05-02',
    ].join('\n'),
  );
  expect(exitCode).toBe(1);
  expect(stderr.split('\n')).toEqual([
    'Row 3: symbol NONE.CA does not exist',
    expect.stringContaining('Row 4: type "party" must be one of'),
    expect.stringContaining('Row 4: date "tomorrow" is not a date'),
    'Row 5: end_date must be from 0 to 366 days after date',
    'Row 6: repeats row 2 with different values',
    'Nothing was imported.',
  ]);
  expect(await listRows('calendarEntries', { date: '2031-05-01' })).toEqual([]);
});

test('--dry-run prints the rows and stores none', async () => {
  const { stdout } = await importFile('holidays', 'day\n01/06/2031', '--dry-run', '--date-order', 'dmy');
  expect(stdout).toContain('{"outcome":"added","day":"2031-06-01"}');
  expect(await listRows('holidays', { day: '2031-06-01' })).toEqual([]);
});

test('a changed symbol reaches the running server, which keeps the other values', async () => {
  const company = findCompany('ETEL');
  await importFile('companies', `symbol,isin,name_en\nTELE,${company.isin},`);
  await expect
    .poll(() => findCompany('TELE'))
    .toEqual({ ...company, symbol: 'TELE.CA', formerSymbols: ['ETEL.CA'] });
});

test("a listed company's symbol is refused for another ISIN", async () => {
  const { stderr } = await importFile('companies', 'symbol,isin,name_en\nCOMI,EGS99992C019,Other Bank');
  expect(stderr).toContain(`Row 2: symbol COMI.CA belongs to ${findCompany('COMI').isin}`);
});

test('remove-holiday deletes a bundled holiday', async () => {
  expect((await runAdmin(['remove-holiday', '2026-01-07'], settings)).exitCode).toBe(0);
  expect(await listRows('holidays', { day: '2026-01-07' })).toEqual([]);
});

test('list-holidays prints an imported shortened session', async () => {
  await importFile('holidays', 'day,early_close_time\n2099-02-15,13:30');
  expect((await runAdmin(['list-holidays'], settings)).stdout).toMatch(/^2099-02-15: closes at 13:30$/m);
});

test('text in decomposed Unicode is not a change', async () => {
  const content = 'type,date,title_ar\nipo,2099-03-01,طرح أسهم واحة الزيتون';
  await importFile('calendar', content);
  expect((await importFile('calendar', content.normalize('NFD'))).stdout).toContain('1 unchanged');
});
