import { isFieldRelevant } from '@egx/rules/corrections';
import { DEFAULT_CURRENCY, isMoneyField, listFactFields, type FactField } from '@egx/rules/fact-fields';
import { formatNumber, isolateLtr } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import { compact, union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { ChipGroup } from '../../../ui/chip';
import { FieldFrame } from '../../../ui/field-frame';
import { FormDateTimeField, FormTextField } from '../../../ui/form-fields';
import { FACT_HINTS, useFactLabels } from '../fact-labels';
import type { EventFormValues, ReviewedAction } from './form-values';

/** The decimal keypad of iOS has no minus sign. */
const KEYBOARD_TYPES = {
  money: 'decimal-pad',
  number: 'decimal-pad',
  signed_money: 'numbers-and-punctuation',
  text: 'default',
} as const;

const MIN_GROUPED_AMOUNT = 100_000;

interface FactInputsProps {
  control: Control<EventFormValues>;
  /** What the event has now. */
  actions: ReviewedAction[];
  focusesFirstInput: boolean;
}

/** The inputs of the selected topic's facts. */
export function FactInputs({ control, actions, focusesFirstInput }: FactInputsProps): ReactNode {
  const { t } = useLingui();
  const { getFieldLabel, getOptionLabel } = useFactLabels();
  const [topic, values] = useWatch({ control, name: ['topic', 'facts'] });
  const savedFacts = actions.find((action) => action.topic === topic)?.facts ?? [];

  function getHint(field: FactField): string | undefined {
    const { value, sourceValue } = savedFacts.find(({ name }) => name === field.name) ?? {};
    const hint = FACT_HINTS[field.name];
    if (value === sourceValue) return hint && t(hint);
    if (!sourceValue) return t`Entered by an editor.`;
    const reading = field.options ? getOptionLabel(field, sourceValue) : isolateLtr(sourceValue);
    return t`Corrected by an editor. It was read as ${reading}.`;
  }

  return listFactFields(topic)
    .filter((field) => isFieldRelevant(field, values))
    .map((field, index) => {
      const { name, input } = field;
      const props = {
        control,
        name: `facts.${name}`,
        label: getFieldLabel(field),
        hint: getHint(field),
      } as const;
      if (input === 'choice') return <ChoiceInput key={name} factField={field} {...props} />;
      if (input === 'date' || input === 'time')
        return <FormDateTimeField key={name} mode={input} {...props} />;
      return (
        <FormTextField
          key={name}
          keyboardType={KEYBOARD_TYPES[input]}
          direction={input === 'signed_money' || name === 'bidder_en' ? 'ltr' : undefined}
          autoFocus={focusesFirstInput && index === 0}
          {...props}
          hint={compact([formatLargeAmount(field, values[name]), props.hint]).join('\n') || undefined}
        />
      );
    });
}

/** Repeats a long typed amount with separators, which show a missing or an extra digit. */
function formatLargeAmount(field: FactField, typedValue: unknown): string | null {
  const amount = isMoneyField(field) ? Number(field.schema.cast(typedValue, { assert: false })) : 0;
  return Math.abs(amount) >= MIN_GROUPED_AMOUNT ? isolateLtr(formatNumber(amount)) : null;
}

interface ChoiceInputProps {
  control: Control<EventFormValues>;
  name: `facts.${string}`;
  factField: FactField;
  label: string;
  hint: string | undefined;
}

function ChoiceInput({ control, name, factField, label, hint }: ChoiceInputProps): ReactNode {
  const { t } = useLingui();
  const { getOptionLabel } = useFactLabels();
  const { field, fieldState } = useController({ control, name });
  // The server reads an amount without a currency as pounds.
  const emptyValue = factField.fact === 'currency' ? DEFAULT_CURRENCY : null;
  const selectedValue = field.value?.toString() ?? emptyValue;
  const options = union(factField.options ?? [], [emptyValue, selectedValue]).map((value) => ({
    value,
    label: value ? getOptionLabel(factField, value) : t`Not stated`,
  }));
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={selectedValue} onChange={field.onChange} />
    </FieldFrame>
  );
}
