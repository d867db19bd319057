// Must precede the import of expo-calendar, which looks up its native module once.
import './calendar-module';
import { createNativeCalendar } from '@egx/app/device/native-calendar';

/** The real adapter over the stand-in for the native module. */
export const deviceCalendar = createNativeCalendar();

export function createCalendarEntry(overrides = {}) {
  return {
    __typename: 'CalendarEntry',
    id: 'entry-1',
    sequence: 0,
    type: 'dividend_cutoff',
    status: 'scheduled',
    date: '2099-01-19',
    endDate: overrides.date ?? '2099-01-19',
    time: null,
    titleAr: 'نهاية الحق في توزيع «الواحة»',
    titleEn: 'Oasis dividend cut-off',
    summaryAr: null,
    summaryEn: null,
    detailsAr: null,
    detailsEn: 'EGP 1.90 a share',
    eventId: null,
    terms: null,
    companies: [],
    ...overrides,
  };
}
