import { CUT_OFF_TYPES, type CalendarEntryType } from '@egx/rules/calendar';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isSubset, xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { hasAnyCompany, type CalendarEntry } from '../../components/calendar/calendar-query';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';

const TYPE_CHIPS: { label: MessageDescriptor; types: readonly CalendarEntryType[] }[] = [
  { label: msg({ message: 'Cut-off', context: 'calendar filter' }), types: CUT_OFF_TYPES },
  { label: msg({ message: 'Payment', context: 'calendar filter' }), types: ['dividend_payment'] },
  { label: msg({ message: 'Assembly', context: 'calendar filter' }), types: ['agm'] },
  { label: msg({ message: 'IPO', context: 'calendar filter' }), types: ['ipo'] },
  { label: msg({ message: 'Rates', context: 'calendar filter' }), types: ['rate_decision'] },
  {
    label: msg({ message: 'Last day', context: 'calendar filter' }),
    types: ['subscription_end', 'offer_end'],
  },
  { label: msg({ message: 'Board', context: 'calendar filter' }), types: ['board_meeting'] },
];

export interface CalendarFilter {
  /** Empty for all types. */
  types: CalendarEntryType[];
  /** Null for the whole market. */
  companyIds: string[] | null;
}

export function matchesFilter(entry: CalendarEntry, { types, companyIds }: CalendarFilter): boolean {
  return (
    (types.length === 0 || types.includes(entry.type)) && (!companyIds || hasAnyCompany(entry, companyIds))
  );
}

interface TypeChipsProps {
  selectedTypes: CalendarEntryType[];
  onChange: (selectedTypes: CalendarEntryType[]) => void;
}

export function TypeChips({ selectedTypes, onChange }: TypeChipsProps): ReactNode {
  const { t } = useLingui();
  return (
    <Row role="group" aria-label={t`Filter the calendar`} gap="sm">
      {TYPE_CHIPS.map(({ label, types }) => (
        <Chip
          key={label.id}
          role="checkbox"
          label={t(label)}
          isSelected={isSubset(selectedTypes, types)}
          onPress={() => onChange(xor(selectedTypes, types))}
        />
      ))}
    </Row>
  );
}
