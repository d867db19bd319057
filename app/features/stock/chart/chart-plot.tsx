import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { formatLinePath, type Position } from '../../../components/company/price-series';
import { useColors, type ColorName } from '../../../ui/theme';
import type { Marker } from './markers';

export const PLOT_HEIGHT = 112;
export const PLOT_PADDING = 12;

interface ChartPlotProps {
  positions: readonly Position[];
  /** The level of the price that the change is measured from. */
  baselineY: number;
  markers: readonly Marker[];
  cursor: Position | undefined;
  color: ColorName;
  width: number;
}

export function ChartPlot({
  positions,
  baselineY,
  markers,
  cursor,
  color,
  width,
}: ChartPlotProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const linePath = formatLinePath(positions);
  return (
    <Svg aria-hidden width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[color]} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${PLOT_HEIGHT}H${PLOT_PADDING}Z`} fill={`url(#${gradientId})`} />
      <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.outline} strokeDasharray="1 4" />
      <Path
        d={linePath}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markers.map(({ position: { x, y }, buttonX }) => (
        <G key={buttonX}>
          <Path
            d={`M${x} ${y}V${PLOT_HEIGHT - PLOT_PADDING}L${buttonX} ${PLOT_HEIGHT}`}
            fill="none"
            stroke={colors.outline}
            strokeDasharray="2 3"
          />
          <Circle cx={x} cy={y} r={4} fill={colors.card} stroke={colors.text} strokeWidth={1.75} />
        </G>
      ))}
      {cursor && (
        <G>
          <Line x1={cursor.x} x2={cursor.x} y1={0} y2={PLOT_HEIGHT - PLOT_PADDING} stroke={colors.text} />
          <Circle
            cx={cursor.x}
            cy={cursor.y}
            r={5.5}
            fill={colors.text}
            stroke={colors.card}
            strokeWidth={2}
          />
        </G>
      )}
    </Svg>
  );
}
