export const ALERT_LEVELS = ['all', 'high', 'none'] as const;
export type AlertLevel = (typeof ALERT_LEVELS)[number];
export const DEFAULT_ALERT_LEVEL: AlertLevel = 'high';

export const MAX_EDITS_PER_REQUEST = 100;

/** How many of a phone's latest removals can be undone. */
const MAX_REMOVALS = 10;

/** Older events never count as unread, which bounds the cost of counting. */
export const UNREAD_WINDOW_DAYS = 30;

export interface WatchItem {
  companyId: string;
  isOwned: boolean;
  alertLevel: AlertLevel;
  /** An ISO 8601 timestamp. */
  lastReadAt: string;
}

/** Each edit names one company, so edits of different companies from different phones do not conflict. */
export type WatchlistEdit =
  | ({ type: 'add' } & WatchItem)
  | { type: 'remove'; companyId: string }
  | ({ type: 'restore'; index: number } & WatchItem)
  | { type: 'set_owned'; companyId: string; isOwned: boolean }
  | { type: 'set_alert_level'; companyId: string; alertLevel: AlertLevel }
  | { type: 'move'; companyId: string; /** Null moves to the top. */ afterCompanyId: string | null }
  | { type: 'mark_read'; companyId: string; lastReadAt: string };

export type SequencedEdit = WatchlistEdit & { sequence: number };

export const REFUSAL_REASONS = ['limit', 'unknown_company'] as const;

export interface RefusedEdit {
  sequence: number;
  companyId: string;
  reason: (typeof REFUSAL_REASONS)[number];
}

/** What a `remove` edit removed. */
export interface Removal {
  companyId: string;
  /** Null if another phone had removed it first. */
  item: WatchItem | null;
  index: number;
}

interface EditOutcome<Edit> {
  items: readonly WatchItem[];
  /** The `add` and `restore` edits that would have exceeded `maxItemCount`. */
  refusedEdits: Edit[];
  removals: readonly Removal[];
}

/**
 * Applies `edits` in order. Any edit other than `add` and `restore` does nothing if its company is absent.
 * `initialRemovals` are from the outcome of the same phone's previous edits.
 */
export function applyEdits<Edit extends WatchlistEdit>(
  initialItems: readonly WatchItem[],
  edits: readonly Edit[],
  maxItemCount: number,
  initialRemovals: readonly Removal[] = [],
): EditOutcome<Edit> {
  let items = initialItems;
  let removals = initialRemovals;
  const refusedEdits: Edit[] = [];
  for (const edit of edits) {
    const nextItems = applyEdit(items, edit, removals);
    removals = updateRemovals(removals, items, edit);
    if (nextItems.length > items.length && nextItems.length > maxItemCount) refusedEdits.push(edit);
    else items = nextItems;
  }
  return { items, refusedEdits, removals };
}

function updateRemovals(
  removals: readonly Removal[],
  previousItems: readonly WatchItem[],
  { type, companyId }: WatchlistEdit,
): readonly Removal[] {
  if (type !== 'remove' && type !== 'restore') return removals;
  const otherRemovals = removals.filter((removal) => removal.companyId !== companyId);
  if (type === 'restore') return otherRemovals;
  const index = previousItems.findIndex((item) => item.companyId === companyId);
  return [{ companyId, item: previousItems[index] ?? null, index }, ...otherRemovals].slice(0, MAX_REMOVALS);
}

function applyEdit(
  items: readonly WatchItem[],
  edit: WatchlistEdit,
  removals: readonly Removal[],
): readonly WatchItem[] {
  const target = items.find((item) => item.companyId === edit.companyId);
  if (!target) {
    if (edit.type !== 'add' && edit.type !== 'restore') return items;
    const { companyId, isOwned, alertLevel, lastReadAt } = edit;
    const sentItem = { companyId, isOwned, alertLevel, lastReadAt };
    if (edit.type === 'add') return [...items, sentItem];
    // The removal has the other phones' changes, which `sentItem` may lack.
    const removal = removals.find((candidate) => candidate.companyId === companyId);
    const { item, index } = removal ?? { item: sentItem, index: edit.index };
    return item ? [...items.slice(0, index), item, ...items.slice(index)] : items;
  }

  const updateTarget = (changes: Partial<WatchItem>): WatchItem[] =>
    items.map((item) => (item === target ? { ...item, ...changes } : item));

  switch (edit.type) {
    case 'add':
      // Merging a guest's list must not downgrade what the account already has.
      return updateTarget({
        isOwned: target.isOwned || edit.isOwned,
        lastReadAt: getLaterTimestamp(target.lastReadAt, edit.lastReadAt),
      });
    case 'remove':
      return items.filter((item) => item !== target);
    case 'restore':
      return items;
    case 'set_owned':
      return updateTarget({ isOwned: edit.isOwned });
    case 'set_alert_level':
      return updateTarget({ alertLevel: edit.alertLevel });
    case 'move':
      return moveItem(items, target, edit.afterCompanyId);
    case 'mark_read':
      return updateTarget({ lastReadAt: getLaterTimestamp(target.lastReadAt, edit.lastReadAt) });
  }
}

function moveItem(
  items: readonly WatchItem[],
  target: WatchItem,
  afterCompanyId: string | null,
): readonly WatchItem[] {
  const otherItems = items.filter((item) => item !== target);
  if (afterCompanyId === null) return [target, ...otherItems];
  if (!otherItems.some((item) => item.companyId === afterCompanyId)) return items;
  return otherItems.flatMap((item) => (item.companyId === afterCompanyId ? [item, target] : [item]));
}

export function getLaterTimestamp(first: string, second: string): string {
  return Date.parse(second) > Date.parse(first) ? second : first;
}
