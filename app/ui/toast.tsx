import { SECOND_MS } from '@egx/rules/durations';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useTransitionValue } from './animation';
import { useHasLargeText } from './font-scale';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { Touchable } from './touchable';

const MIN_DURATION_MS = 4 * SECOND_MS;
const MIN_DURATION_WITH_ACTION_MS = 8 * SECOND_MS;
const DURATION_PER_CHARACTER_MS = 80;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

function getDurationMs({ message, action }: Toast): number {
  const minDurationMs = action ? MIN_DURATION_WITH_ACTION_MS : MIN_DURATION_MS;
  return Math.max(minDurationMs, message.length * DURATION_PER_CHARACTER_MS);
}

export function ToastHost(): ReactNode {
  const { toast } = useToastStore();
  const styles = useStyles();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    // Always mounted, because it learns the keyboard's height only when the keyboard opens.
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {toast && <ToastView {...toast} />}
    </KeyboardAvoidingView>
  );
}

function ToastView({ message, action }: Toast): ReactNode {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const hasLargeText = useHasLargeText();
  const opacity = useTransitionValue(1, 0);

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View role="status" style={[styles.toast, { marginBottom, opacity }]}>
      <Text variant="label" color="onInverse" style={[styles.message, hasLargeText && styles.fullWidth]}>
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={runAction}>
          <Text variant="labelStrong" color="brandOnInverse" align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inverse,
  },
  message: { flexGrow: 1, flexBasis: 0, paddingVertical: SPACING.md },
  fullWidth: { flexBasis: '100%' },
  action: { paddingVertical: SPACING.sm },
}));
