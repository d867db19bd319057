import { RATE_DECISIONS, rateDecisionSchema, type RateDecisionInput } from '@egx/rules/manual-events';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { graphql } from '../../../api/graphql';
import { getReviewEventPath } from '../../../navigation/review-routes';
import { Callout } from '../../../ui/callout';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { FormChipGroup, FormNumberField } from '../../../ui/form-fields';
import { Text } from '../../../ui/text';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { DECISION_LABELS, RateFacts } from '../../event/facts/rate-facts';
import { INPUT_ERROR_MESSAGES } from '../review-labels';
import { useEditorMutation } from '../use-editor-mutation';
import { FormScreen } from './form-screen';
import { SourceLinkField } from './source-link-field';
import { getConflictingEvent, StatementConflict } from './statement-conflict';

const AddRateDecisionMutation = graphql(`
  mutation AddRateDecision($input: RateDecisionInput!, $replacedVersion: Int) {
    addRateDecision(input: $input, replacedVersion: $replacedVersion) {
      id
    }
  }
`);

export function RateDecisionScreen(): ReactNode {
  const { t } = useLingui();
  const form = useSchemaForm<RateDecisionInput>(rateDecisionSchema, INPUT_ERROR_MESSAGES, {
    defaultValues: { url: '' },
  });
  const { control } = form;
  const isUnchanged = useWatch({ control, name: 'decision' }) === 'unchanged';
  const [unconfirmedInput, setUnconfirmedInput] = useState<RateDecisionInput | null>(null);
  const { saveChanges, error, ...saveState } = useEditorMutation(AddRateDecisionMutation);
  const conflictingEvent = getConflictingEvent(error);

  function publishDecision(input: RateDecisionInput): void {
    setUnconfirmedInput(null);
    void saveChanges({ input, replacedVersion: conflictingEvent?.version });
  }

  return (
    <FormScreen
      title={t`Rate decision`}
      submitLabel={t`Publish`}
      form={form}
      saveState={saveState}
      errorDetails={conflictingEvent && <StatementConflict event={conflictingEvent} />}
      onSubmit={(input) => setUnconfirmedInput(input)}
      onSaved={(data) => router.replace(getReviewEventPath(data.addRateDecision.id))}
    >
      <Text
        variant="label"
        color="muted"
      >{t`The text is composed from these figures in both languages. Entering today’s decision again corrects it.`}</Text>
      <FormChipGroup
        control={control}
        name="decision"
        label={t`The decision`}
        options={RATE_DECISIONS.map((value) => ({ value, label: t(DECISION_LABELS[value]) }))}
      />
      {!isUnchanged && (
        <FormNumberField
          control={control}
          name="changeBasisPoints"
          label={t`Change in basis points`}
          hint={t`100 basis points are one percentage point.`}
        />
      )}
      <FormNumberField control={control} name="depositRatePercent" label={t`Overnight deposit rate (%)`} />
      <FormNumberField control={control} name="lendingRatePercent" label={t`Overnight lending rate (%)`} />
      <SourceLinkField control={control} name="url" />
      {unconfirmedInput && (
        <DecisionConfirmation
          input={unconfirmedInput}
          onConfirm={() => publishDecision(unconfirmedInput)}
          onClose={() => setUnconfirmedInput(null)}
        />
      )}
    </FormScreen>
  );
}

interface DecisionConfirmationProps {
  input: RateDecisionInput;
  onConfirm: () => void;
  onClose: () => void;
}

function DecisionConfirmation({ input, ...handlers }: DecisionConfirmationProps): ReactNode {
  const { t } = useLingui();
  return (
    <ConfirmSheet title={t`Check the figures`} confirmLabel={t`Publish the decision`} isOpen {...handlers}>
      <RateFacts facts={input} />
      {input.decision !== 'unchanged' && (
        <Callout tone="warning" icon={BellRing} text={t`Everyone with rate alerts on is alerted at once.`} />
      )}
    </ConfirmSheet>
  );
}
