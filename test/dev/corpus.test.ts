import { expect, test } from 'vitest';
import { fitLogisticRegression } from '../../dev/commands/corpus/logistic-regression';
import { createBaseline, findRegressions } from '../../dev/commands/corpus/report';

function createScores(rightCount) {
  return { tuning: { 'merges right': { right: rightCount, of: 3 } }, validation: {} };
}

test('a score equal to its baseline passes', () => {
  expect(findRegressions(createScores(2), createBaseline(createScores(2)))).toEqual([]);
});

test('a score below its baseline is a regression', () => {
  expect(findRegressions(createScores(1), createBaseline(createScores(2)))).toEqual([
    'merges right (tuning): 33.3% is below the baseline of 66.7%',
  ]);
});

test('an intercept alone is fitted to the log-odds of the examples', () => {
  const examples = Array.from({ length: 400 }, (_, index) => ({ features: [1], isPositive: index % 4 > 0 }));
  expect(fitLogisticRegression(examples, 1)[0]).toBeCloseTo(Math.log(3), 1);
});
