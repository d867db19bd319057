import {
  DEFAULT_ALERT_LEVEL,
  MAX_EDITS_PER_REQUEST,
  type AlertLevel,
  type SequencedEdit,
  type WatchlistEdit,
} from '@egx/rules/watchlist';
import { clamp } from 'es-toolkit';
import { array, number, object } from 'yup';
import { companyIdSchema } from '../market/company-id-schemas';
import { ApiError } from '../platform/errors';
import { parseInput } from '../platform/validation';

/** The flat GraphQL form of `SequencedEdit`. */
interface EditInput {
  sequence: number;
  type: WatchlistEdit['type'];
  companyId: string;
  isOwned?: boolean | null;
  alertLevel?: AlertLevel | null;
  afterCompanyId?: string | null;
  index?: number | null;
  lastReadAt?: Date | null;
}

const batchSchema = object({
  edits: array(
    object({
      sequence: number().required().min(1),
      companyId: companyIdSchema,
      index: number().nullable().min(0),
    }),
  )
    .required()
    .max(MAX_EDITS_PER_REQUEST)
    .test('consecutive', '${path} must have consecutive sequence numbers', (edits) =>
      edits.every((edit, index) => edit.sequence - index === edits[0]?.sequence),
    ),
});

export function parseEdits(edits: EditInput[], now: Date): SequencedEdit[] {
  parseInput(batchSchema, { edits });
  return edits.map((edit) => ({ sequence: edit.sequence, ...parseEdit(edit, now) }));
}

function parseEdit(input: EditInput, now: Date): WatchlistEdit {
  const { type, companyId, isOwned, alertLevel } = input;
  // A phone whose clock is ahead must not mark future events as read.
  const lastReadAt = new Date(clamp((input.lastReadAt ?? now).getTime(), 0, now.getTime())).toISOString();
  const item = {
    companyId,
    isOwned: isOwned ?? false,
    alertLevel: alertLevel ?? DEFAULT_ALERT_LEVEL,
    lastReadAt,
  };
  switch (type) {
    case 'add':
      return { type, ...item };
    case 'restore':
      return { type, ...item, index: requireField(input.index, 'index', type) };
    case 'remove':
      return { type, companyId };
    case 'set_owned':
      return { type, companyId, isOwned: requireField(isOwned, 'isOwned', type) };
    case 'set_alert_level':
      return { type, companyId, alertLevel: requireField(alertLevel, 'alertLevel', type) };
    case 'move':
      return { type, companyId, afterCompanyId: input.afterCompanyId ?? null };
    case 'mark_read':
      return { type, companyId, lastReadAt };
  }
}

function requireField<Value>(value: Value | null | undefined, field: string, editType: string): Value {
  if (value === null || value === undefined)
    throw new ApiError('INVALID_INPUT', `${field} is required for a ${editType} edit`, { field });
  return value;
}
