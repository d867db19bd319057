import { createPersistedStore } from '../device/persisted-store';

/** `offsetMs` is the server's time less the phone's. */
const useServerClock = createPersistedStore({
  name: 'server-clock',
  version: 1,
  initialState: { offsetMs: 0 },
});

export function recordServerTime(serverTime: string): void {
  useServerClock.setState({ offsetMs: Date.parse(serverTime) - Date.now() });
}

export function toServerTime(phoneTimeMs: number): number {
  return phoneTimeMs + useServerClock.getState().offsetMs;
}
