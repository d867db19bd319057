import { tokenizeText } from '@egx/rules/folding';
import { compact, once } from 'es-toolkit';
import { listTerms } from '../events/joining/terms';
import type { EventRow } from '../events/tables';
import { splitSentences, type Sentence } from '../text/sentences';
import { MESSAGE_LEXICON, type MessageConcept } from './lexicon';

/** The titles and summaries of events, in both languages. Each analysis runs at most once, and for most events never. */
export interface EventText {
  listConcepts: () => MessageConcept[];
  listStems: () => string[];
  listSentences: () => Sentence[];
}

const MAX_TEXT_LENGTH = 4000;

export function createEventText(
  events: Pick<EventRow, 'titleAr' | 'titleEn' | 'summaryAr' | 'summaryEn'>[],
): EventText {
  const parts = events.flatMap((event) => [event.titleAr, event.titleEn, event.summaryAr, event.summaryEn]);
  const text = compact(parts).join('\n').slice(0, MAX_TEXT_LENGTH);
  const listTokens = once(() => tokenizeText(text));
  return {
    listConcepts: once(() => MESSAGE_LEXICON.findLongest(listTokens()).map(({ value }) => value)),
    listStems: once(() => listStems(listTokens())),
    listSentences: once(() => splitSentences(text)),
  };
}

/** Synonyms and translations share a stem, and stop words have none. */
export function listStems(tokens: string[]): string[] {
  return listTerms(tokens, () => true);
}
