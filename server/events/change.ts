import type { StoredItem } from '../model/event';
import type { EventRow } from './tables';

/** What the pipeline passes to everything that follows from an event. */
export interface EventChange {
  previous: EventRow;
  current: EventRow;
  items: StoredItem[];
  /** Set when an editor caused the change. An alert's age then counts from this time instead of an item's. */
  editedAt?: Date;
}
