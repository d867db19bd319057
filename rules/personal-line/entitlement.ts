import type { Stage, Standing, Topic } from '../events';
import { getIssuerKey } from '../issuers';
import { addDays, type IsoDate } from '../market-time';

export interface ShareLine {
  id: string;
  isin: string | null;
  symbol: string;
  currency: string;
}

interface Dates {
  cutOffDate?: IsoDate | null;
  exDate?: IsoDate | null;
  paymentDate?: IsoDate | null;
}

/** The facts of a dividend, a capital change or a deal. */
interface Terms extends Dates {
  currency?: string | null;
  perShare?: number | null;
  instalments?: (Dates & { perShare: number })[];
  shareRatio?: number | null;
  pricePerShare?: number | null;
}

export interface HoldingEvent {
  topic: Topic;
  action: string | null;
  stage: Stage;
  standing: Standing;
  hasWithdrawnTerms: boolean;
  /** The subject comes first: for a tender offer, its target. */
  companies: readonly ShareLine[];
  facts: Terms | null;
}

export interface Money {
  amount: number;
  currency: string;
}

export interface Payment extends Money {
  date: IsoDate | null;
}

export type Entitlement =
  | { kind: 'dividend'; total: Money; payments: Payment[] }
  | { kind: 'bonus' | 'split' | 'reverse_split'; shareCount: number }
  | { kind: 'rights'; shareCount: number; cost: Money | null }
  | { kind: 'tender_offer'; value: Money };

/** A filing that names an amount with no stage or date may as well be recalling or refusing it. */
const STAGES_WITH_TERMS: Stage[] = ['proposed', 'approved', 'declared', 'completed', 'correction'];
/** Filings truncate a ratio such as one third, which would lose a share when rounding down. */
const MAX_RATIO_DENOMINATOR = 100;
const RATIO_TOLERANCE = 1e-6;

/** Returns what `event` means for `shareCount` shares of `line`, or null when no figure is certain. */
export function computeEntitlement(
  event: HoldingEvent,
  line: ShareLine,
  shareCount: number,
): Entitlement | null {
  const { facts, action, stage } = event;
  const isInForce =
    event.standing === 'official' && STAGES_WITH_TERMS.includes(stage) && !event.hasWithdrawnTerms;
  const subjectLines = listSubjectLines(event.companies);
  if (!facts || !isInForce || !subjectLines.some(({ id }) => id === line.id)) return null;

  const { currency } = facts;
  // An issuer's lines trade in different currencies, and a stated amount belongs to one of them.
  const isPricedLine =
    subjectLines.length === 1 ||
    subjectLines.find((candidate) => candidate.currency === currency)?.id === line.id;
  const multiplyPrice = (price: number | null | undefined, count: number): Money | null =>
    price && currency && isPricedLine ? { amount: roundAmount(price * count), currency } : null;

  if (event.topic === 'dividend') {
    const total = multiplyPrice(facts.perShare, shareCount);
    return total && { kind: 'dividend', total, payments: listPayments(facts, total, shareCount) };
  }
  if (action === 'tender_offer') {
    const value = stage === 'completed' ? null : multiplyPrice(facts.pricePerShare, shareCount);
    return value && { kind: action, value };
  }
  if (!facts.shareRatio) return null;
  const newShareCount = multiplyShares(shareCount, facts.shareRatio);
  if (newShareCount === 0) return null;
  if (action === 'rights')
    return {
      kind: action,
      shareCount: newShareCount,
      cost: multiplyPrice(facts.pricePerShare, newShareCount),
    };
  return action === 'bonus' || action === 'split' || action === 'reverse_split'
    ? { kind: action, shareCount: newShareCount }
    : null;
}

/** After the cut-off, today's share count may not be the one that the entitlement was set by. */
export function isPastCutOff(event: HoldingEvent, today: IsoDate): boolean {
  return event.stage === 'completed' || today > (getLastEntitledDay(event) ?? today);
}

/** Returns the cut-off, or else the day before the ex-date or the payment. */
export function getLastEntitledDay({ facts }: HoldingEvent): IsoDate | null {
  const firstDayWithout = facts?.exDate ?? facts?.paymentDate;
  return facts?.cutOffDate ?? (firstDayWithout ? addDays(firstDayWithout, -1) : null);
}

function listSubjectLines(companies: readonly ShareLine[]): ShareLine[] {
  const [subject] = companies;
  return subject ? companies.filter((line) => getIssuerKey(line) === getIssuerKey(subject)) : [];
}

function listPayments({ instalments = [], paymentDate }: Terms, total: Money, shareCount: number): Payment[] {
  if (instalments.length < 2) return [{ ...total, date: paymentDate ?? null }];
  return instalments.map((instalment) => ({
    amount: roundAmount(instalment.perShare * shareCount),
    currency: total.currency,
    date: instalment.paymentDate ?? null,
  }));
}

/** Rounds to piastres or cents, unless that would leave nothing. */
function roundAmount(amount: number): number {
  return Math.round(amount * 100) / 100 || amount;
}

/** Rounds down, because no fraction of a share is issued. */
export function multiplyShares(shareCount: number, ratio: number): number {
  for (let denominator = 1; denominator <= MAX_RATIO_DENOMINATOR; denominator++) {
    const numerator = Math.round(ratio * denominator);
    if (Math.abs(numerator / denominator - ratio) < RATIO_TOLERANCE)
      return Math.floor((shareCount * numerator) / denominator);
  }
  // 15 digits drop the binary error of a product such as 1000 * 1.001.
  return Math.floor(Number((shareCount * ratio).toPrecision(15)));
}
