import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ColorName } from '../../ui/theme';

/** A smaller change is displayed as 0.00%. */
const MIN_VISIBLE_CHANGE_PERCENT = 0.005;

export interface Position {
  x: number;
  y: number;
}

interface PlotArea {
  width: number;
  height: number;
  /** Keeps strokes and dots inside the area. */
  padding: number;
}

export function getChangeColor(percent: number): ColorName {
  if (Math.abs(percent) < MIN_VISIBLE_CHANGE_PERCENT) return 'muted';
  return percent > 0 ? 'priceUp' : 'priceDown';
}

/** The price that the exchange computed the quote's change from. */
export function getPreviousClose({ last, changePct }: { last: number; changePct: number }): number {
  return changePct > -100 ? last / (1 + changePct / 100) : last;
}

/**
 * Spaces `prices` evenly, so that nights and holidays leave no gaps.
 * The vertical scale also covers `baseline`, and a constant series is centred.
 */
export function plotPrices(
  prices: readonly number[],
  baseline: number,
  { width, height, padding }: PlotArea,
): { positions: Position[]; baselineY: number } {
  const getX = scaleLinear([0, Math.max(prices.length - 1, 1)], [padding, width - padding]);
  const getY = scaleLinear(
    [Math.max(baseline, ...prices), Math.min(baseline, ...prices)],
    [padding, height - padding],
  );
  return {
    positions: prices.map((price, index) => ({ x: getX(index), y: getY(price) })),
    baselineY: getY(baseline),
  };
}

export function formatLinePath(positions: readonly Position[]): string {
  return (
    line<Position>(
      ({ x }) => x,
      ({ y }) => y,
    )(positions) ?? ''
  );
}
