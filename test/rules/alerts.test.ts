import { parsePushData } from '@egx/rules/alerts';
import { expect, test } from 'vitest';

const EVENT_ID = '3f0c1c1e-6a52-4f0e-9d55-1b1f5d6f7a10';

test.each([
  { kind: 'event', eventId: EVENT_ID },
  { kind: 'test' },
  { kind: 'newer_kind', eventId: EVENT_ID },
])('accepts %j', (data) => {
  expect(parsePushData(data)).toEqual(data);
});

test.each([undefined, null, 'text', {}, { kind: 'event', eventId: '../settings' }])('rejects %j', (data) => {
  expect(parsePushData(data)).toBeNull();
});
