import { create } from 'zustand';
import { createPersistedStore } from '../../device/persisted-store';

/** Belongs to the phone, as the permission does, so signing out keeps it. */
export const useOptInHistory = createPersistedStore({
  name: 'alert-opt-in',
  version: 1,
  initialState: { isAnswered: false },
});

/** `isRequested` is true while the sheet is open because the user asked for it. */
export const useOptInRequest = create(() => ({ isRequested: false }));

export function openOptInSheet(): void {
  useOptInRequest.setState({ isRequested: true });
}

export function closeOptInSheet(): void {
  useOptInHistory.setState({ isAnswered: true });
  useOptInRequest.setState({ isRequested: false });
}
