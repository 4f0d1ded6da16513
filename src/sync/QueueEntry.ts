import type { ErrorDetails } from '../../domain/common/DomainError';
import type { StagedUpload } from '../../domain/files/StagedUpload';
import type { RegistrationReceipt } from '../../domain/mail/contracts';
import type { LocalFile } from '../services/LocalFile';

export type QueueKind = 'registration' | 'formDraft';

/** The queue's own durable copy of a file. */
export interface QueuedFile extends LocalFile {
  /** The file that was copied. Saving it again reuses this copy and its upload. */
  sourceUri: string;
  /** Set once the file is on the server. */
  upload: StagedUpload | null;
}

export interface QueueRequest<Payload = unknown> {
  /** A uuid. Saving the same id again replaces the entry and keeps its position. */
  id: string;
  kind: QueueKind;
  /** Shown in lists. Null for restricted content. */
  title: string | null;
  payload: Payload;
  files: LocalFile[];
}

export interface QueueEntry<Payload = unknown> extends QueueRequest<Payload> {
  /** A `failed` entry is skipped until the user edits or retries it. */
  status: 'waiting' | 'failed';
  sequence: number;
  /** A new uuid on each save. */
  revisionId: string;
  createdAt: number;
  files: QueuedFile[];
  /** The cause of the last failed attempt. */
  error: ErrorDetails | null;
  /** Failed attempts during which the server was reachable. */
  failureCount: number;
}

/** Replaces a registration that was sent in the background, to pair its paper label with its reference. It holds no content. */
export interface SentEntry {
  status: 'sent';
  id: string;
  sequence: number;
  receipt: RegistrationReceipt;
}

export type QueueRecord = QueueEntry | SentEntry;
