import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';

export function FeedScreen(): ReactNode {
  const { t } = useLingui();
  return <Text variant="display" role="heading">{t`Feed`}</Text>;
}
