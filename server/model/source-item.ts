import { DAY_MS } from '@egx/rules/durations';
import type { Language } from '@egx/rules/language';
import { groupBy } from 'es-toolkit';
import type { DocumentFindings } from './document';
import type { Attachment, ItemKind } from './market-feed';

/** An `ItemRecord` after validation, with defaults applied and text sanitized. */
export interface SourceItem {
  kind: ItemKind;
  publisher: string;
  sourceName: string;
  /** The publisher's id, or a digest of the record when it has none. */
  sourceId: string;
  lang: Language;
  title: string;
  /** The full text of a filing, or the lead of a press item. May be empty. */
  body: string;
  attachments: Attachment[];
  /** Set once the attachments have been read. */
  documentFindings?: DocumentFindings | null;
  /** Always http or https. */
  url: string | null;
  /** The symbol that the feed attached to the record. */
  symbol: string | null;
  publishedAt: Date;
  /** An editor found that this article is neither a tip nor off topic. */
  isRestored?: boolean;
}

export function isOfficialItem(item: Pick<SourceItem, 'kind'>): boolean {
  return item.kind !== 'news';
}

/** Two records with the same key are versions of one item. */
export function getItemKey({ publisher, sourceId, lang }: SourceItem): string {
  return JSON.stringify([publisher, sourceId, lang]);
}

/** Groups the language versions of each report, in the order of their first item. */
export function groupByReport<Item extends Pick<SourceItem, 'publisher' | 'sourceId'>>(
  items: Item[],
): Item[][] {
  return Object.values(groupBy(items, ({ publisher, sourceId }) => `${publisher}\n${sourceId}`));
}

export interface ReceivedItem extends SourceItem {
  receivedAt: Date;
  isBackfill: boolean;
}

/** Longer than the period of a source's first import. */
export const HISTORICAL_AGE_DAYS = 45;

/** True for an item that was imported long after its publication, so that it says nothing about the present. */
export function isHistoricalItem({ isBackfill, receivedAt, publishedAt }: ReceivedItem): boolean {
  return isBackfill && receivedAt.getTime() - publishedAt.getTime() > HISTORICAL_AGE_DAYS * DAY_MS;
}
