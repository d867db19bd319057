import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import type { SourceItem } from '../model/source-item';
import { splitSentences, type Sentence } from './sentences';

/** The input of every topic's reader. */
export interface ItemText {
  title: Sentence[];
  body: Sentence[];
  /** `title`, then `body`. */
  sentences: Sentence[];
  publicationDay: IsoDate;
}

export function parseItemText(item: Pick<SourceItem, 'title' | 'body' | 'publishedAt'>): ItemText {
  const title = splitSentences(item.title);
  const body = splitSentences(item.body);
  return { title, body, sentences: [...title, ...body], publicationDay: getMarketDay(item.publishedAt) };
}
