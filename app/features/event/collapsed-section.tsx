import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface CollapsedSectionProps extends PropsWithChildren {
  label: string;
  /** True when `children` repeat figures that the screen already shows twice. */
  isCollapsed: boolean;
}

/** Shows a button in place of `children` until it is pressed. */
export function CollapsedSection({ label, isCollapsed, children }: CollapsedSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isCollapsed || isExpanded) return children;
  return (
    <PressableCard aria-expanded={false} onPress={() => setIsExpanded(true)}>
      <Row justify="space-between">
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Icon source={ChevronDown} size={20} color="muted" />
      </Row>
    </PressableCard>
  );
}
