import { MATERIAL_TOPICS, type Topic } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { getSubjectLabel } from '../../components/event/event-labels';
import { useFeedFilters } from '../../stores/feed-criteria';
import { Chip, ChipBar, ChipGroup } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';

const FILTER_TOPICS: Topic[] = [...MATERIAL_TOPICS, 'company', 'market'];

export function FilterBar(): ReactNode {
  const { t } = useLingui();
  const { scope, topic } = useFeedFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getTopicLabel = (value: Topic): string => t(getSubjectLabel({ topic: value, action: null }));

  function selectTopic(value: Topic | null): void {
    useFeedFilters.setState({ topic: value });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ChipBar>
        <Row gap="sm">
          <ChipGroup
            label={t`Filter the feed`}
            options={[
              { value: 'all', label: t`All` },
              { value: 'mine', label: t`My stocks` },
              { value: 'high', label: t`High only` },
            ]}
            value={scope}
            onChange={(value) => useFeedFilters.setState({ scope: value })}
          />
          <Chip
            role="button"
            label={topic ? getTopicLabel(topic) : t`Topic`}
            icon={ChevronDown}
            isSelected={topic !== null}
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      </ChipBar>
      <Sheet title={t`Filter by topic`} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ChipGroup<Topic | null>
          label={t`Topic`}
          options={[
            { value: null, label: t`All topics` },
            ...FILTER_TOPICS.map((value) => ({ value, label: getTopicLabel(value) })),
          ]}
          value={topic}
          onChange={selectTopic}
        />
      </Sheet>
    </>
  );
}
