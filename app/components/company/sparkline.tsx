import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';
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
  const colors = useColors();
  const previousClose = getPreviousClose(quote);
  const { positions } = plotPrices([previousClose, ...prices], previousClose, {
    width,
    height: HEIGHT,
    padding: 2,
  });
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Path
        d={formatLinePath(positions)}
        fill="none"
        stroke={colors[getChangeColor(quote.changePct)]}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
