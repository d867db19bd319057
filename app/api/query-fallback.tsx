import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import type { UseQueryState } from 'urql';
import { EmptyState } from '../ui/empty-state';
import { SkeletonList } from '../ui/skeleton';

interface QueryFallbackProps extends ComponentProps<typeof SkeletonList> {
  result: Pick<UseQueryState, 'error' | 'fetching'>;
  onRetry: () => void;
}

/** What a screen shows while its query has no data: a skeleton, or the error with a retry button. */
export function QueryFallback({ result, onRetry, ...skeletonProps }: QueryFallbackProps): ReactNode {
  const { t } = useLingui();
  if (result.fetching || !result.error) return <SkeletonList {...skeletonProps} />;

  const action = { label: t`Try again`, onPress: () => onRetry() };
  return result.error.graphQLErrors.length > 0 ? (
    <EmptyState
      icon={CircleAlert}
      title={t`The service is unavailable`}
      message={t`The problem is on our side. Try again in a moment.`}
      action={action}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      title={t`No connection`}
      message={t`Check your internet connection, then try again.`}
      action={action}
    />
  );
}
