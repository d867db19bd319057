import { isMaterialTopic } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type {
  IpoTermsInput,
  ManualEventInput,
  RateDecisionInput,
  SourceOrigin,
} from '@egx/rules/manual-events';
import { isNil, omitBy } from 'es-toolkit';
import type { CompanyDirectory } from '../model/company';
import type { IpoFacts } from '../model/facts';
import type { Reading } from '../model/reading';
import type { SourceItem } from '../model/source-item';
import { readItem } from '../reading/read-report';

const RATE_STATEMENT_TITLE = { ar: 'قرار لجنة السياسة النقدية', en: 'Monetary Policy Committee decision' };

/** A source's statement as an editor entered it. */
export interface Statement {
  origin: SourceOrigin;
  url: string;
  /** A language without a title gets no item. */
  title: Localized<string | null>;
  body: Localized<string | null>;
  createReading: (item: SourceItem, directory: CompanyDirectory) => Reading;
}

export function createRateStatement({ url, changeBasisPoints, ...rates }: RateDecisionInput): Statement {
  const facts = changeBasisPoints === null ? rates : { ...rates, changeBasisPoints };
  return {
    origin: 'cbe',
    url,
    title: RATE_STATEMENT_TITLE,
    body: { ar: null, en: null },
    createReading: () => ({ topic: 'rate', facts, stage: 'unstated', companyIds: [] }),
  };
}

export function createIpoStatement(input: ManualEventInput, terms: IpoTermsInput): Statement {
  const facts = omitBy({ ...terms, currency: terms.pricePerShare ? 'EGP' : null }, isNil) as IpoFacts;
  return {
    ...createTextStatement(input),
    createReading: () => ({ topic: 'ipo', facts, stage: 'unstated', companyIds: input.companyIds }),
  };
}

/**
 * Its topic and facts are read from its text, as for any item, and so are its companies if the editor chose none.
 * It never counts as routine or off topic.
 */
export function createTextStatement({
  origin,
  url,
  companyIds: selectedIds,
  ...text
}: ManualEventInput): Statement {
  return {
    origin,
    url,
    title: { ar: text.titleAr, en: text.titleEn },
    body: { ar: text.summaryAr, en: text.summaryEn },
    createReading: (item, directory) => {
      const symbol = directory.findById(selectedIds[0] ?? '')?.symbol ?? null;
      const reading = readItem({ ...item, symbol }, directory);
      const companyIds = selectedIds.length > 0 ? selectedIds : reading.companyIds;
      if (isMaterialTopic(reading.topic)) return { ...reading, companyIds };
      const topic = companyIds.length > 0 ? 'company' : 'market';
      return { topic, facts: {}, stage: reading.stage, companyIds };
    },
  };
}
