import { EXPLAINED_IMPORTANCE, MAX_IMPORTANCE, MIN_IMPORTANCE } from '@egx/rules/events';
import { createTextEditSchema, isExplanationField, listChangedFields } from '@egx/rules/review';
import { pick } from 'es-toolkit';
import { isEmpty } from 'es-toolkit/compat';
import { number } from 'yup';
import { createFactsFlag } from '../events/flags';
import type { EventRow } from '../events/tables';
import { ApiError } from '../platform/errors';
import { parseInput } from '../platform/validation';
import { clearUndoHistory, findUndoableAction } from '../review/action-log';
import { approveFlags, mergeFlags } from '../review/overrides';
import { resolveReports } from '../review/reports';
import { parseCompanyIds } from './company-ids';
import { prepareCorrection } from './corrections';
import { runEventAction, type EditRequest } from './run-action';
import { findRestatedFigures } from './title-facts';

const importanceSchema = number().label('importance').min(MIN_IMPORTANCE).max(MAX_IMPORTANCE).nullable();

interface Approval {
  /** The newest report that the editor saw. Later ones stay open. */
  lastReportId: number;
  /** True publishes the figures that the plausibility check withheld. False keeps them withheld. */
  confirmsFigures: boolean;
}

/** Clears the event's current flags and its reports. Text with advice cannot be approved, only rewritten. */
export function approveEvent(
  request: EditRequest,
  { lastReportId, confirmsFigures }: Approval,
): Promise<EventRow> {
  return runEventAction(
    request,
    confirmsFigures ? 'confirm_figures' : 'approve',
    async (event, transaction) => {
      const { id, flags, overrides } = event;
      if (flags.some((flag) => flag.reason === 'advice'))
        throw new ApiError('INVALID_INPUT', 'contains_advice', { field: 'event' });
      await resolveReports(transaction, id, lastReportId, request.runtime.now());
      const figuresFlags = flags.filter((flag) => confirmsFigures && flag.reason === 'implausible_figures');
      const confirmedFlags = mergeFlags(overrides.confirmedFlags, figuresFlags);
      return { overrides: approveFlags({ ...overrides, confirmedFlags }, flags) };
    },
  );
}

/**
 * Overrides the fields of `input` that differ from the event's text. The others keep following the sources.
 * A title with another figure corrects that fact, which would otherwise contradict it on every other surface.
 */
export function editEventText(request: EditRequest, input: unknown): Promise<EventRow> {
  return runEventAction(request, 'edit_text', async (event, transaction) => {
    const values = parseInput(createTextEditSchema(event), input);
    const changedFields = listChangedFields(event, values);
    const explanationField = changedFields.find(isExplanationField);
    if (explanationField && event.importance < EXPLAINED_IMPORTANCE) {
      const message = `An event below importance ${EXPLAINED_IMPORTANCE} has no explanation`;
      throw new ApiError('INVALID_INPUT', message, { field: explanationField });
    }
    if (changedFields.length === 0) return {};

    const figures = findRestatedFigures(event, values);
    const { overrides, reading } = isEmpty(figures)
      ? event
      : await prepareCorrection(transaction, request.runtime, event, { values: figures });
    const text = { ...overrides.text, ...pick(values, changedFields) };
    return { overrides: approveFlags({ ...overrides, text }, [createFactsFlag({ ...event, reading })]) };
  });
}

export function resetEventText(request: EditRequest): Promise<EventRow> {
  return runEventAction(request, 'reset_text', ({ overrides }) => ({
    overrides: { ...overrides, text: undefined },
  }));
}

/** A null `input` returns the event to the formula. */
export function setEventImportance(request: EditRequest, input: number | null): Promise<EventRow> {
  const importance = parseInput(importanceSchema, input) ?? undefined;
  return runEventAction(request, importance ? 'set_importance' : 'reset_importance', (event) => ({
    overrides: approveFlags({ ...event.overrides, importance }, [createFactsFlag(event)]),
  }));
}

/** A null `input` returns the event to the companies that its sources name. */
export function setEventCompanies(request: EditRequest, input: string[] | null): Promise<EventRow> {
  const companyIds = input ? parseCompanyIds(request.runtime, input) : undefined;
  return runEventAction(request, companyIds ? 'set_companies' : 'reset_companies', ({ overrides }) => ({
    overrides: { ...overrides, companyIds },
  }));
}

export function setEventHidden(request: EditRequest, isHidden: boolean): Promise<EventRow> {
  return runEventAction(request, isHidden ? 'hide' : 'restore', () => ({ isHidden }));
}

export function undoLastAction(request: EditRequest): Promise<EventRow> {
  return runEventAction(request, 'undo', async ({ id }, transaction) => {
    const action = await findUndoableAction(transaction, id);
    if (!action?.previousOverrides)
      throw new ApiError('INVALID_INPUT', `Event ${id} has no action to undo`, { field: 'event' });
    await clearUndoHistory(transaction, id, action.id);
    return { overrides: action.previousOverrides };
  });
}
