import { foldText } from './folding';
import { removeRepeatedSeparators } from './typed-input';

const MAX_SHARE_COUNT = 9_999_999_999;

/**
 * Parses a whole number in Western or Arabic-Indic digits, with optional thousands separators.
 * Empty text is 0. Returns null for anything else, such as `1.500`, whose point is ambiguous.
 */
export function parseShareCount(text: string): number | null {
  const digits = removeRepeatedSeparators(foldText(text));
  if (!/^(\d*|\d{1,3}([,،'’\s]\d{3})+)$/.test(digits)) return null;
  const shareCount = Number(digits.replace(/\D/g, ''));
  return shareCount <= MAX_SHARE_COUNT ? shareCount : null;
}
