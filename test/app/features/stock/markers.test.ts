import { computeMarkers } from '@egx/app/features/stock/chart/markers';

const CHART_WIDTH = 300;
const points = ['14', '15', '16', '17'].map((day) => ({ asOf: `2026-06-${day}T11:30:00.000Z`, last: 10 }));
const positions = [0, 100, 130, 300].map((x) => ({ x, y: 0 }));

function computeEventMarkers(...times) {
  const events = times.map((time) => ({ rankedAt: `2026-06-${time}:00.000Z` }));
  return computeMarkers({ points, events }, positions, CHART_WIDTH);
}

it("puts an event after the close on the next session's price", () => {
  expect(computeEventMarkers('14T15:00')).toMatchObject([{ position: { x: 100 } }]);
});

it('puts an event after the last price on that price, with its button inside the chart', () => {
  expect(computeEventMarkers('17T15:00')).toMatchObject([{ position: { x: 300 }, buttonX: 278 }]);
});

it('joins events whose buttons would overlap at the more important one', () => {
  expect(computeEventMarkers('16T08:00', '15T08:00')).toMatchObject([{ buttonX: 130, events: [{}, {}] }]);
});
