import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from './confirm-sheet';
import { Text } from './text';

/** Asks before its screen is left, by button or gesture, while `hasUnsavedChanges` is true. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      title={t`Discard your changes?`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
      isDestructive
      isOpen={blockedAction !== null}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    >
      <Text color="muted">{t`What you entered has not been saved.`}</Text>
    </ConfirmSheet>
  );
}
