import { createHash } from 'node:crypto';
import { groupBy } from 'es-toolkit';

export const PARTS = ['all', 'tuning', 'heldOut'] as const;
export type Part = (typeof PARTS)[number];

export interface Label {
  id: string;
  /** Comma-separated tickers. */
  symbols: string;
  /** Shared by the items of one event; empty for a lone item. */
  event: string;
}

export interface CorpusRecord {
  sourceId: string;
  publishedAt: string;
}

/** Returns the ids of the held-out third. An event is kept whole, keyed by its first record's company or day. */
export function selectHeldOutIds(labels: Label[], records: CorpusRecord[]): Set<string> {
  const labelsById = new Map(labels.map((label) => [label.id, label]));
  const labelledRecords = records.flatMap(({ sourceId, publishedAt }) => {
    const label = labelsById.get(sourceId);
    return label ? { ...label, key: label.symbols.split(',')[0] || publishedAt.slice(0, 10) } : [];
  });
  const events = Object.values(groupBy(labelledRecords, ({ event, id }) => event || id));
  const heldOutEvents = events.filter(([firstRecord]) => firstRecord && isHeldOutKey(firstRecord.key));
  return new Set(heldOutEvents.flat().map(({ id }) => id));
}

function isHeldOutKey(key: string): boolean {
  return createHash('sha256').update(key).digest().readUInt8(0) % 3 === 2;
}
