import type { WriteBatch } from 'firebase-admin/firestore';
import { JOBS } from '../../../../domain/common/Job';
import {
  applyInitialLayout,
  buildInitialPages,
  listLetters,
} from '../../../../domain/intake/batchLayout';
import { INTAKE_ENTRIES } from '../../../../domain/intake/IntakeEntry';
import {
  SCAN_BATCHES,
  type PageAnalysis,
  type ScanBatch,
} from '../../../../domain/intake/ScanBatch';
import { withDocument } from '../../files/documents/withDocument';
import { readStoredFile } from '../../files/storedFiles';
import { buildJob } from '../../jobs/buildJob';
import { getDocumentRef } from '../../runtime/collections';
import { defineJob } from '../../runtime/Endpoint';
import type { WorkContext } from '../../runtime/Services';
import { stageNewEntries } from '../tray/stageNewEntries';

/** Each step loads the file again, and reports progress when it ends. */
const STEP_BUDGET_MS = 20_000;

type BatchProgress = Pick<ScanBatch, 'state' | 'pages' | 'version'>;

function isStepOver({ now, getNow }: WorkContext): boolean {
  return getNow() - now >= STEP_BUDGET_MS;
}

async function analyseNextPages(
  context: WorkContext,
  scanBatch: ScanBatch,
): Promise<BatchProgress> {
  const { analysePage } = await import('./analysePage');
  const { file } = scanBatch;
  const analyses: PageAnalysis[] = [...scanBatch.pages];
  await withDocument(await readStoredFile(context, file), async document => {
    do {
      analyses.push(await analysePage(document, analyses.length));
    } while (analyses.length < file.pageCount && !isStepOver(context));
  });
  const analysed = { ...scanBatch, pages: buildInitialPages(analyses) };
  return analyses.length < file.pageCount
    ? analysed
    : applyInitialLayout(analysed);
}

/** Creates the entries that the layout names and the tray lacks. */
async function splitNextLetters(
  context: WorkContext,
  scanBatch: ScanBatch,
): Promise<BatchProgress> {
  const { createLetterBuilder } = await import('./createLetterBuilder');
  const buildEntry = await createLetterBuilder(context, scanBatch);
  for (const letter of listLetters(scanBatch)) {
    const [{ entryId }] = letter;
    if (!entryId || (await context.reader.find(INTAKE_ENTRIES, entryId))) {
      continue;
    }
    const batch = context.firestore.batch();
    stageNewEntries(context, batch, [await buildEntry(entryId, letter)]);
    await batch.commit();
    if (isStepOver(context)) {
      return scanBatch;
    }
  }
  return { ...scanBatch, state: 'ready' };
}

/** Brings a batch to `ready`. Its progress is kept on the batch, which clerks can read. */
export const processBatchJob = defineJob<{ batchId: string }, null, null>(
  'processScanBatch',
  async (context, { input: { batchId } }) => {
    const scanBatch = await context.reader.get(SCAN_BATCHES, batchId);
    if (scanBatch.state === 'ready') {
      return { isDone: true, result: null };
    }
    const { state, pages, version } =
      scanBatch.state === 'analysing'
        ? await analyseNextPages(context, scanBatch)
        : await splitNextLetters(context, scanBatch);
    const batchRef = getDocumentRef(context.firestore, SCAN_BATCHES, batchId);
    await batchRef.update({ state, pages, version });
    return state === 'ready'
      ? { isDone: true, result: null }
      : {
          isDone: false,
          cursor: null,
          doneCount: pages.length,
          totalCount: scanBatch.file.pageCount,
        };
  },
);

export function stageBatchJob(
  { firestore, now }: WorkContext,
  batch: WriteBatch,
  { id, version }: ScanBatch,
): void {
  const job = buildJob(processBatchJob, {
    id: `${processBatchJob.kind}-${id}-${version}`,
    input: { batchId: id },
    createdBy: null,
    createdAt: now,
  });
  batch.create(getDocumentRef(firestore, JOBS, job.id), job);
}

export function stageNewScanBatch(
  context: WorkContext,
  batch: WriteBatch,
  scanBatch: ScanBatch,
): void {
  batch.create(
    getDocumentRef(context.firestore, SCAN_BATCHES, scanBatch.id),
    scanBatch,
  );
  stageBatchJob(context, batch, scanBatch);
}
