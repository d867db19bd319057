import { credentialsSchema, newCredentialsSchema } from '@egx/rules/accounts';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useClient } from 'urql';
import { useSession, useViewer } from '../../stores/session-store';
import { BackHeader, navigateBack } from '../../ui/header';
import { Screen, ScreenScroll } from '../../ui/screen';
import { requestCode, type SignInFlow } from './challenge';
import { CodeStep } from './code-step';
import { CredentialsStep } from './credentials-step';
import { getSavedChallenge, saveChallenge } from './saved-challenge';
import { useAccountForm } from './use-account-form';

export function SignUpScreen(): ReactNode {
  return <SignInScreen initialFlow="sign_up" />;
}

/** Holds all three flows and both of their steps, so that what is typed survives a switch. */
export function SignInScreen({ initialFlow = 'sign_in' }: { initialFlow?: SignInFlow }): ReactNode {
  const client = useClient();
  const isSignedIn = useViewer() !== null;
  const expiredUser = useSession((state) => state.expiredUser);
  const [challenge, setChallenge] = useState(getSavedChallenge);
  const [flow, setFlow] = useState(challenge?.flow ?? initialFlow);
  const form = useAccountForm({
    schema: flow === 'sign_in' ? credentialsSchema : newCredentialsSchema,
    defaultValues: { email: challenge?.email ?? expiredUser?.email ?? '', password: '' },
    fieldsByErrorCode: { INVALID_CREDENTIALS: 'password', PASSWORD_TOO_COMMON: 'password' },
    sendRequest: async (credentials) => setChallenge(await requestCode(client, { flow, ...credentials })),
  });

  function changeFlow(nextFlow: SignInFlow): void {
    const { email, password } = form.getValues();
    form.reset({ email, password: nextFlow === 'password_reset' ? '' : password });
    setFlow(nextFlow);
  }

  const leaveCodeStep = (): void => setChallenge(null);
  usePreventRemove(challenge !== null && !isSignedIn, leaveCodeStep);

  useEffect(() => saveChallenge(isSignedIn ? null : challenge), [challenge, isSignedIn]);
  useEffect(() => {
    if (isSignedIn) navigateBack();
  }, [isSignedIn]);

  return (
    <Screen>
      <BackHeader onBack={challenge ? leaveCodeStep : navigateBack} />
      <ScreenScroll>
        {challenge ? (
          <CodeStep
            key={challenge.challengeId}
            challenge={challenge}
            onResend={setChallenge}
            onBack={leaveCodeStep}
          />
        ) : (
          <CredentialsStep key={flow} flow={flow} form={form} onChangeFlow={changeFlow} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
