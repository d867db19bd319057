import { createStatementSchema } from '@egx/rules/manual-events';
import { expect, test } from 'vitest';

function validateStatement(changes, topic = null) {
  const statement = { titleAr: 'عنوان', origin: 'egx', url: 'https://egx.example/1' };
  return createStatementSchema(topic).validateSync({ ...statement, ...changes });
}

test.each(['cbe.example/statement', 'javascript:alert(1)', 'https://', 'https://cbe.example/a b'])(
  'the link "%s" is refused',
  (url) => {
    expect(() => validateStatement({ url })).toThrow('url_invalid');
  },
);

test('an English summary needs an English title', () => {
  expect(() => validateStatement({ summaryEn: 'A summary.' })).toThrow('required');
});

test('only a rate decision needs no title', () => {
  expect(validateStatement({ titleAr: '' }, 'rate').titleAr).toBeNull();
  expect(() => validateStatement({ titleAr: '' }, 'ipo')).toThrow('required');
});
