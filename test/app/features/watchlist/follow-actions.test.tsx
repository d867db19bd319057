import { followStock, unfollowStock } from '@egx/app/components/watchlist/follow-actions';
import { StockLimitSheet } from '@egx/app/components/watchlist/stock-limit-sheet';
import { setShareCount, useWatchlist } from '@egx/app/stores/watchlist-store';
import { ToastHost } from '@egx/app/ui/toast';
import { HOUR_MS } from '@egx/rules/durations';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { COMPANY } from '../../support/events';
import { renderInApp } from '../../support/render';

it('follows a stock once', () => {
  followStock(COMPANY);
  followStock(COMPANY);
  expect(useWatchlist.getState().items).toHaveLength(1);
});

it("refuses a guest's eleventh stock and says why", async () => {
  renderInApp(<StockLimitSheet />);
  await act(async () =>
    range(11).forEach((index) => followStock({ id: `company-${index}`, symbol: 'ABCD' })),
  );
  expect(screen.getByText(/up to 10 stocks/)).toBeOnTheScreen();
  expect(useWatchlist.getState().items).toHaveLength(10);
});

it('restores the position and ownership of a stock on Undo', async () => {
  const items = ['first', COMPANY.id, 'last'].map((companyId) => ({ companyId, isOwned: true }));
  useWatchlist.setState({ items });
  renderInApp(<ToastHost />);
  await act(async () => unfollowStock(COMPANY));
  expect(useWatchlist.getState().items).toHaveLength(2);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(useWatchlist.getState().items).toEqual(items);
});

describe('following an owned stock after unfollowing it', () => {
  const items = [COMPANY.id, 'last'].map((companyId) => ({ companyId, isOwned: true, alertLevel: 'all' }));

  beforeEach(() => {
    jest.useFakeTimers();
    useWatchlist.setState({ items });
    setShareCount(COMPANY.id, 10_000);
    unfollowStock(COMPANY);
  });
  afterEach(() => jest.useRealTimers());

  it('at once restores its position, settings and share count', () => {
    followStock(COMPANY);
    expect(useWatchlist.getState()).toMatchObject({ items, shareCounts: { [COMPANY.id]: 10_000 } });
  });

  it('an hour later starts without a holding', () => {
    jest.advanceTimersByTime(HOUR_MS);
    followStock(COMPANY);
    expect(useWatchlist.getState().items[1]).toMatchObject({ companyId: COMPANY.id, isOwned: false });
    expect(useWatchlist.getState().shareCounts[COMPANY.id]).toBeUndefined();
  });
});
