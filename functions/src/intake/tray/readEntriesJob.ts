import { pickChangedFields } from '../../../../domain/common/objects';
import type { StoredFile } from '../../../../domain/files/StoredFile';
import {
  applyReading,
  findReadableFile,
} from '../../../../domain/intake/describeEntry';
import { INTAKE_ENTRIES } from '../../../../domain/intake/IntakeEntry';
import { NO_SUGGESTIONS } from '../../../../domain/reading/fields/suggestFields';
import type { ReadingResult } from '../../../../domain/reading/readPage';
import { readStoredFile } from '../../files/storedFiles';
import { readFileText } from '../../reading/readFileText';
import { getDocumentRef } from '../../runtime/collections';
import { retryOnContention } from '../../runtime/contention';
import { defineJob } from '../../runtime/Endpoint';
import { logFailure } from '../../runtime/logFailure';
import type { WorkContext } from '../../runtime/Services';

/** A letter's heading may follow a fax cover sheet or a blank page. */
const MAX_OCR_PAGE_COUNT = 2;

/** If recognition fails, the entry stays as it is, for the clerk to describe. */
async function readFile(
  context: WorkContext,
  file: StoredFile,
): Promise<ReadingResult> {
  const { content, mime } = await readStoredFile(context, file);
  try {
    return await readFileText(content, mime, {
      maxOcrPageCount: MAX_OCR_PAGE_COUNT,
    });
  } catch (error) {
    logFailure(`Text recognition failed: fileId=${file.id}`, error);
    return { text: '', suggestions: NO_SUGGESTIONS };
  }
}

async function readEntry(
  workContext: WorkContext,
  entryId: string,
): Promise<void> {
  const unread = await workContext.reader.get(INTAKE_ENTRIES, entryId);
  const file =
    unread.status !== 'closed' && unread.isAwaitingText
      ? findReadableFile(unread)
      : null;
  if (!file) {
    return;
  }
  const reading = await readFile(workContext, file);
  await retryOnContention(workContext, async ({ firestore, reader }) => {
    const entry = await reader.get(INTAKE_ENTRIES, entryId);
    if (entry.status !== 'closed' && entry.isAwaitingText) {
      await getDocumentRef(firestore, INTAKE_ENTRIES, entryId).update(
        pickChangedFields(entry, applyReading(entry, reading)),
        reader.getPrecondition(INTAKE_ENTRIES, entryId),
      );
    }
  });
}

/** Describes entries from their files, one a step. They are in the tray, and can be registered, meanwhile. */
export const readEntriesJob = defineJob<{ entryIds: string[] }, number, null>(
  'readIntakeEntries',
  async (context, { input: { entryIds }, cursor }) => {
    const index = cursor ?? 0;
    const entryId = entryIds[index];
    if (!entryId) {
      return { isDone: true, result: null };
    }
    await readEntry(context, entryId);
    return {
      isDone: false,
      cursor: index + 1,
      doneCount: index + 1,
      totalCount: entryIds.length,
    };
  },
);
