import { listRecentPayments } from '@egx/server/history/payments';
import { getPriceDivisor } from '@egx/server/history/price-adjustments';
import { describe, expect, test } from 'vitest';
import { createDatedStatement, deriveFromStatements } from '../../support/history';

const TERMS = {
  couponNumber: 7,
  perShare: 3.5,
  currency: 'EGP',
  cutOffDate: '2026-04-12',
  paymentDate: '2026-04-15',
};
const PROPOSAL = createDatedStatement('2026-02-10', 'dividend', 'proposed', {
  perShare: 3.5,
  currency: 'EGP',
});
const DECLARATION = createDatedStatement('2026-04-01', 'dividend', 'declared', TERMS);
const INSTALMENT_DECLARATION = createDatedStatement('2026-04-01', 'dividend', 'declared', {
  ...TERMS,
  instalments: [
    { perShare: 1.5, cutOffDate: '2026-04-12', paymentDate: '2026-04-15' },
    { perShare: 2, cutOffDate: '2026-05-24', paymentDate: '2026-05-27' },
  ],
});
const EX_DATE = '2026-05-11';

function createCapitalChange(facts) {
  return createDatedStatement('2026-05-03', 'capital', 'declared', {
    cutOffDate: '2026-05-10',
    exDate: EX_DATE,
    ...facts,
  });
}

describe('a dividend', () => {
  test('counts once, with its corrected amount', () => {
    const correction = createDatedStatement('2026-04-02', 'dividend', 'correction', {
      ...TERMS,
      perShare: 0.35,
    });
    expect(deriveFromStatements([DECLARATION, correction]).dividends).toMatchObject([
      { perShare: 0.35, eventId: correction.eventId },
    ]);
  });

  describe('after a correction without readable terms', () => {
    const correction = createDatedStatement('2026-04-02', 'dividend', 'correction', {});
    const history = deriveFromStatements([DECLARATION, correction]);

    test('is marked', () => {
      expect(history.dividends).toMatchObject([{ perShare: 3.5, hasWithdrawnTerms: true }]);
    });

    test('is no coming payment', () => {
      expect(listRecentPayments(history, '2026-04-10')).toEqual([]);
    });
  });

  test('does not count after its cancellation', () => {
    const cancellation = createDatedStatement('2026-04-05', 'dividend', 'cancelled', { couponNumber: 7 });
    expect(deriveFromStatements([DECLARATION, cancellation]).dividends).toEqual([]);
  });

  test('has no date for a postponed payment, and keeps that of an earlier one', () => {
    const postponement = createDatedStatement('2026-05-25', 'dividend', 'postponed', { couponNumber: 7 });
    expect(
      deriveFromStatements([INSTALMENT_DECLARATION, postponement]).dividends[0].instalments,
    ).toMatchObject([{ paymentDate: '2026-04-15' }, { paymentDate: null }]);
  });

  test('is paid on the bonus shares for an instalment whose cut-off follows their ex-date', () => {
    const statements = [INSTALMENT_DECLARATION, createCapitalChange({ action: 'bonus', shareRatio: 1 })];
    expect(deriveFromStatements(statements).dividends[0].instalments).toMatchObject([
      { adjustedPerShare: 0.75, cutOffDate: '2026-04-12' },
      { adjustedPerShare: 2, cutOffDate: '2026-05-24' },
    ]);
  });

  test('is a proposal until it is declared', () => {
    expect(deriveFromStatements([PROPOSAL])).toMatchObject({
      dividends: [],
      proposedDividend: { perShare: 3.5 },
    });
    expect(deriveFromStatements([PROPOSAL, DECLARATION]).proposedDividend).toBeNull();
  });

  test('is no longer proposed half a year later', () => {
    expect(deriveFromStatements([PROPOSAL], '2026-08-10').proposedDividend).toBeNull();
  });

  test.each([
    ['2026-05-10', 3.5],
    [EX_DATE, 17.5],
  ])('on %s is %d a share, around a reverse split', (today, expected) => {
    const statements = [DECLARATION, createCapitalChange({ action: 'reverse_split', shareRatio: 0.2 })];
    expect(deriveFromStatements(statements, today).dividends[0].adjustedPerShare).toBe(expected);
  });
});

test.each([
  ['a reverse split', { action: 'reverse_split', shareRatio: 0.2 }, 61, 0.2],
  ['a rights issue', { action: 'rights', shareRatio: 1, pricePerShare: 4, currency: 'EGP' }, 8.1, 1.5],
  [
    'a rights issue above the market price',
    { action: 'rights', shareRatio: 1, pricePerShare: 15, currency: 'EGP' },
    12,
    1,
  ],
])('adjusts a close of 12 for %s', (_name, facts, priceAfter, expected) => {
  const createClose = (last) => ({ last, currency: 'EGP', previousClose: null });
  const history = deriveFromStatements([createCapitalChange(facts)]);
  expect(getPriceDivisor(history, EX_DATE, createClose(12), createClose(priceAfter))).toBe(expected);
});
