import { MAX_USER_STOCKS } from '@egx/rules/limits';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openSignIn } from '../../navigation/open-sign-in';
import { useSession } from '../../stores/session-store';
import { useHasQueuedEdits } from '../../stores/watchlist-store';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { EmailText } from './email-text';
import { IconBadge } from './icon-badge';

/** The top of Settings: who is signed in, or the way to sign in. */
export function AccountCard(): ReactNode {
  const { t } = useLingui();
  const { session, expiredUser } = useSession();
  const hasQueuedEdits = useHasQueuedEdits();

  if (session) {
    return (
      <IdentityCard
        email={session.viewer.email}
        subtitle={
          hasQueuedEdits
            ? t`Your latest changes are waiting to sync`
            : t`Your stocks are saved to your account`
        }
      />
    );
  }
  if (expiredUser) {
    return (
      <IdentityCard email={expiredUser.email} subtitle={t`Your stocks are hidden until you sign in`}>
        <Button label={t`Sign in again`} onPress={openSignIn} />
      </IdentityCard>
    );
  }
  return (
    <IdentityCard
      subtitle={t`An account adds alerts, and up to ${MAX_USER_STOCKS} stocks on all your phones`}
    >
      <Row gap="sm" wraps>
        <Button label={t`Sign in`} style={styles.button} onPress={openSignIn} />
        <Button
          variant="secondary"
          label={t`Sign up`}
          style={styles.button}
          onPress={() => router.navigate('/sign-up')}
        />
      </Row>
    </IdentityCard>
  );
}

function IdentityCard({
  email,
  subtitle,
  children,
}: PropsWithChildren<{ email?: string; subtitle: string }>): ReactNode {
  const { t } = useLingui();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconBadge icon={UserRound} />
        <Column grows>
          {email ? <EmailText email={email} /> : <Text variant="bodyStrong">{t`You are not signed in`}</Text>}
          <Text variant="label" color="muted">
            {subtitle}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
