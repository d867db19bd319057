import { scaleBand } from 'd3-scale';
import type { ReactNode } from 'react';
import { DirectionView } from '../direction-view';
import { Bar, createBarScale } from './bar';

const BAR_GAP_RATIO = 0.3;

interface MiniBarChartProps {
  /** Oldest first, and null for a gap. The last one is emphasised. */
  values: readonly (number | null)[];
  accessibleName: string;
  width?: number;
  height?: number;
}

/** Unlabelled columns that show a trend beside a figure. */
export function MiniBarChart({
  values,
  accessibleName,
  width = 76,
  height = 40,
}: MiniBarChartProps): ReactNode {
  const placeBar = createBarScale(values, height);
  const getStart = scaleBand(values.keys(), [0, width]).paddingInner(BAR_GAP_RATIO);
  return (
    <DirectionView
      direction="ltr"
      accessible
      role="img"
      aria-label={accessibleName}
      style={{ width, height }}
    >
      {values.map((value, index) => {
        if (value === null) return null;
        const { offset, length } = placeBar(value);
        return (
          <Bar
            key={index}
            tone={index === values.length - 1 ? 'emphasised' : 'regular'}
            style={{
              start: getStart(index),
              width: getStart.bandwidth(),
              bottom: offset,
              height: length,
              borderRadius: 2,
            }}
          />
        );
      })}
    </DirectionView>
  );
}
