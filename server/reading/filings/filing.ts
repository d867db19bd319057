import { truncateText } from '@egx/rules/sanitize';
import { once, uniq } from 'es-toolkit';
import type { SourceItem } from '../../model/source-item';
import { parseItemText, type ItemText } from '../../text/item-text';

/** An official item, with the exchange's header fields apart from what it announces. */
export interface Filing {
  /** The ISINs of shares and fund certificates. */
  isins: string[];
  symbols: string[];
  hasBondCode: boolean;
  /** False for free prose, which has neither the exchange's header nor its title format. */
  isExchangeForm: boolean;
  /** From the header, or else from the title. */
  issuerName: string | undefined;
  /** The whole title, with the issuer's name. */
  heading: string;
  /** The body without its header and attachment list. */
  content: string;
  /** The title and `content` without the issuer's name, at their offsets in the item. Parsed on first use. */
  readonly text: ItemText;
}

/** Several times the length of a real filing. It bounds the time that reading one can take. */
const MAX_BODY_LENGTH = 5000;
const MAX_NAME_LENGTH = 200;

/** The ISIN of a subscription right starts with EGS9. */
const SHARE_ISIN = /\bEGS[0-8A-Z][0-9A-Z]{8}\b/g;
/** A subscription right trades as `ABCD_r1.CA`. */
const SHARE_SYMBOL = /\b([A-Z][A-Z0-9]{1,9})(?:_[rR]\d{0,2})?\.CA\b/g;
const BOND_CODE = /\bEG[BT][A-Z]{0,6}\d[0-9A-Z]{1,9}\b|[0-9A-Z]=CA?\b/;
/** A title is an optional lead-in, the issuer's name, its symbols in parentheses and then the subject. */
const TITLE_LEAD_IN =
  /^(?:.{0,90}(?:لشرك[ةه]|(?:المصدر|المدفوع|المال|منفصل) شرك[ةه]|[أا]سهم(?! زياد)(?: شرك[ةه])?)|.{0,40}?(?: from|trading [oi]n|listing of|offering of|(?:offer|increase|decrease|delisting) for|correction ?[:-]|ستدراك ?[:-]|بيان من|ستدراك من|التعامل عل[ىي]|التداول عل[ىي]|[تي]علن)(?: شرك[ةه])?)[ /]+/i;
const TITLE_ISSUER = /^(.*)\([A-Z0-9_r.,\s-]{1,60}\.CA\b/;
const SUBJECT_AFTER_NAME = /^\) ?(?:[-–]|Declares|Reports|[تي]علن)/;
const NAME_LINE = /^(?:[اإ]?سم (?:الشرك[ةه]|البنك)|(?:Company(?:'s)?|Bank)(?: Name)?) {0,20}:([^:]*)$/i;
const CODE_LINE =
  /^(?:كود [^:]{1,30}|(?:رمز السهم|المصدر|العنوان|ISIN(?: Code)?|Reuters(?: Code)?|(?:Stock )?Symbols?(?: \(ticker\))?|Source) {0,20}):[^:]*$/i;
const CONTENT_LABEL = /^(?:مضمون ال[اإ]علان|Content) ?:/gim;
const QUOTED_HEADLINE = /((?:عنوان|titled?|headline)[ :]{0,3}["“«][^"”»\n]{1,300})/i;
const ATTACHMENT_LINE = /(?:\(|Size: ?)[\d,.]{1,12} ?[KM]B\)?$/i;

/** One item is parsed for its issuer, its reading and its summary. */
const filingsByItem = new WeakMap<SourceItem, Filing>();

export function parseFiling(item: SourceItem): Filing {
  const filing = filingsByItem.get(item) ?? createFiling(item);
  filingsByItem.set(item, filing);
  return filing;
}

export function hasShareCode({ isins, symbols }: Filing): boolean {
  return isins.length > 0 || symbols.length > 0;
}

function createFiling(item: SourceItem): Filing {
  const body = truncateText(item.body, MAX_BODY_LENGTH);
  const fullText = `${item.title}\n${body}`;
  const lines = body.split('\n');
  const name = lines.map((line) => NAME_LINE.exec(line.trim())?.[1]?.trim()).find(Boolean);
  const headerName = name && name.length <= MAX_NAME_LENGTH ? name : undefined;
  const [issuerText = '', titleStart = ''] = TITLE_ISSUER.exec(item.title) ?? [];
  const nameIndex = headerName ? titleStart.indexOf(headerName) : -1;
  const leadInLength = nameIndex >= 0 ? nameIndex : (TITLE_LEAD_IN.exec(titleStart)?.[0].length ?? 0);
  // In a title of another shape, such as "Allowing X (X.CA) to delist", the name has no known start.
  const hasPlainName = leadInLength > 0 || SUBJECT_AFTER_NAME.test(item.title.slice(issuerText.length));
  const issuerName = headerName ?? ((hasPlainName && titleStart.slice(leadInLength).trim()) || undefined);
  const statedSymbols = [...fullText.matchAll(SHARE_SYMBOL)].map(([, ticker]) => `${ticker}.CA`);

  // A name such as "Industrial Projects" would otherwise read as the subject of each of its filings.
  const parseText = once(() => {
    const content = lines
      .map((line) => (isContentLine(line) ? line : blankText(line)))
      .join('\n')
      .replace(CONTENT_LABEL, blankText);
    return parseItemText({
      title: item.title.replace(issuerText.slice(leadInLength), blankText),
      body: headerName ? blankIssuerName(content, headerName) : content,
      publishedAt: item.publishedAt,
    });
  });
  return {
    isins: uniq(fullText.match(SHARE_ISIN) ?? []),
    symbols: uniq([...(item.symbol ? [item.symbol] : []), ...statedSymbols]),
    hasBondCode: BOND_CODE.test(`${item.symbol ?? ''} ${fullText}`),
    isExchangeForm: headerName !== undefined || issuerText !== '',
    issuerName,
    heading: item.title,
    content: lines
      .filter(isContentLine)
      .map((line) => line.trim())
      .join('\n')
      .replace(CONTENT_LABEL, ''),
    get text() {
      return parseText();
    },
  };
}

function isContentLine(line: string): boolean {
  return (
    line.length > MAX_NAME_LENGTH ||
    ![NAME_LINE, CODE_LINE, ATTACHMENT_LINE].some((pattern) => pattern.test(line.trim()))
  );
}

/** A quoted press headline keeps the name, because the card shows that quotation. */
function blankIssuerName(content: string, name: string): string {
  return content
    .split(QUOTED_HEADLINE)
    .map((part, index) => (index % 2 === 0 ? part.replaceAll(name, blankText) : part))
    .join('');
}

function blankText(text: string): string {
  return ' '.repeat(text.length);
}
