import { TOPICS } from '@egx/rules/events';
import { listFactFields } from '@egx/rules/fact-fields';
import { isolateLtr } from '@egx/rules/format';
import type { EditorActionType } from '@egx/rules/review';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { getSubjectLabel } from '../../components/event/event-labels';
import { Card, Divider } from '../../ui/card';
import { Column } from '../../ui/layout';
import { SectionHeading } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { Collapsible } from './collapsible';
import { STAGE_LABELS, useFactLabels } from './fact-labels';
import { QuotedText } from './quoted-text';
import { CALENDAR_FIELD_LABELS, CALENDAR_VALUE_LABELS, TEXT_FIELD_LABELS } from './review-labels';

export const EditorActionFragment = graphql(`
  fragment EditorAction on EditorAction {
    id
    type
    editorEmail
    createdAt
    changes {
      field
      oldValue
      newValue
    }
  }
`);

type EditorAction = ResultOf<typeof EditorActionFragment>;

export const ACTION_LABELS: Record<EditorActionType, MessageDescriptor> = {
  add_event: msg`Added by hand`,
  approve: msg`Approved the event`,
  confirm_figures: msg`Confirmed the figures`,
  edit_text: msg`Edited the text`,
  reset_text: msg`Restored the automatic text`,
  set_importance: msg`Changed the importance`,
  reset_importance: msg`Restored the automatic importance`,
  set_companies: msg`Changed the companies`,
  reset_companies: msg`Restored the sources’ companies`,
  correct_facts: msg`Corrected the facts`,
  reset_facts: msg`Restored what was read from the sources`,
  undo: msg`Undid a change`,
  merge: msg`Merged another event into this one`,
  split: msg`Split off a source`,
  hide: msg`Hid the event`,
  restore: msg`Restored the event`,
  add_calendar_entry: msg`Added by hand`,
  edit_calendar_entry: msg`Edited the entry`,
  delete_calendar_entry: msg`Deleted the entry`,
};

/** By the name of a logged field, or by a logged value that is a code. */
const LABELS = new Map(
  Object.entries({
    ...Object.fromEntries(TOPICS.map((topic) => [topic, getSubjectLabel({ topic, action: null })])),
    ...STAGE_LABELS,
    ...TEXT_FIELD_LABELS,
    ...CALENDAR_FIELD_LABELS,
    ...CALENDAR_VALUE_LABELS,
    topic: msg`Topic`,
    stage: msg`Stage`,
    importance: msg`Importance`,
    companies: msg`Companies`,
    source: msg`Source`,
    mergedEvent: msg`Merged event`,
  }),
);

const FACT_FIELDS = TOPICS.flatMap(listFactFields);

export function History({ actions }: { actions: EditorAction[] }): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormatter();
  if (actions.length === 0) return null;
  return (
    <>
      <SectionHeading>{t`Edit history`}</SectionHeading>
      {actions.map(({ id, type, editorEmail, createdAt, changes }) => (
        <Card key={id}>
          <Collapsible
            title={t(ACTION_LABELS[type])}
            subtitle={formatTimestamp(createdAt)}
            preview={
              <Text variant="caption" color="muted">
                {editorEmail ? isolateLtr(editorEmail) : t`A deleted account`}
              </Text>
            }
          >
            {changes.map((change) => (
              <Change key={change.field} change={change} />
            ))}
            {changes.length === 0 && (
              <Text variant="caption" color="muted">{t`No text or value changed.`}</Text>
            )}
          </Collapsible>
        </Card>
      ))}
    </>
  );
}

function Change({
  change: { field, oldValue, newValue },
}: {
  change: EditorAction['changes'][number];
}): ReactNode {
  const { t } = useLingui();
  const { formatDay } = useDateFormatter();
  const { getFieldLabel, getOptionLabel } = useFactLabels();
  const factField = FACT_FIELDS.find(({ name }) => name === field);

  function translateCode(code: string): string {
    const message = LABELS.get(code);
    return message ? t(message) : code;
  }

  function formatValue(value: string): string {
    if (field === 'endDate' || factField?.input === 'date') return formatDay(value);
    return translateCode(factField?.options ? getOptionLabel(factField, value) : value);
  }

  const label = factField && !LABELS.has(field) ? getFieldLabel(factField) : translateCode(field);
  return (
    <Column gap="xs">
      <Divider />
      {oldValue !== null && <Text variant="caption" color="muted">{t`${label}, before`}</Text>}
      <QuotedText variant="label" text={oldValue && formatValue(oldValue)} />
      <Text variant="caption" color="muted">{t`${label}, after`}</Text>
      <QuotedText variant="labelStrong" text={newValue ? formatValue(newValue) : t`Removed`} />
    </Column>
  );
}
