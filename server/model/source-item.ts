import type { Language } from '@egx/rules/language';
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
  /** Always http or https. */
  url: string | null;
  /** The symbol that the feed attached to the record. */
  symbol: string | null;
  publishedAt: Date;
}

export function isOfficialItem(item: Pick<SourceItem, 'kind'>): boolean {
  return item.kind !== 'news';
}

/** Two records with the same key are versions of one item. */
export function getItemKey({ publisher, sourceId, lang }: SourceItem): string {
  return JSON.stringify([publisher, sourceId, lang]);
}
