import type { Firestore } from 'firebase/firestore';
import type { RegistrationReceipt } from '../../../domain/mail/contracts';
import type { Api } from '../../api/Api';
import type { QueueKind } from '../../sync/QueueEntry';
import type { Submission } from '../../sync/QueueSender';

export interface QueueClients {
  api: Api;
  firestore: Firestore;
}

/** Sends one kind of queue entry, after the queue has uploaded its files. */
export interface QueueHandler<Payload = unknown> {
  kind: QueueKind;
  /** Must be idempotent, and must reject rather than wait when the server is unreachable. */
  submitEntry(
    clients: QueueClients,
    submission: Submission<Payload>,
  ): Promise<RegistrationReceipt | null>;
}
