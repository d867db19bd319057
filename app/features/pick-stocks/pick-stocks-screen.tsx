import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { BackHeader, navigateBack } from '../../ui/header';
import { Screen, ScreenFooter } from '../../ui/screen';
import { StockPicker } from './stock-picker';

export function PickStocksScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <BackHeader title={t`Pick your stocks`} />
      <StockPicker />
      <ScreenFooter>
        <Button label={t`Done`} onPress={navigateBack} />
      </ScreenFooter>
    </Screen>
  );
}
