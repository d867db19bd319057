import { isolateLtrRuns } from '@egx/rules/bidi';
import { selectText, type Localized } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { Tag } from '../../ui/tag';
import { Text, type TextProps } from '../../ui/text';

type Translations = Localized<string | null>;

/** A paragraph from the server, in the user's language if it exists, else in the other one's direction. */
export function EventText({ ar, en, ...props }: Translations & TextProps): ReactNode {
  const language = useLanguage();
  const selected = selectText({ ar, en }, language);
  if (!selected) return null;
  return (
    <Text language={selected.language} align={selected.language === language ? 'start' : 'end'} {...props}>
      {selected.language === 'ar' ? isolateLtrRuns(selected.text) : bindCurrencyCodes(selected.text)}
    </Text>
  );
}

/** Puts a no-break space between a currency code and its amount. */
function bindCurrencyCodes(text: string): string {
  return text.replaceAll(/\b(EGP|USD) (?=\d)/g, '$1\u00a0');
}

/** Names the language of a text that does not exist in the user's. */
export function LanguageTag(translations: Translations): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const selected = selectText(translations, language);
  if (!selected || selected.language === language) return null;
  return <Tag variant="neutral" label={selected.language === 'ar' ? t`In Arabic` : t`In English`} />;
}
