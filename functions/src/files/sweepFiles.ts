import { millisecondsInDay } from 'date-fns/constants';
import { ATTACHMENTS } from '../../../domain/files/Attachment';
import { DocumentReader } from '../runtime/DocumentReader';
import type { WorkContext } from '../runtime/Services';
import { deleteObjects, removeAttachmentFiles } from './removeAttachmentFiles';
import {
  DOWNLOADS_PREFIX,
  getOriginalKey,
  PREVIEWS_PREFIX,
  STAGING_PREFIX,
  UNCONFIRMED_PREFIX,
} from './storageKeys';

const STAGING_RETENTION_DAYS = 3;
/** Exceeds STAGING_RETENTION_DAYS, so a command can't be repeated while the sweep deletes its originals. */
const UNCONFIRMED_RETENTION_DAYS = 7;

const TEMPORARY_PREFIXES = [
  { prefix: STAGING_PREFIX, retentionDays: STAGING_RETENTION_DAYS },
  { prefix: PREVIEWS_PREFIX + STAGING_PREFIX, retentionDays: 1 },
  { prefix: DOWNLOADS_PREFIX, retentionDays: 1 },
];

async function* listExpiredKeys(
  { objectStore, now }: WorkContext,
  prefix: string,
  retentionDays: number,
) {
  const cutoff = now - retentionDays * millisecondsInDay;
  for await (const entries of objectStore.listObjects(prefix)) {
    yield entries
      .filter(entry => entry.modifiedAt < cutoff)
      .map(entry => entry.key);
  }
}

async function deleteUncommittedOriginals(
  context: WorkContext,
  markerKeys: string[],
): Promise<void> {
  const reader = new DocumentReader(context.firestore);
  const fileIds = markerKeys.map(key => key.slice(UNCONFIRMED_PREFIX.length));
  const attachments = await Promise.all(
    fileIds.map(fileId => reader.find(ATTACHMENTS, fileId)),
  );
  await removeAttachmentFiles(
    context,
    fileIds
      .filter((_, index) => attachments[index] === null)
      .map(fileId => ({ storageKey: getOriginalKey(fileId) })),
  );
}

/** Deletes expired staged files and downloads, and marked originals that have no attachment. */
export async function sweepFiles(context: WorkContext): Promise<void> {
  for (const { prefix, retentionDays } of TEMPORARY_PREFIXES) {
    for await (const keys of listExpiredKeys(context, prefix, retentionDays)) {
      await deleteObjects(context, keys);
    }
  }
  for await (const markerKeys of listExpiredKeys(
    context,
    UNCONFIRMED_PREFIX,
    UNCONFIRMED_RETENTION_DAYS,
  )) {
    await deleteUncommittedOriginals(context, markerKeys);
    await deleteObjects(context, markerKeys);
  }
}
