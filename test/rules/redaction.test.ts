import { inspect } from 'node:util';
import { redactError } from '@egx/rules/redaction';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['550 <mona@example.com>: no such user', '550 <[redacted]>: no such user'],
  ['cannot reach smtp://user:secret@mail.example.com', 'cannot reach [redacted]'],
  ['GET https://feed.example/rss?key=secret failed', 'GET [redacted] failed'],
  ['Bearer eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.e30.c2ln', 'Bearer [redacted]'],
  ['invalid input syntax for type uuid: "my password"', 'invalid input syntax for type uuid: [redacted]'],
  ['no quote for EGS60121C018 (COMI.CA)', 'no quote for [redacted] ([redacted])'],
])('redacts %s', (message, expected) => {
  expect(redactError(new Error(message)).message).toBe(expected);
});

test('keeps the name of a constraint', () => {
  const message =
    'duplicate key value violates unique constraint "source_items_publisher_source_id_lang_key"';
  expect(redactError(new Error(message)).message).toBe(message);
});

test('keeps the name and the stack frames', () => {
  const error = new TypeError('failed');
  expect(redactError(error).stack).toBe(error.stack);
});

test('leaves no e-mail address in the message, stack, fields or cause', () => {
  fc.assert(
    fc.property(fc.emailAddress(), (email) => {
      const error = new Error(`refused\n  at ${email}`, { cause: new Error(`to <${email}>`) });
      const redactedError = redactError(Object.assign(error, { detail: email }));
      expect(inspect(redactedError, { depth: null })).not.toContain(email);
    }),
    { seed: 1 },
  );
});

test('ends on a circular cause', () => {
  const error = new Error('circular');
  error.cause = error;
  expect(redactError(error).cause.cause.cause.cause).toBeUndefined();
});
