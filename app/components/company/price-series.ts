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
  const maxPrice = Math.max(baseline, ...prices);
  const minPrice = Math.min(baseline, ...prices);
  const pointSpacing = (width - 2 * padding) / Math.max(prices.length - 1, 1);
  const getY = (price: number): number =>
    padding +
    (height - 2 * padding) * (maxPrice === minPrice ? 0.5 : (maxPrice - price) / (maxPrice - minPrice));
  return {
    positions: prices.map((price, index) => ({ x: padding + index * pointSpacing, y: getY(price) })),
    baselineY: getY(baseline),
  };
}

export function formatLinePath(positions: readonly Position[]): string {
  return `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
