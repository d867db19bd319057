import { MINUTE_MS } from '@egx/rules/durations';
import { screen } from '@testing-library/react-native';
import { advanceTime, fillSearchField, pressButton, pressControl, queryEventCards } from '../support/actions';
import { api, closeSockets, failRequest, interceptOperation, serverData } from '../support/api';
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
  expect(queryEventCards()[0]).toHaveTextContent(/JUFO.*You own this stock/);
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
