import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';
import { createThemedStyles, SPACING } from './theme';

/** The space between a focused field and the keyboard. It shows the field's error and the next control. */
export const FOCUSED_FIELD_MARGIN = 96;

/** What every screen shows above its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** The root of every screen. It keeps its content clear of the status bar. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View role="main" style={[styles.screen, { paddingTop }]}>
      {use(ScreenBannerContext)}
      {children}
    </View>
  );
}

/** A screen's scrolling body, with the standard gutters and gaps. It scrolls a focused field above the keyboard. */
export function ScreenScroll({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <KeyboardAwareScrollView
      // Unlike the default mode, it also centres an empty state in the space above the keyboard.
      mode="layout"
      bottomOffset={FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

/** Pins a screen's main action above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

export function SectionHeading({ children }: PropsWithChildren): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="labelStrong"
      color="muted"
      style={useStyles().sectionHeading}
    >
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  sectionHeading: { paddingTop: SPACING.sm },
}));
