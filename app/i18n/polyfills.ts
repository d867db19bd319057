// Hermes has no Intl.Locale or Intl.PluralRules. FormatJS advises the forced variants on React Native,
// where its feature detection is slow.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
