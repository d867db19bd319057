import type { AlertResult } from '@egx/rules/alerts';
import { useLingui } from '@lingui/react/macro';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactNode } from 'react';
import { useMutation } from 'urql';
import { describeRequestError } from '../../../api/errors';
import { graphql } from '../../../api/graphql';
import { useServices } from '../../../services';
import { Button } from '../../../ui/button';
import { LiveCallout } from '../../../ui/callout';
import { Card } from '../../../ui/card';
import { ErrorText } from '../../../ui/field-frame';
import { Text } from '../../../ui/text';
import { useDeviceStatus } from '../device-status';

/** Long enough to close the app. The button's label states this number. */
const DELAY_SECONDS = 15;

const SendTestAlertMutation = graphql(`
  mutation SendTestAlert($delaySeconds: Int!) {
    sendTestAlert(delaySeconds: $delaySeconds)
  }
`);

export function TestAlertCard(): ReactNode {
  const { t } = useLingui();
  const { notifications } = useServices();
  const { permission } = useDeviceStatus();
  const [{ data, error, fetching, operation }, executeMutation] = useMutation(SendTestAlertMutation);
  const [hasArrived, setHasArrived] = useState(false);
  const isDisabled = fetching || permission !== 'granted';

  useEffect(
    () =>
      notifications.onReceive(({ kind }) => {
        if (kind === 'test') setHasArrived(true);
      }),
    [notifications],
  );

  function sendTestAlert(delaySeconds: number): void {
    setHasArrived(false);
    void executeMutation({ delaySeconds });
  }

  return (
    <Card>
      <Text color="muted">
        {t`A test alert travels the same way as a real one. To test with the app closed, delay it, then close the app.`}
      </Text>
      <Button
        icon={BellRing}
        label={t`Send me a test alert`}
        disabled={isDisabled}
        onPress={() => sendTestAlert(0)}
      />
      <Button
        variant="plain"
        label={t`Send it in 15 seconds`}
        disabled={isDisabled}
        onPress={() => sendTestAlert(DELAY_SECONDS)}
      />
      {error && !fetching && <ErrorText message={describeRequestError(error)} />}
      {data && !fetching && (
        <TestOutcome
          result={data.sendTestAlert}
          hasArrived={hasArrived}
          isDelayed={operation?.variables.delaySeconds === DELAY_SECONDS}
        />
      )}
    </Card>
  );
}

interface TestOutcomeProps {
  result: AlertResult;
  hasArrived: boolean;
  isDelayed: boolean;
}

/** Reports success only when the push has reached this phone: the server knows only that it queued one. */
function TestOutcome({ result, hasArrived, isDelayed }: TestOutcomeProps): ReactNode {
  const { t } = useLingui();
  if (hasArrived) return <LiveCallout icon={Check} text={t`The test alert reached this phone.`} />;
  if (result === 'no_device') {
    return (
      <ErrorText
        message={t`Not sent: this phone is not registered for alerts yet. Reopen the app, then try again.`}
      />
    );
  }
  if (result !== 'pending') {
    return <ErrorText message={t`Not sent: sending is paused on our side. Try again later.`} />;
  }
  return (
    <LiveCallout
      icon={BellRing}
      text={
        isDelayed
          ? t`Close the app now. If nothing arrives within a minute, follow the steps below.`
          : t`It is on its way. If nothing arrives within a minute, follow the steps below.`
      }
    />
  );
}
