import type { ReactNode } from 'react';
import type { IconSource } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { IconBadge } from './icon-badge';

interface FormHeadingProps {
  icon: IconSource;
  title: string;
  message: string;
}

export function FormHeading({ icon, title, message }: FormHeadingProps): ReactNode {
  return (
    <Column gap="xs" align="flex-start">
      <IconBadge icon={icon} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </Column>
  );
}
