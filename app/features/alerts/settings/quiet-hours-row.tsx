import { userSettingsSchema, type UserSettings } from '@egx/rules/accounts';
import { formatTime } from '@egx/rules/format-date';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import { useClient } from 'urql';
import { describeRequestError } from '../../../api/errors';
import { useLanguage } from '../../../i18n/language';
import { updateSettings } from '../../../stores/viewer';
import { Button } from '../../../ui/button';
import { ErrorText } from '../../../ui/field-frame';
import { FormDateTimeField } from '../../../ui/form-fields';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useSchemaForm } from '../../../ui/use-schema-form';

type QuietHours = Pick<UserSettings, 'quietStart' | 'quietEnd'>;

const DEFAULT_QUIET_HOURS: QuietHours = { quietStart: '23:00', quietEnd: '07:00' };
const NO_QUIET_HOURS: QuietHours = { quietStart: null, quietEnd: null };

const quietHoursSchema = userSettingsSchema.pick(['quietStart', 'quietEnd']);
const ERROR_MESSAGES = { quiet_hours_invalid: msg`Choose a start time and a different end time.` };

export function QuietHoursRow(quietHours: QuietHours): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describeQuietHours({ quietStart, quietEnd }: QuietHours): string {
    if (!quietStart || !quietEnd) return t`None: alerts come at any hour`;
    const start = formatTime(quietStart, language);
    const end = formatTime(quietEnd, language);
    return quietEnd < quietStart
      ? t`${start} to ${end} the next day`
      : t({ message: `${start} to ${end}`, context: 'times of day' });
  }

  return (
    <>
      <ListRow
        icon={Moon}
        title={t`Quiet hours`}
        subtitle={describeQuietHours(quietHours)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={t`Quiet hours`} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <QuietHoursForm savedHours={quietHours} onSaved={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}

function QuietHoursForm({ savedHours, onSaved }: { savedHours: QuietHours; onSaved: () => void }): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string>();
  const isEnabled = savedHours.quietStart !== null;
  const { control, handleSubmit } = useSchemaForm<QuietHours>(quietHoursSchema, ERROR_MESSAGES, {
    defaultValues: isEnabled ? savedHours : DEFAULT_QUIET_HOURS,
  });

  async function saveQuietHours(quietHours: QuietHours): Promise<void> {
    setIsSaving(true);
    setSaveError(undefined);
    try {
      await updateSettings(client, quietHours);
      onSaved();
    } catch (error) {
      setSaveError(describeRequestError(error));
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <>
      <Text color="muted">
        {t`We send no alerts between these times, by your phone's clock. You find what you missed under the bell in the feed.`}
      </Text>
      <FormDateTimeField control={control} name="quietStart" mode="time" label={t`Start time`} />
      <FormDateTimeField control={control} name="quietEnd" mode="time" label={t`End time`} />
      <ErrorText message={saveError} />
      <Button label={t`Save`} isLoading={isSaving} onPress={() => void handleSubmit(saveQuietHours)()} />
      {isEnabled && (
        <Button
          variant="plain"
          label={t`Turn off quiet hours`}
          disabled={isSaving}
          onPress={() => void saveQuietHours(NO_QUIET_HOURS)}
        />
      )}
    </>
  );
}
