// Hermes has no Intl.PluralRules. FormatJS's polyfill also needs one for Intl.Locale, with all its locale data.
import 'intl-pluralrules';
