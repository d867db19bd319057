import type { TrueSheet } from '@lodev09/react-native-true-sheet';
import { noop } from 'es-toolkit';
import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { useSheetQueue } from './sheet-queue';

interface SheetPresentation {
  /** True from the opening until the end of the dismissal's animation. */
  isMounted: boolean;
  /** Changes with each dismissal, because a `TrueSheet` presents itself only when it mounts. */
  key: number;
  sheetRef: RefObject<TrueSheet | null>;
  handleWillPresent: () => void;
  handleDidDismiss: () => void;
}

/** Keeps a native sheet in step with `isOpen`, and calls `onClose` when the user dismisses it. */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): SheetPresentation {
  const sheetRef = useRef<TrueSheet>(null);
  /** True while the sheet is presented and neither the user nor the app has dismissed it. */
  const needsDismissal = useRef(false);
  const [isPresented, setIsPresented] = useState(false);
  const [dismissalCount, setDismissalCount] = useState(0);
  const isFirst = useSheetQueue(isOpen || isPresented, onClose);

  useLayoutEffect(() => {
    if (!isPresented) return;
    const sheet = sheetRef.current;

    function dismissSheet(): void {
      if (!needsDismissal.current) return;
      needsDismissal.current = false;
      // It rejects if the native view is already gone.
      sheet?.dismiss().catch(noop);
    }

    if (!isOpen) dismissSheet();
    // iOS keeps showing a sheet that unmounts while it is presented.
    return dismissSheet;
  }, [isOpen, isPresented]);

  return {
    isMounted: (isOpen && isFirst) || isPresented,
    key: dismissalCount,
    sheetRef,
    handleWillPresent() {
      needsDismissal.current = true;
      setIsPresented(true);
    },
    handleDidDismiss() {
      const isByUser = needsDismissal.current;
      needsDismissal.current = false;
      setIsPresented(false);
      setDismissalCount((count) => count + 1);
      if (isByUser) onClose();
    },
  };
}
