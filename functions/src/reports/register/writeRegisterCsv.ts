import { writeCsv, writeCsvRows } from '../../../../domain/csv/writeCsv';
import type { ReportTextKey, ReportTexts } from '../createReportTexts';
import type { RegisterLine } from './RegisterLine';

type Column = [
  title: ReportTextKey,
  getCell: (line: RegisterLine) => string | null | undefined,
];

const COLUMNS: Column[] = [
  ['reference', line => line.reference],
  ['register.registeredDate', line => line.registeredDate],
  ['fields.receivedAt', line => line.content?.receivedDate],
  ['fields.sentDate', line => line.content?.sentDate],
  ['fields.letterDate', line => line.content?.letterDate],
  ['fields.channel', line => line.content?.channel],
  ['fields.correspondentName', line => line.content?.correspondentName],
  ['fields.correspondentOrg', line => line.content?.correspondentOrg],
  ['fields.subject', line => line.content?.subject],
  ['fields.externalRef', line => line.content?.externalRef],
  ['fields.ownerUnit', line => line.content?.unitName],
  ['register.registeredBy', line => line.content?.registrarName],
  ['status', line => line.status],
  ['register.remark', line => line.remark],
];

export function writeRegisterCsvHeader({ translate }: ReportTexts): string {
  return writeCsv(
    COLUMNS.map(([title]) => translate(title)),
    [],
  );
}

export function writeRegisterCsvRows(lines: RegisterLine[]): string {
  return writeCsvRows(
    lines.map(line => COLUMNS.map(([, getCell]) => getCell(line) ?? null)),
  );
}
