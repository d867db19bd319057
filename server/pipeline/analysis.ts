import { setImmediate } from 'node:timers/promises';
import { zipWith } from 'es-toolkit';
import { createFingerprint, type Fingerprint } from '../events/joining/fingerprint';
import type { CompanyDirectory } from '../model/company';
import type { SourceItem } from '../model/source-item';
import { applyFindings } from '../reading/documents/findings';
import { readUnregisteredIssuer } from '../reading/issuer';
import { readReport } from '../reading/read-report';

/** All that is computed from the text of one report. */
export interface ReportAnalysis {
  /** One for each language version, in order. Each holds its version's reading. */
  fingerprints: Fingerprint[];
  hasUnregisteredIssuer: boolean;
}

/** Takes the language versions of each report. It runs in this thread or on a worker pool. */
export type ReportAnalyzer = (
  reports: SourceItem[][],
  directory: CompanyDirectory,
) => Promise<ReportAnalysis[]>;

export const analyzeReports: ReportAnalyzer = async (reports, directory) => {
  const analyses: ReportAnalysis[] = [];
  for (const versions of reports) {
    analyses.push(analyzeReport(versions, directory));
    // Lets a server answer requests in the meantime.
    await setImmediate();
  }
  return analyses;
};

function analyzeReport(versions: SourceItem[], directory: CompanyDirectory): ReportAnalysis {
  return {
    fingerprints: zipWith(versions, readReport(versions, directory), (item, reading) =>
      createFingerprint(item, applyFindings(reading, item.documentFindings), directory),
    ),
    hasUnregisteredIssuer: versions.some((item) => readUnregisteredIssuer(item, directory)),
  };
}
