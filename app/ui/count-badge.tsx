import { isolateLtr } from '@egx/rules/format';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { createThemedStyles, RADIUS } from './theme';

const MAX_COUNT = 99;

export function CountBadge({ count, style, ...props }: ViewProps & { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]} {...props}>
      <Text variant="captionStrong" color="onBrand" align="center">
        {count > MAX_COUNT ? isolateLtr(`${MAX_COUNT}+`) : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { minWidth: 20, paddingHorizontal: 5, borderRadius: RADIUS.full, backgroundColor: colors.brand },
}));
