import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { graphql } from '../../api/graphql';
import { usePriceRequestStatus } from '../../api/offline-exchanges';
import { useIsOffline } from '../../device/connectivity';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, useColors, type ColorName } from '../../ui/theme';
import { useDateFormatter } from '../../ui/use-date-formatter';

type TradingState = ReturnType<typeof graphql.scalar<'TradingState'>>;

// Partial, because a newer server may send a state that this release does not know.
const APPEARANCES: Partial<Record<TradingState, { label: MessageDescriptor; color: ColorName }>> = {
  open: { label: msg`Market open`, color: 'brand' },
  closed: { label: msg`Market closed`, color: 'muted' },
  outdated: { label: msg`Price updates interrupted`, color: 'warning' },
  not_traded: { label: msg`No recent trades`, color: 'muted' },
  suspended: { label: msg`Suspended`, color: 'warning' },
  delisted: { label: msg`Delisted`, color: 'warning' },
};

/** True when the latest quote is from before the share stopped trading, so that its change is not current. */
export function isInactive(state: TradingState | null): boolean {
  return state === 'not_traded' || state === 'suspended' || state === 'delisted';
}

export function TradingStateLabel({ state }: { state: TradingState | null }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const isOffline = useIsOffline();
  const { hasFailed } = usePriceRequestStatus();
  // A saved "Market open" or "Market closed" may no longer be true. Offline, the banner says so.
  const appearance = state && APPEARANCES[hasFailed && !isInactive(state) ? 'outdated' : state];
  if (!appearance || (isOffline && !isInactive(state))) return null;
  return (
    <Row gap="xs" style={styles.label}>
      <View style={[styles.dot, { backgroundColor: colors[appearance.color] }]} />
      <Text variant="captionStrong" color={appearance.color}>
        {t(appearance.label)}
      </Text>
    </Row>
  );
}

/** The trading state, then the time of a price with the delay label that the exchange requires. */
export function PriceStatus({ state, asOf }: { state: TradingState | null; asOf?: string }): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormatter();
  const time = asOf ? formatTimestamp(asOf) : null;
  return (
    <Row gap="sm" wraps>
      <TradingStateLabel state={state} />
      {time !== null && <Text variant="caption" color="muted">{t`Delayed 15 min · ${time}`}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%' },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
});
