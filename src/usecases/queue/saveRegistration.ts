import { isPresent } from '../../../domain/common/arrays';
import type { RegistrationReceipt } from '../../../domain/mail/contracts';
import { isRestricted } from '../../../domain/mail/MailItem';
import type { RegistrationInput } from '../../../domain/mail/schemas';
import type { FileSystem } from '../../services/FileSystem';
import { TEMPORARY_DIRECTORY_URI } from '../../services/fileUris';
import type { OfflineQueue } from '../../sync/OfflineQueue';
import type { LocalFile } from '../../services/LocalFile';

/** After this long the clerk gets a paper label and goes on, while sending continues. */
const REFERENCE_TIMEOUT_MS = 15_000;

export type RegistrationOutcome =
  | { status: 'registered'; receipt: RegistrationReceipt }
  | { status: 'queued'; entryId: string };

/** The queue has its own copies, and a restricted scan must not outlive them. */
async function removeTemporaryFiles(
  fileSystem: FileSystem,
  files: readonly LocalFile[],
) {
  const uris = files
    .flatMap(file => [file.uri, file.previewUri])
    .filter(isPresent)
    .filter(uri => uri.startsWith(TEMPORARY_DIRECTORY_URI));
  await Promise.allSettled(uris.map(uri => fileSystem.remove(uri)));
}

/** Every registration goes through the queue, online too. A refusal is thrown, and the entry stays as a local draft. */
export async function saveRegistration(
  { queue, fileSystem }: { queue: OfflineQueue; fileSystem: FileSystem },
  entryId: string,
  registration: RegistrationInput,
  files: readonly LocalFile[],
): Promise<RegistrationOutcome> {
  const outcome = await queue.saveEntryAndWait(
    {
      id: entryId,
      kind: 'registration',
      title: isRestricted(registration) ? null : registration.subject,
      payload: registration,
      files: [...files],
    },
    REFERENCE_TIMEOUT_MS,
  );
  if (outcome.status === 'failed') {
    throw outcome.error;
  }
  await removeTemporaryFiles(fileSystem, files);
  return outcome.status === 'sent' && outcome.receipt
    ? { status: 'registered', receipt: outcome.receipt }
    : { status: 'queued', entryId };
}
