import { create } from 'zustand';
import type { AddResult } from './added-events';
import type { CalendarEntry } from './calendar-query';

export type AddAttempt = AddResult | { outcome: 'failed' };

interface EntrySheetState {
  isOpen: boolean;
  /** Outlives `isOpen`, so that the sheet keeps its content while it closes. */
  entry: CalendarEntry | null;
  attempt: AddAttempt | null;
}

export const useEntrySheet = create<EntrySheetState>(() => ({ isOpen: false, entry: null, attempt: null }));

export function openEntrySheet(entry: CalendarEntry, attempt: AddAttempt | null = null): void {
  useEntrySheet.setState({ isOpen: true, entry, attempt });
}

export function closeEntrySheet(): void {
  useEntrySheet.setState({ isOpen: false });
}
