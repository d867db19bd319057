test('Arabic plural categories work without the Intl classes that Hermes lacks', () => {
  delete Intl.PluralRules;
  delete Intl.Locale;
  jest.resetModules();
  jest.requireActual('@egx/app/i18n/polyfills');

  const rules = new Intl.PluralRules(['ar', 'en']);
  const categories = [1, 2, 3, 11, 100].map((count) => rules.select(count));
  expect(categories).toEqual(['one', 'two', 'few', 'many', 'other']);
});
