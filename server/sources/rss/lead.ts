import { sanitizeLine } from '@egx/rules/sanitize';
import { convertHtmlToText } from '../html';

/** The footers and links that WordPress and its plugins append to an excerpt. Each ends its line. */
const BOILERPLATE_PATTERNS = [
  /The post .{1,400} (?:appeared first|first appeared) on .{1,200}$/,
  /ظهرت المقالة .{1,400} [أا]ول\S{1,3} على .{1,200}$/,
  /(?<=^|[.…\]] ?)(?:Continue reading|Read [Mm]ore|[اإ]قر[أا] (?:المزيد|أيض)|[أا]كمل القراءة|متابعة القراءة).{0,400}$/,
];
const EXCERPT_MARK = / ?\[(?:…|\.\.\.)\]/g;

/** Returns the text of an entry's summary without boilerplate. */
export function extractLead(summaryHtml: string): string {
  return convertHtmlToText(summaryHtml).split('\n').map(removeBoilerplate).filter(Boolean).join('\n');
}

function removeBoilerplate(line: string): string {
  let text = sanitizeLine(line);
  for (const pattern of BOILERPLATE_PATTERNS) text = text.replace(pattern, '').trimEnd();
  return text.replace(EXCERPT_MARK, '…');
}
