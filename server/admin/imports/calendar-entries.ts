import { CALENDAR_ENTRY_STATUSES, CALENDAR_ENTRY_TYPES, type CalendarEntryInput } from '@egx/rules/calendar';
import { normalizeDigits } from '@egx/rules/folding';
import { saveManualEntry } from '../../calendar/manual';
import { normalizeSymbol } from '../../model/company';
import { parseChoiceCell, parseDateCell, parseTextCell, parseTimeCell } from '../../platform/csv/cells';
import type { Importer } from './import-rows';

export const calendarEntryImporter: Importer<Partial<CalendarEntryInput>> = {
  columns: {
    type: {
      header: 'type',
      isRequired: true,
      parseCell: (text) => parseChoiceCell(text, CALENDAR_ENTRY_TYPES),
    },
    date: { header: 'date', isRequired: true, parseCell: parseDateCell },
    companyId: { header: 'symbol', parseCell: (text) => normalizeSymbol(normalizeDigits(text)) },
    endDate: { header: 'end_date', parseCell: parseDateCell },
    time: { header: 'time', parseCell: parseTimeCell },
    status: { header: 'status', parseCell: (text) => parseChoiceCell(text, CALENDAR_ENTRY_STATUSES) },
    titleAr: { header: 'title_ar', parseCell: parseTextCell },
    titleEn: { header: 'title_en', parseCell: parseTextCell },
    detailsAr: { header: 'details_ar', parseCell: parseTextCell },
    detailsEn: { header: 'details_en', parseCell: parseTextCell },
  },
  async saveRow(context, row) {
    const { previous, current } = await saveManualEntry(context, row);
    return { id: current.id, previous, current };
  },
};
