import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { StockHistory } from '../../../components/history/history-data';
import { ProfitCard } from '../../../components/history/profit-card';
import { SectionPlaceholder } from '../../../ui/section-placeholder';
import { ReportingCard } from './reporting-card';
import { SectorCard } from './sector-card';

export function ResultsTab({ history }: { history: StockHistory }): ReactNode {
  const { t } = useLingui();
  const { id, latestStatement, sectorResults } = history;
  if (!latestStatement)
    return <SectionPlaceholder message={t`No results are on record for this company yet`} />;
  return (
    <>
      <ProfitCard history={history} />
      {sectorResults && sectorResults.reporters.length > 1 && (
        <SectorCard companyId={id} period={latestStatement} sector={sectorResults} />
      )}
      <ReportingCard companyId={id} latestStatement={latestStatement} nextResults={history.nextResults} />
    </>
  );
}
