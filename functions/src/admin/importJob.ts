import type { WriteBatch } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { AuditRecord } from '../../../domain/admin/AuditEntry';
import {
  startImportContract,
  type importInputSchema,
} from '../../../domain/admin/contracts';
import {
  applyRows,
  toRefusedOutcome,
  type RowResult,
} from '../../../domain/admin/import/applyRows';
import {
  addToReport,
  DRY_RUN_JOB_KIND,
  EMPTY_REPORT,
  IMPORT_JOB_KIND,
  type ImportReport,
  type RowOutcome,
} from '../../../domain/admin/import/ImportReport';
import {
  parseTable,
  TABLE_FORMATS,
} from '../../../domain/admin/import/parseTable';
import type { ValidRow } from '../../../domain/admin/import/TableFormat';
import { isPresent } from '../../../domain/common/arrays';
import { JOBS, type Job } from '../../../domain/common/Job';
import { assertFileSize } from '../../../domain/files/assertFileSize';
import { readStagedUpload } from '../files/readStagedUpload';
import { buildJob } from '../jobs/buildJob';
import { getDocumentRef } from '../runtime/collections';
import { retryOnContention } from '../runtime/contention';
import {
  defineCallable,
  defineJob,
  type JobStepResult,
} from '../runtime/Endpoint';
import { deriveId, runCommand } from '../runtime/runCommand';
import type { WorkContext } from '../runtime/Services';
import { decodeCsvFile } from './decodeCsvFile';
import { OrganisationWriter } from './OrganisationWriter';

export const STEP_ROW_COUNT = 5_000;
const COMMIT_DOCUMENT_COUNT = 500;

type ImportInput = z.output<typeof importInputSchema> & { actorId: string };

interface ImportCursor {
  /** Into the file's valid rows, in the order in which they are applied. */
  rowIndex: number;
  report: ImportReport;
}

async function listAuditRecords(
  { draft }: OrganisationWriter,
  input: ImportInput,
  results: RowResult[],
): Promise<AuditRecord[]> {
  const records = results.map(({ record }) => record).filter(isPresent);
  const addedLabels = results
    .filter(({ row }) => row.outcome === 'added')
    .map(({ row }) => row.label);
  if (addedLabels.length > 0) {
    records.push({
      action: `${input.kind}Imported`,
      subjectName: input.upload.fileName,
      siteIds: (await draft.getCaller()).siteIds,
      changes: [{ field: 'added', before: null, after: addedLabels }],
    });
  }
  return records;
}

/** After contention with another admin, only the rows that were not committed are applied again. */
function importRows(
  context: WorkContext,
  input: ImportInput,
  rows: ValidRow<unknown>[],
): Promise<RowOutcome[]> {
  const outcomesByRowNumber = new Map<number, RowOutcome>();
  return retryOnContention(context, async () => {
    const writer = await OrganisationWriter.open(context, input.actorId);
    const pendingResults: RowResult[] = [];

    async function commitPendingRows(): Promise<void> {
      const results = pendingResults.splice(0);
      if (input.isDryRun) {
        writer.draft.takeChanges();
      } else if (writer.draft.changeCount > 0) {
        await writer.commitChanges(
          await listAuditRecords(writer, input, results),
        );
      }
      results.forEach(({ row }) => outcomesByRowNumber.set(row.rowNumber, row));
    }

    const remainingRows = rows.filter(
      row => !outcomesByRowNumber.has(row.rowNumber),
    );
    const refusals = await applyRows(
      writer.draft,
      TABLE_FORMATS[input.kind],
      remainingRows,
      async result => {
        pendingResults.push(result);
        if (writer.draft.changeCount >= COMMIT_DOCUMENT_COUNT) {
          await commitPendingRows();
        }
      },
    );
    await commitPendingRows();
    return [...outcomesByRowNumber.values(), ...refusals];
  });
}

/** A dry run is one step, because later rows depend on earlier ones that it doesn't store. */
async function runImportStep(
  context: WorkContext,
  job: Job<ImportInput, ImportCursor, ImportReport>,
): Promise<JobStepResult<ImportCursor, ImportReport>> {
  const { input } = job;
  const content = await readStagedUpload(
    context,
    input.actorId,
    input.upload,
    'csvImport',
  );
  const { rows, refusedRows } = parseTable(
    TABLE_FORMATS[input.kind],
    decodeCsvFile(content),
  );
  const cursor = job.cursor ?? {
    rowIndex: 0,
    report: addToReport(EMPTY_REPORT, refusedRows.map(toRefusedOutcome)),
  };
  const rowIndex = input.isDryRun
    ? rows.length
    : cursor.rowIndex + STEP_ROW_COUNT;
  const outcomes = await importRows(
    context,
    input,
    rows.slice(cursor.rowIndex, rowIndex),
  );
  const report = addToReport(cursor.report, outcomes);
  return rowIndex >= rows.length
    ? { isDone: true, result: report }
    : {
        isDone: false,
        cursor: { rowIndex, report },
        doneCount: rowIndex,
        totalCount: rows.length,
      };
}

export const importJob = defineJob(IMPORT_JOB_KIND, runImportStep);
export const dryRunJob = defineJob(DRY_RUN_JOB_KIND, runImportStep);

export const startImport = defineCallable(
  startImportContract,
  { roles: ['admin'] },
  (callContext, { commandId, ...input }) =>
    runCommand(callContext, commandId, async context => {
      assertFileSize(input.upload, 'csvImport');
      const job = buildJob(input.isDryRun ? dryRunJob : importJob, {
        id: deriveId(context, commandId, 'job'),
        input: { ...input, actorId: context.caller.id },
        createdBy: context.caller.id,
        createdAt: context.now,
      });
      return {
        stage(batch: WriteBatch) {
          batch.create(getDocumentRef(context.firestore, JOBS, job.id), job);
          return { jobId: job.id };
        },
      };
    }),
);
