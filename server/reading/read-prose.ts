import { omit } from 'es-toolkit';
import type { Action } from '../model/reading';
import type { SourceItem } from '../model/source-item';
import { parseItemText } from '../text/item-text';
import { annotateText } from '../topics/lexicon';
import { isDenial, readActions } from './filings/actions';
import { omitOtherCompanyActions } from './filings/other-companies';

/**
 * Reads the actions that a listed company announces in plain prose, such as the text of an attachment.
 * A denial is an action of the topic `company` at the stage `denial`. Pure.
 */
export function readProseActions(
  prose: Pick<SourceItem, 'title' | 'body' | 'publishedAt'>,
  issuerNames: string[] = [],
): Action[] {
  const text = annotateText(parseItemText(prose));
  const actions = readActions(omitOtherCompanyActions(text, issuerNames)).map(
    (action) => omit(action, ['hasImpossibleDate']) as Action,
  );
  return isDenial(text.sentences) ? [{ topic: 'company', stage: 'denial', facts: {} }, ...actions] : actions;
}
