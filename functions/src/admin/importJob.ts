import type { WriteBatch } from 'firebase-admin/firestore';
import { startImportContract } from '../../../domain/admin/contracts';
import { toRefusedOutcome } from '../../../domain/admin/import/applyRows';
import {
  addToReport,
  DRY_RUN_JOB_KIND,
  EMPTY_REPORT,
  IMPORT_JOB_KIND,
  type ImportReport,
} from '../../../domain/admin/import/ImportReport';
import { JOBS, type Job } from '../../../domain/common/Job';
import { assertFileSize } from '../../../domain/files/assertFileSize';
import { buildJob } from '../jobs/buildJob';
import { getDocumentRef } from '../runtime/collections';
import {
  defineCallable,
  defineJob,
  type JobStepResult,
} from '../runtime/Endpoint';
import { deriveId, runCommand } from '../runtime/runCommand';
import type { WorkContext } from '../runtime/Services';
import { TableImporter, type ImportInput } from './TableImporter';

export const STEP_ROW_COUNT = 2_000;

interface ImportCursor {
  /** Into the file's valid rows, in the order in which they are applied. */
  rowIndex: number;
  report: ImportReport;
}

/** The steps of one run share an `input` object, so an importer lasts as long as its run. */
const importersByInput = new WeakMap<ImportInput, TableImporter>();

/** A dry run is one step, because later rows depend on earlier ones that it doesn't store. */
async function runImportStep(
  context: WorkContext,
  job: Job<ImportInput, ImportCursor, ImportReport>,
): Promise<JobStepResult<ImportCursor, ImportReport>> {
  const { input } = job;
  const importer =
    importersByInput.get(input) ?? (await TableImporter.open(context, input));
  importersByInput.set(input, importer);
  const { rows, refusedRows } = importer.table;
  const cursor = job.cursor ?? {
    rowIndex: 0,
    report: addToReport(EMPTY_REPORT, refusedRows.map(toRefusedOutcome)),
  };
  const rowIndex = input.isDryRun
    ? rows.length
    : cursor.rowIndex + STEP_ROW_COUNT;
  const report = addToReport(
    cursor.report,
    await importer.importRange(cursor.rowIndex, rowIndex),
  );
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
