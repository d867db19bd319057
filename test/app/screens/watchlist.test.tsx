import { MINUTE_MS } from '@egx/rules/durations';
import { screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { advanceTime, pressButton, queryEventCards } from '../support/actions';
import { api, createStock, serverData } from '../support/api';
import { renderRoute, seedWatchlist } from '../support/app';
import { createCompany, createQuote, createStockEvent } from '../support/records';

const TICKERS = ['COMI', 'JUFO', 'SWDY'];

function getRow(ticker) {
  return screen.getByRole('button', { name: ticker });
}

it('an untraded share shows its date while the market is closed', async () => {
  serverData.companies = [
    createCompany('COMI', { tradingState: 'closed', quote: createQuote(80) }),
    createCompany('SWDY', {
      tradingState: 'not_traded',
      quote: createQuote(70, { asOf: '2026-06-16T14:30:00+03:00' }),
    }),
  ];
  api.marketState.mockReturnValue('closed');
  seedWatchlist(['COMI', 'SWDY']);
  await renderRoute('/watchlist');
  expect(screen.getByText('Market closed')).toBeOnTheScreen();
  expect(getRow('SWDY')).toHaveTextContent(/No recent trades16 June/);
});

it('prices refresh each minute while the market is open', async () => {
  serverData.companies = [createCompany('COMI', { quote: createQuote(80) })];
  seedWatchlist(['COMI']);
  await renderRoute('/watchlist');
  expect(screen.getByText('Market open')).toBeOnTheScreen();

  serverData.companies = [createCompany('COMI', { quote: createQuote(81) })];
  await advanceTime(MINUTE_MS);
  expect(getRow('COMI')).toHaveTextContent(/81\.00/);
});

it('an event that arrived after the last visit is new, although its source is older', async () => {
  const lastReadAt = '2026-06-01T00:00:00.000Z';
  const unreadEvents = jest.fn(() => [createStockEvent('JUFO', { rankedAt: '2026-05-25T06:00:00Z' })]);
  api.stock.mockReturnValue(createStock('JUFO', { unreadEvents }));
  seedWatchlist(['JUFO'], { lastReadAt });
  await renderRoute('/watchlist');
  await pressButton('JUFO');

  expect(unreadEvents.mock.lastCall[0]).toEqual({ lastReadAt });
  expect(queryEventCards(within(screen.getByLabelText('New since your last visit')))).toHaveLength(1);
});

it('a list that is mounted in several batches shows its last stock', async () => {
  seedWatchlist(range(25).map((index) => `AB${index}`));
  await renderRoute('/watchlist');
  expect(await screen.findByRole('button', { name: 'AB24' })).toBeOnTheScreen();
});

describe('the edit mode', () => {
  beforeEach(async () => {
    seedWatchlist(TICKERS);
    await renderRoute('/watchlist');
    await pressButton('Edit the list');
  });

  it('reorders without a gesture', async () => {
    await pressButton('Move SWDY up');
    await pressButton('Move COMI down');
    const [firstButton, secondButton] = screen.getAllByRole('button', { name: /^Move \w+ up$/ });
    expect(firstButton).toHaveAccessibleName('Move SWDY up');
    expect(firstButton).toBeDisabled();
    expect(secondButton).toHaveAccessibleName('Move COMI up');
  });

  it('leads to the empty state when every stock is removed', async () => {
    for (const ticker of TICKERS) await pressButton(`Remove ${ticker}`);
    expect(screen.getByText('Your watchlist is empty')).toBeOnTheScreen();
  });
});
