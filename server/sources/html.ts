import htmlTags from 'html-tags';
import { compile } from 'html-to-text';

const MAX_HTML_LENGTH = 50_000;
/** The converter recurses, so unbounded nesting would overflow the stack. */
const MAX_HTML_DEPTH = 200;

const BLOCK_SELECTORS = ['p', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'ul', 'ol', 'li', 'hr', 'tr'];
const CELL_SELECTORS = ['td', 'th'];
const SKIPPED_SELECTORS = ['img', 'figure', 'script', 'style', 'a.more-link', 'a.read-more'];

/** With the obsolete elements, and those of Word such as `o:p`. */
const ELEMENT_NAMES = [...htmlTags, 'font', 'center', 'strike', 'big', 'tt', 'nobr', '\\w{1,9}:\\w{1,40}'];
/** A `<` before a letter that opens neither a known element nor a tag with attributes, as in `<EGP 50m`. */
const LITERAL_LESS_THAN_SIGN = new RegExp(
  String.raw`<(?=[a-z])(?!(?:${ELEMENT_NAMES.join('|')})(?:[\s/][^<>]{0,200})?>|[\w:-]{1,40}\s{1,40}[\w:-]{1,40} ?=)`,
  'gi',
);

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH },
  selectors: [
    { selector: 'a', format: 'inline' },
    ...BLOCK_SELECTORS.map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
    ...CELL_SELECTORS.map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
    ...SKIPPED_SELECTORS.map((selector) => ({ selector, format: 'skip' })),
  ],
});

/** Returns the visible text of `html`, with one line for each block, table row or `<br>`. */
export function convertHtmlToText(html: string): string {
  return convertHtml(html.slice(0, MAX_HTML_LENGTH).replace(LITERAL_LESS_THAN_SIGN, '&lt;')).trim();
}
