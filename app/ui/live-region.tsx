import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

/** A view that a screen reader announces when it appears or changes. `message` is the text that it shows. */
export function LiveRegion({ message, ...props }: ViewProps & { message: string | null }): ReactNode {
  useEffect(() => {
    // iOS ignores `aria-live`.
    if (message && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);

  // eslint-disable-next-line no-restricted-syntax
  return <View aria-live="polite" {...props} />;
}
