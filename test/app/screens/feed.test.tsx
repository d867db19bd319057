import { MINUTE_MS } from '@egx/rules/durations';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { advanceTime, fillSearchField, pressButton, pressControl, queryEventCards } from '../support/actions';
import {
  api,
  closeSockets,
  emitSubscription,
  failRequest,
  interceptOperation,
  serverData,
  setOnline,
} from '../support/api';
import { renderRoute, restartApp, seedWatchlist } from '../support/app';
import { createEvent } from '../support/events';
import { createCompany, createStockEvent } from '../support/records';

beforeEach(() => {
  serverData.companies = [createCompany('JUFO'), createCompany('COMI')];
  serverData.events = [createStockEvent('JUFO', { importance: 4 }), createStockEvent('COMI')];
});

it.each([
  ['My stocks', /COMI/],
  ['High only', /JUFO/],
])('the filter "%s" lists only its events', async (filterName, expectedText) => {
  seedWatchlist(['COMI']);
  await renderRoute('/');
  expect(queryEventCards()).toHaveLength(2);

  await pressControl('radio', filterName);
  expect(queryEventCards()).toHaveLength(1);
  expect(queryEventCards()[0]).toHaveTextContent(expectedText);
});

it('"My stocks" with an empty watchlist leads to the stock picker', async () => {
  await renderRoute('/');
  await pressControl('radio', 'My stocks');
  await pressButton('Pick your stocks');
  expect(screen).toHavePathname('/pick-stocks');
});

it('a stock that was marked as owned ranks the feed after a restart', async () => {
  await renderRoute('/pick-stocks');
  await pressControl('checkbox', 'JUFO');
  await pressControl('switch', /I own this stock/);

  await restartApp('/');
  expect(api.feed).toHaveBeenLastCalledWith(expect.objectContaining({ ownedCompanyIds: ['JUFO'] }));
  expect(queryEventCards()[0]).toHaveTextContent(/JUFOYou own this/);
});

it('the stock picker narrows its list to a name as it is typed', async () => {
  serverData.companies = [createCompany('COMI'), createCompany('JUFO', { nameAr: 'جهينة' })];
  await renderRoute('/pick-stocks');
  await fillSearchField('جهينه');
  expect(screen.getByRole('checkbox')).toHaveTextContent(/JUFO/);
});

it('routine items appear only with their setting', async () => {
  serverData.events = [createStockEvent('JUFO', { importance: 1 })];
  await renderRoute('/');
  expect(screen.getByText('No events here yet')).toBeOnTheScreen();

  await pressControl('tab', 'Settings');
  await pressControl('switch', 'Show routine items');
  await pressControl('tab', 'Feed');
  expect(queryEventCards()).toHaveLength(1);
});

it('an event that was published while the socket was down is announced after reconnecting', async () => {
  await renderRoute('/');
  closeSockets();
  serverData.events.push(createStockEvent('SWDY'));
  await advanceTime(MINUTE_MS / 2);
  expect(screen.getByRole('button', { name: '1 new event' })).toBeOnTheScreen();
});

it('a failed load says so, and loads on retry', async () => {
  interceptOperation('*', failRequest, Infinity);
  await renderRoute('/');
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  interceptOperation('Feed', (respond) => respond());
  await pressButton('Try again');
  expect(queryEventCards()).toHaveLength(2);
});

it("a rate decision names only the user's holdings in rate-sensitive sectors", async () => {
  serverData.companies = [
    createCompany('COMI', { sectorEn: 'Banks' }),
    createCompany('JUFO', { sectorEn: 'Food, Beverages and Tobacco' }),
    createCompany('TMGH', { sectorEn: 'Real Estate' }),
  ];
  const facts = { __typename: 'RateFacts', decision: 'cut' };
  serverData.events = [createEvent({ topic: 'rate', companies: [], facts })];
  seedWatchlist(['COMI', 'JUFO'], { isOwned: true });
  seedWatchlist(['TMGH']);
  await renderRoute('/');
  expect(screen.getByText(/follows the rate: banks \(.COMI.\)$/)).toBeOnTheScreen();
});

it('"My stocks" lists stories of importance 1, but no paperwork', async () => {
  serverData.events = [
    createStockEvent('COMI', { importance: 1 }),
    createStockEvent('COMI', { importance: 1, isPaperwork: true }),
  ];
  seedWatchlist(['COMI']);
  await renderRoute('/');
  await pressControl('radio', 'My stocks');
  expect(queryEventCards()).toHaveLength(1);
});

it('the filters are remembered after a restart', async () => {
  serverData.events.push(
    createStockEvent('SWDY', { topic: 'deal', importance: 4 }),
    createStockEvent('ETEL', { topic: 'deal' }),
  );
  await renderRoute('/');
  await pressControl('radio', 'High only');
  await pressButton('Topic');
  await pressControl('radio', 'Deal');
  await restartApp('/');
  expect(queryEventCards()).toHaveLength(1);
  expect(queryEventCards()[0]).toHaveTextContent(/SWDY/);
});

it('an event that was published during a short loss of network is announced', async () => {
  await renderRoute('/');
  await setOnline(false);
  serverData.events.push(createStockEvent('SWDY'));
  await setOnline(true);
  expect(await screen.findByRole('button', { name: '1 new event' })).toBeOnTheScreen();
});

it('the pill loads the page of a new event and marks its card', async () => {
  serverData.events = range(32).map(() => createStockEvent('JUFO'));
  await renderRoute('/');
  serverData.events.push(createStockEvent('SWDY', { importance: 2 }));
  await emitSubscription('eventPublished', serverData.events[32]);
  await pressButton('1 new event');
  await advanceTime(0);
  expect(queryEventCards()[32]).toHaveTextContent(/SWDYNew/);
  expect(screen.queryByRole('button', { name: '1 new event' })).toBeNull();
});

describe('results of companies outside the EGX30', () => {
  function createResults(ticker, netProfit = 3e6) {
    const facts = {
      __typename: 'ResultsFacts',
      basis: 'standalone',
      currency: 'EGP',
      netProfit,
      priorNetProfit: 2e6,
    };
    return createStockEvent(ticker, {
      topic: 'results',
      facts,
      companies: [createCompany(ticker, { isEgx30: false })],
    });
  }

  it('fold into one table, which counts those of later pages too', async () => {
    serverData.events = range(25).map((index) => createResults(`AB${index}`));
    await renderRoute('/');
    expect(screen.getByText('25 other companies filed results')).toBeOnTheScreen();
    expect(queryEventCards()).toHaveLength(0);
  });

  it('keep their card when the user follows the company', async () => {
    serverData.events = [createResults('ABCD')];
    serverData.companies = serverData.events[0].companies;
    seedWatchlist(['ABCD']);
    await renderRoute('/');
    expect(queryEventCards()).toHaveLength(1);
  });

  it.each([
    [3e6, /StandaloneEGP 3 millionprofit .↑ 50%/],
    [-1e6, /StandaloneEGP 1 millionloss after a profit$/],
  ])('word a net profit of %d with its basis', async (netProfit, expected) => {
    serverData.events = [createResults('ABCD', netProfit)];
    await renderRoute('/');
    expect(screen.getByRole('button', { name: 'ABCD' })).toHaveTextContent(expected);
  });
});
