import type { Language } from '@egx/rules/language';
import { isOfficialItem } from '../sources/source-item';
import type { DerivedEvent, EventInputs, Explainer } from './event';

/** Computes an event from its items. Pure, and independent of the order in which the items arrived. */
export function deriveEvent({ items, companies }: EventInputs, explain: Explainer): DerivedEvent {
  const [firstItem] = items;
  if (!firstItem) throw new Error('deriveEvent requires at least one item');
  const { reading, publishedAt } = firstItem;
  const standing = items.some(isOfficialItem) ? 'official' : 'reported';
  const findTitle = (language: Language): string | null =>
    items.find((item) => item.lang === language)?.title ?? null;
  const reason =
    standing === 'official'
      ? ({ code: 'substantive_filing', points: 2 } as const)
      : ({ code: 'press_report', points: 1 } as const);
  return {
    reading,
    standing,
    importance: reason.points,
    importanceReasons: [reason],
    rankedAt: publishedAt,
    sourceCount: new Set(items.map((item) => `${item.publisher}:${item.sourceId}`)).size,
    text: {
      title: { ar: findTitle('ar'), en: findTitle('en') },
      summary: { ar: null, en: null },
      why: explain({ reading, standing, companies, items, quote: null }),
    },
    flagReasons: [],
  };
}
