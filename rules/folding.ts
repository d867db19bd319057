const LETTER_VARIANTS: Record<string, string> = {
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
  ٱ: 'ا',
  ؤ: 'و',
  ئ: 'ي',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
  ڤ: 'ف',
  چ: 'ج',
  پ: 'ب',
};
const NUMBER_SIGNS: Record<string, string> = { '٫': '.', '٬': ',', '٪': '%' };
/** Anything but ASCII, Arabic letters and Arabic punctuation. Most text has none, and skips the slow decomposition. */
const UNCOMMON_CHARACTER = /[^\n -~ء-غف-ي،؛؟«»]/;

/** Converts Arabic-Indic and Persian digits, separators and the percent sign to ASCII. */
export function normalizeDigits(text: string): string {
  // Both digit blocks start at a multiple of 16, so the low four bits are the digit's value.
  return text.replace(
    /[٠-٩۰-۹٫٬٪]/g,
    (character) => NUMBER_SIGNS[character] ?? String(character.charCodeAt(0) % 16),
  );
}

/**
 * Maps spelling variants to one form, for matching and never for display: letter case, hamza,
 * alef maqsura, ta marbuta, diacritics, tatweel, bidi controls, digits and whitespace runs.
 */
export function foldText(text: string): string {
  return (UNCOMMON_CHARACTER.test(text) ? decomposeText(text) : text)
    .replace(/[أإآٱؤئىیةکڤچپ]/g, (letter) => LETTER_VARIANTS[letter] ?? letter)
    .toLowerCase()
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

function decomposeText(text: string): string {
  return normalizeDigits(text.replace(/\p{M}/gu, '').normalize('NFKD')).replace(/[\p{M}\p{Cf}ـ]/gu, '');
}

/** Splits `text` into folded words and numbers. A decimal number is one token. */
export function tokenizeText(text: string): string[] {
  return splitFoldedText(foldText(text));
}

/** `tokenizeText` for the output of `foldText`. */
export function splitFoldedText(foldedText: string): string[] {
  return foldedText.match(/\d+(?:[.,]\d+)*|\p{L}+/gu) ?? [];
}
