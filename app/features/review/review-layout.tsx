import { useLingui } from '@lingui/react/macro';
import { noop } from 'es-toolkit';
import { router, Stack } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactNode } from 'react';
import { useClient } from 'urql';
import { useIsEditor } from '../../stores/session-store';
import { reloadViewer } from '../../stores/viewer';
import { EmptyState } from '../../ui/empty-state';
import { BackHeader } from '../../ui/header';
import { Screen } from '../../ui/screen';

/** The navigator of the editors' screens. The server checks the role again on every request. */
export function ReviewLayout(): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  // The stored role may have been revoked. Each screen reports its own connection errors.
  useEffect(() => void reloadViewer(client).catch(noop), [client]);

  if (useIsEditor()) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen>
      <BackHeader />
      <EmptyState
        icon={Lock}
        title={t`For editors only`}
        message={t`Sign in with an editor’s account to open the review queue.`}
        action={{ label: t`Go to the feed`, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
