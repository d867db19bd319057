import { truncateText } from '@egx/rules/sanitize';
import { uniq } from 'es-toolkit';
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
  issuerName: string | undefined;
  /** The whole title, with the issuer's name. */
  heading: string;
  /** The body without its header and attachment list. */
  content: string;
  /** The title without the issuer's name, and `content`. */
  text: ItemText;
}

/** Several times the length of a real filing. It bounds the time that reading one can take. */
const MAX_BODY_LENGTH = 5000;
const MAX_NAME_LENGTH = 200;

const SHARE_ISIN = /\bEGS[0-9A-Z]{9}\b/g;
/** A subscription right trades as `ABCD_r1.CA`. */
const SHARE_SYMBOL = /\b([A-Z][A-Z0-9]{1,9})(?:_[rR]\d{0,2})?\.CA\b/g;
const BOND_CODE = /\bEG[BT][A-Z]{0,6}\d[0-9A-Z]{1,9}\b|[0-9A-Z]=CA?\b/;
/** A title is an optional lead-in, the issuer's name, its symbols in parentheses and then the subject. */
const TITLE_LEAD_IN =
  /^.{0,40}(?: from|trading [oi]n|listing of|offering of|offer for|correction ?[:-]?|ستدراك ?[:-]?|بيان من|ستدراك من|التعامل عل[ىي]|التداول عل[ىي]|[أا]سهم|شطب) /i;
const TITLE_ISSUER = /^.*\([A-Z0-9_r.,\s-]{1,60}\.CA\b/;
const NAME_LINE = /^(?:[اإ]سم (?:الشرك[ةه]|البنك)|Company(?: Name)?) ?:([^:]*)$/i;
const CODE_LINE = /^(?:كود [^:]{1,20}|ISIN(?: Code)?|Reuters(?: Code)?|Symbols?) ?:[^:]*$/i;
const CONTENT_LABEL = /^(?:مضمون ال[اإ]علان|Content) ?:/i;
const ATTACHMENT_LINE = /\([\d,.]{1,12} ?[KM]B\)$/i;

export function parseFiling(item: SourceItem): Filing {
  const body = truncateText(item.body, MAX_BODY_LENGTH);
  const fullText = `${item.title}\n${body}`;
  const lines = body.split('\n').map((line) => line.trim());
  const name = lines.map((line) => NAME_LINE.exec(line)?.[1]?.trim()).find(Boolean);
  const issuerName = name && name.length <= MAX_NAME_LENGTH ? name : undefined;
  const content = lines
    .filter(
      (line) =>
        line.length > MAX_NAME_LENGTH ||
        ![NAME_LINE, CODE_LINE, ATTACHMENT_LINE].some((pattern) => pattern.test(line)),
    )
    .map((line) => line.replace(CONTENT_LABEL, ''))
    .join('\n');
  const statedSymbols = [...fullText.matchAll(SHARE_SYMBOL)].map(([, ticker]) => `${ticker}.CA`);
  return {
    isins: uniq(fullText.match(SHARE_ISIN) ?? []),
    symbols: uniq([...(item.symbol ? [item.symbol] : []), ...statedSymbols]),
    hasBondCode: BOND_CODE.test(`${item.symbol ?? ''} ${fullText}`),
    isExchangeForm: issuerName !== undefined || TITLE_ISSUER.test(item.title),
    issuerName,
    heading: item.title,
    content,
    text: parseItemText({ ...item, title: removeIssuer(item.title, issuerName), body: content }),
  };
}

export function hasShareCode({ isins, symbols }: Filing): boolean {
  return isins.length > 0 || symbols.length > 0;
}

/** A name such as "Industrial Projects" would otherwise read as the subject of each of its filings. */
function removeIssuer(title: string, issuerName: string | undefined): string {
  return title.replace(TITLE_ISSUER, (prefix) => {
    const nameIndex = issuerName ? prefix.indexOf(issuerName) : -1;
    return nameIndex >= 0 ? prefix.slice(0, nameIndex) : (TITLE_LEAD_IN.exec(prefix)?.[0] ?? '');
  });
}
