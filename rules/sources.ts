import { sortBy, uniqBy } from 'es-toolkit';
import type { Language } from './language';

interface SourceTranslation {
  /** Equal for the translations of one report. */
  reportKey: string;
  lang: Language;
  isOfficial: boolean;
}

/** Keeps one source per report, in `language` where it exists, official ones first. `sources` is oldest first. */
export function selectReports<Source extends SourceTranslation>(
  sources: Source[],
  language: Language,
): Source[] {
  const preferredFirst = sortBy(sources, [(source) => source.lang !== language]);
  const reports = uniqBy(preferredFirst, (source) => source.reportKey);
  return sortBy(reports, [(source) => !source.isOfficial, (source) => sources.indexOf(source)]);
}
