import pMap from 'p-map';
import { CSV_MIME } from '../../../../domain/csv/writeCsv';
import {
  REGISTER_JOB_KIND,
  type RegisterFormat,
  type RegisterResult,
  type RegisterScope,
} from '../../../../domain/reports/contracts';
import { REFERENCE_PREFIXES } from '../../../../domain/common/reference';
import { readStoredFile, storeTemporaryFile } from '../../files/storedFiles';
import { defineJob } from '../../runtime/Endpoint';
import type { WorkContext } from '../../runtime/Services';
import { createReportTexts } from '../createReportTexts';
import { listIssuedNumbers, type NumberCursor } from './issuedNumbers';
import { buildRegisterLine } from './RegisterLine';
import {
  writeRegisterCsvHeader,
  writeRegisterCsvRows,
} from './writeRegisterCsv';

export const STEP_LINE_COUNT = 500;
const READ_CONCURRENCY = 8;

interface RegisterCursor {
  lastNumber: NumberCursor | null;
  lineCount: number;
  pageCount: number;
  parts: RegisterResult['files'][];
  hasAllParts: boolean;
}

const INITIAL_CURSOR: RegisterCursor = {
  lastNumber: null,
  lineCount: 0,
  pageCount: 0,
  parts: [],
  hasAllParts: false,
};

async function storeFiles(
  context: WorkContext,
  baseName: string,
  contents: Record<RegisterFormat, Buffer>,
): Promise<RegisterResult['files']> {
  const [pdf, csv] = await Promise.all([
    storeTemporaryFile(context, {
      fileName: `${baseName}.pdf`,
      mime: 'application/pdf',
      content: contents.pdf,
    }),
    storeTemporaryFile(context, {
      fileName: `${baseName}.csv`,
      mime: CSV_MIME,
      content: contents.csv,
    }),
  ]);
  return { pdf, csv };
}

async function writeNextPart(
  context: WorkContext,
  scope: RegisterScope,
  cursor: RegisterCursor,
): Promise<RegisterCursor> {
  const { renderRegisterPart } = await import('./renderRegisterPdf');
  const texts = createReportTexts(scope.language, scope.timeZone);
  const [requester, numbers] = await Promise.all([
    context.directory.getUser(scope.requesterId),
    listIssuedNumbers(
      context.firestore,
      scope,
      cursor.lastNumber,
      STEP_LINE_COUNT,
    ),
  ]);
  const lines = numbers.map(number =>
    buildRegisterLine(number, requester.siteIds, texts),
  );
  const isLast = numbers.length < STEP_LINE_COUNT;
  const { content, lineCount, pageCount } = await renderRegisterPart(
    scope,
    texts,
    {
      lines,
      previousLineCount: cursor.lineCount,
      previousPageCount: cursor.pageCount,
      isLast,
    },
  );
  const part = await storeFiles(context, 'part', {
    pdf: content,
    csv: Buffer.from(writeRegisterCsvRows(lines.slice(0, lineCount))),
  });
  const last = numbers[lineCount - 1];
  return {
    lastNumber: last
      ? { reference: last.reference, createdAt: last.createdAt }
      : cursor.lastNumber,
    lineCount: cursor.lineCount + lineCount,
    pageCount: cursor.pageCount + pageCount,
    parts: [...cursor.parts, part],
    hasAllParts: isLast,
  };
}

async function joinParts(
  context: WorkContext,
  scope: RegisterScope,
  { parts, lineCount, pageCount }: RegisterCursor,
): Promise<RegisterResult> {
  const { joinRegisterParts } = await import('./renderRegisterPdf');
  const texts = createReportTexts(scope.language, scope.timeZone);
  const readParts = (format: RegisterFormat) =>
    pMap(
      parts,
      async part => (await readStoredFile(context, part[format])).content,
      { concurrency: READ_CONCURRENCY },
    );
  const baseName = [
    texts.translate('register.fileName'),
    `${REFERENCE_PREFIXES[scope.direction]}-${scope.siteCode}`,
    scope.fromDate,
    scope.toDate,
  ].join('_');
  const files = await storeFiles(context, baseName, {
    pdf: await joinRegisterParts(scope, texts, await readParts('pdf')),
    csv: Buffer.concat([
      Buffer.from(writeRegisterCsvHeader(texts)),
      ...(await readParts('csv')),
    ]),
  });
  return { files, lineCount, pageCount };
}

/** Each step stores the next lines as a PDF part and a CSV part. The last step joins the parts. */
export const exportRegisterJob = defineJob<
  RegisterScope,
  RegisterCursor,
  RegisterResult
>(REGISTER_JOB_KIND, async (context, { input, cursor, totalCount }) => {
  if (cursor?.hasAllParts) {
    return { isDone: true, result: await joinParts(context, input, cursor) };
  }
  const nextCursor = await writeNextPart(
    context,
    input,
    cursor ?? INITIAL_CURSOR,
  );
  return {
    isDone: false,
    cursor: nextCursor,
    doneCount: nextCursor.lineCount,
    totalCount,
  };
});
