import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { useHasLargeText } from './font-scale';
import { Icon, type IconSource } from './icon';
import { Column } from './layout';
import { ScreenScroll } from './screen';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  /** Says what the user can do next. */
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Fills a screen that has no content, because there is none or because loading failed. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <ScreenScroll contentContainerStyle={[styles.content, !hasLargeText && styles.inset]}>
      {!hasLargeText && (
        <View style={styles.iconCircle}>
          <Icon source={icon} size={32} color="brand" />
        </View>
      )}
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="headline" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </ScreenScroll>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.xl,
  },
  inset: { paddingHorizontal: SPACING.xxl },
  iconCircle: { padding: SPACING.xl, borderRadius: RADIUS.full, backgroundColor: colors.brandSoft },
}));
