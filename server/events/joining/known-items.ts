import { listIndexKeys, type IndexedItem } from './indexed-item';

/** The items that a batch is compared with. Every list is in the order in which its items were first saved. */
export interface KnownItems {
  /** Adds `item`, or replaces the item with its id. */
  saveItem(item: IndexedItem): void;
  listBySourceId(sourceId: string): IndexedItem[];
  listByEventIds(eventIds: string[]): IndexedItem[];
  listByIndexKeys(indexKeys: string[]): IndexedItem[];
}

interface Entry {
  position: number;
  item: IndexedItem;
}

interface EntryIndex {
  addEntry(entry: Entry): void;
  removeEntry(entry: Entry): void;
  listItems: (keys: string[]) => IndexedItem[];
}

/** Indexes the items in memory, so that the work for one item does not grow with the size of its batch. */
export function createKnownItems(initialItems: IndexedItem[]): KnownItems {
  const entriesById = new Map<string, Entry>();
  const sourceIndex = createIndex(({ sourceId }) => [sourceId]);
  const eventIndex = createIndex(({ eventId }) => (eventId ? [eventId] : []));
  const keyIndex = createIndex(({ fingerprint }) => listIndexKeys(fingerprint));

  function saveItem(item: IndexedItem): void {
    const previousEntry = entriesById.get(item.id);
    const entry = { position: previousEntry?.position ?? entriesById.size, item };
    entriesById.set(item.id, entry);
    for (const index of [sourceIndex, eventIndex, keyIndex]) {
      if (previousEntry) index.removeEntry(previousEntry);
      index.addEntry(entry);
    }
  }

  initialItems.forEach(saveItem);
  return {
    saveItem,
    listBySourceId: (sourceId) => sourceIndex.listItems([sourceId]),
    listByEventIds: eventIndex.listItems,
    listByIndexKeys: keyIndex.listItems,
  };
}

function createIndex(listKeys: (item: IndexedItem) => string[]): EntryIndex {
  const entriesByKey = new Map<string, Set<Entry>>();
  return {
    addEntry(entry) {
      for (const key of listKeys(entry.item))
        entriesByKey.set(key, (entriesByKey.get(key) ?? new Set<Entry>()).add(entry));
    },
    removeEntry(entry) {
      for (const key of listKeys(entry.item)) entriesByKey.get(key)?.delete(entry);
    },
    listItems(keys) {
      const entries = new Set<Entry>();
      for (const key of new Set(keys)) entriesByKey.get(key)?.forEach((entry) => entries.add(entry));
      return [...entries].sort((first, second) => first.position - second.position).map(({ item }) => item);
    },
  };
}
