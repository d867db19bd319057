import { clamp, minBy, sortBy } from 'es-toolkit';
import type { Position } from '../../../components/company/price-series';
import { MIN_TARGET_SIZE } from '../../../ui/theme';
import type { Chart, ChartEvent } from './chart-data';

export interface Marker {
  /** The most important first. */
  events: [ChartEvent, ...ChartEvent[]];
  /** Where the first event is on the price line. */
  position: Position;
  /** The centre of the marker's button, which stays inside the chart. */
  buttonX: number;
}

/**
 * Positions each event at the first price from its time on, or at the last price.
 * An event whose button would overlap another's joins that marker. Markers are returned oldest first.
 */
export function computeMarkers(
  { points, events }: Pick<Chart, 'points' | 'events'>,
  positions: readonly Position[],
  chartWidth: number,
): Marker[] {
  const markers: Marker[] = [];
  for (const event of events) {
    const position = positions[points.findIndex(({ asOf }) => asOf >= event.rankedAt)] ?? positions.at(-1);
    if (!position) continue;
    const buttonX = clamp(position.x, MIN_TARGET_SIZE / 2, chartWidth - MIN_TARGET_SIZE / 2);
    const getDistance = (marker: Marker): number => Math.abs(marker.buttonX - buttonX);
    const nearestMarker = minBy(markers, getDistance);
    if (nearestMarker && getDistance(nearestMarker) < MIN_TARGET_SIZE) nearestMarker.events.push(event);
    else markers.push({ events: [event], position, buttonX });
  }
  return sortBy(markers, ['buttonX']);
}
