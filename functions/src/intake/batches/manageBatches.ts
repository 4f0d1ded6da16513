import type { WriteBatch } from 'firebase-admin/firestore';
import { isPresent } from '../../../../domain/common/arrays';
import { DomainError } from '../../../../domain/common/DomainError';
import { pickChangedFields } from '../../../../domain/common/objects';
import {
  applyPageEdits,
  isPageLocked,
  listLetters,
} from '../../../../domain/intake/batchLayout';
import {
  getBatchPageLinksContract,
  importScanBatchContract,
  saveBatchLayoutContract,
} from '../../../../domain/intake/contracts';
import {
  SCAN_BATCHES,
  type ScanBatch,
} from '../../../../domain/intake/ScanBatch';
import { getPageLinks } from '../../files/getPageLinks';
import { readStagedUpload } from '../../files/readStagedUpload';
import { computeSha256 } from '../../files/storedFiles';
import { getDocumentRef } from '../../runtime/collections';
import { defineCallable } from '../../runtime/Endpoint';
import { runCommand } from '../../runtime/runCommand';
import type { CallContext } from '../../runtime/Services';
import { assertAtSite } from '../assertAtSite';
import { loadOpenEntry, stageClosedEntry } from '../tray/entryStore';
import { stageBatchJob, stageNewScanBatch } from './processBatchJob';
import { storeScanBatch } from './storeScanBatch';

async function loadScanBatch(context: CallContext, batchId: string) {
  const scanBatch = await context.reader.get(SCAN_BATCHES, batchId);
  assertAtSite(context, scanBatch.siteId);
  return scanBatch;
}

function listEntryIds(scanBatch: ScanBatch): string[] {
  return listLetters(scanBatch)
    .map(([firstPage]) => firstPage.entryId)
    .filter(isPresent);
}

/** A batch's id follows from its site and content, so one file can't be imported twice. */
export const importScanBatch = defineCallable(
  importScanBatchContract,
  { roles: ['clerk'], profile: 'compute' },
  (callContext, { commandId, siteId, upload }) =>
    runCommand(callContext, commandId, async context => {
      assertAtSite(context, siteId);
      const { caller, now, reader } = context;
      const { fileName, sha256 } = upload;
      const id = computeSha256(Buffer.from(`${siteId}/${sha256}`));
      if (await reader.find(SCAN_BATCHES, id)) {
        throw new DomainError('intake.batchAlreadyImported', { fileName });
      }
      const content = await readStagedUpload(
        context,
        caller.id,
        upload,
        'scanBatch',
      );
      const scanBatch = await storeScanBatch(
        context,
        { id, siteId, receivedAt: now, sourceId: null, sourceName: fileName },
        { fileName, content },
      );
      return {
        stage(batch: WriteBatch) {
          stageNewScanBatch(context, batch, scanBatch);
          return { batchId: id };
        },
      };
    }),
);

/** Closes the entries of the letters that changed. A job then creates their successors. */
export const saveBatchLayout = defineCallable(
  saveBatchLayoutContract,
  { roles: ['clerk'] },
  (callContext, { commandId, batchId, version, pages }) =>
    runCommand(callContext, commandId, async context => {
      const before = await loadScanBatch(context, batchId);
      if (before.state !== 'ready' || before.version !== version) {
        throw new DomainError('intake.batchChanged');
      }
      const after = applyPageEdits(before, pages);
      const keptIds = listEntryIds(after);
      const replacedEntries = await Promise.all(
        listEntryIds(before)
          .filter(entryId => !keptIds.includes(entryId))
          .map(entryId => loadOpenEntry(context, entryId)),
      );
      return {
        stage(batch: WriteBatch) {
          batch.update(
            getDocumentRef(context.firestore, SCAN_BATCHES, batchId),
            pickChangedFields(before, after),
            context.reader.getPrecondition(SCAN_BATCHES, batchId),
          );
          for (const entry of replacedEntries) {
            stageClosedEntry(context, batch, entry, null);
          }
          stageBatchJob(context, batch, after);
          return null;
        },
      };
    }),
);

export const getBatchPageLinks = defineCallable(
  getBatchPageLinksContract,
  { roles: ['clerk'], profile: 'compute' },
  async (context, { batchId, size, pageIndexes }) => {
    const scanBatch = await loadScanBatch(context, batchId);
    return getPageLinks(context, scanBatch.file, {
      size,
      pageIndexes: pageIndexes.filter(pageIndex => {
        const page = scanBatch.pages[pageIndex];
        return page !== undefined && !isPageLocked(scanBatch, page);
      }),
    });
  },
);
