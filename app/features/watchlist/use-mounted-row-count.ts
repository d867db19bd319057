import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** With the gap below it, at the default text size. */
const ROW_HEIGHT = 80;
const HEADER_AND_TAB_BAR_HEIGHT = 150;
/** Lets the previous batch be drawn, and touches be handled. */
const BATCH_INTERVAL_MS = 100;

/**
 * Grows by one screen of rows until it covers `rowCount`.
 * A sortable list is not virtualised, and 100 rows at once block for seconds.
 */
export function useMountedRowCount(rowCount: number): number {
  const listHeight = useWindowDimensions().height - HEADER_AND_TAB_BAR_HEIGHT;
  const batchSize = Math.max(1, Math.ceil(listHeight / ROW_HEIGHT));
  const [mountedRowCount, setMountedRowCount] = useState(batchSize);

  useEffect(() => {
    if (mountedRowCount >= rowCount) return;
    const timer = setTimeout(() => setMountedRowCount(mountedRowCount + batchSize), BATCH_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [batchSize, mountedRowCount, rowCount]);

  return mountedRowCount;
}
