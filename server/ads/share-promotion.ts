import { tokenizeText } from '@egx/rules/folding';
import { getTicker } from '@egx/rules/format';
import { compileVocabulary, createPhraseMatcher, type PhraseMatcher } from '@egx/rules/phrases';
import { compact } from 'es-toolkit';
import type { Company, CompanyDirectory } from '../model/company';

const vocabulary = compileVocabulary({
  investing: [
    'invest|investing|investment|investments|investor|investors|shareholder|shareholders',
    'share|shares|stock|stocks|portfolio|ipo|trade|trading|dividend|dividends|undervalued|upside',
    'rally|rallies|soar|soars|soaring|surge|surges|skyrocket|breakout',
    'will|to rise|double|jump|climb',
    'put your| money|savings|cash',
    'get in|into',
    'bet on',
    'استثمر|استثمري|استثمروا|تستثمر|استثمار|استثمارك|استثماراتك|مستثمر|مستثمرين|مساهم|مساهمًا',
    'سهم|أسهم|محفظتك|اكتتب|اكتتبوا|اكتتاب|تداول|كوبون|توزيعات',
    'صعود|سيصعد|سيرتفع|سترتفع|هيطلع|هتطلع|هيطير|هتطير',
    'ضع|حط أموالك|فلوسك|مدخراتك',
    'ادخل|ادخلوا في',
    'راهن على',
  ],
  /** Before the provider of a service, as in "trade with Beltone". */
  provider: ['with|via|through|from|by', 'مع|عبر|من|خلال|تطبيق|منصة'],
});

const nameMatchers = new WeakMap<CompanyDirectory, PhraseMatcher<Company>>();

/** Returns a listed company that `text` names together with a word of investing, unless as a service's provider. */
export function findPromotedCompany(text: string, directory: CompanyDirectory): Company | undefined {
  const tokens = tokenizeText(text);
  const names = getNameMatcher(directory).findLongest(tokens);
  // A name such as "Naeem Investments" is not a word of investing.
  const phrases = vocabulary
    .findAll(tokens)
    .filter(({ start }) => !names.some((name) => start >= name.start && start < name.end));
  if (!phrases.some(({ value }) => value === 'investing')) return undefined;
  return names.find(({ start }) => !phrases.some(({ value, end }) => value === 'provider' && end === start))
    ?.value;
}

function getNameMatcher(directory: CompanyDirectory): PhraseMatcher<Company> {
  const matcher = nameMatchers.get(directory) ?? createNameMatcher(directory);
  nameMatchers.set(directory, matcher);
  return matcher;
}

function createNameMatcher({ companies }: CompanyDirectory): PhraseMatcher<Company> {
  const entries = companies
    .filter(({ isListed }) => isListed)
    .flatMap((company) => listNames(company).map((name) => [name, company] as const));
  return createPhraseMatcher(entries, { matchSuffixes: false });
}

function listNames(company: Company): string[] {
  const { symbol, nameAr, nameEn, shortNameAr, shortNameEn, aliases, ambiguousAliases } = company;
  return compact([
    getTicker(symbol),
    nameAr,
    nameEn,
    shortNameAr,
    shortNameEn,
    ...aliases,
    ...ambiguousAliases,
  ]);
}
