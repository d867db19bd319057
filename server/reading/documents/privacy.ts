import { tokenizeText } from '@egx/rules/folding';
import type { DocumentPage } from '../../model/document';
import { joinWords } from './sentences';
import { PRIVATE_LISTS } from './vocabulary';

/** A longer line only mentions a list. */
const MAX_HEADING_WORDS = 14;

export function namesPrivateList(text: string): boolean {
  return PRIVATE_LISTS.findAll(tokenizeText(text)).length > 0;
}

/** Removes everything from the heading of a list of shareholders to the end of its page. */
export function removePrivateLists(page: DocumentPage): DocumentPage {
  const headings = page.lines.filter(
    ({ words }) => words.length <= MAX_HEADING_WORDS && namesPrivateList(joinWords(words)),
  );
  const listTop = Math.min(...headings.map(({ box }) => box.top));
  return { ...page, lines: page.lines.filter(({ box }) => (box.top + box.bottom) / 2 < listTop) };
}
