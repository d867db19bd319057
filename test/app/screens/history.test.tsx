import { useWatchlist } from '@egx/app/stores/watchlist-store';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/actions';
import { api, listRequests, serverData, setOnline } from '../support/api';
import { renderRoute, restartApp, seedWatchlist } from '../support/app';
import { createCalendarEntry } from '../support/calendar';
import { createCompany, createQuote, createStockEvent } from '../support/records';

const BASIS = { basis: 'consolidated', currency: 'EGP' };
const NINE_MONTHS = {
  ...BASIS,
  end: '2025-09-30',
  monthCount: 9,
  netProfit: 3e9,
  eventId: 'nine-months',
  filedOn: '2025-11-04',
};
const FIRST_QUARTER = {
  ...BASIS,
  end: '2026-03-31',
  monthCount: 3,
  netProfit: 1.65e9,
  priorNetProfit: 1.1e9,
  eventId: 'quarter',
  filedOn: '2026-05-12',
};
const BONUS_ISSUE = { action: 'bonus', factor: 1.25, exDate: '2026-06-10', eventId: 'bonus' };
const PAYMENT_ENTRY = createCalendarEntry({
  type: 'dividend_payment',
  date: '2026-05-14',
  titleEn: 'CIB dividend payment',
  companies: [createCompany('COMI')],
  terms: { perShare: 2.5, currency: 'EGP', cutOffDate: '2026-05-11' },
});

function seedHistory(overrides = {}) {
  const history = {
    id: 'COMI',
    statements: [
      { ...NINE_MONTHS, end: '2025-06-30', monthCount: 6, netProfit: 1.8e9 },
      NINE_MONTHS,
      FIRST_QUARTER,
    ],
    quarters: [
      { ...BASIS, end: '2025-09-30', number: 3, netProfit: 1.2e9 },
      { ...BASIS, end: '2026-03-31', number: 1, netProfit: 1.65e9 },
    ],
    latestStatement: FIRST_QUARTER,
    dividends: [
      {
        date: '2026-05-11',
        perShare: 2.5,
        adjustedPerShare: 2,
        currency: 'EGP',
        instalments: [{ perShare: 2.5 }],
      },
    ],
    recentPayments: [
      { paymentDate: '2026-05-14', adjustedPerShare: 2, currency: 'EGP' },
      { paymentDate: '2026-07-02', adjustedPerShare: 0.5, currency: 'EGP' },
      { isProposed: true, adjustedPerShare: 0.25, currency: 'EGP' },
    ],
    ...overrides,
  };
  api.companyHistory.mockReturnValue(history);
  api.companyHistories.mockReturnValue([history]);
}

beforeEach(() => {
  serverData.companies = [
    createCompany('COMI', { quote: createQuote(80, { changePct: 0, marketValue: 42.24e9 }) }),
  ];
  seedWatchlist(['COMI'], { isOwned: true });
  useWatchlist.setState({ shareCounts: { COMI: 400 }, shareCountDays: { COMI: '2026-06-01' } });
  seedHistory();
});

describe('the stock page', () => {
  it('opens on the key figures', async () => {
    await renderRoute('/stock/COMI');
    expect(screen.getByLabelText('Key figures')).toHaveTextContent(
      /EGP 42\.2bn.*Paid, 12 monthsEGP 2Dividend yield2\.5%/,
    );
  });

  it('names a gap between quarters for a screen reader', async () => {
    await renderRoute('/stock/COMI');
    await pressControl('tab', 'Results');
    expect(screen.getByRole('img', { name: '3 months to December 2025: Not available' })).toBeOnTheScreen();
  });

  it('shows a gap for the latest period when its quarter cannot be derived', async () => {
    seedHistory({ quarters: [{ ...BASIS, end: '2025-09-30', number: 3, netProfit: 1.2e9 }] });
    await renderRoute('/stock/COMI');
    await pressControl('tab', 'Results');
    expect(screen.getByRole('img', { name: '3 months to March 2026: Not available' })).toBeOnTheScreen();
  });

  it("leads from a quarter's bar to its filing", async () => {
    await renderRoute('/stock/COMI');
    await pressControl('tab', 'Results');
    await pressButton(/^3 months to September 2025/);
    await pressButton(/^9 months to September 2025/);
    expect(screen).toHavePathname('/event/nine-months');
  });

  it('charts dividends per share of today', async () => {
    await renderRoute('/stock/COMI');
    await pressControl('tab', 'Dividends');
    expect(screen.getByRole('button', { name: '2026: EGP 2' })).toBeOnTheScreen();
  });

  it('warns of a dividend whose correction could not be read', async () => {
    const dividend = { date: '2026-05-11', perShare: 2, adjustedPerShare: 2, currency: 'EGP' };
    seedHistory({ dividends: [{ ...dividend, hasWithdrawnTerms: true }] });
    await renderRoute('/stock/COMI');
    await pressControl('tab', 'Dividends');
    expect(screen.getByText(/A later correction may have changed these terms/)).toBeOnTheScreen();
  });

  it('has its results offline without having been viewed', async () => {
    await renderRoute('/');
    await setOnline(false);
    await restartApp('/stock/COMI');
    await pressControl('tab', 'Results');
    expect(
      screen.getByRole('button', { name: /^3 months to March 2026: Profit of EGP\s1\.65 billion/ }),
    ).toBeOnTheScreen();
  });
});

describe('My stocks', () => {
  it('shows the value of the holdings', async () => {
    await renderRoute('/watchlist');
    expect(screen.getByText('EGP 32,000')).toBeOnTheScreen();
  });

  it('hides the amounts on request', async () => {
    await renderRoute('/watchlist');
    await pressButton('Hide the amounts');
    await pressControl('tab', 'Dividends');
    expect(screen.queryByText(/32,000|800/)).toBeNull();
    expect(screen.queryByLabelText(/800/)).toBeNull();
  });

  it('keeps paid, declared and proposed income apart', async () => {
    await renderRoute('/watchlist');
    await pressControl('tab', 'Dividends');
    expect(
      screen.getAllByRole('img', { name: /: EGP [1-9]/ }).map(({ props }) => props['aria-label']),
    ).toEqual(['May 2026 · Paid: EGP 800', 'July 2026 · Declared: EGP 200', 'Proposed: EGP 100']);
  });

  it('says which stocks have reported this season', async () => {
    await renderRoute('/watchlist');
    await pressControl('tab', 'Results');
    expect(screen.getByText('Reported this season: 1 of 1')).toBeOnTheScreen();
  });

  it('sends no share count', async () => {
    useWatchlist.setState({ shareCounts: { COMI: 987_654 } });
    await renderRoute('/watchlist');
    expect(listRequests('HistorySummaries')).not.toHaveLength(0);
    expect(JSON.stringify(['HistorySummaries', 'OfflineStock', 'Watchlist'].map(listRequests))).not.toContain(
      '987654',
    );
  });
});

describe('after a bonus issue, My stocks', () => {
  beforeEach(async () => {
    seedHistory({ shareChanges: [BONUS_ISSUE] });
    await renderRoute('/watchlist');
  });

  it('shows no total', () => {
    expect(screen.getByLabelText('Value of your shares')).not.toHaveTextContent(/EGP/);
  });

  it.each([
    ['Update to 500', 'EGP 40,000'],
    ['Keep 400', 'EGP 32,000'],
  ])('shows the total again after "%s"', async (buttonName, expectedTotal) => {
    await pressButton(buttonName);
    expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
  });

  it('offers the new count again after Undo', async () => {
    await pressButton('Update to 500');
    await pressButton('Undo');
    expect(screen.getByRole('button', { name: 'Update to 500' })).toBeOnTheScreen();
  });
});

describe("the calendar's month view", () => {
  it("goes back to a past payment, with the owner's amount", async () => {
    serverData.calendarEntries = [PAYMENT_ENTRY];
    await renderRoute('/calendar');
    await pressControl('tab', 'Month');
    await pressButton('Previous month');
    expect(screen.getByRole('button', { name: PAYMENT_ENTRY.titleEn })).toHaveTextContent(
      /Yours: EGP 1,000 before tax/,
    );
  });

  it('says that a holiday has no session', async () => {
    api.holidays.mockReturnValue([{ day: '2026-06-30' }]);
    await renderRoute('/calendar');
    await pressControl('tab', 'Month');
    await pressControl('checkbox', 'Tuesday 30 June · No session');
    expect(screen.getByText('Exchange holiday: no session')).toBeOnTheScreen();
  });
});

describe('a definition', () => {
  const event = createStockEvent('COMI', {
    titleEn: 'CIB pays EGP 2 a share, cut-off 23 June',
    whyEn: 'Consolidated figures may differ.',
  });

  it.each([
    ['link', 'Consolidated', /together with its subsidiaries/],
    ['button', 'Cut-off', /^The last session/],
  ])('opens from the %s "%s"', async (role, name, expectedText) => {
    serverData.events = [event];
    await renderRoute(`/event/${event.id}`);
    await pressControl(role, name);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
