import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <EmptyState
        icon={FileQuestionMark}
        title={t`Page not found`}
        message={t`The link may be incomplete or out of date.`}
        action={{ label: t`Go to the feed`, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
