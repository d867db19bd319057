import type { FactValues } from '@egx/rules/corrections';
import type { FactValue } from '@egx/rules/fact-fields';
import type { TextValues } from '@egx/rules/review';
import { pickBy } from 'es-toolkit';
import { getFactValues } from '../events/fact-values';
import { isEqualWithinRounding } from '../events/joining/figures';
import type { EventRow } from '../events/tables';
import { ApiError } from '../platform/errors';
import { parseItemText } from '../text/item-text';
import { readFacts } from '../topics/read-facts';

/** Returns the figures that the event's titles state and that the edited titles state differently. */
export function findRestatedFigures(event: EventRow, text: TextValues): FactValues {
  const [arabicValues = {}, englishValues = {}] = (['titleAr', 'titleEn'] as const).map((field) =>
    compareTitles(event, event[field] ?? '', text[field] ?? ''),
  );
  const name = Object.keys(arabicValues).find(
    (key) => key in englishValues && !areEqualNumbers(arabicValues[key], englishValues[key]),
  );
  if (name)
    throw new ApiError('INVALID_INPUT', `titleAr and titleEn differ in ${name}`, { field: 'titleEn' });
  return { ...englishValues, ...arabicValues };
}

function compareTitles(event: EventRow, title: string, editedTitle: string): FactValues {
  const currentValues = getFactValues(event.reading);
  const titleValues = readTitle(event, title);
  return pickBy(
    readTitle(event, editedTitle),
    (value, name) =>
      typeof value === 'number' &&
      areEqualNumbers(titleValues[name], currentValues[name]) &&
      !areEqualNumbers(value, currentValues[name]),
  );
}

function readTitle({ reading, rankedAt }: EventRow, title: string): FactValues {
  return getFactValues(readFacts(parseItemText({ title, body: '', publishedAt: rankedAt }), reading));
}

/** Rounding a figure is a change of wording. */
function areEqualNumbers(first?: FactValue | null, second?: FactValue | null): boolean {
  return typeof first === 'number' && typeof second === 'number' && isEqualWithinRounding(first, second);
}
