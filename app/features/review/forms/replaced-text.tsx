import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';

/** Frames another editor's text, which saving again would replace. */
export function ReplacedText({ children }: PropsWithChildren): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Text variant="captionStrong" color="warning">
        {t`Changed meanwhile. Saving replaces this text with yours:`}
      </Text>
      {children}
    </Card>
  );
}
