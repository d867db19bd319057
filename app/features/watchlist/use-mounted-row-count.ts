import { useState } from 'react';
import { useWindowDimensions, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

/** With the gap below it, at the default text size. */
const ROW_HEIGHT = 72;

/**
 * Starts with one screen of rows, and adds one more whenever scrolling comes within a screen of the last.
 * A sortable list is not virtualised, and 100 rows at once block for seconds.
 */
export function useMountedRowCount(): {
  mountedRowCount: number;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
} {
  const batchSize = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const [batchCount, setBatchCount] = useState(1);
  return {
    mountedRowCount: batchCount * batchSize,
    handleScroll: ({ nativeEvent }) => {
      const passedBatchCount = Math.ceil(nativeEvent.contentOffset.y / (batchSize * ROW_HEIGHT));
      if (passedBatchCount >= batchCount) setBatchCount(passedBatchCount + 1);
    },
  };
}
