import { findAdIndexes } from '@egx/rules/ads';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const eventsArbitrary = fc.array(fc.record({ importance: fc.constantFrom(1, 2, 3, 4, 5, 5) }), {
  maxLength: 70,
  size: 'max',
});

function createEvents(eventCount, criticalIndexes = []) {
  return range(eventCount).map((index) => ({ importance: criticalIndexes.includes(index) ? 5 : 3 }));
}

function isAdjacentToImportance5(events, adIndex) {
  return events.slice(adIndex, adIndex + 2).some(({ importance }) => importance === 5);
}

test.each([
  ['fewer than 8 events have no ad', createEvents(7), false, []],
  ['an ad follows every 8th event', createEvents(25), false, [7, 15, 23]],
  ['an ad after importance 5 moves down', createEvents(17, [7]), false, [8, 15]],
  ['an ad before importance 5 moves past it and its successor', createEvents(17, [8]), false, [9, 15]],
  ['two ads that reach one gap become one', createEvents(20, range(7, 17)), false, [17]],
  ['an ad follows the last event of a complete list', createEvents(8), false, [7]],
  ['no ad follows the last event while a page is missing', createEvents(8), true, []],
])('%s', (_name, events, hasNextPage, expectedIndexes) => {
  expect(findAdIndexes(events, hasNextPage)).toEqual(expectedIndexes);
});

test('no ad is next to an event of importance 5', () => {
  fc.assert(
    fc.property(eventsArbitrary, fc.boolean(), (events, hasNextPage) =>
      findAdIndexes(events, hasNextPage).every((index) => !isAdjacentToImportance5(events, index)),
    ),
    PROPERTY_OPTIONS,
  );
});

test('the ads are the first allowed gaps from each 8th event', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const allowedIndexes = range(events.length).filter((index) => !isAdjacentToImportance5(events, index));
      const expectedIndexes = range(7, events.length, 8).flatMap(
        (dueIndex) => allowedIndexes.find((index) => index >= dueIndex) ?? [],
      );
      expect(findAdIndexes(events, false)).toEqual([...new Set(expectedIndexes)]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a next page changes no ad between the events that were loaded', () => {
  fc.assert(
    fc.property(eventsArbitrary, eventsArbitrary, fc.boolean(), (loadedEvents, nextPage, hasNextPage) => {
      const laterIndexes = findAdIndexes([...loadedEvents, ...nextPage], hasNextPage);
      expect(laterIndexes.filter((index) => index < loadedEvents.length - 1)).toEqual(
        findAdIndexes(loadedEvents, true),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
