import type { Standing, Topic } from '@egx/rules/events';
import { getStandingLabel } from '@egx/rules/labels';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

export const StandingLabel = memo(function StandingLabel({
  standing,
  topic,
}: {
  standing: Standing;
  topic: Topic;
}): ReactNode {
  const language = useLanguage();
  const label = getStandingLabel(standing, topic)[language];
  if (standing === 'denied') return <Tag variant="warning" label={label} />;
  if (standing !== 'official') return <Tag variant="dashed" label={label} />;
  return (
    <Row gap="xs">
      <Icon source={Check} size={14} color="brand" />
      <Text variant="caption" color="brand">
        {label}
      </Text>
    </Row>
  );
});
