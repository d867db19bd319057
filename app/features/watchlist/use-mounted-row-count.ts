import { useEffect, useState } from 'react';

/** Fills a phone's screen. */
const BATCH_SIZE = 12;
/** Lets the previous batch be drawn, and touches be handled. */
const BATCH_INTERVAL_MS = 100;

/** Grows in batches until it covers `rowCount`. A sortable list is not virtualised, and 100 rows at once block for seconds. */
export function useMountedRowCount(rowCount: number): number {
  const [mountedRowCount, setMountedRowCount] = useState(BATCH_SIZE);

  useEffect(() => {
    if (mountedRowCount >= rowCount) return;
    const timer = setTimeout(() => setMountedRowCount(mountedRowCount + BATCH_SIZE), BATCH_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [mountedRowCount, rowCount]);

  return mountedRowCount;
}
