import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { parseDateCell } from '../../../domain/csv/parseDateCell';
import { MAX_CSV_ROW_COUNT, readCsv } from '../../../domain/csv/readCsv';
import { writeCsv } from '../../../domain/csv/writeCsv';

const LAYOUT = {
  aliases: { name: ['nom'], city: [] },
  requiredColumns: ['name', 'city'],
} as const;
const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };

const readCells = (text: string) => readCsv(text, LAYOUT).map(row => row.cells);

describe('readCsv', () => {
  test.each([
    ['commas', 'name,city\n"Roy, Léa",Oran'],
    [
      'semicolons, a byte order mark and CRLF',
      '\ufeffname;city\r\nRoy, Léa;Oran\r\n',
    ],
    ['tabs and CR', 'name\tcity\rRoy, Léa\tOran'],
    ['a separator hint', 'sep=;\nname;city\nRoy, Léa;Oran'],
    [
      'a title and empty rows',
      'Staff, by city\n\nname,city\n,\n"Roy, Léa",Oran\n\n',
    ],
    [
      'a title with quotation marks',
      '"Staff" list\nname,city\n"Roy, Léa",Oran',
    ],
    [
      'other headings in another order',
      ' CITY *,Notes,Nom\nOran,none,"Roy, Léa"',
    ],
    ['spaces around quoted cells', 'city, name\nOran , "Roy, Léa" '],
    ['a repeated header', 'name,city\nname,city\n"Roy, Léa",Oran'],
    ['decomposed accents and a NUL', 'name,city\n"Roy, Le\u0301a",Oran\u0000'],
  ])('reads a file with %s', (_variant, text) => {
    expect(readCells(text)).toEqual([{ name: 'Roy, Léa', city: 'Oran' }]);
  });

  test('numbers rows as a spreadsheet does', () => {
    const rows = readCsv('Title\nname,city\n"two\nlines",a\n\nb,c', LAYOUT);
    expect(rows.map(row => row.rowNumber)).toEqual([3, 5]);
  });

  test('marks a row with an unquoted separator', () => {
    expect(readCsv('name,city\nRoy, Léa,Oran', LAYOUT)[0]?.hasExtraCells).toBe(
      true,
    );
  });

  test.each([
    ['', 'admin.csvEmpty'],
    ['name,city\n', 'admin.csvEmpty'],
    ['name,town\na,b', 'admin.csvMissingColumns'],
    ['name,nom,city\na,b,c', 'admin.csvDuplicateColumn'],
    ['name,city\n"a,b\nc,d', 'admin.csvBrokenQuotes'],
  ])('refuses %j with %s', (text, code) => {
    expect(() => readCells(text)).toThrow(code);
  });

  test('accepts the row limit and refuses one row more', () => {
    const text = `name,city\n${'a,b\n'.repeat(MAX_CSV_ROW_COUNT)}`;
    expect(readCells(text)).toHaveLength(MAX_CSV_ROW_COUNT);
    expect(() => readCells(`${text}a,b`)).toThrow('admin.csvTooManyRows');
  });
});

describe('writeCsv', () => {
  const cellArbitrary = fc.string({
    unit: fc.constantFrom(...'=+-@\'",;|\t\n aé1'),
  });

  test('starts no cell like a formula', () => {
    fc.assert(
      fc.property(cellArbitrary, name => {
        const [, row] = Papa.parse<string[]>(
          writeCsv(['name', 'city'], [[name, 'Oran']]),
          { delimiter: ',' },
        ).data;
        expect(row?.[0]).not.toMatch(/^\s*[=+\-@]/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('writes cells that read back the same', () => {
    const trimmedCell = cellArbitrary.map(cell => cell.trim());
    fc.assert(
      fc.property(trimmedCell, trimmedCell, (name, city) => {
        expect(
          readCells(writeCsv(['id', 'name', 'city'], [[1, name, city]])),
        ).toEqual([{ name, city }]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps a negative number numeric', () => {
    expect(writeCsv(['amount'], [[-5]])).toContain('\r\n-5\r\n');
  });
});

describe('parseDateCell', () => {
  test.each([
    '2027-12-25',
    '2027/12/25',
    '25/12/2027',
    '12/25/2027',
    '25.12.2027',
    '25 Dec 2027',
    '25 décembre 2027',
    '46746',
  ])('reads %s', cell => {
    expect(parseDateCell(cell)).toBe('2027-12-25');
  });

  test.each(['01/05/2027', '25/12/27', '2027-02-30', 'Christmas'])(
    'refuses %s',
    cell => {
      expect(parseDateCell(cell)).toBeNull();
    },
  );
});
