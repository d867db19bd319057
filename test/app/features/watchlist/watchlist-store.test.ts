import {
  addWatchItem,
  moveWatchItem,
  removeWatchItem,
  restoreWatchItem,
  setShareCount,
  useWatchlist,
} from '@egx/app/stores/watchlist-store';

beforeEach(() => ['A', 'B', 'C'].forEach(addWatchItem));

it.each([
  ['C', 0, 'CAB'],
  ['A', 1, 'BAC'],
  ['A', 9, 'BCA'],
])('moves %s to index %i', (companyId, toIndex, expectedOrder) => {
  moveWatchItem(companyId, toIndex);
  expect(useWatchlist.getState().items.map((item) => item.companyId)).toEqual([...expectedOrder]);
});

it('keeps the share count through Undo', () => {
  const [item] = useWatchlist.getState().items;
  setShareCount('A', 500);
  removeWatchItem('A');
  restoreWatchItem(item, 0);
  expect(useWatchlist.getState().shareCounts.A).toBe(500);
});

it('drops the old share count when a stock is followed again', () => {
  setShareCount('A', 500);
  removeWatchItem('A');
  addWatchItem('A');
  expect(useWatchlist.getState().shareCounts.A).toBeUndefined();
});
