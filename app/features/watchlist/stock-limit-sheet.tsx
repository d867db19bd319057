import { MAX_GUEST_STOCKS } from '@egx/rules/limits';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const useSheetStore = create(() => ({ isOpen: false }));

export function showStockLimitSheet(): void {
  Keyboard.dismiss();
  useSheetStore.setState({ isOpen: true });
}

function closeSheet(): void {
  useSheetStore.setState({ isOpen: false });
}

export function StockLimitSheet(): ReactNode {
  const { t } = useLingui();
  const { isOpen } = useSheetStore();
  return (
    <Sheet title={t`Your list is full`} isOpen={isOpen} onClose={closeSheet}>
      <Text color="muted">
        {t`Without an account you can follow up to ${plural(MAX_GUEST_STOCKS, { one: '# stock', other: '# stocks' })}. Remove one to add another.`}
      </Text>
      <Button label={t`OK`} onPress={closeSheet} />
    </Sheet>
  );
}
