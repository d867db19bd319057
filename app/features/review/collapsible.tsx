import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface CollapsibleProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays visible below the title while the content is closed. */
  preview?: ReactNode;
  isInitiallyOpen?: boolean;
}

export function Collapsible({
  title,
  subtitle,
  preview,
  isInitiallyOpen = false,
  children,
}: CollapsibleProps): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row gap="sm">
          <Column grows>
            <Text variant="labelStrong">{title}</Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            )}
          </Column>
          <Icon source={isOpen ? ChevronUp : ChevronDown} size={20} color="muted" />
        </Row>
        {preview}
      </Touchable>
      {isOpen && children}
    </>
  );
}
