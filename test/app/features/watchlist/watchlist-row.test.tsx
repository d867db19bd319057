import { savedWatchlist } from '@egx/app/components/watchlist/watchlist-query';
import { WatchlistScreen } from '@egx/app/features/watchlist/watchlist-screen';
import { clearCacheStore } from '@egx/app/stores/cache-store';
import { useSession } from '@egx/app/stores/session-store';
import { addWatchItem, useWatchlist } from '@egx/app/stores/watchlist-store';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../support/render';

jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  useFocusEffect: jest.fn(),
  useScrollToTop: jest.fn(),
}));

const TRADING_STATES = { AAAA: 'open', BBBB: 'open', CCCC: 'suspended' };

beforeEach(() => clearCacheStore(savedWatchlist.store));

function createWatchedStock([id, tradingState]) {
  const quote = {
    __typename: 'Quote',
    last: 12.5,
    changePct: 1.2,
    currency: 'EGP',
    asOf: '2026-06-17T08:45:00Z',
  };
  const names = { shortNameAr: null, shortNameEn: null, sectorAr: null, sectorEn: null };
  return {
    __typename: 'WatchedStock',
    id,
    lastReadAt: '2026-06-01T00:00:00Z',
    unreadCount: 0,
    unreadEntries: [],
    sparkline: [12.4, 12.5],
    company: { __typename: 'Company', id, symbol: `${id}.CA`, tradingState, quote, ...names },
  };
}

async function findRow(ticker) {
  for (const id of Object.keys(TRADING_STATES)) addWatchItem(id);
  const watchedStocks = Object.entries(TRADING_STATES).map(createWatchedStock);
  // Other requests, such as the calendar's, stay pending.
  const handleRequest = ({ operationName }) =>
    operationName === 'Watchlist' ? { marketState: 'open', watchedStocks } : new Promise(() => {});
  renderInApp(<WatchlistScreen />, { handleRequest });
  await screen.findByText('Market open');
  return screen.getByRole('button', { name: ticker });
}

it.each([
  ['Move BBBB up', ['BBBB', 'AAAA', 'CCCC']],
  ['Move BBBB down', ['AAAA', 'CCCC', 'BBBB']],
  ['Remove BBBB', ['AAAA', 'CCCC']],
])('performs the screen reader action "%s"', async (actionName, expectedIds) => {
  fireEvent(await findRow('BBBB'), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(useWatchlist.getState().items.map((item) => item.companyId)).toEqual(expectedIds);
});

it('offers no move up on the first row', async () => {
  const { accessibilityActions } = (await findRow('AAAA')).props;
  expect(accessibilityActions.map(({ label }) => label)).toEqual(['Move AAAA down', 'Remove AAAA']);
});

it('shows a suspension in place of the change', async () => {
  expect(await findRow('CCCC')).toHaveTextContent('CCCCEGP 12.50Suspended');
});

it('offers a retry when the request fails and no company is saved', async () => {
  addWatchItem('AAAA');
  renderInApp(<WatchlistScreen />, {
    handleRequest: () => Promise.reject(new Error('Network request failed')),
  });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('offers sign-in while the watchlist is locked', () => {
  useSession.setState({ expiredUser: { id: '1', email: 'investor@example.com' } });
  renderInApp(<WatchlistScreen />);
  expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
});
