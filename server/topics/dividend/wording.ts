import { isWithdrawn } from '@egx/rules/events';
import { formatCount } from '@egx/rules/format';
import type { Localized } from '@egx/rules/language';
import type { EventSubject } from '../../model/event';
import type { DividendFacts } from '../../model/facts';
import type { Quote } from '../../model/quote';
import { composeCompanyClause, prefixCompanyName } from '../../wording/company-name';
import {
  composeSentence,
  describeAmount,
  describeDate,
  describeMoney,
  describePercent,
  describeQuote,
  fillTemplate,
  joinPhrases,
  createLocalized,
  type OptionalPhrase,
  type TopicWording,
} from '../../wording/phrases';
import {
  appendCutOff,
  describeDateChange,
  describeSchedule,
  explainEntitlement,
} from '../../wording/schedule';
import { composeMentionTitle, composeStageTitle, isTentative } from '../../wording/stage';
import { compareWithPastDividends } from './comparison';
import { getDividendYield } from './yield';

const EXAMPLE_SHARE_COUNT = 100;
const MEANING = {
  ar: 'التوزيع النقدي جزء من الأرباح يُدفع للمساهمين بحسب عدد أسهمهم.',
  en: 'A cash dividend is a part of the profit, paid to shareholders for each share they own.',
};

export function composeDividendWording(facts: DividendFacts, subject: EventSubject): TopicWording {
  const title = composeTitle(facts, subject);
  if (isWithdrawn(subject.reading.stage)) return { title, why: [] };

  const { perShare = 0, currency, instalments = [] } = facts;
  const hasSeveralCutOffs = instalments.some(
    ({ cutOffDate }) => cutOffDate && cutOffDate !== facts.cutOffDate,
  );
  const entitlement = hasSeveralCutOffs
    ? { ar: 'القسط الأول', en: 'the first instalment' }
    : { ar: 'التوزيع', en: 'the dividend' };
  return {
    title,
    summary: [
      fillTemplate(
        describeMoney(perShare * EXAMPLE_SHARE_COUNT, currency, 'accusative'),
        `يبلغ التوزيع {} لكل ${EXAMPLE_SHARE_COUNT} سهم، قبل الضريبة.`,
        `The dividend comes to {} for every ${EXAMPLE_SHARE_COUNT} shares, before tax.`,
      ),
      title &&
        fillTemplate(
          describeAmount(facts.totalAmount, currency),
          'الإجمالي لكل المساهمين {}.',
          'The total is {}.',
        ),
      describeInstalments(facts),
      ...describeSchedule(instalments.length > 1 ? { ...facts, paymentDate: undefined } : facts),
    ],
    why: [
      compareWithPastDividends(facts, subject.history),
      explainYield(facts, subject.quote),
      hasSeveralCutOffs && explainEntitlement(entitlement, facts),
    ],
    meaning: explainEntitlement(entitlement, facts) ?? MEANING,
  };
}

function composeTitle(facts: DividendFacts, subject: EventSubject): OptionalPhrase {
  const [company] = subject.companies;
  const { stage } = subject.reading;
  const amount = describeMoney(facts.perShare, facts.currency);
  // A headline says who withdrew the dividend, and which instalment.
  if (isWithdrawn(stage) && subject.standing !== 'official') return null;
  if (!company) return null;
  const dateChange = describeDateChange(
    facts.instalmentNumber
      ? { ar: 'قسط من التوزيع النقدي', en: 'dividend instalment' }
      : { ar: 'التوزيع النقدي', en: 'dividend' },
    facts,
  );
  if (dateChange && !amount) return prefixCompanyName(company, dateChange);
  const percent = describePercent(facts.percentOfPar);
  const isAmountWithheld =
    subject.hasWithheldFigures || subject.items.some((item) => item.documentFindings?.hasUnconfirmedFigure);
  if (!(amount || percent || facts.cutOffDate || isAmountWithheld || isWithdrawn(stage)))
    return composeMentionTitle(subject, { ar: 'توزيع أرباح', en: 'a dividend' });

  const action =
    fillTemplate(amount, 'توزيع {} للسهم', 'dividend of {} a share') ??
    fillTemplate(percent, 'توزيع أرباح بنسبة {} من القيمة الاسمية', 'dividend of {} of par value');
  // A filing that gives an amount with no decision and no date may be recalling or refusing it.
  if (action && subject.reading.kind && stage === 'unstated') return composeMentionTitle(subject, action);
  const stageTitle = composeStageTitle(
    company,
    stage,
    action ?? { ar: 'توزيع أرباح نقدية', en: 'cash dividend' },
  );
  if (isTentative(stage) || isWithdrawn(stage)) return stageTitle;

  const isFinal = stage === 'declared' || facts.cutOffDate !== undefined;
  const objectAmount = describeMoney(facts.perShare, facts.currency, 'accusative');
  const predicate = isFinal && fillTemplate(objectAmount, 'توزع {} للسهم', 'pays {} a share');
  return appendCutOff(predicate ? composeCompanyClause(company, predicate) : stageTitle, facts);
}

export function describeInstalments({ instalments = [], currency }: DividendFacts): Localized | null {
  if (instalments.length < 2) return null;
  const count = createLocalized((language) =>
    formatCount(instalments.length, 'instalment', language, 'genitive'),
  );
  const payments = instalments.map(({ perShare, paymentDate }) =>
    joinPhrases([
      describeMoney(perShare, currency, 'nominative'),
      fillTemplate(describeDate(paymentDate), 'في {}', 'on {}'),
    ]),
  );
  const paymentList = joinPhrases(payments, { ar: '، ثم ', en: ', then ' });
  return fillTemplate(
    paymentList,
    `يُصرف نصيب السهم على ${count.ar}: {}.`,
    `Each share is paid in ${count.en}: {}.`,
  );
}

function explainYield(facts: DividendFacts, quote: Quote | null): OptionalPhrase {
  const percent = describePercent(getDividendYield(facts, quote), 1);
  if (!quote || !percent) return null;
  return composeSentence(
    // A single payment may be one instalment of a larger dividend.
    facts.instalments?.length
      ? fillTemplate(percent, 'يعادل التوزيع كاملًا {} من', 'The full dividend is {} of')
      : fillTemplate(percent, 'يعادل هذا التوزيع {} من', 'This dividend is {} of'),
    describeQuote(quote),
  );
}
