import { isMaterialTopic } from '@egx/rules/events';
import { omit } from 'es-toolkit';
import type { Action } from '../model/reading';
import type { SourceItem } from '../model/source-item';
import { parseItemText } from '../text/item-text';
import { readFacts } from '../topics/read-facts';
import { classifyFiling } from './filings/classify';

/**
 * Reads the actions that a listed company announces in plain prose, such as the text of an attachment.
 * A denial is an action of the topic `company` at the stage `denial`. Pure.
 */
export function readProseActions(prose: Pick<SourceItem, 'title' | 'body' | 'publishedAt'>): Action[] {
  const text = parseItemText(prose);
  const { topic, stage } = classifyFiling(text, true);
  if (!isMaterialTopic(topic) && stage !== 'denial') return [];
  return [{ ...omit(readFacts(text, { topic, stage }), ['hasImpossibleDate']), stage } as Action];
}
