import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '../../ui/icon';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';

export function IconBadge({ icon }: { icon: IconSource }): ReactNode {
  return (
    <View style={useStyles().badge}>
      <Icon source={icon} size={24} color="brand" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { padding: SPACING.md, borderRadius: RADIUS.full, backgroundColor: colors.brandSoft },
}));
