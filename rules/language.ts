export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One value per language. */
export type Localized<Value = string> = Record<Language, Value>;

export interface TaggedText {
  text: string;
  language: Language;
}

/** Returns the text in `preferredLanguage`, else the other language's text, else null. */
export function selectText(
  texts: Localized<string | null | undefined>,
  preferredLanguage: Language,
): TaggedText | null {
  const fallbackLanguage = preferredLanguage === 'ar' ? 'en' : 'ar';
  const language = texts[preferredLanguage] ? preferredLanguage : fallbackLanguage;
  const text = texts[language];
  return text ? { text, language } : null;
}

/** Arabic wins at a third of the words: Arabic headlines carry Latin tickers and brand names. */
export function detectLanguage(text: string): Language {
  const words = text.match(/\p{L}+/gu) ?? [];
  const arabicWordCount = words.filter((word) => /\p{Script=Arabic}/u.test(word)).length;
  return arabicWordCount > 0 && arabicWordCount * 3 >= words.length ? 'ar' : 'en';
}
