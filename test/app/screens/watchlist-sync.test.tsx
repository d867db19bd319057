import { SECOND_MS } from '@egx/rules/durations';
import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { completeSignIn, listAccountStocks } from '../support/account';
import { advanceTime, pressButton, pressControl } from '../support/actions';
import {
  api,
  createApiError,
  dropResponse,
  failRequest,
  interceptOperation,
  listRequests,
  serverData,
  setOnline,
  stallRequest,
} from '../support/api';
import { renderRoute, restartApp, seedSession } from '../support/app';
import { createCompany, createViewer, createWatchItem } from '../support/records';

function toggleStock(ticker) {
  return pressControl('checkbox', ticker);
}

function getStockOption(ticker) {
  return screen.getByRole('checkbox', { name: ticker });
}

beforeEach(async () => {
  serverData.companies = [createCompany('COMI'), createCompany('JUFO')];
  seedSession();
  await renderRoute('/pick-stocks');
});

it('add, remove, add with the first request delayed ends with the stock present', async () => {
  interceptOperation('SyncWatchlist', (respond) => delay(SECOND_MS).then(respond));
  await toggleStock('JUFO');
  await toggleStock('JUFO');
  await toggleStock('JUFO');
  await advanceTime(SECOND_MS);

  const sentEdits = api.syncWatchlist.mock.calls.flatMap(([{ edits }]) => edits);
  expect(sentEdits.map(({ type }) => type)).toEqual(['add', 'remove', 'restore']);
  expect(listAccountStocks()).toEqual(['JUFO']);
  expect(getStockOption('JUFO')).toBeChecked();
});

it.each([
  ['a network error', failRequest],
  ['a 502', () => new Response('Bad Gateway', { status: 502 })],
  [
    'an HTML page',
    () => new Response('<h1>Top up your balance</h1>', { headers: { 'content-type': 'text/html' } }),
  ],
  ['a lost response', dropResponse],
])('after %s the same edit is sent again', async (_description, handleRequest) => {
  interceptOperation('SyncWatchlist', handleRequest);
  await toggleStock('JUFO');
  await advanceTime(2 * SECOND_MS);

  const [, failedRequest, repeatedRequest] = listRequests('SyncWatchlist');
  expect(repeatedRequest.variables).toEqual(failedRequest.variables);
  expect(listAccountStocks()).toEqual(['JUFO']);
});

it('two phones that edit different stocks both win', async () => {
  await setOnline(false);
  await toggleStock('JUFO');
  serverData.watchlist = [createWatchItem('COMI')];
  await setOnline(true);

  expect(getStockOption('COMI')).toBeChecked();
  expect(listAccountStocks()).toEqual(['COMI', 'JUFO']);
});

it('queued edits survive a restart and arrive in order', async () => {
  interceptOperation('SyncWatchlist', stallRequest);
  await toggleStock('JUFO');
  await toggleStock('COMI');
  expect(listAccountStocks()).toEqual([]);

  await restartApp('/');
  expect(listAccountStocks()).toEqual(['JUFO', 'COMI']);
});

it('Undo restores a synced stock at its position', async () => {
  await toggleStock('JUFO');
  await toggleStock('COMI');
  await toggleStock('JUFO');
  await pressButton('Undo');
  expect(listAccountStocks()).toEqual(['JUFO', 'COMI']);
});

it("an offline removal and Undo keep another phone's change", async () => {
  await toggleStock('JUFO');
  await setOnline(false);
  await toggleStock('JUFO');
  await pressButton('Undo');
  serverData.watchlist = [createWatchItem('JUFO', { isOwned: true })];
  await setOnline(true);
  expect(api.syncWatchlist.mock.calls.flatMap(([{ edits }]) => edits)).toHaveLength(3);
  expect(serverData.watchlist).toMatchObject([{ companyId: 'JUFO', isOwned: true }]);
});

describe('an edit that is queued when the session ends', () => {
  beforeEach(async () => {
    const error = createApiError('UNAUTHENTICATED');
    api.syncWatchlist.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    api.refreshSession.mockRejectedValue(error);
    await toggleStock('JUFO');
    await pressButton('Sign in again');
    expect(listAccountStocks()).toEqual([]);
  });

  it('is hidden without a sign-in', async () => {
    await pressButton('Back');
    expect(getStockOption('JUFO')).not.toBeChecked();
  });

  it('arrives after the same user signs in', async () => {
    await completeSignIn();
    expect(listAccountStocks()).toEqual(['JUFO']);
  });

  it('does not reach another user', async () => {
    serverData.user = createViewer({ id: 'omar', email: 'omar@example.com' });
    await completeSignIn();
    expect(listAccountStocks()).toEqual([]);
    expect(getStockOption('JUFO')).not.toBeChecked();
  });
});
