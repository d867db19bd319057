import { SECOND_MS } from '@egx/rules/durations';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useTransitionValue } from './animation';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { Touchable } from './touchable';

const DURATION_MS = 4 * SECOND_MS;
const DURATION_WITH_ACTION_MS = 8 * SECOND_MS;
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

export function ToastHost(): ReactNode {
  const { toast } = useToastStore();
  const styles = useStyles();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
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
  const opacity = useTransitionValue(1, 0);

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View role="status" style={[styles.toast, { marginBottom, opacity }]}>
      <Text variant="label" color="onInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={runAction}>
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
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
