import { isolateLtr } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getSubjectLabel } from '../../../components/event/event-labels';
import { ImportanceBadge } from '../../../components/event/importance-badge';
import { Text } from '../../../ui/text';
import { createThemedStyles, MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import type { Marker } from './markers';

interface MarkerButtonsProps {
  markers: readonly Marker[];
  selectedMarker: Marker | undefined;
  onPress: (marker: Marker) => void;
}

/** The row under the plot, with the importance of each marker's first event. */
export function MarkerButtons({ markers, selectedMarker, onPress }: MarkerButtonsProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { formatTimestamp } = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  if (markers.length === 0) return null;
  return (
    <View
      style={{ minHeight: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE * Math.min(fontScale, MAX_FONT_SCALE) }}
    >
      {markers.map((marker) => (
        <Touchable
          key={marker.events[0].id}
          aria-label={marker.events
            .map((event) => `${t(getSubjectLabel(event))}: ${formatTimestamp(event.rankedAt)}`)
            .join('. ')}
          aria-expanded={marker === selectedMarker}
          onPress={() => onPress(marker)}
          style={[styles.button, { start: marker.buttonX - MIN_TARGET_SIZE / 2 }]}
        >
          <View style={[styles.ring, marker === selectedMarker && styles.selectedRing]}>
            <ImportanceBadge importance={marker.events[0].importance} />
          </View>
          {marker.events.length > 1 && (
            <Text variant="caption" color="muted" style={styles.count}>
              {isolateLtr(`+${marker.events.length - 1}`)}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-start',
  },
  ring: { borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.sm + 2 },
  selectedRing: { borderColor: colors.text },
  count: { lineHeight: 16 },
}));
