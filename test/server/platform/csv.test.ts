import { parseDateCell, parseTextCell, parseTimeCell } from '@egx/server/platform/csv/cells';
import { CsvInputError } from '@egx/server/platform/csv/errors';
import { parseCsvRows } from '@egx/server/platform/csv/rows';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const COLUMNS = {
  day: { header: 'day', isRequired: true, parseCell: parseDateCell },
  nameAr: { header: 'name_ar', parseCell: parseTextCell },
};
const CLEAN_FILE = 'day,name_ar\n2027-03-09,عيد\n';

function parseFile(content, options) {
  return parseCsvRows(Buffer.from(content), COLUMNS, options);
}

test.each([
  ['a byte order mark', `\ufeff${CLEAN_FILE}`],
  ['UTF-16 and tabs', Buffer.from(`\ufeff${CLEAN_FILE.replaceAll(',', '\t')}`, 'utf16le')],
  ['quotes, semicolons and CRLF', 'sep=;\r\n"day";"name_ar"\r\n"2027-03-09";"عيد"\r\n'],
  ['a title and empty rows', `Holidays, 2027\n\n${CLEAN_FILE},\n`],
  ['reordered headers in another case', ' Name AR ,DAY,,\nعيد,2027-03-09,,\n'],
  ['a note column', 'day,name_ar,Note\n2027-03-09,عيد,confirmed'],
])('reads a file with %s', (_variant, content) => {
  expect(parseFile(content)).toMatchObject({
    rows: [{ row: { day: '2027-03-09', nameAr: 'عيد' } }],
    errors: [],
  });
});

test.each([
  ['windows-1256', Buffer.from('day,name_ar\n2027-03-09,\xda\xed\xcf', 'latin1'), 'CSV UTF-8'],
  ['no header', '2027-03-09,عيد', 'required columns: day'],
  ['a misspelled column', 'day,nam_ar\n2027-03-09,عيد', 'Row 1: column "nam_ar"'],
  ['a repeated column', 'day,Day\n2027-03-09,2027-03-10', 'appears twice'],
  ['an unclosed quote', 'day,name_ar\n2027-03-09,"عيد\n2027-03-10,عيد', 'Row 2: a quotation mark'],
])('refuses a file with %s', (_fault, content, expectedMessage) => {
  expect(() => parseFile(content)).toThrow(expectedMessage);
});

test.each([
  ['Arabic that was saved as question marks', '2027-03-09,???', 'wrong encoding'],
  [
    'Arabic that was decoded as Latin-1',
    `2027-03-09,${Buffer.from('البنك').toString('latin1')}`,
    'wrong encoding',
  ],
  ['an unquoted delimiter', '2027-03-09,عيد,الفطر', 'column 3 has a value but no header'],
  ['an empty required cell', ',عيد', 'day is empty'],
])('reports the row of %s', (_fault, line, expectedMessage) => {
  expect(parseFile(`${CLEAN_FILE}\n${line}`).errors).toEqual([
    { rowNumber: 4, message: expect.stringContaining(expectedMessage) },
  ]);
});

test('fails only with CsvInputError on arbitrary text', () => {
  const unit = fc.constantFrom('day', 'name_ar', ',', ';', '"', '\n', '\r', ' ', '2027-03-09', '٣', '/');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const [error] = attempt(() => parseFile(text));
      expect(error === null || error instanceof CsvInputError).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  '2027/3/25',
  '٢٠٢٧-٠٣-٢٥',
  '25.03.2027',
  '3/25/2027',
  '25-Mar-27',
  'March 25, 2027',
  '٢٥ مارس ٢٠٢٧',
  '2027-03-25 00:00:00',
])('reads the date %s', (text) => {
  expect(parseDateCell(text, {})).toBe('2027-03-25');
});

test.each(['03/04/2027', '25/03/27', '2027-02-30', '46471', '2027-03-25 14:00'])(
  'refuses the date %s',
  (text) => {
    expect(() => parseDateCell(text, {})).toThrow('--date-order');
  },
);

test.each([
  ['dmy', '2027-04-03'],
  ['mdy', '2027-03-04'],
])('reads an ambiguous date in the order %s', (dateOrder, expected) => {
  expect(parseDateCell('03/04/2027', { dateOrder })).toBe(expected);
});

test.each(['13:30', '13:30:00', '1:30 PM', '١:٣٠ م'])('reads the time %s', (text) => {
  expect(parseTimeCell(text)).toBe('13:30');
});
