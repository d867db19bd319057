import { tokenizeText } from '@egx/rules/folding';
import { groupBy, sortBy } from 'es-toolkit';
import { MAX_DOCUMENTS_PER_FILING } from '../../documents/limits';
import type { Reading } from '../../model/reading';
import { isOfficialItem, type SourceItem } from '../../model/source-item';
import { namesPrivateList } from './privacy';
import { LONG_PAPERS } from './vocabulary';

/** A company with two share lines, or a tender offer's two parties. A list of companies has no action of its own. */
const MAX_COMPANY_COUNT = 2;

export interface ReadableAttachment {
  url: string;
  /** One for each language. */
  names: string[];
  sizeBytes: number;
}

/** Returns the PDFs of one report that are worth reading, the likeliest to hold news first. */
export function listReadableAttachments(
  versions: readonly (SourceItem & { reading: Reading })[],
): ReadableAttachment[] {
  const isReadable = versions.every(
    (item) =>
      isOfficialItem(item) &&
      item.reading.companyIds.length > 0 &&
      item.reading.companyIds.length <= MAX_COMPANY_COUNT &&
      // A holder's form names a private person, and a treasury trade's repeats the filing.
      !['holder_trade', 'treasury_trade'].includes(item.reading.kind ?? ''),
  );
  const links = isReadable ? versions.flatMap((item) => item.attachments) : [];
  const attachments = Object.entries(groupBy(links, ({ url }) => url))
    .map(([url, group]) => ({
      url,
      names: group.map(({ name }) => name),
      sizeBytes: group[0]?.sizeBytes ?? 0,
    }))
    .filter(({ url, names }) => /\.pdf$/i.test(new URL(url).pathname) && !names.some(namesPrivateList));
  const isLongPaper = ({ names }: ReadableAttachment): number =>
    Number(LONG_PAPERS.findAll(tokenizeText(names.join(' '))).length > 0);
  return sortBy(attachments, [isLongPaper]).slice(0, MAX_DOCUMENTS_PER_FILING);
}
