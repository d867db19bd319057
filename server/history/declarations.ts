import type { HistoryMatter, Provenance } from '../model/history';
import { isTentative } from '../wording/stage';

/** A matter in its present terms, with the filing that states its amount. */
export type FiledTerms = HistoryMatter & Provenance;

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

export function getFiledTerms(matter: HistoryMatter): FiledTerms | null {
  const { terms, statements } = matter;
  const filings = statements.filter(({ isOfficial, effect }) => isOfficial && effect !== 'context');
  const filing =
    filings.findLast(
      ({ facts }) => facts.perShare === terms.perShare && facts.shareRatio === terms.shareRatio,
    ) ?? filings.at(-1);
  return filing ? { ...matter, eventId: filing.eventId, filedOn: filing.day } : null;
}
