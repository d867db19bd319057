import { applyEdits } from '@egx/rules/watchlist';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const EARLIER = '2026-06-01T00:00:00.000Z';
const LATER = '2026-06-02T00:00:00.000Z';

function createItem(companyId, fields = {}) {
  return { companyId, isOwned: false, alertLevel: 'high', lastReadAt: EARLIER, ...fields };
}

const companyIdArbitrary = fc.constantFrom(...'ABCDE');
const editsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('add', 'add', 'remove', 'set_owned', 'set_alert_level', 'move', 'mark_read'),
    companyId: companyIdArbitrary,
    isOwned: fc.boolean(),
    alertLevel: fc.constantFrom('all', 'high', 'none'),
    afterCompanyId: fc.option(companyIdArbitrary),
    lastReadAt: fc.constantFrom(EARLIER, LATER),
  }),
  { size: 'medium' },
);

test('adding a stock again downgrades nothing', () => {
  const item = createItem('A', { isOwned: true, alertLevel: 'all', lastReadAt: LATER });
  expect(applyEdits([item], [{ type: 'add', ...createItem('A') }], 1)).toEqual({
    items: [item],
    refusedEdits: [],
    removals: [],
  });
});

test('adding a stock again as owned marks it owned', () => {
  const { items } = applyEdits(
    [createItem('A')],
    [{ type: 'add', ...createItem('A', { isOwned: true }) }],
    10,
  );
  expect(items[0].isOwned).toBe(true);
});

test('refuses an add beyond the limit', () => {
  const edit = { type: 'add', ...createItem('B') };
  expect(applyEdits([createItem('A')], [edit], 1)).toEqual({
    items: [createItem('A')],
    refusedEdits: [edit],
    removals: [],
  });
});

test('never moves lastReadAt back', () => {
  const item = createItem('A', { lastReadAt: LATER });
  expect(applyEdits([item], [{ type: 'mark_read', companyId: 'A', lastReadAt: EARLIER }], 10).items).toEqual([
    item,
  ]);
});

test.each([
  ['C', null, 'CAB'],
  ['A', 'B', 'BAC'],
  ['A', 'C', 'BCA'],
  ['B', 'B', 'ABC'],
  ['B', 'X', 'ABC'],
  ['X', null, 'ABC'],
])('moving %s after %s in ABC gives %s', (companyId, afterCompanyId, expected) => {
  const { items } = applyEdits(
    [...'ABC'].map((id) => createItem(id)),
    [{ type: 'move', companyId, afterCompanyId }],
    10,
  );
  expect(items.map((item) => item.companyId).join('')).toBe(expected);
});

test('never exceeds the limit or lists a company twice', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const companyIds = applyEdits([], edits, 3).items.map((item) => item.companyId);
      expect(companyIds).toEqual([...new Set(companyIds)].slice(0, 3));
    }),
    { seed: 1 },
  );
});

test('gives the same list however the edits are batched', () => {
  fc.assert(
    fc.property(editsArbitrary, editsArbitrary, (firstBatch, secondBatch) => {
      const { items } = applyEdits(applyEdits([], firstBatch, 3).items, secondBatch, 3);
      expect(items).toEqual(applyEdits([], [...firstBatch, ...secondBatch], 3).items);
    }),
    { seed: 1 },
  );
});

test('remove, then restore with an outdated item, leaves any list unchanged', () => {
  fc.assert(
    fc.property(editsArbitrary, companyIdArbitrary, (otherPhoneEdits, companyId) => {
      const { items } = applyEdits([], otherPhoneEdits, 5);
      const edits = [
        { type: 'remove', companyId },
        { type: 'restore', ...createItem(companyId), index: 0 },
      ];
      expect(applyEdits(items, edits, 5).items).toEqual(items);
    }),
    { seed: 19 },
  );
});

test('restore without a recorded removal inserts the sent item at its index', () => {
  const { items } = applyEdits([createItem('A')], [{ type: 'restore', ...createItem('B'), index: 0 }], 5);
  expect(items).toEqual([createItem('B'), createItem('A')]);
});
