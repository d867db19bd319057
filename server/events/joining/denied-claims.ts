import { compileVocabulary } from '@egx/rules/phrases';
import { findCommaIndex } from '../../text/clauses';
import { sliceSentence, type Sentence } from '../../text/sentences';
import { findMatterIndex, listTerms } from './terms';

const CITATION_CUES = compileVocabulary({
  publication: ['نشر|منشور|خبر|جريدة|موقع', 'published|news|newspaper|website'],
  introducer: ['عنوان|بشأن|بخصوص|حول|عن', 'titled|entitled|regarding|concerning|about'],
});

/**
 * Returns the terms of the first clause of `body` that names a kind of matter, or none without such a clause.
 * The outlet that a denial cites and the assurances that follow would otherwise count as a counterparty's name.
 */
export function listDeniedTerms(body: Sentence[], isOutsideName: (token: string) => boolean): string[] {
  for (const sentence of body) {
    const matterIndex = findMatterIndex(sentence.tokens);
    if (matterIndex === undefined) continue;
    const start = findCitationEnd(sentence.tokens.slice(0, matterIndex));
    const commaIndex = findCommaIndex(sliceSentence(sentence, matterIndex));
    const end = commaIndex > 0 ? matterIndex + commaIndex : undefined;
    return listTerms(sentence.tokens.slice(start, end), isOutsideName);
  }
  return [];
}

/** Returns the index after "the news published in Al Mal regarding", or 0 when `tokens` cite nothing. */
function findCitationEnd(tokens: string[]): number {
  const cues = CITATION_CUES.findLongest(tokens);
  const introducer = cues.find(
    ({ value }, index) => value === 'introducer' && cues[index - 1]?.value === 'publication',
  );
  return introducer?.end ?? 0;
}
