import type { RegistrationReceipt } from '../../../domain/mail/contracts';
import { isRestricted } from '../../../domain/mail/MailItem';
import type { RegistrationInput } from '../../../domain/mail/schemas';
import type { FileSystem } from '../../services/FileSystem';
import type { OfflineQueue } from '../../sync/OfflineQueue';
import type { LocalFile } from '../../services/LocalFile';
import { removeTemporaryFiles } from '../files/removeTemporaryFiles';

/** After this long the clerk gets a paper label and goes on, while sending continues. */
const REFERENCE_TIMEOUT_MS = 15_000;

export type RegistrationOutcome =
  | { status: 'registered'; receipt: RegistrationReceipt }
  | { status: 'queued'; entryId: string };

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
  // The queue has its own copies, and a restricted scan must not outlive them.
  await removeTemporaryFiles(fileSystem, files);
  return outcome.status === 'sent' && outcome.receipt
    ? { status: 'registered', receipt: outcome.receipt }
    : { status: 'queued', entryId };
}
