import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { openSignIn } from '../../navigation/open-sign-in';
import { useSession } from '../../stores/session-store';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useDeletionCheck } from './use-deletion-check';

/** Opens when the server ends the session, and at each start until the user signs in or out. */
export function ExpiredSessionSheet(): ReactNode {
  const expiredUser = useSession((state) => state.expiredUser);
  return expiredUser && <SignInPrompt accessToken={expiredUser.accessToken} />;
}

function SignInPrompt({ accessToken }: { accessToken: string | undefined }): ReactNode {
  const { t } = useLingui();
  const canSignIn = useDeletionCheck(accessToken);
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = (): void => setIsOpen(false);

  function continueToSignIn(): void {
    closeSheet();
    openSignIn();
  }

  return (
    <Sheet title={t`Your session has ended`} isOpen={isOpen && canSignIn} onClose={closeSheet}>
      <Text color="muted">
        {t`Your stocks are hidden on this phone, and alerts are paused. Sign in to the same account to get them back, with your share counts and latest changes.`}
      </Text>
      <Button label={t`Sign in again`} onPress={continueToSignIn} />
      <Button label={t`Not now`} variant="plain" onPress={closeSheet} />
    </Sheet>
  );
}
