import { parseFeed, type AnyFeed } from 'feedsmith';
import { SourceError } from '../errors';

const MAX_ENTRY_COUNT = 1000;
/** UTF-8 Arabic that was decoded as windows-1252 (`Ø§Ù„`) or as windows-1256 (`ط§ظ„`). */
const MISREAD_UTF8_PATTERN = /(?:[ØÙ][^ -~]){2}|(?:[طظ][^ -~]){4}/;

/** An RSS item or Atom entry. `title` and `summary` may hold HTML. */
export interface Entry {
  guid?: string;
  link?: string;
  title?: string;
  summary?: string;
  date?: string;
}

/** @throws SourceError if `document` is not a complete RSS or Atom feed. */
export function parseEntries(document: string): Entry[] {
  const entries = listEntries(parseDocument(document));
  if (entries.length > MAX_ENTRY_COUNT) throw new SourceError(`Feed exceeds ${MAX_ENTRY_COUNT} items`);
  assertCorrectEncoding(entries.map(({ title = '' }) => title));
  return entries;
}

/** A wrong encoding garbles most titles. A few garbled ones are the outlet's own error. */
function assertCorrectEncoding(titles: string[]): void {
  const countMatches = (pattern: RegExp): number => titles.filter((title) => pattern.test(title)).length;
  if (countMatches(/\ufffd/) > titles.length / 2)
    throw new SourceError('Feed is not in its declared character encoding');
  if (countMatches(MISREAD_UTF8_PATTERN) > countMatches(/[ØÙء-ي]/) / 2)
    throw new SourceError('Feed is UTF-8, but declares another character encoding');
}

function parseDocument(document: string): AnyFeed {
  try {
    return parseFeed(document, { maxItems: MAX_ENTRY_COUNT + 1 });
  } catch {
    throw new SourceError(
      /^<(?:!doctype )?html/i.test(document.trimStart())
        ? 'Request refused: received HTML, expected RSS or Atom'
        : 'Response is not a valid RSS or Atom feed',
    );
  }
}

function listEntries({ format, feed }: AnyFeed): Entry[] {
  switch (format) {
    case 'rss':
      return (feed.items ?? []).map((item) => ({
        guid: item.guid?.value,
        link: item.link ?? getPermalink(item.guid),
        title: item.title,
        summary: item.description ?? item.content?.encoded,
        date: item.pubDate ?? item.dc?.dates?.[0],
      }));
    case 'rdf':
      return (feed.items ?? []).map((item) => ({
        link: item.link,
        title: item.title,
        summary: item.description,
        date: item.dc?.dates?.[0],
      }));
    case 'atom':
      return (feed.entries ?? []).map((entry) => ({
        guid: entry.id,
        link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
        title: entry.title?.value,
        summary: entry.summary?.value ?? entry.content?.value,
        date: entry.published ?? entry.updated,
      }));
    case 'json':
      throw new SourceError('Received JSON, expected RSS or Atom');
  }
}

/** In RSS, `isPermaLink` defaults to true, also on the many guids that are not URLs. */
function getPermalink({ value = '', isPermaLink = true } = {}): string | undefined {
  return isPermaLink && URL.canParse(value) ? value : undefined;
}
