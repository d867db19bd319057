import { screen } from '@testing-library/react-native';
import { emitLayout, fillSearchField } from '../support/actions';
import { api, createStock, interceptOperation, serverData, stallRequest } from '../support/api';
import { renderRoute, seedSession, seedWatchlist } from '../support/app';
import { createCalendarEntry } from '../support/calendar';
import { createCompany, createQuote, createStockEvent } from '../support/records';

const company = createCompany('COMI', { quote: createQuote(84.6) });
const event = createStockEvent('COMI', { companies: [company] });
const entry = createCalendarEntry({ date: '2026-06-23' });

beforeEach(() => {
  serverData.companies = [company];
  serverData.events = [event];
  serverData.calendarEntries = [entry];
  serverData.alerts = [{ id: '1', kind: 'event', event }];
  seedSession();
  seedWatchlist(['COMI']);
});

/** Opens `path` with nothing saved. Only the first request of `operationName` gets a response. */
function renderWithOneResponse(path, operationName) {
  interceptOperation('*', stallRequest, Infinity);
  interceptOperation(operationName, (respond) => respond());
  return renderRoute(path);
}

it.each([
  ['Feed', '/', event.titleEn],
  ['Event', `/event/${event.id}`, 'EGP 84.60'],
  ['Watchlist', '/watchlist', 'EGP 84.60'],
  ['Companies', '/pick-stocks', 'COMI'],
  ['Calendar', '/calendar', entry.titleEn],
  ['Inbox', '/alerts', event.titleEn],
])('one %s request fills its screen', async (operationName, path, expectedText) => {
  await renderWithOneResponse(path, operationName);
  expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
});

it('one StockPage request gives the chart and the events', async () => {
  const chart = { range: 'month', points: [createQuote(80), createQuote(84.6)] };
  api.stock.mockReturnValue(createStock('COMI', { chart }));
  await renderWithOneResponse('/stock/COMI', 'StockPage');
  await emitLayout();
  expect(screen.getByRole('img', { name: /^Price chart/ })).toBeOnTheScreen();
  expect(screen.getByText(event.titleEn)).toBeOnTheScreen();
});

it('one SearchEvents request gives the results', async () => {
  api.searchEvents.mockReturnValue({ events: [event] });
  await renderWithOneResponse('/search', 'SearchEvents');
  await fillSearchField('dividend');
  expect(await screen.findByText(event.titleEn)).toBeOnTheScreen();
});
