/**
 * Removes what must not be stored or displayed: control characters (PostgreSQL rejects NUL), lone surrogates,
 * bidi controls and runs of more than three combining marks. Line breaks are kept.
 */
export function sanitizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]/g, ' ')
    .replace(/[^\P{Cc}\n]|[\p{Cs}\p{Bidi_Control}\u200b]/gu, '')
    .replace(/(\p{M}{3})\p{M}+/gu, '$1')
    .replace(/ {2,}/g, ' ')
    .trim();
}

export function sanitizeLine(text: string): string {
  return sanitizeText(text.replace(/\s+/g, ' '));
}

/** Cuts `text` at a word boundary, so that no number is cut in half, and appends an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const boundaryIndex = Math.max(text.lastIndexOf(' ', maxLength - 1), 0);
  return `${text.slice(0, boundaryIndex).trimEnd()}…`;
}
