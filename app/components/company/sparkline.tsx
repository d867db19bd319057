import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ColorName } from '../../ui/theme';
import { formatLinePath, getChangeColor, getPreviousClose, plotPrices } from './price-series';

const HEIGHT = 30;

interface SparklineProps {
  quote: { last: number; changePct: number };
  /** The prices of the quote's session. */
  prices: readonly number[];
  width: number;
}

/** Starts at the previous close, so that its direction agrees with the change beside it. */
export function Sparkline({ quote, prices, width }: SparklineProps): ReactNode {
  return (
    <TrendLine
      prices={[getPreviousClose(quote), ...prices]}
      color={getChangeColor(quote.changePct)}
      width={width}
    />
  );
}

export function TrendLine({
  prices,
  color,
  width,
}: Omit<SparklineProps, 'quote'> & { color: ColorName }): ReactNode {
  const colors = useColors();
  const { positions } = plotPrices(prices, prices[0] ?? 0, {
    width,
    height: HEIGHT,
    padding: 2,
  });
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Path
        d={formatLinePath(positions)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
