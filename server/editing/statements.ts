import { isMaterialTopic } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import { createStatementSchema, type SourceOrigin } from '@egx/rules/manual-events';
import { setFactValues } from '../events/fact-values';
import type { CompanyDirectory } from '../model/company';
import type { Action, Reading } from '../model/reading';
import type { SourceItem } from '../model/source-item';
import { parseInput } from '../platform/validation';
import { readItem } from '../reading/read-report';
import type { Runtime } from '../runtime';
import { parseActionInput, type ActionInput } from './action-input';
import { parseCompanyIds } from './company-ids';

const RATE_STATEMENT_TITLE = { ar: 'قرار لجنة السياسة النقدية', en: 'Monetary Policy Committee decision' };

/** A source's statement as an editor entered it. */
export interface Statement {
  origin: SourceOrigin;
  url: string;
  /** A language without a title gets no item. */
  title: Localized<string | null>;
  body: Localized<string | null>;
  companyIds: string[];
  /** Null when the editor left the topic and the facts to be read from the text. */
  action: Action | null;
}

export function parseStatement(
  runtime: Runtime,
  input: { companyIds: string[] },
  actionInput: ActionInput,
): Statement {
  const action = parseManualAction(actionInput);
  const { origin, url, ...text } = parseInput(createStatementSchema(action?.topic ?? null), input);
  if (action?.topic === 'rate')
    return { origin, url, title: RATE_STATEMENT_TITLE, body: { ar: null, en: null }, companyIds: [], action };
  return {
    origin,
    url,
    title: { ar: text.titleAr, en: text.titleEn },
    body: { ar: text.summaryAr, en: text.summaryEn },
    companyIds: parseCompanyIds(runtime, input.companyIds),
    action,
  };
}

function parseManualAction(input: ActionInput): Action | null {
  if (!input.topic) return null;
  const emptyAction = { topic: input.topic, stage: 'unstated', facts: {} } as Action;
  const { stage, values } = parseActionInput(emptyAction, input, { isManual: true });
  return setFactValues({ ...emptyAction, stage }, values);
}

/**
 * Without an action, the topic and the facts are read from the text, as for any item, and so are the companies if
 * the editor chose none. The text then never counts as routine or off topic.
 */
export function readStatement(statement: Statement, item: SourceItem, directory: CompanyDirectory): Reading {
  const { action, companyIds: selectedIds } = statement;
  if (action) return { ...action, companyIds: selectedIds };
  const symbol = directory.findById(selectedIds[0] ?? '')?.symbol ?? null;
  const reading = readItem({ ...item, symbol }, directory);
  const companyIds = selectedIds.length > 0 ? selectedIds : reading.companyIds;
  if (isMaterialTopic(reading.topic)) return { ...reading, companyIds };
  const topic = companyIds.length > 0 ? 'company' : 'market';
  return { topic, facts: {}, stage: reading.stage, companyIds };
}
