import type { HistoryMatter, Provenance } from '../model/history';
import type { Terms } from '../model/matter';
import { isTentative } from '../wording/stage';

/** A matter's present terms, with the filing that states its amount. */
export interface FiledTerms extends Provenance {
  terms: Terms;
}

/** Returns the matters of `topic` that took place or will, with final dates. */
export function listDeclarations(matters: HistoryMatter[], topic: 'dividend' | 'capital'): FiledTerms[] {
  return matters.flatMap((matter) =>
    matter.topic === topic && isDeclared(matter) ? (getFiledTerms(matter) ?? []) : [],
  );
}

export function isDeclared({ stage, status, terms, statements }: HistoryMatter): boolean {
  const date = terms.cutOffDate ?? terms.exDate ?? (stage === 'declared' ? terms.paymentDate : undefined);
  if (!date || isTentative(stage) || status === 'cancelled') return false;
  // After its cut-off, a postponement concerns a payment, and the action itself stands.
  return (
    status !== 'postponed' || statements.every(({ effect, day }) => effect !== 'postponement' || day > date)
  );
}

export function getFiledTerms({ terms, statements }: HistoryMatter): FiledTerms | null {
  const filings = statements.filter(({ isOfficial, effect }) => isOfficial && effect !== 'context');
  const filing =
    filings.findLast(
      ({ facts }) => facts.perShare === terms.perShare && facts.shareRatio === terms.shareRatio,
    ) ?? filings.at(-1);
  return filing ? { eventId: filing.eventId, filedOn: filing.day, terms } : null;
}
