import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { signOut } from '../../stores/session-store';
import { useHasQueuedEdits } from '../../stores/watchlist-store';
import { Callout } from '../../ui/callout';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useHasLockedEdits } from './locked-watchlist';

export function SignOutRow(): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const hasQueuedEdits = useHasQueuedEdits();
  const hasLockedEdits = useHasLockedEdits();
  const hasUnsentEdits = hasQueuedEdits || hasLockedEdits;

  function confirmSignOut(): void {
    signOut();
    showToast({ message: t`You are signed out` });
  }

  return (
    <>
      <ListRow icon={LogOut} isIconDirectional title={t`Sign out`} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        title={t`Sign out of this phone?`}
        confirmLabel={t`Sign out`}
        isDestructive={hasUnsentEdits}
        isOpen={isOpen}
        onConfirm={confirmSignOut}
        onClose={() => setIsOpen(false)}
      >
        <Text color="muted">
          {t`Your stocks stay in your account and are removed from this phone. Share counts are saved only on the phone, so they are erased.`}
        </Text>
        {hasUnsentEdits && (
          <Callout
            tone="warning"
            icon={CloudOff}
            text={t`Your latest changes have not reached your account, and will be lost.`}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
