import type { Language } from '@egx/rules/language';
import { groupBy, isPlainObject, uniqBy } from 'es-toolkit';
import type { NotNull } from 'kysely';
import type { StoredItem } from '../model/event';
import { getSourceText, listActions, type Reading, type SourceSpan } from '../model/reading';
import type { Database } from '../platform/db/database';

/** The line of a filing that states one fact. `before`, `figure` and `after` together are that line. */
export interface FactSource {
  name: string;
  value: string;
  lang: Language;
  before: string;
  figure: string;
  after: string;
}

type FiledItem = Pick<StoredItem, 'lang' | 'title' | 'body' | 'reading'>;

/** On each side of the figure. A decision of the listing committee has lines of a thousand characters. */
const MAX_CONTEXT_LENGTH = 100;

/** Returns the official items of each event, newest first, by event id. */
export async function listFiledItems(
  db: Database,
  eventIds: readonly string[],
): Promise<Map<string, FiledItem[]>> {
  const items = await db
    .selectFrom('sourceItems')
    .select(['eventId', 'lang', 'title', 'body', 'reading'])
    .where('eventId', 'in', eventIds)
    .where('kind', '<>', 'news')
    .orderBy('publishedAt', 'desc')
    .$narrowType<{ eventId: NotNull; reading: NotNull }>()
    .execute();
  return new Map(Object.entries(groupBy(items, ({ eventId }) => eventId)));
}

/** Returns a source for each fact that `reading` publishes. A withheld or corrected figure has none. */
export function listFactSources(reading: Reading, items: FiledItem[]): FactSource[] {
  const publishedFacts = listActions(reading).flatMap(({ facts }) => listNestedFacts(facts));
  const sources = items.flatMap((item) =>
    listActions(item.reading).flatMap(({ facts, spans = {} }) =>
      Object.entries(facts).flatMap(([name, value]) => {
        const span = spans[name];
        if (!span || !publishedFacts.some((published) => published[name] === value)) return [];
        return { name, value: String(value), lang: item.lang, ...quoteSpan(getSourceText(item), span) };
      }),
    ),
  );
  return uniqBy(sources, ({ name, value, lang }) => `${name} ${value} ${lang}`);
}

/** Returns `facts` and the facts inside it: the standalone results, and each instalment. */
function listNestedFacts(facts: object): Record<string, unknown>[] {
  return [facts, ...Object.values(facts as Record<string, unknown>).flat()].filter(isPlainObject);
}

function quoteSpan(text: string, [start, end]: SourceSpan): Pick<FactSource, 'before' | 'figure' | 'after'> {
  const before = text.slice(0, start).split('\n').at(-1) ?? '';
  const [after = ''] = text.slice(end).split('\n');
  // A cut inside a word could leave a part of another number.
  const keptBefore = before.slice(before.indexOf(' ', before.length - MAX_CONTEXT_LENGTH));
  const keptAfter = after.slice(0, after.lastIndexOf(' ', MAX_CONTEXT_LENGTH) + 1);
  return {
    before: before.length > MAX_CONTEXT_LENGTH ? `…${keptBefore}` : before,
    figure: text.slice(start, end),
    after: after.length > MAX_CONTEXT_LENGTH ? `${keptAfter}…` : after,
  };
}
