import { composeExplanation } from '@egx/server/events/wording/explanation';
import { runEventTransaction } from '@egx/server/events/write-lock';
import { refreshEvents } from '@egx/server/pipeline/pipeline';
import { mergeEvents } from '@egx/server/pipeline/regroup';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  CALENDAR_TIME,
  createAssemblyCall,
  createDividendCancellation,
  createDividendCorrection,
  createDividendFiling,
  createFiling,
  queryEntries,
  saveEntry,
} from '../../support/calendar';
import { startTestServer } from '../../support/server';

const ADVICE_SYMBOL = 'EAST';

let server;
beforeAll(async () => {
  const explain = (subject) =>
    subject.companies[0]?.symbol === `${ADVICE_SYMBOL}.CA`
      ? { ar: null, en: 'Buy it.' }
      : composeExplanation(subject);
  server = await startTestServer({ time: CALENDAR_TIME, services: { explain } });
});
afterAll(() => server.stop());

/** Ingests `filings` one by one, and returns the entries of their company. */
async function ingestFilings(...filings) {
  for (const filing of filings) await server.ingestRecords({ items: [filing] });
  return queryEntries(server, filings[0].symbol);
}

/** `write` changes events and returns their ids. */
function changeEvents(write) {
  return runEventTransaction(server.db, async (transaction) =>
    refreshEvents(transaction, server.runtime, await write(transaction)),
  );
}

function setEventStatus(eventId, status) {
  return changeEvents(async (transaction) => {
    await transaction.updateTable('events').set({ status }).where('id', '=', eventId).execute();
    return [eventId];
  });
}

describe('creating entries', () => {
  test('a dividend gives a cut-off with its amount, ex-date and payment', async () => {
    expect(await ingestFilings(createDividendFiling('COMI'))).toMatchObject([
      {
        type: 'dividend_cutoff',
        date: '2027-01-19',
        time: null,
        summaryAr: '1.90 جنيه للسهم · الصرف 24 يناير',
        detailsEn: expect.stringContaining(
          'Ex-date: Wednesday 20 January 2027.\nPayment: Sunday 24 January 2027.',
        ),
      },
    ]);
  });

  test('an assembly call gives its day and time', async () => {
    expect(await ingestFilings(createAssemblyCall('ETEL'))).toMatchObject([
      { type: 'agm', date: '2027-01-26', time: '15:00', titleEn: 'Telecom Egypt ordinary general assembly' },
    ]);
  });

  test('bonus shares give a cut-off with the ratio', async () => {
    const body = 'توزيع أسهم مجانية بواقع 0.25 سهم مجاني لكل 1 سهم أصلي\nتاريخ نهاية الحق : 20/01/2027';
    expect(
      await ingestFilings(createFiling('SWDY', '(SWDY.CA) تعلن عن توزيع أسهم مجانية', body)),
    ).toMatchObject([
      { type: 'bonus_cutoff', date: '2027-01-20', summaryEn: 'Issue of 1 share for every 4 shares' },
    ]);
  });

  test('a filing with a dividend and bonus shares gives both cut-offs', async () => {
    const body = [
      'الموافقة على توزيع سهم مجاني لكل 4 أسهم لحامل السهم حتى نهاية جلسة 02/02/2027.',
      'الموافقة على توزيع كوبون بواقع 1.5 جنيه للسهم لحامل السهم حتى نهاية جلسة 19/01/2027.',
    ].join('\n');
    expect(
      await ingestFilings(createFiling('HELI', '(HELI.CA) - قرارات الجمعية العامة العادية', body)),
    ).toMatchObject([
      { type: 'dividend_cutoff', date: '2027-01-19' },
      { type: 'bonus_cutoff', date: '2027-02-02' },
    ]);
  });

  test('a rights issue gives a cut-off', async () => {
    const filing = createFiling(
      'TMGH',
      '(TMGH.CA) تعلن عن حق اكتتاب في زيادة رأس المال',
      'تاريخ نهاية الحق : 21/01/2027',
    );
    expect(await ingestFilings(filing)).toMatchObject([{ type: 'rights_cutoff', date: '2027-01-21' }]);
  });

  test('an IPO gives its subscription period', async () => {
    const body = 'The subscription period is from 17/01/2027 to 21/01/2027.';
    expect(
      await ingestFilings(createFiling('FWRY', '(FWRY.CA) - Initial Public Offering', body)),
    ).toMatchObject([{ type: 'ipo', date: '2027-01-17', endDate: '2027-01-21' }]);
  });

  test('a press report gives none', async () => {
    const report = createDividendFiling('ABUK', {
      kind: 'news',
      title: 'Abu Qir Fertilizers declares a cash dividend',
    });
    expect(await ingestFilings(report)).toEqual([]);
  });

  test('a pending event gives none', async () => {
    expect(await ingestFilings(createDividendFiling(ADVICE_SYMBOL))).toEqual([]);
  });

  test('an impossible date gives none', async () => {
    expect(await ingestFilings(createAssemblyCall('HRHO', '26/01/2017'))).toEqual([]);
  });

  test('a filing takes over the manual entry of the same action', async () => {
    const { current } = await saveEntry(server, {
      type: 'dividend_cutoff',
      companyId: 'ORAS',
      date: '2027-01-19',
    });
    expect(await ingestFilings(createDividendFiling('ORAS'))).toMatchObject([
      { id: current.id, eventId: expect.any(String) },
    ]);
  });
});

describe('amending entries', () => {
  test('a correction moves the entry under the same id with a higher sequence', async () => {
    const [{ id }] = await ingestFilings(createDividendFiling('JUFO'));
    expect(await ingestFilings(createDividendCorrection('JUFO'))).toMatchObject([
      { id, sequence: 1, date: '2027-01-26' },
    ]);
  });

  test('a correction wins when it arrives before the notice that it corrects', async () => {
    const filings = [createDividendFiling('EFID'), createDividendCorrection('EFID')];
    expect(await ingestFilings(...filings.reverse())).toMatchObject([{ date: '2027-01-26' }]);
  });

  test('the corrected event still lists the entries', async () => {
    const [{ eventId }] = await ingestFilings(createDividendFiling('AMOC'));
    await ingestFilings(createDividendCorrection('AMOC'));
    const { data } = await server.executeQuery(`{ event(id: "${eventId}") { calendarEntries { date } } }`);
    expect(data.event.calendarEntries).toEqual([{ date: '2027-01-26' }, { date: '2027-01-31' }]);
  });

  test.each([
    ['an amended date', 'CLHO', 'Amending the AGM Date', 'The AGM is moved to 09/02/2027 at 11:00 AM.'],
    ['a postponement', 'PHDC', 'Postponement of the AGM', 'The AGM is postponed to 09/02/2027 at 11:00 AM.'],
    [
      'a second meeting',
      'SKPC',
      'AGM Invitation (Second Meeting)',
      'The second meeting is on 09/02/2027 at 11:00 AM.',
    ],
  ])('%s moves an assembly', async (_name, symbol, title, body) => {
    const [{ id }] = await ingestFilings(createAssemblyCall(symbol));
    expect(await ingestFilings(createFiling(symbol, `(${symbol}.CA) - ${title}`, body))).toMatchObject([
      { id, sequence: 1, status: 'scheduled', date: '2027-02-09', time: '11:00' },
    ]);
  });

  test('a cancellation keeps the entry and marks it', async () => {
    expect(
      await ingestFilings(createDividendFiling('MFPC'), createDividendCancellation('MFPC')),
    ).toMatchObject([{ status: 'cancelled', sequence: 1, date: '2027-01-19' }]);
  });
});

describe('following events', () => {
  test('rescoring keeps the sequence', async () => {
    const entries = await ingestFilings(createDividendFiling('ORWE'));
    await changeEvents(() => [entries[0].eventId]);
    expect(await queryEntries(server, 'ORWE')).toEqual(entries);
  });

  test('rescoring keeps a manual edit', async () => {
    const [{ id, eventId }] = await ingestFilings(createDividendFiling('EFIH'));
    await saveEntry(server, { type: 'dividend_cutoff', companyId: 'EFIH', date: '2027-01-21' }, id);
    await changeEvents(() => [eventId]);
    expect(await queryEntries(server, 'EFIH')).toMatchObject([{ id, date: '2027-01-21' }]);
  });

  test('hiding an event removes its entry until it is restored', async () => {
    const entries = await ingestFilings(createDividendFiling('ADIB'));
    await setEventStatus(entries[0].eventId, 'hidden');
    expect(await queryEntries(server, 'ADIB')).toEqual([]);
    await setEventStatus(entries[0].eventId, 'pending');
    expect(await queryEntries(server, 'ADIB')).toEqual(entries);
  });

  test('merging two events leaves one entry', async () => {
    const [survivor, duplicate] = await ingestFilings(
      createAssemblyCall('RAYA'),
      createAssemblyCall('RAYA', '27/04/2027'),
    );
    await changeEvents((transaction) => mergeEvents(transaction, survivor.eventId, duplicate.eventId));
    expect(await queryEntries(server, 'RAYA')).toMatchObject([{ id: survivor.id }]);
  });

  test('a rate decision is linked to its meeting', async () => {
    await saveEntry(server, { type: 'rate_decision', date: '2027-01-10' });
    const title = 'Central Bank of Egypt cuts interest rates by 100 basis points';
    const reports = ['First Paper', 'Second Paper'].map((sourceName) => ({
      kind: 'news',
      sourceName,
      publisher: sourceName,
      title,
      publishedAt: CALENDAR_TIME,
    }));
    await server.ingestRecords({ items: reports });
    const { data } = await server.executeQuery('{ calendarEntries(types: [rate_decision]) { eventId } }');
    expect(data.calendarEntries).toEqual([{ eventId: expect.any(String) }]);
  });
});
