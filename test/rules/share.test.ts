import { composeShareText } from '@egx/rules/share';
import { expect, test } from 'vitest';

const EVENT = {
  id: 'event-id',
  title: 'ABCD is in talks over a factory',
  topic: 'deal',
  standing: 'reported',
  publisherName: 'The Paper',
  publishedAt: new Date('2026-06-18T06:02:00Z'),
};

test('the text has the title, standing, source, Cairo time, disclaimer and link', () => {
  expect(composeShareText(EVENT, 'https://api.example', 'en').split('\n')).toEqual([
    'ABCD is in talks over a factory',
    'Unconfirmed report · Source: The Paper',
    '18 June 2026, 9:02 AM Cairo time',
    'Facts for information only, not investment advice.',
    'https://api.example/event/event-id?lang=en',
  ]);
});

test('an Arabic title isolates its ticker and signed percentage', () => {
  const text = composeShareText({ ...EVENT, title: 'تراجع ABCD (-1.2%)' }, 'https://api.example', 'ar');
  expect(text).toContain('\u200fتراجع \u2066ABCD\u2069 (\u2066-1.2%\u2069)');
});

test('the link of an Arabic text has no bidi controls', () => {
  const lines = composeShareText(EVENT, 'https://api.example', 'ar').split('\n');
  expect(lines.at(-1)).toBe('https://api.example/event/event-id');
});
