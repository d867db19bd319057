import { parseConfig } from '@egx/server/config';
import { expect, test } from 'vitest';

test('names a missing setting', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL is a required field');
});

test('treats an empty setting as missing', () => {
  expect(() => parseConfig({ DATABASE_URL: ' ' })).toThrow('DATABASE_URL is a required field');
});

test('names a setting of the wrong type', () => {
  expect(() => parseConfig({ PORT: 'http' })).toThrow('PORT must be a number');
});
