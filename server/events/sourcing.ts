import type { Standing } from '@egx/rules/events';
import { foldText } from '@egx/rules/folding';
import { groupBy, partition, sumBy, uniqBy } from 'es-toolkit';
import { isOfficialItem, type SourceItem } from '../model/source-item';

/** A filing is a fact on record, so only a press report can become denied. */
export function getStanding(items: SourceItem[], isDenied: boolean): Standing {
  if (items.some(isOfficialItem)) return 'official';
  return isDenied ? 'denied' : 'reported';
}

/** Returns the items that an event's facts may come from: the official ones, or all if there is none. */
export function selectAuthoritativeItems<Item extends SourceItem>(items: Item[]): Item[] {
  const officialItems = items.filter(isOfficialItem);
  return officialItems.length > 0 ? officialItems : items;
}

export function countPublishers(items: SourceItem[]): number {
  return new Set(items.map((item) => item.publisher)).size;
}

/** Counts reports. A translation, a re-poll or an edit of a report adds none. */
export function countSources(items: SourceItem[]): number {
  const reports = uniqBy(items, (item) => `${item.publisher}:${item.sourceId}`);
  const [filings, articles] = partition(reports, isOfficialItem);
  const articlesByPublisher = groupBy(articles, (article) => article.publisher);
  return filings.length + sumBy(Object.values(articlesByPublisher), countLargestEdition);
}

/** A paper's language editions give one story different ids, so only the largest edition counts. */
function countLargestEdition(articles: SourceItem[]): number {
  const distinctArticles = uniqBy(articles, (article) => foldText(article.title));
  const editions = Object.values(groupBy(distinctArticles, (article) => article.lang));
  return Math.max(...editions.map((edition) => edition.length));
}
