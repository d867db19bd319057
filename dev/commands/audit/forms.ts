import type { MaterialTopic } from '@egx/rules/events';

/** One of the exchange's forms, recognised without the reader, so that the audit finds those that the reader misses. */
export interface Form {
  name: string;
  topic: MaterialTopic;
  /** Matches the title of either language. */
  title: RegExp;
  /** The form is read whole when all of these are read and none is disputed. */
  facts: string[];
}

export const FORMS: Form[] = [
  {
    name: 'results',
    topic: 'results',
    title: /\breports\b.{0,60}\bresults|[تي]علن (?:عن )?نتائج/i,
    facts: ['netProfit', 'currency', 'period'],
  },
  {
    name: 'dividend',
    topic: 'dividend',
    title: /declares (?:a )?cash dividend|[تي]علن عن توزيع(?:ات)? نقد/i,
    facts: ['perShare', 'currency', 'cutOffDate', 'paymentDate'],
  },
  {
    name: 'bonus',
    topic: 'capital',
    title: /declares.{0,40}stock dividend|[تي]علن.{0,200} عن توزيع [أا]سهم مجاني/i,
    facts: ['action', 'shareRatio', 'cutOffDate'],
  },
  {
    name: 'split',
    topic: 'capital',
    title: /declares.{0,60}split|[تي]علن.{0,200} عن تجزئ/i,
    facts: ['action', 'shareRatio', 'exDate'],
  },
  {
    name: 'rights',
    topic: 'capital',
    title: /- ?rights? issue(?: \(.{1,20}\))?$|- ?حق (?:ال)?[اإ]كتتاب(?: \(.{1,40}\))?$/i,
    facts: ['action', 'pricePerShare', 'cutOffDate', 'subscriptionStart', 'subscriptionEnd'],
  },
];
