import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { createThemedStyles, RADIUS } from './theme';

/** The indicator inside a row whose role is `checkbox` or `radio`. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon source={Check} size={18} color="onBrand" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.full,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
