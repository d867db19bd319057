import { MINUTE_MS, SECOND_MS } from '@egx/rules/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { advanceTime, pressButton } from '../support/actions';
import { api, serverData } from '../support/api';
import { renderRoute, seedWatchlist } from '../support/app';
import { createCompany, createQuote } from '../support/records';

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

it('a long list mounts its last stock only when it is scrolled', async () => {
  seedWatchlist(range(25).map((index) => `AB${index}`));
  await renderRoute('/watchlist');
  expect(screen.queryByRole('button', { name: 'AB24' })).toBeNull();

  fireEvent.scroll(getRow('AB0'), { nativeEvent: { contentOffset: { y: 400 } } });
  await advanceTime(SECOND_MS);
  expect(getRow('AB24')).toBeOnTheScreen();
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
