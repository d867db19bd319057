import { sanitizeLine } from '@egx/rules/sanitize';
import { isPlainObject } from 'es-toolkit';
import { Parser } from 'htmlparser2';
import type { Attachment } from '../../model/market-feed';
import { parseWebUrl } from '../records';
import { getText, type Row } from './client';

/** Other links in a filing lead to web pages. */
const FILE_PATH_PATTERN = /\.(?:pdf|xlsx?|docx?|pptx?|jpe?g|png|tiff?|zip|rar)$/i;
/** The end of a link's text, as in `The Release (3,078 KB)`. */
const SIZE_PATTERN = /\( ?(\d[\d,]*(?:\.\d+)?) ?([KM])B ?\)$/i;
const LISTED_FILE_DIRECTORY = '/downloads/News/';

/** Returns the files that `html` links to, then those in the row's `attachments` field. */
export function readAttachments(row: Row, html: string, siteUrl: string): Attachment[] {
  return [...findLinks(html), ...listFieldLinks(row)].flatMap(([href, text]) => {
    const url = parseWebUrl(href, siteUrl);
    return url && FILE_PATH_PATTERN.test(new URL(url).pathname) ? { url, ...parseLinkText(text) } : [];
  });
}

/** Returns the text of each link by `href`. The exchange's editor sometimes splits one link into several. */
function findLinks(html: string): Map<string, string> {
  const textsByHref = new Map<string, string>();
  let href: string | undefined;
  const parser = new Parser({
    onopentag(name, attributes) {
      if (name === 'a') href = attributes.href;
    },
    ontext(text) {
      if (!href) return;
      const previousText = textsByHref.get(href) ?? '';
      if (previousText !== text) textsByHref.set(href, previousText + text);
    },
    onclosetag(name) {
      if (name === 'a') href = undefined;
    },
  });
  if (/href/i.test(html)) parser.end(html);
  return textsByHref;
}

function listFieldLinks({ attachments }: Row): [href: string, text: string][] {
  return (Array.isArray(attachments) ? attachments : [])
    .filter(isPlainObject)
    .filter((entry) => getText(entry, 'webFlag').toUpperCase() === 'Y')
    .map((entry) => sanitizeLine(getText(entry, 'fileName')))
    .map((fileName) => [LISTED_FILE_DIRECTORY + encodeURIComponent(fileName), fileName]);
}

function parseLinkText(linkText: string): Omit<Attachment, 'url'> {
  const text = linkText.replace(/\s+/g, ' ').trim();
  const [sizeText, digits = '', unit = ''] = SIZE_PATTERN.exec(text) ?? [];
  if (!sizeText) return { name: text };
  const sizeBytes = Number(digits.replaceAll(',', '')) * (unit.toUpperCase() === 'K' ? 1024 : 1024 ** 2);
  return { name: text.slice(0, -sizeText.length).trim(), sizeBytes };
}
