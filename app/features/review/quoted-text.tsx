import { detectLanguage } from '@egx/rules/language';
import type { ReactNode } from 'react';
import { EventText } from '../../components/event/event-text';
import { useLanguage } from '../../i18n/language';
import type { TextProps } from '../../ui/text';

/** Selectable text from a source, a reader or an editor, in the direction of its own language. */
export function QuotedText({ text, ...props }: TextProps & { text: string | null }): ReactNode {
  const interfaceLanguage = useLanguage();
  if (!text) return null;
  const hasLetters = /\p{L}/u.test(text);
  const isArabic = (hasLetters ? detectLanguage(text) : interfaceLanguage) === 'ar';
  return <EventText selectable ar={isArabic ? text : null} en={isArabic ? null : text} {...props} />;
}
