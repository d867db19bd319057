import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { BackHeader, navigateBack } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { MAX_TITLE_FONT_SCALE } from '../../ui/theme';
import { StockPicker } from './stock-picker';

export function PickStocksScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <BackHeader title={t`Pick your stocks`} />
      <StockPicker>
        <Button label={t`Done`} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} onPress={navigateBack} />
      </StockPicker>
    </Screen>
  );
}
