import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { I18nManager } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { playHaptic } from '../../device/haptics';
import { useDirection } from '../../i18n/language';
import { PressableCard } from '../../ui/card';
import { DirectionView } from '../../ui/direction-view';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import type { TouchableProps } from '../../ui/touchable';

const REMOVE_DISTANCE = 110;
const SPRING = { mass: 1, stiffness: 600, damping: 40 };

interface SwipeableCardProps extends TouchableProps {
  onPress: () => void;
  onRemove: () => void;
}

/** A card that a swipe against the reading direction removes. */
export function SwipeableCard({ onRemove, ...cardProps }: SwipeableCardProps): ReactNode {
  const styles = useStyles();
  const isRtl = useDirection() === 'rtl';
  return (
    // Swipeable measures its actions in I18nManager's direction, which can differ from the app's.
    <DirectionView direction={I18nManager.isRTL ? 'rtl' : 'ltr'}>
      <Swipeable
        renderLeftActions={isRtl ? renderRemoveAction : undefined}
        renderRightActions={isRtl ? undefined : renderRemoveAction}
        leftThreshold={isRtl ? REMOVE_DISTANCE : undefined}
        rightThreshold={isRtl ? undefined : REMOVE_DISTANCE}
        animationOptions={SPRING}
        onSwipeableWillOpen={() => playHaptic('selection')}
        onSwipeableOpen={onRemove}
        containerStyle={styles.container}
      >
        <DirectionView style={styles.backing}>
          <PressableCard {...cardProps} />
        </DirectionView>
      </Swipeable>
    </DirectionView>
  );
}

function renderRemoveAction(): ReactNode {
  return <RemoveAction />;
}

function RemoveAction(): ReactNode {
  const { t } = useLingui();
  return (
    <DirectionView aria-hidden style={useStyles().action}>
      <Text variant="labelStrong" color="onCritical">{t`Remove`}</Text>
      <Icon source={Trash} size={20} color="onCritical" />
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderRadius: RADIUS.lg },
  // A pressed card is translucent, and would show the action through it.
  backing: { borderRadius: RADIUS.lg, backgroundColor: colors.card },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.critical,
  },
}));
