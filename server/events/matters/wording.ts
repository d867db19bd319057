import { formatNumber } from '@egx/rules/format';
import { selectText, type Localized } from '@egx/rules/language';
import type { EventSubject } from '../../model/event';
import type { Development, StatementEffect, StepKind, TermChange, TermName, Terms } from '../../model/matter';
import type { Reading } from '../../model/reading';
import { prefixCompanyName } from '../../wording/company-name';
import {
  createLocalized,
  describeAmount,
  describeDate,
  describeMoney,
  describePercent,
  describeTime,
  fillTemplate,
  joinPhrases,
  type OptionalPhrase,
} from '../../wording/phrases';
import { describeDateChange } from '../../wording/schedule';

export const REVISED_LABEL: Localized = { ar: 'تعديل:', en: 'Revised:' };

export const STEP_LABELS: Record<StepKind, Localized> = {
  proposal: { ar: 'الاقتراح', en: 'Proposal' },
  request: { ar: 'الطلب', en: 'Request' },
  call: { ar: 'الدعوة', en: 'Call' },
  assembly: { ar: 'الجمعية', en: 'Assembly' },
  approval: { ar: 'الموافقة', en: 'Approval' },
  cut_off: { ar: 'نهاية الحق', en: 'Cut-off' },
  payment: { ar: 'الصرف', en: 'Payment' },
  first_instalment: { ar: 'أول قسط', en: 'First instalment' },
  last_instalment: { ar: 'آخر قسط', en: 'Last instalment' },
  distribution: { ar: 'التوزيع', en: 'Distribution' },
  subscription_start: { ar: 'بدء الاكتتاب', en: 'Opens' },
  subscription_end: { ar: 'نهاية الاكتتاب', en: 'Closes' },
  offer_start: { ar: 'بدء العرض', en: 'Opens' },
  offer_end: { ar: 'نهاية العرض', en: 'Closes' },
  completion: { ar: 'التنفيذ', en: 'Completion' },
  suspension: { ar: 'الإيقاف', en: 'Suspension' },
  resumption: { ar: 'إعادة التداول', en: 'Resumption' },
  delisting: { ar: 'الشطب', en: 'Delisting' },
  postponement: { ar: 'التأجيل', en: 'Postponed' },
  cancellation: { ar: 'الإلغاء', en: 'Cancelled' },
};

/** `label` precedes the event's own title. In `note`, `{}` is the day of the later filing. */
const CAUSES: Partial<Record<StatementEffect, { label: Localized; note: Localized }>> = {
  revision: {
    label: { ar: 'تغيّرت الشروط لاحقًا:', en: 'Terms since changed:' },
    note: { ar: 'تغيّرت البيانات بإفصاح في {}.', en: 'A filing of {} changed this.' },
  },
  unread_correction: {
    label: { ar: 'عُدّل لاحقًا:', en: 'Since amended:' },
    note: {
      ar: 'صدر تعديل لهذا الإعلان في {}، فراجعه قبل الاعتماد على ما هنا.',
      en: 'This was amended on {}. Check the amendment before relying on what is here.',
    },
  },
  postponement: {
    label: { ar: 'تأجّل لاحقًا:', en: 'Now postponed:' },
    note: {
      ar: 'أُعلن التأجيل في {}، ولا نعرف الموعد الجديد بعد.',
      en: 'Postponed on {}. We do not know a new date yet.',
    },
  },
  cancellation: {
    label: { ar: 'أُلغي لاحقًا:', en: 'Now cancelled:' },
    note: { ar: 'أُعلن الإلغاء في {}.', en: 'The cancellation was announced on {}.' },
  },
  end: {
    label: { ar: 'انتهى:', en: 'Now ended:' },
    note: { ar: 'أُعلن انتهاؤه في {}.', en: 'Its end was announced on {}.' },
  },
};

type ValueFormatter = (value: TermChange['to'], currency: string | undefined) => OptionalPhrase;

const formatDay: ValueFormatter = (value) => describeDate(String(value));
const formatPrice: ValueFormatter = (value, currency) => describeMoney(Number(value), currency);
const formatShare: ValueFormatter = (value) => describePercent(Number(value));
const formatSum: ValueFormatter = (value, currency) => {
  const amount = describeAmount(Number(value), currency);
  return Number(value) < 0 ? fillTemplate(amount, 'خسارة {}', 'a loss of {}') : amount;
};

/** The terms whose change is worded. The title shows a change to any other. */
const TERM_WORDINGS: Partial<Record<TermName, [ar: string, en: string, formatValue: ValueFormatter]>> = {
  netProfit: ['صافي نتيجة الفترة', 'Net result', formatSum],
  priorNetProfit: ['نتيجة فترة المقارنة', 'Prior period’s result', formatSum],
  perShare: ['نصيب السهم', 'Amount per share', formatPrice],
  shareRatio: [
    'الأسهم لكل سهم',
    'Shares per share',
    (value) => createLocalized(() => formatNumber(Number(value), 4)),
  ],
  pricePerShare: ['سعر السهم', 'Price per share', formatPrice],
  newCapital: ['رأس المال الجديد', 'New capital', formatSum],
  value: ['القيمة', 'Value', formatSum],
  stakePercent: ['الحصة', 'Stake', formatShare],
  depositRatePercent: ['فائدة الإيداع', 'Deposit rate', formatShare],
  cutOffDate: ['نهاية الحق', 'Cut-off', formatDay],
  paymentDate: ['موعد الصرف', 'Payment', formatDay],
  subscriptionStart: ['بدء الاكتتاب', 'Subscription start', formatDay],
  subscriptionEnd: ['نهاية الاكتتاب', 'Subscription deadline', formatDay],
  offerStart: ['بدء العرض', 'Offer start', formatDay],
  offerEnd: ['نهاية العرض', 'Offer deadline', formatDay],
  date: ['الموعد', 'Date', formatDay],
  time: ['الساعة', 'Time', (value) => describeTime(String(value))],
};

/** Puts the state into `title`, which was composed from the present reading, so that any copy of it is true. */
export function addStateToTitle(
  title: Localized<string | null>,
  subject: EventSubject,
): Localized<string | null> {
  const { development, reading, standing } = subject;
  if (!development?.reported) return title;
  const { cause, changes, reported, state } = development;
  const addLabel = (label: Localized, text: Localized<string | null>): Localized<string | null> =>
    createLocalized(
      (language) =>
        text[language] && `${label[language]} ${text[language].replace(`${REVISED_LABEL[language]} `, '')}`,
    );

  const hasPresentTerms =
    standing === 'official' &&
    (cause?.effect === 'revision' || (state === 'ended' && reading.topic === 'halt'));
  const label = cause && !hasPresentTerms && CAUSES[state === 'ended' ? 'end' : cause.effect]?.label;
  if (label) return addLabel(label, cause.effect === 'unread_correction' ? title : reported.title);
  if (state === 'revised') return addLabel(REVISED_LABEL, title);
  if (changes.length === 0 || reading.facts === reported.reading.facts) return title;
  return (
    composeMovedDateTitle(changes, subject) ||
    (reading.stage === 'correction' ? title : addLabel(REVISED_LABEL, title))
  );
}

/** `changes` list figures before dates, so this titles only a follow-up that changes no figure. */
function composeMovedDateTitle(
  [change]: TermChange[],
  { companies: [company], reading }: EventSubject,
): OptionalPhrase {
  const action = change && getActionName(reading, change);
  if (!action || !company) return null;
  const phrase = describeDateChange(action, {
    [change.name]: change.to,
    formerDates: { [change.name]: change.from },
  });
  return phrase && prefixCompanyName(company, phrase);
}

function getActionName({ topic, facts }: Reading, { name, part }: TermChange): OptionalPhrase {
  if (topic === 'dividend')
    return part || (facts.instalments && name === 'paymentDate')
      ? { ar: 'قسط من التوزيع النقدي', en: 'dividend instalment' }
      : { ar: 'التوزيع النقدي', en: 'dividend' };
  if (topic !== 'capital') return null;
  return facts.action === 'bonus'
    ? { ar: 'الأسهم المجانية', en: 'bonus share' }
    : facts.action === 'rights' && { ar: 'زيادة رأس المال', en: 'rights issue' };
}

/** Says what changed and when, or what a denial denies. Returns null for an event with nothing of the kind. */
export function composeStateNote({
  development,
  reading,
}: {
  development: Development | null;
  reading: Reading;
}): Localized | null {
  if (!development) return null;
  const { state, cause, changes, deniedTitle } = development;
  if (state === 'denied') return { ar: 'نفت الشركة هذا الخبر.', en: 'The company has denied this report.' };
  // The title of an ended suspension has both times.
  const note = cause && !(state === 'ended' && reading.topic === 'halt') && CAUSES[cause.effect]?.note;
  const deniedClaim =
    deniedTitle && createLocalized((language) => selectText(deniedTitle, language)?.text ?? '');
  return joinLines([
    note && fillTemplate(describeDate(cause.day), note.ar, note.en),
    describeChanges(changes, reading.facts),
    fillTemplate(deniedClaim, 'الخبر المنفي: {}', 'What was denied: {}'),
  ]);
}

export function describeChanges(changes: TermChange[], terms: Terms): Localized | null {
  return joinLines(changes.map((change) => describeChange(change, terms)));
}

function joinLines(lines: OptionalPhrase[]): Localized | null {
  return lines.some(Boolean) ? joinPhrases(lines, { ar: '\n', en: '\n' }) : null;
}

function describeChange({ name, part, from, to }: TermChange, { currency }: Terms): OptionalPhrase {
  const [ar, en, formatValue] = TERM_WORDINGS[name] ?? [];
  const [previous, current] = [from, to].map((value) => formatValue?.(value, currency));
  if (!previous || !current || previous.en === current.en) return null;
  const suffix = describePart(part);
  const verb = formatValue === formatDay ? 'moved' : 'changed';
  return {
    ar: `تعديل ${ar}${suffix.ar} إلى ${current.ar} بدلًا من ${previous.ar}.`,
    en: `${en}${suffix.en} ${verb} to ${current.en} from ${previous.en}.`,
  };
}

function describePart(part: TermChange['part']): Localized {
  if (part === undefined) return { ar: '', en: '' };
  if (typeof part === 'number') return { ar: ` (القسط ${part})`, en: ` (instalment ${part})` };
  return { ar: part === 'standalone' ? ' (القوائم المستقلة)' : ' (القوائم المجمعة)', en: ` (${part})` };
}
