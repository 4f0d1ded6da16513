import type { DomainError } from '../../domain/common/DomainError';
import type { StagedUpload } from '../../domain/files/StagedUpload';
import type { RegistrationReceipt } from '../../domain/mail/contracts';
import { toDomainError } from '../api/toDomainError';
import type { Adapters } from '../services/Adapters';
import type {
  QueuedFile,
  QueueEntry,
  QueueRequest,
  SentEntry,
} from './QueueEntry';
import type { QueueSender } from './QueueSender';
import { QueueStore } from './QueueStore';
import { RetryLoop } from './RetryLoop';
import { getFailureChanges } from './retryPolicy';

export interface QueueState {
  isLoaded: boolean;
  /** In sending order. */
  entries: QueueEntry[];
  sentEntries: SentEntry[];
  /** The id of the entry that is being sent. */
  sendingId: string | null;
}

type SaveOutcome =
  | { status: 'sent'; receipt: RegistrationReceipt | null }
  | { status: 'failed'; error: DomainError }
  | { status: 'queued' };

type QueueAdapters = Pick<Adapters, 'keyValueStore' | 'fileSystem' | 'network'>;

/** Sends one user's registrations and form drafts, one at a time and in the order saved. */
export class OfflineQueue {
  private readonly store: QueueStore;
  private readonly loop: RetryLoop;
  private readonly listeners = new Set<() => void>();
  private readonly outcomeResolvers = new Map<
    string,
    (outcome: SaveOutcome) => void
  >();
  private state: QueueState = {
    isLoaded: false,
    entries: [],
    sentEntries: [],
    sendingId: null,
  };

  constructor(
    private readonly adapters: QueueAdapters,
    userId: string,
    private readonly sender: QueueSender,
  ) {
    this.store = new QueueStore(adapters, userId, records =>
      this.updateState({
        isLoaded: true,
        entries: records.filter(record => record.status !== 'sent'),
        sentEntries: records.filter(record => record.status === 'sent'),
      }),
    );
    this.loop = new RetryLoop(adapters.network, () => {
      const entry = this.state.entries.find(
        ({ status }) => status === 'waiting',
      );
      return entry ? signal => this.attemptEntry(entry, signal) : null;
    });
  }

  readonly getState = (): QueueState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async start(): Promise<void> {
    this.loop.start();
    await this.store.loadRecords();
    this.loop.runNow();
  }

  stop(): void {
    this.loop.stop();
  }

  /** Resolves once the entry is safe on the device. Sending goes on in the background. */
  async saveEntry(request: QueueRequest): Promise<void> {
    await this.store.saveEntry(request);
    this.loop.runNow();
  }

  /** Like `saveEntry`, but then waits for the server, until `timeoutMs` or the first sign that it is unreachable. */
  async saveEntryAndWait(
    request: QueueRequest,
    timeoutMs: number,
  ): Promise<SaveOutcome> {
    await this.store.saveEntry(request);
    if (!this.adapters.network.isOnline()) {
      return { status: 'queued' };
    }
    const timer = setTimeout(
      () => this.resolveOutcome(request.id, { status: 'queued' }),
      timeoutMs,
    );
    const outcome = new Promise<SaveOutcome>(resolve =>
      this.outcomeResolvers.set(request.id, resolve),
    );
    this.loop.runNow();
    return outcome.finally(() => clearTimeout(timer));
  }

  async retryEntry(id: string): Promise<void> {
    await this.store.updateEntry(id, () => ({
      status: 'waiting',
      error: null,
      failureCount: 0,
    }));
    this.loop.runNow();
  }

  /** Discards an entry with its files, or dismisses a sent one. A request already on its way is not recalled. */
  removeEntry(id: string): Promise<void> {
    return this.store.removeRecord(id);
  }

  private updateState(changes: Partial<QueueState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach(listener => listener());
  }

  private resolveOutcome(id: string, outcome: SaveOutcome): void {
    this.outcomeResolvers.get(id)?.(outcome);
    this.outcomeResolvers.delete(id);
  }

  private handleInterruption(): void {
    this.updateState({ sendingId: null });
    for (const id of this.outcomeResolvers.keys()) {
      this.resolveOutcome(id, { status: 'queued' });
    }
  }

  private async attemptEntry(
    entry: QueueEntry,
    signal: AbortSignal,
  ): Promise<boolean> {
    this.updateState({ sendingId: entry.id });
    signal.addEventListener('abort', () => this.handleInterruption());
    try {
      await this.sendEntry(entry, signal);
      return true;
    } catch (error) {
      return (
        !signal.aborted &&
        (await this.recordFailure(entry, toDomainError(error)))
      );
    } finally {
      if (!signal.aborted) {
        this.updateState({ sendingId: null });
      }
    }
  }

  private isLatestRevision({ id, revisionId }: QueueEntry): boolean {
    return this.store.findEntry(id)?.revisionId === revisionId;
  }

  private async sendEntry(
    entry: QueueEntry,
    signal: AbortSignal,
  ): Promise<void> {
    const uploads: StagedUpload[] = [];
    for (const file of entry.files) {
      const upload =
        file.upload ?? (await this.uploadFile(entry.id, file, signal));
      uploads.push({ ...upload, ocrText: file.ocrText ?? null });
      if (signal.aborted || !this.isLatestRevision(entry)) {
        return;
      }
    }
    const isAwaited = () => this.outcomeResolvers.has(entry.id);
    const receipt = await this.sender.submitEntry({
      entry,
      uploads,
      isAwaited: isAwaited(),
    });
    if (signal.aborted || !this.isLatestRevision(entry)) {
      return;
    }
    // A user who is still waiting sees the reference at once, and never saw a paper label.
    const keptReceipt = isAwaited() ? null : receipt;
    this.resolveOutcome(entry.id, { status: 'sent', receipt });
    await this.store.completeEntry(entry, keptReceipt);
  }

  private async uploadFile(
    entryId: string,
    file: QueuedFile,
    signal: AbortSignal,
  ): Promise<StagedUpload> {
    const upload = await this.sender.uploadFile(file, { signal });
    if (!signal.aborted) {
      await this.store.updateEntry(entryId, ({ files }) => ({
        files: files.map(other =>
          other.uri === file.uri ? { ...other, upload } : other,
        ),
      }));
    }
    return upload;
  }

  /** Returns whether the queue can go on without a backoff. */
  private async recordFailure(
    entry: QueueEntry,
    error: DomainError,
  ): Promise<boolean> {
    // If the disk is too full for this write, the entry stays waiting and is tried again.
    await this.store
      .updateEntry(entry.id, latest =>
        latest.revisionId === entry.revisionId
          ? getFailureChanges(latest, error)
          : {},
      )
      .catch(() => undefined);
    if (this.store.findEntry(entry.id)?.status === 'failed') {
      this.resolveOutcome(entry.id, { status: 'failed', error });
      return true;
    }
    this.handleInterruption();
    return false;
  }
}
