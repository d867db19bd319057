import { createCompanyDirectory, type Company, type CompanyDirectory } from '../../model/company';
import type { SourceItem } from '../../model/source-item';
import { analyzeReports, type ReportAnalysis } from '../analysis';

export { parseArchiveLines } from '../history/archive-lines';

/** The reader caches its name index by the directory's identity, so an unchanged directory is kept. */
let cachedDirectory: { companiesJson: string; directory: CompanyDirectory } | undefined;

export function analyzeReportBatch(task: {
  reports: SourceItem[][];
  companiesJson: string;
}): Promise<ReportAnalysis[]> {
  const { reports, companiesJson } = task;
  if (cachedDirectory?.companiesJson !== companiesJson)
    cachedDirectory = {
      companiesJson,
      directory: createCompanyDirectory(JSON.parse(companiesJson) as Company[]),
    };
  return analyzeReports(reports, cachedDirectory.directory);
}
