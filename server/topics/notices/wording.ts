import { containsAdvice } from '@egx/rules/advice';
import type { FilingKind } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { Company } from '../../model/company';
import type { EventSubject } from '../../model/event';
import type { NoticeFacts } from '../../model/facts';
import { groupShareLines } from '../../model/share-lines';
import { composeCompanyClause, getCompanyName, prefixCompanyName } from '../../wording/company-name';
import {
  createLocalized,
  describeDate,
  describeMoney,
  fillTemplate,
  joinPhrases,
  type OptionalPhrase,
  type TopicWording,
} from '../../wording/phrases';

type TitleComposer = (facts: NoticeFacts, company: Company, subject: EventSubject) => OptionalPhrase;

const COMPANY_NEWS_MEANING = {
  ar: 'تلتزم الشركات المقيدة بالإفصاح عن التطورات التي قد تؤثر في نشاطها، لتصل إلى كل المستثمرين في وقت واحد.',
  en: 'Listed companies must disclose developments that may affect their business, so that all investors learn of them at once.',
};
const MARKET_NEWS_MEANING = {
  ar: 'يخص هذا الخبر السوق أو الاقتصاد كله، وليس شركة بعينها.',
  en: 'This concerns the market or the economy as a whole, not one company.',
};
const MEETINGS: Record<NonNullable<NoticeFacts['meeting']>, Localized> = {
  board: { ar: 'مجلس الإدارة', en: 'the board meeting' },
  assembly: { ar: 'الجمعية العامة', en: 'the general assembly' },
  ordinary: { ar: 'الجمعية العامة العادية', en: 'the ordinary assembly' },
  extraordinary: { ar: 'الجمعية العامة غير العادية', en: 'the extraordinary assembly' },
  both: { ar: 'الجمعيتين العادية وغير العادية', en: 'the ordinary and extraordinary assemblies' },
};
const TREASURY_TRADES = {
  purchase: { ar: 'شراء أسهم خزينة', en: 'purchase of treasury shares' },
  sale: { ar: 'بيع أسهم خزينة', en: 'sale of treasury shares' },
};

/** A phrase follows the company's name. Null keeps the source's title, which says more than the kind does. */
const TITLES: Record<FilingKind, Localized | TitleComposer | null> = {
  board_meeting: ({ date }, company) =>
    composeCompanyClause(
      company,
      joinPhrases([
        { ar: 'تدعو مجلس الإدارة إلى الاجتماع', en: 'calls a board meeting' },
        fillTemplate(describeDate(date), 'يوم {}', 'for {}'),
      ]),
    ),
  board_decisions: (facts, company) =>
    composeMeetingTitle({ ar: 'قرارات', en: 'decisions of' }, facts, company),
  assembly_decisions: (facts, company) =>
    composeMeetingTitle({ ar: 'قرارات', en: 'decisions of' }, facts, company),
  minutes: (facts, company) => composeMeetingTitle({ ar: 'محضر اجتماع', en: 'minutes of' }, facts, company),
  treasury_shares: composeTreasuryTitle,
  treasury_trade: composeTreasuryTitle,
  holder_trade: {
    ar: 'إفصاح عن تعامل أحد كبار المساهمين أو الداخليين على السهم',
    en: 'trade by a large shareholder or an insider',
  },
  management_change: { ar: 'بيان عن تشكيل مجلس الإدارة أو المسؤولين', en: 'update on its board or managers' },
  fine: composeFineTitle,
  lawsuit: (facts, company) => composeSubjectTitle(facts, company, { ar: 'دعوى قضائية', en: 'a legal case' }),
  contract: (facts, company) =>
    composeSubjectTitle(facts, company, { ar: 'عقد أو اتفاق', en: 'a contract or agreement' }),
  press_response: composeResponseTitle,
  price_move_statement: ({ hasNoMaterialNews }, company) =>
    hasNoMaterialNews
      ? composeCompanyClause(company, {
          ar: 'تفيد بعدم وجود أحداث جوهرية غير معلنة',
          en: 'says it has no undisclosed material news',
        })
      : prefixCompanyName(company, { ar: 'بيان بشأن حركة سعر السهم', en: 'statement on its share price' }),
  listing_decision: (_, company, { items }) =>
    // The title of a single decision, such as a change of name, says what was decided.
    items.some(({ title }) => /لجن[ةه] القيد|listing committee/i.test(title)) &&
    prefixCompanyName(company, {
      ar: 'قرار من لجنة القيد بالبورصة',
      en: 'decision of the exchange’s listing committee',
    }),
  regulator_statement: {
    ar: 'بيان من الهيئة العامة للرقابة المالية',
    en: 'statement from the financial regulator',
  },
  periodic_form: { ar: 'تقرير أو نموذج إفصاح دوري', en: 'periodic report or disclosure form' },
  auditor_report: { ar: 'إفصاح بشأن مراجعة الحسابات', en: 'filing on the audit of its accounts' },
  financial_statements: { ar: 'بيان بشأن القوائم المالية', en: 'statement on its financial statements' },
  budget: { ar: 'إفصاح بشأن الموازنة التقديرية', en: 'filing on its budget' },
  holiday: null,
  statement: composeStatementTitle,
};

/** Titles a filing without a material action by its kind. Its summary stays the source's own text. */
export function composeNoticeWording(facts: NoticeFacts, subject: EventSubject): TopicWording {
  const { kind, topic } = subject.reading;
  const why = [topic === 'market' ? MARKET_NEWS_MEANING : COMPANY_NEWS_MEANING];
  const [company] = subject.companies;
  const title = kind && TITLES[kind];
  if (!company || !title) return { why };
  if (groupShareLines(subject.companies).length > 1) {
    const isList = kind === 'fine' || kind === 'listing_decision';
    return {
      title: isList && {
        ar: 'قرارات من لجنة القيد بشأن عدة شركات',
        en: 'listing committee decisions on several companies',
      },
      why,
    };
  }
  return {
    title: typeof title === 'function' ? title(facts, company, subject) : prefixCompanyName(company, title),
    why,
  };
}

/** Returns null when a composed title would say less than the source's, which is then shown. */
function composeStatementTitle(facts: NoticeFacts, company: Company): Localized | null {
  return facts.hasBareTitle && !facts.subject
    ? prefixCompanyName(company, { ar: 'بيان إلى البورصة', en: 'statement to the exchange' })
    : composeSubjectTitle(facts, company);
}

function composeSubjectTitle(
  { subject = {} }: NoticeFacts,
  company: Company,
  defaultSubject?: Localized,
): Localized | null {
  const { ar, en } = createLocalized((language) => {
    const text = subject[language];
    return text && !containsAdvice(text, 'source') ? text : defaultSubject?.[language];
  });
  return ar && en ? prefixCompanyName(company, { ar: `بيان بشأن ${ar}`, en: `statement on ${en}` }) : null;
}

function composeMeetingTitle(
  paper: Localized,
  { meeting, date }: NoticeFacts,
  company: Company,
): OptionalPhrase {
  return (
    meeting &&
    prefixCompanyName(
      company,
      joinPhrases([paper, MEETINGS[meeting], fillTemplate(describeDate(date), 'يوم {}', 'on {}')]),
    )
  );
}

function composeTreasuryTitle({ side, date }: NoticeFacts, company: Company): Localized {
  const trade = side ? TREASURY_TRADES[side] : { ar: 'أسهم الخزينة', en: 'treasury shares' };
  const session = side && fillTemplate(describeDate(date), 'في جلسة {}', 'on {}');
  return prefixCompanyName(
    company,
    joinPhrases([!session && { ar: 'إفصاح بشأن', en: 'notice on' }, trade, session]),
  );
}

function composeFineTitle(
  { amount, currency, reason, articles = [] }: NoticeFacts,
  company: Company,
): Localized {
  if (!amount)
    return prefixCompanyName(company, {
      ar: 'قرار من لجنة القيد بشأن غرامة',
      en: 'listing committee decision on a fine',
    });
  const rules = { ar: articles.join(' و'), en: articles.join(' and ') };
  const breach =
    articles.length === 1
      ? fillTemplate(rules, 'لمخالفة المادة {} من قواعد القيد', 'for a breach of listing rule {}')
      : articles.length > 1 && { ar: 'لمخالفة قواعد القيد', en: 'for breaches of the listing rules' };
  return joinPhrases([
    fillTemplate(getCompanyName(company), 'البورصة تغرّم {}', 'the exchange fines {}'),
    describeMoney(amount, currency, 'accusative'),
    reason ? { ar: 'لتأخر القوائم المالية', en: 'for late financial statements' } : breach,
  ]);
}

function composeResponseTitle(
  { quote }: NoticeFacts,
  company: Company,
  { reading }: EventSubject,
): Localized {
  const predicate =
    reading.stage === 'denial'
      ? { ar: 'تنفي خبرًا متداولًا', en: 'denies a press report' }
      : { ar: 'ترد على خبر متداول', en: 'answers a press report' };
  const clause = composeCompanyClause(company, predicate);
  return createLocalized((language) => {
    const story = quote?.[language];
    if (!story || containsAdvice(story, 'source')) return clause[language];
    return language === 'ar' ? `${clause.ar}: «${story}»` : `${clause.en}: “${story}”`;
  });
}
