import type { CalendarEntryStatus, CalendarEntryType } from '@egx/rules/calendar';
import type { EventStatus } from '@egx/rules/events';
import type { FlagReason, ReviewInputError, TextField } from '@egx/rules/review';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { TYPE_LABELS } from '../../components/calendar/upcoming-dates';

export const STATUS_LABELS: Record<EventStatus, MessageDescriptor> = {
  pending: msg`Held from readers`,
  published: msg`Visible to readers`,
  hidden: msg`Hidden from readers`,
};

interface FlagLabel {
  title: MessageDescriptor;
  guidance: MessageDescriptor;
}

const FLAG_LABELS: Record<FlagReason, FlagLabel> = {
  advice: {
    title: msg`The text contains advice`,
    guidance: msg`Rewrite the marked text with facts only. The event is published when you save it.`,
  },
  advice_reports: {
    title: msg`Readers reported advice`,
    guidance: msg`At least three readers did. Edit the text if they are right, then approve.`,
  },
  implausible_figures: {
    title: msg`Implausible figures`,
    guidance: msg`A figure does not fit the share’s price, market value or usual currency, or the filing’s two languages disagree. Readers do not see it until you confirm it.`,
  },
  impossible_date: {
    title: msg`Impossible date`,
    guidance: msg`A date in the source cannot be right, so it was left out. Enter it if you can confirm it.`,
  },
  unconfirmed_figure: {
    title: msg`A scanned figure needs confirming`,
    guidance: msg`Readers see the decision and the scan, but no amount. Enter the amount as the scan shows it, or approve the event without one.`,
  },
  disputed_correction: {
    title: msg`The source changed after a correction`,
    guidance: msg`The source now gives another value for a fact that an editor corrected. Readers still see the editor’s.`,
  },
  facts_changed: {
    title: msg`The facts changed after an edit`,
    guidance: msg`Check that the edited text and importance still match the sources, then approve.`,
  },
};

/** For a reason that only a newer server knows. */
const UNKNOWN_FLAG_LABEL = { title: msg`Flagged for review`, guidance: msg`Update the app to see why.` };

export function getFlagLabel(reason: FlagReason): FlagLabel {
  return FLAG_LABELS[reason] ?? UNKNOWN_FLAG_LABEL;
}

export const TEXT_FIELD_LABELS: Record<TextField, MessageDescriptor> = {
  titleAr: msg`Title in Arabic`,
  titleEn: msg`Title in English`,
  whyAr: msg`Why it matters, in Arabic`,
  whyEn: msg`Why it matters, in English`,
  summaryAr: msg`Summary in Arabic`,
  summaryEn: msg`Summary in English`,
};

export const CALENDAR_FIELD_LABELS = {
  titleAr: TEXT_FIELD_LABELS.titleAr,
  titleEn: TEXT_FIELD_LABELS.titleEn,
  type: msg`Kind of entry`,
  status: msg`Status`,
  date: msg`Date`,
  endDate: msg`Last day, if it lasts several`,
  time: msg`Time in Cairo`,
  detailsAr: msg`Details in Arabic`,
  detailsEn: msg`Details in English`,
};

export const CALENDAR_VALUE_LABELS: Record<CalendarEntryType | CalendarEntryStatus, MessageDescriptor> = {
  ...TYPE_LABELS,
  scheduled: msg`Going ahead`,
  postponed: msg`Postponed, with no new date`,
  cancelled: msg`Cancelled`,
};

/** `number_invalid` is worded by the name of the test that failed. */
type InputErrorKey = Exclude<ReviewInputError, 'number_invalid'> | 'typeError' | 'integer' | 'min' | 'max';

export const INPUT_ERROR_MESSAGES: Record<InputErrorKey, MessageDescriptor> = {
  required: msg`This field is required.`,
  too_long: msg`This text is too long.`,
  contains_advice: msg`This reads as advice. State the facts without words such as buy, sell, hold or target price.`,
  too_many_companies: msg`There are too many companies.`,
  typeError: msg`Enter digits only, with a point before any decimals.`,
  integer: msg`Enter a whole number.`,
  min: msg`This number is too small. Check its unit.`,
  max: msg`This number is too large. Check its unit.`,
  url_invalid: msg`Paste the full link, starting with https.`,
  date_invalid: msg`Check this date.`,
  end_before_start: msg`The last day cannot come before the first.`,
  ex_date_mismatch: msg`This is the session after the cut-off. Move it too, or clear it.`,
  payment_before_cut_off: msg`Payment cannot come before the cut-off.`,
  instalment_sum_mismatch: msg`The instalments below do not add up to this amount.`,
  lending_below_deposit: msg`The lending rate cannot be below the deposit rate.`,
};
