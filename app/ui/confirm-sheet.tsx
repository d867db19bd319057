import { useLingui } from '@lingui/react/macro';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from './button';
import { ErrorText } from './field-frame';
import { Sheet } from './sheet';

interface ConfirmSheetProps extends ComponentProps<typeof Sheet> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
}

/** A sheet that ends in one action and Cancel. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  errorMessage,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet {...sheetProps}>
      {children}
      <ErrorText message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t`Cancel`} variant="plain" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
