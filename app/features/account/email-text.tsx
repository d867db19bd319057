import type { ReactNode } from 'react';
import { Text } from '../../ui/text';

const ZERO_WIDTH_SPACE = '\u200b';

/** A long address wraps before a dot or the at sign instead of inside a word. */
export function EmailText({ email }: { email: string }): ReactNode {
  return (
    <Text variant="bodyStrong" language="en">
      {email.replace(/[.@]/g, `${ZERO_WIDTH_SPACE}$&`)}
    </Text>
  );
}
