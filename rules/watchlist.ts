export const ALERT_LEVELS = ['all', 'high', 'none'] as const;
export type AlertLevel = (typeof ALERT_LEVELS)[number];
export const DEFAULT_ALERT_LEVEL: AlertLevel = 'high';

export const MAX_EDITS_PER_REQUEST = 100;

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

interface EditOutcome<Edit> {
  items: readonly WatchItem[];
  /** The `add` edits that would have exceeded `maxItemCount`. */
  refusedEdits: Edit[];
}

/** Applies `edits` in order. Any edit other than `add` does nothing if its company is absent. */
export function applyEdits<Edit extends WatchlistEdit>(
  initialItems: readonly WatchItem[],
  edits: readonly Edit[],
  maxItemCount: number,
): EditOutcome<Edit> {
  let items = initialItems;
  const refusedEdits: Edit[] = [];
  for (const edit of edits) {
    const nextItems = applyEdit(items, edit);
    if (nextItems.length > items.length && nextItems.length > maxItemCount) refusedEdits.push(edit);
    else items = nextItems;
  }
  return { items, refusedEdits };
}

function applyEdit(items: readonly WatchItem[], edit: WatchlistEdit): readonly WatchItem[] {
  const target = items.find((item) => item.companyId === edit.companyId);
  if (!target) {
    if (edit.type !== 'add') return items;
    const { companyId, isOwned, alertLevel, lastReadAt } = edit;
    return [...items, { companyId, isOwned, alertLevel, lastReadAt }];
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
