import { setShareCount } from '@egx/app/stores/watchlist-store';
import { HOUR_MS, SECOND_MS } from '@egx/rules/durations';
import { screen, within } from '@testing-library/react-native';
import { advanceTime, pressButton, pressControl, pressElement } from '../support/actions';
import { api, createBriefing, createWatchedStock, listRequests, serverData, setOnline } from '../support/api';
import { renderRoute, restartApp, seedSession, seedWatchlist } from '../support/app';
import { createCalendarEntry } from '../support/calendar';
import { setAppState, tapNotification } from '../support/phone';
import { createCompany, createStockEvent, TEST_TIME } from '../support/records';

const JUFO = createCompany('JUFO', { shortNameEn: 'Juhayna', shortNameAr: 'جهينة' });
const FWRY = createCompany('FWRY', { shortNameEn: 'Fawry', shortNameAr: 'فوري' });

beforeEach(() => {
  serverData.companies = [JUFO, FWRY];
  serverData.events = [
    createStockEvent('JUFO', { companies: [JUFO], titleEn: 'Juhayna proposes a dividend' }),
  ];
  seedWatchlist(['JUFO', 'FWRY'], { isOwned: true });
});

function getBriefing(name = 'Since your last visit') {
  return screen.getByLabelText(name);
}

function pressBriefingButton(name) {
  return pressElement(within(getBriefing()).getByRole('button', { name }));
}

function overrideBriefing(overrides) {
  api.briefing.mockImplementation(({ markers }) => createBriefing(markers, overrides));
}

async function leaveApp(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
  await advanceTime(0);
}

it('lists deadlines, then news, then the quiet stocks with the time checked', async () => {
  overrideBriefing({ deadlines: [createCalendarEntry({ date: '2026-06-19', companies: [JUFO] })] });
  await renderRoute('/');
  expect(getBriefing()).toHaveTextContent(
    /Tomorrow is the last day to qualify for the Juhayna dividend.*Proposes a dividend.*Nothing new on Fawry · checked 12:00 PM/,
  );
});

it("a deadline has the owner's amount", async () => {
  setShareCount('JUFO', 500);
  const terms = { perShare: 1.9, currency: 'EGP' };
  overrideBriefing({ deadlines: [createCalendarEntry({ date: '2026-06-19', companies: [JUFO], terms })] });
  await renderRoute('/', { language: 'ar' });
  expect(getBriefing('منذ آخر زيارة')).toHaveTextContent(/غدًا آخر يوم لاستحقاق توزيع «جهينة».*950 جنيهًا/);
});

it('a large move says what coincided with it', async () => {
  const largeMove = {
    day: '2026-06-18',
    changePct: -10.1,
    volumeRatio: 4,
    indexChangePct: 1.1,
    unfiledUntil: TEST_TIME,
  };
  overrideBriefing({ stocks: [{ company: FWRY, largeMove }] });
  await renderRoute('/');
  expect(getBriefing()).toHaveTextContent(
    /Fell 10\.1% today, with no filing as of 12:00 PMVolume .4×. usual EGX30 .\+1\.1%/,
  );
});

it.each([
  ['filings may be missing', { checkedAt: null }, /cannot check the exchange/],
  ['a press source is failing', { isPressBehind: true }, /No new filings from Fawry/],
])('does not say "nothing new" while %s', async (_condition, overrides, expected) => {
  overrideBriefing(overrides);
  await renderRoute('/');
  expect(getBriefing()).toHaveTextContent(expected);
  expect(getBriefing()).not.toHaveTextContent(/Nothing new/);
});

it("unfolds a stock's other events in place", async () => {
  serverData.events.push(createStockEvent('JUFO', { companies: [JUFO], titleEn: 'New factory' }));
  await renderRoute('/');
  await pressBriefingButton('1 more event of Juhayna');
  expect(getBriefing()).toHaveTextContent(/Proposes a dividend.*New factory/);
});

it('opens offline with the time of its last check', async () => {
  await renderRoute('/');
  await setOnline(false);
  await restartApp('/');
  expect(getBriefing()).toHaveTextContent(/Proposes a dividend.*No news on Fawry as of 12:00 PM/);
});

describe('reading an event', () => {
  beforeEach(() => {
    const [{ id: eventId, rankedAt }] = serverData.events;
    const unreadEntries = [{ eventId, rankedAt, listedAt: rankedAt }];
    api.watchedStocks.mockImplementation(({ markers }) =>
      markers.map((marker) =>
        createWatchedStock(marker, marker.companyId === 'JUFO' && { unreadCount: 1, unreadEntries }),
      ),
    );
  });

  async function readEvent() {
    await pressBriefingButton('Juhayna: Proposes a dividend');
    await pressButton('Back');
  }

  it('offline removes it from the briefing', async () => {
    await renderRoute('/');
    await setOnline(false);
    await readEvent();
    expect(getBriefing()).not.toHaveTextContent(/dividend/);
  });

  it('removes it from the unread count', async () => {
    await renderRoute('/');
    await readEvent();
    await pressControl('tab', 'Watchlist');
    expect(screen.queryByLabelText('1 unread event')).toBeNull();
  });

  it("moves the account's read marker to the event's own time", async () => {
    seedSession();
    await renderRoute('/');
    await readEvent();
    await advanceTime(SECOND_MS);
    expect(serverData.watchlist[0]).toMatchObject({
      companyId: 'JUFO',
      lastReadAt: serverData.events[0].rankedAt,
    });
  });
});

describe('a visit', () => {
  it('continues after a short absence, without another request', async () => {
    await renderRoute('/');
    await advanceTime(5 * SECOND_MS);
    await leaveApp(20 * SECOND_MS);
    expect(getBriefing()).toHaveTextContent(/Proposes a dividend/);
    expect([...listRequests('Briefing'), ...listRequests('Feed')]).toHaveLength(2);
  });

  it('starts from the end of the previous one', async () => {
    await renderRoute('/');
    await advanceTime(5 * SECOND_MS);
    await leaveApp(HOUR_MS);
    expect(getBriefing()).toHaveTextContent(/Today, 12:00 PMNothing new on Juhayna, Fawry/);
  });

  it('does not count if the briefing only flashed past', async () => {
    await renderRoute('/');
    await leaveApp(HOUR_MS);
    expect(getBriefing()).toHaveTextContent(/Proposes a dividend/);
  });
});

it('a phone clock that runs ahead hides no news', async () => {
  seedWatchlist(['COMI'], { lastReadAt: new Date().toISOString() });
  const serverTime = new Date(Date.now() - 5 * HOUR_MS).toISOString();
  overrideBriefing({ fetchedAt: serverTime });
  await renderRoute('/');
  expect(api.briefing.mock.lastCall[0].markers).toContainEqual({ companyId: 'COMI', lastReadAt: serverTime });
});

it('a tapped push of a large move opens its stock', async () => {
  seedSession();
  await renderRoute('/');
  await tapNotification({ kind: 'large_move', companyId: 'FWRY' });
  expect(screen).toHavePathname('/stock/FWRY');
});
