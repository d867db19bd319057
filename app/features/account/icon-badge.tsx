import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../ui/font-scale';
import { Icon, type IconSource } from '../../ui/icon';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';

/** Renders nothing with large text, which needs its space. */
export function IconBadge({ icon }: { icon: IconSource }): ReactNode {
  const styles = useStyles();
  if (useHasLargeText()) return null;
  return (
    <View style={styles.badge}>
      <Icon source={icon} size={24} color="brand" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { padding: SPACING.md, borderRadius: RADIUS.full, backgroundColor: colors.brandSoft },
}));
