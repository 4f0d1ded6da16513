import type { StagedUpload } from '../../domain/files/StagedUpload';
import type { RegistrationReceipt } from '../../domain/mail/contracts';
import type { LocalFile } from '../services/LocalFile';
import type { TransferOptions } from '../services/MediaStore';
import type { QueueEntry } from './QueueEntry';

export interface Submission<Payload = unknown> {
  entry: QueueEntry<Payload>;
  /** In the order of the entry's files. */
  uploads: StagedUpload[];
  /** True while the user waits for the result on the screen where they saved. */
  isAwaited: boolean;
}

/** The queue's connection to the server. */
export interface QueueSender {
  uploadFile(file: LocalFile, options: TransferOptions): Promise<StagedUpload>;
  /** Must be idempotent, because it runs again after a lost response. Only a registration has a receipt. */
  submitEntry(submission: Submission): Promise<RegistrationReceipt | null>;
}
