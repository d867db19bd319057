import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../services';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLingui();
  const { reportError } = useServices();
  useEffect(() => void reportError?.(error, 'critical'), [error, reportError]);
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        title={t`Something went wrong`}
        message={t`Your stocks and settings are safe. If it happens again, close the app and reopen it.`}
        action={{ label: t`Try again`, onPress: () => void retry() }}
      />
    </Screen>
  );
}
