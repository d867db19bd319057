import { isolateLtrRuns } from '@egx/rules/bidi';
import { selectText, type Language, type Localized } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { bindFigures } from '../../ui/bind-figures';
import { Tag } from '../../ui/tag';
import { Text, type TextProps } from '../../ui/text';

type Translations = Localized<string | null>;

/** A paragraph from the server, in the user's language if it exists, else in the other one. */
export function EventText({ ar, en, ...props }: Translations & TextProps): ReactNode {
  const selected = selectText({ ar, en }, useLanguage());
  return selected && <Paragraph {...selected} {...props} />;
}

/** Lays out `text` in the direction of `language`, whichever the interface has. */
export function Paragraph({
  text,
  language,
  renderText = (displayText) => displayText,
  ...props
}: {
  text: string;
  language: Language;
  renderText?: (displayText: string) => ReactNode;
} & TextProps): ReactNode {
  const align = language === useLanguage() ? 'start' : 'end';
  const boundText = bindFigures(text);
  return (
    <Text language={language} align={align} {...props}>
      {renderText(language === 'ar' ? isolateLtrRuns(boundText) : boundText)}
    </Text>
  );
}

/** Names the language of a text that does not exist in the user's. */
export function LanguageTag(translations: Translations): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const selected = selectText(translations, language);
  if (!selected || selected.language === language) return null;
  return <Tag variant="neutral" label={selected.language === 'ar' ? t`In Arabic` : t`In English`} />;
}
