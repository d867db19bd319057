import type { Localized } from '@egx/rules/language';
import { groupBy } from 'es-toolkit';
import type { MarketFeed } from '../model/market-feed';
import { isOfficialItem, type SourceItem } from '../model/source-item';
import type { Runtime } from '../runtime';
import { getPublisherName } from '../sources/publishers';

/** What readers see of a source item. */
export interface PublicSource extends Pick<SourceItem, 'lang' | 'title' | 'url' | 'publishedAt'> {
  id: string;
  reportKey: string;
  publisherName: Localized;
  isOfficial: boolean;
}

/** Returns the sources of each event, oldest first, by event id. */
export async function listEventSources(
  { db, feeds }: Runtime,
  eventIds: readonly string[],
): Promise<Map<string, PublicSource[]>> {
  const items = await db
    .selectFrom('sourceItems')
    .select(['id', 'eventId', 'kind', 'publisher', 'sourceName', 'sourceId'])
    .select(['lang', 'title', 'url', 'publishedAt'])
    .where('eventId', 'in', eventIds)
    .orderBy('publishedAt')
    .orderBy('lang')
    .execute();
  const itemGroups = Object.entries(groupBy(items, (item) => String(item.eventId)));
  return new Map(
    itemGroups.map(([eventId, group]) => [eventId, group.map((item) => toPublicSource(item, feeds))]),
  );
}

export function toPublicSource(
  item: Omit<SourceItem, 'body' | 'attachments' | 'symbol'> & { id: string },
  feeds: readonly MarketFeed[],
): PublicSource {
  return {
    ...item,
    reportKey: `${item.publisher}:${item.sourceId}`,
    publisherName: getPublisherName(item, feeds),
    isOfficial: isOfficialItem(item),
  };
}
