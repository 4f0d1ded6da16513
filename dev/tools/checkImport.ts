/** Prints the rows of a CSV file as the import reads them. It makes no check that needs stored data. */
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInstance } from 'i18next';
import { TABLE_KINDS } from '../../domain/admin/import/ImportReport';
import {
  parseTable,
  TABLE_FORMATS,
} from '../../domain/admin/import/parseTable';
import type { RefusedRow } from '../../domain/admin/import/TableFormat';
import {
  DomainError,
  type ErrorDetails,
} from '../../domain/common/DomainError';
import { decodeCsvFile } from '../../functions/src/admin/decodeCsvFile';
import { en } from '../../src/i18n/locales/en';

const USAGE = `Usage: npm run -s check-import -- ${TABLE_KINDS.join('|')} FILE`;

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en },
  interpolation: { escapeValue: false },
  initAsync: false,
  showSupportNotice: false,
});

function describeError({ code, params }: ErrorDetails): string {
  const translate = i18n.t as (key: string, options: object) => string;
  return translate(code.replace('.', ':errors.'), { replace: params });
}

function describeRefusal({ rowNumber, problem }: RefusedRow): string {
  const cell = problem.column
    ? `, column ${problem.column} ("${problem.value}")`
    : '';
  return `Row ${rowNumber}${cell}: ${describeError(problem)}`;
}

async function checkImport([kindName, filePath]: string[]): Promise<void> {
  const kind = TABLE_KINDS.find(name => name === kindName);
  if (!kind || !filePath) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const content = await readFile(resolve(process.env.INIT_CWD ?? '', filePath));
  const { rows, refusedRows } = parseTable(
    TABLE_FORMATS[kind],
    decodeCsvFile(content),
  );
  const values = rows
    .sort((a, b) => a.rowNumber - b.rowNumber)
    .map(row => row.values);
  console.log(JSON.stringify(values, null, 2));
  if (refusedRows.length > 0) {
    throw new Error(refusedRows.map(describeRefusal).join('\n'));
  }
}

checkImport(process.argv.slice(2)).catch((error: Error) => {
  console.error(
    error instanceof DomainError ? describeError(error) : error.message,
  );
  process.exitCode = 1;
});
