import { expect, test } from 'vitest';
import type { TableKind } from '../../../domain/admin/import/ImportReport';
import {
  parseTable,
  TABLE_FORMATS,
} from '../../../domain/admin/import/parseTable';

const HEADERS: Record<TableKind, string> = {
  users: 'email,name,role,unit,sites,active,phone',
  units: 'name,site,parent',
  sites: 'code,name,time zone,weekend,holidays',
};

function parseRows(kind: TableKind, ...lines: string[]) {
  const { rows, refusedRows } = parseTable(
    TABLE_FORMATS[kind],
    [HEADERS[kind], ...lines].join('\n'),
  );
  return {
    values: rows.map(row => row.values),
    refusals: refusedRows.map(({ rowNumber, problem }) => [
      rowNumber,
      problem.column,
      problem.code,
    ]),
  };
}

test('a user typed by hand reads like the clean row', () => {
  expect(
    parseRows(
      'users',
      'Léa <LEA@Office.example>,Léa  Roy,Registry Clerk,Tax,hq1; br2,VRAI,0033 (0)6 12 34 56 78',
    ).values,
  ).toEqual([
    {
      email: 'lea@office.example',
      name: 'Léa Roy',
      role: 'clerk',
      unit: 'Tax',
      sites: ['HQ1', 'BR2'],
      active: true,
      phone: '+33612345678',
    },
  ]);
});

test('a site typed by hand reads like the clean row', () => {
  expect(
    parseRows(
      'sites',
      'alg,Alger,africa/algiers,Fri and samedi,2027-05-01 25 Dec 2027',
    ).values,
  ).toEqual([
    {
      code: 'ALG',
      name: 'Alger',
      time_zone: 'Africa/Algiers',
      weekend: [5, 6],
      holidays: ['2027-05-01', '2027-12-25'],
    },
  ]);
});

test.each([
  ['a@office,A,clerk,Tax,HQ1,yes', 'email', 'common.invalidEmail'],
  ['a@office.example,,clerk,Tax,HQ1,yes', 'name', 'admin.emptyCell'],
  ['a@office.example,A,boss,Tax,HQ1,yes', 'role', 'admin.unknownRole'],
  ['a@office.example,A,clerk,Tax,Paris,yes', 'sites', 'admin.invalidSiteCode'],
  ['a@office.example,A,clerk,Tax,HQ1,maybe', 'active', 'admin.unknownBoolean'],
  [
    'a@office.example,A,clerk,Tax,HQ1,yes,3.36E+10',
    'phone',
    'admin.invalidPhone',
  ],
])('the row %s is refused in column %s', (line, column, code) => {
  expect(parseRows('users', line).refusals).toEqual([[2, column, code]]);
});

test('rows that disagree about one address are all refused', () => {
  const { refusals } = parseRows(
    'users',
    'a@office.example,A,clerk,Tax,HQ1,yes',
    'A@office.example,A,admin,Tax,HQ1,yes',
  );
  expect(refusals).toEqual([
    [2, null, 'admin.duplicateRow'],
    [3, null, 'admin.duplicateRow'],
  ]);
});

test('units that are each other’s parent are refused', () => {
  const { refusals } = parseRows('units', 'A,HQ1,B', 'B,HQ1,A', 'C,HQ1,');
  expect(refusals).toEqual([
    [2, null, 'admin.unitCycle'],
    [3, null, 'admin.unitCycle'],
  ]);
});
