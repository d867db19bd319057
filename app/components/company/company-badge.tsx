import { getTicker } from '@egx/rules/format';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { BADGE_COLORS, ON_BADGE_COLOR } from '../../ui/theme';

const MAX_LETTER_COUNT = 5;

/** A ticker on a colour of its own. It is decorative, so show the company's name beside it. */
export function CompanyBadge({ symbol, size = 40 }: { symbol: string; size?: number }): ReactNode {
  const ticker = getTicker(symbol).slice(0, MAX_LETTER_COUNT);
  const colorIndex = sumBy([...ticker], (letter) => letter.charCodeAt(0)) % BADGE_COLORS.length;
  const fontSize = size * (ticker.length < MAX_LETTER_COUNT ? 0.27 : 0.22);
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: BADGE_COLORS[colorIndex] },
      ]}
    >
      <Text
        variant="captionStrong"
        language="en"
        align="center"
        maxFontSizeMultiplier={1}
        style={[styles.ticker, { fontSize }]}
      >
        {ticker}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { justifyContent: 'center' },
  ticker: { color: ON_BADGE_COLOR },
});
