import { isMaterialTopic } from '@egx/rules/events';
import type { Company, CompanyDirectory } from '../../model/company';
import type { Classification, Reading, TopicFacts } from '../../model/reading';
import type { SourceItem } from '../../model/source-item';
import type { ItemText } from '../../text/item-text';
import { readFacts } from '../../topics/read-facts';
import { readResultsTable } from '../../topics/results/form';
import { findCompanies } from '../companies/find-companies';
import { resolveFilingParties } from '../deal-parties';
import { findIssuers } from '../issuer';
import { classifyPressItem } from '../press/classify-press-item';
import { isAncillaryNotice } from './ancillary-notices';
import { classifyFiling, isDebtFiling } from './classify';
import { hasShareCode, parseFiling } from './filing';

/** Reads an official item: an exchange filing, or a statement of the regulator or the central bank. */
export function readFiling(item: SourceItem, directory: CompanyDirectory): Reading {
  const filing = parseFiling(item);
  const codedIssuers = findIssuers(filing, directory);
  if (codedIssuers.length === 0 && isDebtFiling(filing)) {
    const facts = readResultsTable(filing.text.body, filing.text.publicationDay) ?? {};
    return { topic: 'debt', facts, stage: 'unstated', companyIds: [] };
  }

  // The regulator names a company in prose, without its codes.
  const issuers = hasShareCode(filing) ? codedIssuers : findCompanies(item, directory);
  const filingClassification = classifyFiling(filing.text, hasShareCode(filing) || issuers.length > 0);
  const classification = filing.isExchangeForm
    ? filingClassification
    : refineProseClassification(filingClassification, item, issuers);
  const reading = {
    ...readStatement(filing.text, classification),
    companyIds: classification.topic === 'debt' ? [] : issuers.map(({ id }) => id),
  };
  return resolveFilingParties(reading, `${item.title}\n${filing.content}`, directory);
}

function readStatement(text: ItemText, classification: Classification): TopicFacts & Pick<Reading, 'stage'> {
  const { topic, stage } = classification;
  if (topic === 'deal' && isAncillaryNotice(text))
    return { topic, facts: {}, stage: stage === 'correction' ? stage : 'unstated' };
  return { ...readFacts(text, classification), stage };
}

/** An official item may be worded as a headline ("Profit up 25%"), which the press vocabulary covers. */
function refineProseClassification(
  classification: Classification,
  item: SourceItem,
  issuers: Company[],
): Classification {
  const { topic, stage } = classification;
  if (!['company', 'routine', 'market'].includes(topic) || stage === 'denial') return classification;
  if (item.kind === 'earnings' && topic === 'company') return { topic: 'results', stage };
  const pressClassification = classifyPressItem({ ...item, body: '' }, issuers);
  const isRefinement =
    topic === 'market' ? pressClassification.topic === 'rate' : isMaterialTopic(pressClassification.topic);
  return isRefinement ? pressClassification : classification;
}
