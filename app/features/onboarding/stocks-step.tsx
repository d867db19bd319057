import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useBackButton } from '../../device/back-button';
import { openSignIn } from '../../navigation/open-sign-in';
import { useWatchItems } from '../../stores/watchlist-store';
import { Button } from '../../ui/button';
import { TitleHeader } from '../../ui/header';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { MAX_TITLE_FONT_SCALE, SPACING } from '../../ui/theme';
import { StockPicker } from '../pick-stocks/stock-picker';

/** Two buttons fit in one row at a width of 320, at any text size. */
const BUTTON_PROPS = {
  maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE,
  style: { flexGrow: 1, paddingHorizontal: SPACING.sm },
};

export function StocksStep({ onBack, onNext }: { onBack: () => void; onNext: () => void }): ReactNode {
  const { t } = useLingui();
  const stockCount = useWatchItems().length;
  useBackButton(onBack);
  return (
    <Screen>
      <TitleHeader title={t`Pick your stocks`} />
      <StockPicker>
        {stockCount === 0 ? (
          <Row gap="sm" wraps>
            <Button {...BUTTON_PROPS} variant="plain" label={t`Sign in`} onPress={openSignIn} />
            <Button {...BUTTON_PROPS} variant="secondary" label={t`Skip for now`} onPress={onNext} />
          </Row>
        ) : (
          <Button
            {...BUTTON_PROPS}
            label={t`${plural(stockCount, { one: 'Start with # stock', other: 'Start with # stocks' })}`}
            onPress={onNext}
          />
        )}
      </StockPicker>
    </Screen>
  );
}
