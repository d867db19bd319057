import { EDITABLE_TOPICS } from '@egx/rules/corrections';
import { isMaterialTopic, type Topic } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { getSubjectLabel } from '../../../components/event/event-labels';
import { Callout } from '../../../ui/callout';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { RateFacts } from '../../event/facts/rate-facts';
import { FormScreen, type FormScreenProps } from '../forms/form-screen';
import { ClassificationCard } from './classification-card';
import { FactInputs } from './fact-inputs';
import type { EventFormValues, ReviewedAction } from './form-values';

interface EventFormProps<Data> extends FormScreenProps<EventFormValues, Data> {
  /** What the event has now. A new event has none. */
  actions?: ReviewedAction[];
  topics?: readonly Topic[];
  /** A choice of topic that follows `topics`. */
  extraTopicOption?: { value: Topic | null; label: string };
  focusesFirstInput?: boolean;
  /** Precedes the fields, which `children` follow. */
  introduction: ReactNode;
}

/** The companies, topic, stage and facts of an event that is corrected or added. */
export function EventForm<Data>({
  actions = [],
  topics = EDITABLE_TOPICS,
  extraTopicOption,
  focusesFirstInput = false,
  introduction,
  onSubmit,
  children,
  ...screenProps
}: EventFormProps<Data>): ReactNode {
  const { t } = useLingui();
  const { form } = screenProps;
  const [unconfirmedValues, setUnconfirmedValues] = useState<EventFormValues | null>(null);
  const topicOptions = topics.map((topic) => ({
    value: topic,
    label: t(getSubjectLabel({ topic, action: null })),
  }));
  const [initialTopic] = useState(form.getValues('topic'));

  function confirmValues(values: EventFormValues): void {
    setUnconfirmedValues(null);
    onSubmit(values);
  }

  return (
    <FormScreen
      {...screenProps}
      onSubmit={(values) => (values.topic === 'rate' ? setUnconfirmedValues(values) : onSubmit(values))}
    >
      {introduction}
      <ClassificationCard
        form={form}
        actions={actions}
        topicOptions={extraTopicOption ? [...topicOptions, extraTopicOption] : topicOptions}
        isInitiallyOpen={!initialTopic || !isMaterialTopic(initialTopic)}
      />
      <FactInputs control={form.control} actions={actions} focusesFirstInput={focusesFirstInput} />
      {children}
      {unconfirmedValues && (
        <ConfirmSheet
          title={t`Check the figures`}
          confirmLabel={t`Publish the decision`}
          isOpen
          onConfirm={() => confirmValues(unconfirmedValues)}
          onClose={() => setUnconfirmedValues(null)}
        >
          <RateFacts facts={unconfirmedValues.facts as ComponentProps<typeof RateFacts>['facts']} />
          {unconfirmedValues.facts.decision !== 'unchanged' && (
            <Callout
              tone="warning"
              icon={BellRing}
              text={t`Everyone with rate alerts on is alerted at once.`}
            />
          )}
        </ConfirmSheet>
      )}
    </FormScreen>
  );
}
