import { formatCount, formatMoney, isolateLtr, type GrammaticalCase } from '../format';
import { formatDate } from '../format-date';
import { computePastShareCount, type ShareChange } from '../holdings';
import type { Language, Localized } from '../language';
import type { IsoDate } from '../market-time';
import {
  computeEntitlement,
  getLastEntitledDay,
  isPastCutOff,
  type Entitlement,
  type HoldingEvent,
  type Money,
  type Payment,
  type ShareLine,
} from './entitlement';

interface Holding {
  line: ShareLine;
  ticker: string;
  /** Undefined when the user has not entered it. */
  shareCount: number | undefined;
  /** The company's bonus issues and splits. `shareCount` includes those that have taken effect. */
  shareChanges?: readonly ShareChange[];
}

const DEADLINES: Partial<Record<Entitlement['kind'], Localized>> = {
  split: { ar: 'قبل التجزئة', en: 'before the split' },
  reverse_split: { ar: 'قبل الدمج', en: 'before the reverse split' },
};

/** Returns a line for each of a filing's `actions` that gives the holding something, or else one for the first. */
export function describeHoldingActions(
  actions: HoldingEvent[],
  holding: Holding,
  language: Language,
  today: IsoDate,
): string[] {
  const { line, shareCount } = holding;
  const entitlingActions = actions.filter(
    (action) => shareCount && computeEntitlement(action, line, shareCount),
  );
  return (entitlingActions.length > 0 ? entitlingActions : actions.slice(0, 1)).map((action) =>
    describeHolding(action, holding, language, today),
  );
}

/** Words what `event` means for a holding: `You own 500 shares: EGP 950 before tax, paid on 24 January`. */
export function describeHolding(
  event: HoldingEvent,
  holding: Holding,
  language: Language,
  today: IsoDate,
): string {
  const entitledCount =
    holding.shareCount &&
    computePastShareCount(
      holding.shareCount,
      holding.shareChanges ?? [],
      getLastEntitledDay(event) ?? today,
      today,
    );
  const entitlement = entitledCount && computeEntitlement(event, holding.line, entitledCount);
  // The count shows only where it explains a figure, because users share screenshots.
  const shareCount = entitlement ? entitledCount : undefined;
  const possession = describePossession({ ...holding, shareCount }, event.companies.length > 1);
  const ownership = { ar: `تملك ${possession.ar}`, en: `You own ${possession.en}` }[language];
  if (!entitlement) return ownership;

  const outcome = describeEntitlement(entitlement, language, today);
  if (isPastCutOff(event, today)) {
    const time = DEADLINES[entitlement.kind] ?? { ar: 'في نهاية الحق', en: 'at the cut-off' };
    return {
      ar: `إن كنت تملك ${possession.ar} ${time.ar}: ${outcome}`,
      en: `If you owned ${possession.en} ${time.en}: ${outcome}`,
    }[language];
  }
  const condition = { ar: '، في حال الموافقة', en: ', if approved' }[language];
  return `${ownership}: ${outcome}${event.stage === 'proposed' ? condition : ''}`;
}

function describePossession({ ticker, shareCount }: Holding, needsTicker: boolean): Localized {
  const name = isolateLtr(ticker);
  if (!shareCount)
    return needsTicker ? { ar: `أسهمًا في ${name}`, en: name } : { ar: 'هذا السهم', en: 'this stock' };
  const shares = {
    ar: formatCount(shareCount, 'share', 'ar', 'accusative'),
    en: formatCount(shareCount, 'share', 'en'),
  };
  return needsTicker ? { ar: `${shares.ar} في ${name}`, en: `${shares.en} of ${name}` } : shares;
}

function describeEntitlement(entitlement: Entitlement, language: Language, today: IsoDate): string {
  switch (entitlement.kind) {
    case 'dividend': {
      const total = describeMoney(entitlement.total, language, 'nominative');
      const schedule = describeSchedule(entitlement.payments, language, today);
      return { ar: `نصيبك ${total} قبل الضريبة${schedule}`, en: `${total} before tax${schedule}` }[language];
    }
    case 'bonus': {
      const shares = formatCount(entitlement.shareCount, 'share', language);
      return { ar: `نصيبك ${shares} دون مقابل`, en: `another ${shares} at no cost` }[language];
    }
    case 'split': {
      const shares = formatCount(entitlement.shareCount, 'share', language);
      return { ar: `رصيدك بعد التجزئة ${shares}`, en: `${shares} after the split` }[language];
    }
    case 'reverse_split': {
      const shares = formatCount(entitlement.shareCount, 'share', language);
      return { ar: `رصيدك بعد الدمج ${shares}`, en: `${shares} after the reverse split` }[language];
    }
    case 'rights': {
      const shares = formatCount(entitlement.shareCount, 'share', language, 'genitive');
      const right = { ar: `لك حق الاكتتاب في ${shares}`, en: `the right to subscribe for ${shares}` }[
        language
      ];
      if (!entitlement.cost) return right;
      const cost = describeMoney(entitlement.cost, language, 'genitive');
      return { ar: `${right} بإجمالي ${cost}`, en: `${right}, ${cost} in total` }[language];
    }
    case 'tender_offer': {
      const value = describeMoney(entitlement.value, language, 'nominative');
      return { ar: `القيمة بسعر العرض ${value}`, en: `${value} at the offer price` }[language];
    }
  }
}

/** Returns a clause with its leading comma, or nothing for one payment without a date. */
function describeSchedule(payments: Payment[], language: Language, today: IsoDate): string {
  const describeDate = (date: IsoDate): string =>
    formatDate(date, language, { hasYear: date.slice(0, 4) !== today.slice(0, 4) });

  if (payments.length === 1) {
    const date = payments[0]?.date;
    return date
      ? { ar: `، والصرف في ${describeDate(date)}`, en: `, paid on ${describeDate(date)}` }[language]
      : '';
  }
  const count = formatCount(payments.length, 'instalment', language, 'genitive');
  const parts = payments.map(({ date, ...money }) => {
    const amount = describeMoney(money, language, 'nominative');
    return date
      ? { ar: `${amount} في ${describeDate(date)}`, en: `${amount} on ${describeDate(date)}` }[language]
      : amount;
  });
  return { ar: `، على ${count} (${parts.join('، ثم ')})`, en: `, in ${count} (${parts.join(', then ')})` }[
    language
  ];
}

function describeMoney(
  { amount, currency }: Money,
  language: Language,
  grammaticalCase: GrammaticalCase,
): string {
  return formatMoney(amount, currency, language, grammaticalCase);
}
