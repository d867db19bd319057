const listeners = new Set<() => void>();

/** Asks the background sync to update the saved data. */
export function requestOfflineSync(): void {
  listeners.forEach((listener) => listener());
}

export function onOfflineSyncRequest(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
