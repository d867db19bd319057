import type { Standing, Topic } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

export function StandingLabel({ standing, topic }: { standing: Standing; topic: Topic }): ReactNode {
  const { t } = useLingui();
  if (standing === 'reported') return <Tag variant="dashed" label={t`Unconfirmed report`} />;
  if (standing === 'denied') return <Tag variant="warning" label={t`Denied by the company`} />;

  // The central bank and the regulator issue decisions, not filings.
  const isFiling = topic !== 'rate' && topic !== 'market';
  return (
    <Row gap="xs">
      <Icon source={Check} size={14} color="brand" />
      <Text variant="caption" color="brand">
        {isFiling ? t`Official filing` : t`Official source`}
      </Text>
    </Row>
  );
}
