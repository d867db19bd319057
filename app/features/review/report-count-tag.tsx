import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Tag } from '../../ui/tag';

export function ReportCountTag({ reportCount }: { reportCount: number }): ReactNode {
  const { t } = useLingui();
  if (reportCount === 0) return null;
  return <Tag variant="brand" label={t`${plural(reportCount, { one: '# report', other: '# reports' })}`} />;
}
