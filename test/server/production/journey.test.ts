import { randomUUID } from 'node:crypto';
import { toMarketTime } from '@egx/rules/market-time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDividendFiling } from '../../../dev/sample-market/filings';
import { startDocumentServer } from '../../../dev/stand-ins/document-server';
import { startMailbox } from '../../../dev/stand-ins/mailbox';
import { createScratchDatabase } from '../../../dev/tooling/databases';
import { waitUntil } from '../../../dev/tooling/wait-until';
import { completeFlow, generateEmail } from '../../support/accounts';
import { runAdmin } from '../../support/admin';
import { generatePushToken, getIssuer } from '../../support/alerts';
import { createFilingRow, startExchangeServer } from '../../support/exchange-server';
import { startFcmServer } from '../../support/push/fcm-server';
import { startRollbarServer } from '../../support/rollbar-server';
import { createRssItem, startRssServer } from '../../support/rss-server';
import { startServerProcess } from '../../support/server-process';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const ISSUER = getIssuer('ETEL');
const directory = createTemporaryDirectory();
const user = { email: generateEmail(), pushToken: generatePushToken() };

let database, exchange, site, outlet, mailbox, fcm, rollbar, server;

beforeAll(async () => {
  [database, exchange, site, outlet, mailbox, fcm, rollbar] = await Promise.all([
    createScratchDatabase('test'),
    startExchangeServer(),
    startDocumentServer(),
    startRssServer(),
    startMailbox(),
    startFcmServer(),
    startRollbarServer(),
  ]);
  const settings = {
    ...fcm.settings,
    ...rollbar.settings,
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    SOURCES_FILE: writeSourcesFile(),
  };
  server = await startServerProcess(settings);
  await signUpAndFollowIssuer();
  // A source's first import sends no alerts.
  await waitUntil(
    async () => !(await runAdmin(['source-status'], settings)).stdout.includes('success never'),
    {
      description: 'the first import of each source',
      intervalMs: 100,
    },
  );
});

afterAll(async () => {
  await server.stop();
  await Promise.all([exchange, site, outlet, mailbox, fcm, rollbar].map((service) => service.stop()));
  await database.drop();
});

function writeSourcesFile() {
  return directory.writeFile(
    'sources.yaml',
    `publishers:
  egx: { ar: البورصة المصرية, en: EGX }
  paper: { ar: دفتر السوق, en: Market Ledger }
sources:
  - { name: filings, type: egx-filings, url: "${exchange.url}", documentsOrigin: "${site.origin}", publisher: egx, official: true, pollSeconds: 1, closedPollSeconds: 1 }
  - { name: paper, type: rss, url: "${outlet.url}", publisher: paper, official: false, pollSeconds: 1 }`,
  );
}

async function signUpAndFollowIssuer() {
  const { accessToken } = await completeFlow({ ...server, mailbox }, 'startSignUp', user);
  const { errors } = await server.executeQuery(
    `mutation ($clientId: ID!, $companyId: ID!, $pushToken: String!) {
      syncWatchlist(clientId: $clientId, edits: { sequence: 1, type: add, companyId: $companyId, alertLevel: all }) {
        items { companyId }
      }
      registerDevice(platform: android, pushToken: $pushToken)
    }`,
    { clientId: randomUUID(), companyId: ISSUER.isin, pushToken: user.pushToken },
    { authorization: `Bearer ${accessToken}` },
  );
  expect(errors).toBeUndefined();
}

function publishFiling() {
  const time = toMarketTime(new Date());
  const records = createDividendFiling(time, ISSUER, { instalments: [1.5], sessionsToCutOff: 8 });
  const [arabic, english] = ['ar', 'en'].map((lang) => records.find((record) => record.lang === lang));
  exchange.filings.push(
    createFilingRow(1, {
      dateStamp: time.toFormat("yyyy-MM-dd'T'HH:mm:ss"),
      isin: ISSUER.isin,
      heading: english.title,
      headingArabic: arabic.title,
      content: english.body.replaceAll('\n', '<br />'),
      contentArabic: arabic.body.replaceAll('\n', '<br />'),
    }),
  );
}

function publishPressReport() {
  outlet.items.push(
    createRssItem(1, {
      title: 'المصرية للاتصالات توزع كوبونًا نقديًا بقيمة 1.5 جنيه للسهم',
      description: 'أعلنت الشركة المصرية للاتصالات توزيع أرباح نقدية بواقع 1.5 جنيه للسهم.',
      pubDate: new Date().toUTCString(),
    }),
  );
}

async function fetchFeedAndCalendar() {
  const query =
    '{ feed { events { id standing sourceCount } } calendarEntries(types: dividend_cutoff) { eventId } }';
  return (await server.executeQuery(query)).data;
}

test('a filing and its press report become one event, one calendar entry and one push', async () => {
  publishFiling();
  await expect.poll(() => fcm.messages).toHaveLength(1);
  publishPressReport();
  await expect
    .poll(fetchFeedAndCalendar)
    .toMatchObject({ feed: { events: [{ standing: 'official', sourceCount: 2 }] } });

  const { feed, calendarEntries } = await fetchFeedAndCalendar();
  const eventId = feed.events[0].id;
  expect(calendarEntries).toEqual([{ eventId }]);
  expect(fcm.messages).toMatchObject([{ token: user.pushToken, data: { tag: eventId } }]);
});

test("a worker process reads a filing's PDF", async () => {
  const row = createFilingRow(2, { dateStamp: toMarketTime(new Date()).toFormat("yyyy-MM-dd'T'HH:mm:ss") });
  exchange.filings.push({
    ...row,
    content: `${row.content}<br /><a href="/factory-stop.pdf">Release (47 KB)</a>`,
  });
  await expect
    .poll(
      async () =>
        JSON.stringify(await server.executeQuery('{ feed { events { passages(lang: en) { text } } } }')),
      { timeout: 55_000 },
    )
    .toContain('halted production');
});

test('a failing source is the only report to Rollbar', async () => {
  outlet.override = { status: 429, headers: { 'retry-after': '600' } };
  await expect
    .poll(() => rollbar.requests.map(({ body }) => body))
    .toEqual([expect.stringContaining('source paper is failing')]);
});

test('the log holds neither the e-mail address nor the push token', () => {
  const log = JSON.stringify(server.logEntries);
  expect(log).not.toContain(user.email);
  expect(log).not.toContain(user.pushToken);
});
