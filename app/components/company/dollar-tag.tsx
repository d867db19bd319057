import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Tag } from '../../ui/tag';

/** Tells a company's dollar share from its pound share, which has the same name. */
export function DollarTag({ currency }: { currency: string }): ReactNode {
  const { t } = useLingui();
  return currency === 'USD' && <Tag variant="outlined" label={t`In dollars`} />;
}
