import { bindFigures } from '@egx/app/ui/bind-figures';

it.each([
  ['pays EGP 1.90 a share', 'pays EGP\u00a01.90 a share'],
  ['Today, 9:02 AM', 'Today, 9:02\u00a0AM'],
  ['اليوم، 1:45 م', 'اليوم، 1:45\u00a0م'],
])('puts a no-break space in "%s"', (text, expectedText) => {
  expect(bindFigures(text)).toBe(expectedText);
});

it.each(['the EGP weakened', 'الساعة 11:00 من صباح الأحد'])('leaves "%s" unchanged', (text) => {
  expect(bindFigures(text)).toBe(text);
});
