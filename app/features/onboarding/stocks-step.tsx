import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { TitleHeader } from '../../ui/header';
import { Screen, ScreenFooter } from '../../ui/screen';
import { openSignIn } from '../account/open-sign-in';
import { StockPicker } from '../pick-stocks/stock-picker';
import { useWatchItems } from '../watchlist/watchlist-store';

export function StocksStep({ onNext }: { onNext: () => void }): ReactNode {
  const { t } = useLingui();
  const stockCount = useWatchItems().length;
  return (
    <Screen>
      <TitleHeader title={t`Pick your stocks`} />
      <StockPicker />
      <ScreenFooter>
        {stockCount === 0 ? (
          <>
            <Button variant="secondary" label={t`Skip for now`} onPress={onNext} />
            <Button variant="plain" label={t`I have an account`} onPress={openSignIn} />
          </>
        ) : (
          <Button
            label={t`${plural(stockCount, { one: 'Start with # stock', other: 'Start with # stocks' })}`}
            onPress={onNext}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
