import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../ui/callout';
import { MAX_TITLE_FONT_SCALE, SPACING } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { useDateFormatter } from '../../ui/use-date-formatter';

/** Warns that the feed may be incomplete while the exchange cannot be polled. */
export function FilingsNotice({ behindSince }: { behindSince: string }): ReactNode {
  const { t } = useLingui();
  const time = useDateFormatter().formatTimestamp(behindSince, useToday());
  return (
    <View style={styles.notice}>
      <Callout
        icon={CircleAlert}
        tone="warning"
        text={t`Exchange filings since ${time} may be missing`}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
