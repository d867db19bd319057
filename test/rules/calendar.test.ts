import { calendarEntrySchema } from '@egx/rules/calendar';
import { buildGoogleEventUrl } from '@egx/rules/calendar-export';
import { describe, expect, test } from 'vitest';

describe('calendarEntrySchema', () => {
  const ASSEMBLY = { type: 'agm', companyId: 'COMI', date: '2027-02-01' };

  test('reads empty fields as null', () => {
    expect(
      calendarEntrySchema.validateSync({ ...ASSEMBLY, endDate: '', time: '', titleAr: ' ' }),
    ).toMatchObject({
      endDate: null,
      time: null,
      titleAr: null,
    });
  });

  test.each([
    [{ date: '2027-02-30' }, 'date'],
    [{ endDate: '2027-01-31' }, 'endDate'],
    [{ time: '25:00' }, 'time'],
    [{ time: '10:00', endDate: '2027-02-02' }, 'time'],
    [{ companyId: '' }, 'companyId'],
    [{ type: 'ipo', companyId: null }, 'companyId'],
    [{ detailsEn: 'Buy before the cut-off' }, 'detailsEn'],
  ])('rejects %o at %s', async (changes, path) => {
    await expect(calendarEntrySchema.validate({ ...ASSEMBLY, ...changes })).rejects.toMatchObject({ path });
  });
});

describe('buildGoogleEventUrl', () => {
  const ENTRY = { title: 'جمعية A&B #1', notes: '', date: '2027-04-30', endDate: '2027-04-30', time: null };
  const getParameter = (entry, name) => new URL(buildGoogleEventUrl(entry)).searchParams.get(name);

  test('gives an all-day entry as dates with an exclusive end', () => {
    expect(getParameter(ENTRY, 'dates')).toBe('20270430/20270501');
  });

  test('gives a Cairo time in UTC', () => {
    expect(getParameter({ ...ENTRY, time: '15:00' }, 'dates')).toBe('20270430T120000Z/20270430T130000Z');
  });

  test('encodes the title', () => {
    expect(getParameter(ENTRY, 'text')).toBe(ENTRY.title);
  });
});
