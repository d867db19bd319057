import { codeSchema, emailSchema, newCredentialsSchema } from '@egx/rules/accounts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([' Mona1@Example.COM ', '\u200fmona1@example.com\u200e', 'mona١@example.com\u00a0'])(
  'normalizes the address %j',
  (email) => {
    expect(emailSchema.validateSync(email)).toBe('mona1@example.com');
  },
);

test.each([
  '',
  'mona',
  'mona@example',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  `${'a'.repeat(250)}@example.com`,
])('refuses the address %j', (email) => {
  expect(() => emailSchema.validateSync(email)).toThrow('email_invalid');
});

test('reads a code in any digit script, with or without separators', () => {
  const digitSets = fc.constantFrom('0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹');
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{6}$/),
      digitSets,
      fc.constantFrom('', ' ', '-', '\u200f'),
      (code, digits, separator) => {
        expect(codeSchema.validateSync([...code].map((digit) => digits[digit]).join(separator))).toBe(code);
      },
    ),
    { seed: 1 },
  );
});

test.each(['', '12345', '1234567', '12345a'])('refuses the code %j', (code) => {
  expect(() => codeSchema.validateSync(code)).toThrow('code_invalid');
});

test.each([
  ['x'.repeat(11), 'password_too_short'],
  ['🌴'.repeat(11), 'password_too_short'],
  ['x'.repeat(129), 'password_too_long'],
])('refuses the new password %s', (password, message) => {
  expect(() => newCredentialsSchema.validateSync({ email: 'a@example.com', password })).toThrow(message);
});

test('keeps the spaces of a password', () => {
  const password = ' نخلة في واحة سيوة ';
  expect(newCredentialsSchema.validateSync({ email: 'a@example.com', password }).password).toBe(password);
});
