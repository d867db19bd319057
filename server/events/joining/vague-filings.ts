import { countSharedCompanies, hasPair, isWithinDays, type Fingerprint } from './fingerprint';
import { getWeight } from './stories';
import { toConceptTerm } from './terms';
import { WORDING_WINDOW_DAYS } from './windows';

const AGREEMENT_TERM = toConceptTerm('agreement');
/** Allows for one adjective, as in "a framework agreement". */
const MAX_VAGUE_WEIGHT = 1;

/** A filing that announces "the signing of an agreement" and leaves the parties and the sum to its attachment. */
function isVagueFiling({ isOfficial, terms, figures }: Fingerprint): boolean {
  return (
    isOfficial &&
    terms.includes(AGREEMENT_TERM) &&
    getWeight(terms) <= MAX_VAGUE_WEIGHT &&
    figures.length === 0
  );
}

/** True when `articles` report an agreement of the company whose `filings` announce one and have no article yet. */
export function isReportOfVagueFiling(articles: Fingerprint[], filings: Fingerprint[]): boolean {
  if (articles.some(({ isOfficial }) => isOfficial) || !filings.every(({ isOfficial }) => isOfficial))
    return false;
  return hasPair(
    articles.filter(({ terms }) => terms.includes(AGREEMENT_TERM)),
    filings.filter(isVagueFiling),
    (article, filing) =>
      countSharedCompanies(article, filing) > 0 && isWithinDays(article, filing, WORDING_WINDOW_DAYS),
  );
}
