import type { AlertKind, AlertResult } from '@egx/rules/alerts';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

/** The inbox's tag for each kind. Null shows no tag. */
export const KIND_LABELS: Record<AlertKind, MessageDescriptor | null> = {
  event: null,
  update: msg`Update to an earlier alert`,
  results_reversal: msg`Update: the consolidated results differ`,
  cut_off_reminder: msg`Cut-off reminder`,
  briefing: null,
  large_move: null,
  held_event: null,
  test: null,
};

/** Why an alert did not reach the phone. */
export const RESULT_LABELS: Record<AlertResult, MessageDescriptor | null> = {
  sent: null,
  pending: msg`Being sent`,
  suppressed: msg`Not sent: it came in your quiet hours`,
  failed: msg`We could not deliver it to your phone`,
  no_device: msg`Not sent: alerts were off on your phone`,
  skipped: msg`Not sent: sending was paused on our side`,
};
