import { SECOND_MS } from '@egx/rules/durations';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { useClient } from 'urql';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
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
  if (remainingSeconds > 0) {
    return (
      <Text variant="label" color="muted" align="center">
        {t`You can ask for a new code in ${plural(remainingSeconds, { one: '# second', other: '# seconds' })}.`}
      </Text>
    );
  }
  return <Button variant="plain" label={t`Send a new code`} isLoading={isResending} onPress={resendCode} />;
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
