import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import type { SourceItem } from '../model/source-item';
import { splitSentences, type SourceSentence } from './sentences';

/** The input of every topic's reader. */
export interface ItemText<Sentence = SourceSentence> {
  title: Sentence[];
  body: Sentence[];
  /** `title`, then `body`. */
  sentences: Sentence[];
  publicationDay: IsoDate;
}

export function parseItemText(item: Pick<SourceItem, 'title' | 'body' | 'publishedAt'>): ItemText {
  const title = splitSentences(item.title);
  const body = splitSentences(item.body, item.title.length + 1);
  return { title, body, sentences: [...title, ...body], publicationDay: getMarketDay(item.publishedAt) };
}
