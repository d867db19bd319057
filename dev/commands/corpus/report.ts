import { mapValues, round } from 'es-toolkit';
import { PARTS, type Part, type Scores } from './score';

/** The lowest accepted percentage of each measure. */
export type Baseline = Record<Part, Record<string, number | undefined>>;

type Count = Scores[Part][string];

export function createBaseline(scores: Scores): Baseline {
  return mapValues(scores, (tally) => mapValues(tally, computePercentage));
}

/** Describes each measure that is below its baseline, or that is no longer measured. */
export function findRegressions(scores: Scores, baseline: Baseline): string[] {
  return PARTS.flatMap((part) =>
    Object.entries(baseline[part]).flatMap(([measure, minimum = 0]) => {
      const percentage = computePercentage(scores[part][measure]) ?? 0;
      return percentage < minimum
        ? `${measure} (${part}): ${percentage}% is below the baseline of ${minimum}%`
        : [];
    }),
  );
}

export function formatScores(scores: Scores): string {
  const measures = Object.keys(scores.tuning).sort();
  const rows = measures.map((measure) => [
    measure,
    ...PARTS.map((part) => formatCount(scores[part][measure])),
  ]);
  return [['measure', 'tuning', 'validation'], ...rows]
    .map((cells) =>
      cells
        .map((cell) => cell.padEnd(22))
        .join('')
        .trimEnd(),
    )
    .join('\n');
}

function formatCount(count: Count | undefined): string {
  return count?.of ? `${computePercentage(count)}% ${count.right}/${count.of}` : '-';
}

function computePercentage(count: Count | undefined): number | undefined {
  return count?.of ? round((100 * count.right) / count.of, 1) : undefined;
}
