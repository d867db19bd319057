import { isolateLtr } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createThemedStyles, MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import { EventByline } from '../../event/event-byline';
import { getSubjectLabel } from '../../event/event-labels';
import { EventText } from '../../event/event-text';
import { ImportanceBadge } from '../../event/importance-badge';
import { openEvent } from '../../event/open-event';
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

export function MarkerEvents({ marker }: { marker: Marker }): ReactNode {
  const styles = useStyles();
  const { formatTimestamp } = useDateFormatter();
  return marker.events.map((event) => (
    <Touchable key={event.id} onPress={() => openEvent(event.id)} style={styles.event}>
      <Row gap="sm">
        <Column grows gap="xxs">
          <EventByline event={event} />
          <EventText variant="labelStrong" numberOfLines={3} ar={event.titleAr} en={event.titleEn} />
          <Text variant="caption" color="muted">
            {formatTimestamp(event.rankedAt)}
          </Text>
        </Column>
        <Icon source={ChevronRight} size={20} color="muted" isDirectional />
      </Row>
    </Touchable>
  ));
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
  event: { marginTop: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
