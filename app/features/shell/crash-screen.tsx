import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        title={t`Something went wrong`}
        message={t`Your stocks and settings are safe.`}
        action={{ label: t`Try again`, onPress: () => void retry() }}
      />
    </Screen>
  );
}
