import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { playHaptic } from '../../device/haptics';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services';
import { showToast } from '../../ui/toast';
import { addEntry } from './added-events';
import type { CalendarEntry } from './calendar-query';
import { openEntrySheet, useEntrySheet, type AddAttempt } from './sheet-store';

export const SUCCESS_MESSAGES: Partial<Record<AddAttempt['outcome'], MessageDescriptor>> = {
  added: msg`Added to your calendar`,
  updated: msg`Updated in your calendar`,
  unchanged: msg`Already in your calendar`,
};

/** Returns a function that adds an entry, and opens its sheet when the user has to decide something first. */
export function useAddToCalendar(): (entry: CalendarEntry) => void {
  const { t } = useLingui();
  const { deviceCalendar } = useServices();
  const language = useLanguage();

  function showAttempt(entry: CalendarEntry, attempt: AddAttempt): void {
    const successMessage = SUCCESS_MESSAGES[attempt.outcome];
    if (attempt.outcome !== 'needs_choice') playHaptic(successMessage ? 'success' : 'error');
    if (successMessage && !useEntrySheet.getState().isOpen) showToast({ message: t(successMessage) });
    else openEntrySheet(entry, attempt);
  }

  return (entry) => {
    addEntry(deviceCalendar, entry, language).then(
      (result) => showAttempt(entry, result),
      () => showAttempt(entry, { outcome: 'failed' }),
    );
  };
}
