import { SECOND_MS } from '@egx/rules/durations';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { useClient } from 'urql';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { requestCode, type Challenge } from './challenge';
import { useAccountAction } from './use-account-action';

/** Keeps resends during a delayed delivery below the server's hourly mail limit. */
const COOLDOWN_SECONDS = 30;

interface ResendButtonProps {
  challenge: Challenge;
  onResend: (challenge: Challenge) => void;
  onPasswordRequired: () => void;
}

export function ResendButton({ challenge, onResend, onPasswordRequired }: ResendButtonProps): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const { password } = challenge;
  const remainingSeconds = useCountdown(password === undefined ? 0 : COOLDOWN_SECONDS);
  const [isResending, resendCode] = useAccountAction(async () => {
    if (password === undefined) return onPasswordRequired();
    onResend(await requestCode(client, { ...challenge, password }));
    showToast({ message: t`We sent a new message. Use its code.` });
  });
  return (
    <Button
      variant="plain"
      label={remainingSeconds > 0 ? t`Send a new code (${remainingSeconds})` : t`Send a new code`}
      disabled={remainingSeconds > 0}
      isLoading={isResending}
      onPress={resendCode}
    />
  );
}

/** Reads the clock on each tick, because timers pause while the user is in the mail app. */
function useCountdown(totalSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds);
  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, totalSeconds - Math.round((Date.now() - startTime) / SECOND_MS)));
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [totalSeconds]);
  return remainingSeconds;
}
