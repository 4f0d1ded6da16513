import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { DomainError } from '../../domain/common/DomainError';
import type { RegistrationReceipt } from '../../domain/mail/contracts';
import {
  listKeys,
  parseRecord,
  writeRecord,
} from '../repositories/storedRecords';
import type { Adapters } from '../services/Adapters';
import { getDurableUri } from '../services/fileUris';
import type { KeyValueStore } from '../services/KeyValueStore';
import type {
  QueuedFile,
  QueueEntry,
  QueueRecord,
  QueueRequest,
} from './QueueEntry';
import { QueueFiles } from './QueueFiles';

const MAX_QUEUE_LENGTH = 1_000;

/**
 * One user's queue on the device. Each change is one atomic record write, made after new
 * files are copied and before old ones are removed, so a crash at any step loses nothing.
 */
export class QueueStore {
  private readonly runExclusively = pLimit(1);
  private readonly recordsById = new Map<string, QueueRecord>();
  private readonly keyValueStore: KeyValueStore;
  private readonly files: QueueFiles;
  private readonly keyPrefix: string;

  constructor(
    {
      keyValueStore,
      fileSystem,
    }: Pick<Adapters, 'keyValueStore' | 'fileSystem'>,
    userId: string,
    private readonly onChange: (records: QueueRecord[]) => void,
  ) {
    this.keyValueStore = keyValueStore;
    this.keyPrefix = `queue/${userId}/`;
    this.files = new QueueFiles(fileSystem, getDurableUri('queue', userId));
  }

  loadRecords(): Promise<void> {
    return this.runExclusively(async () => {
      const keys = await listKeys(this.keyValueStore, this.keyPrefix);
      const storedPairs =
        keys.length > 0 ? await this.keyValueStore.multiGet(keys) : [];
      // A record in another format is left as it is, with its files.
      const idsWithFiles = new Set<string>();
      for (const [key, text] of storedPairs) {
        const record = parseRecord<QueueRecord>(text);
        if (record) {
          this.recordsById.set(record.id, record);
        }
        if (record?.status !== 'sent') {
          idsWithFiles.add(key.slice(this.keyPrefix.length));
        }
      }
      this.emitRecords();
      await this.files.removeUnusedDirectories(idsWithFiles);
    });
  }

  /** Resolves only when the entry and all its files are on disk. */
  saveEntry(request: QueueRequest): Promise<void> {
    return this.runExclusively(async () => {
      try {
        await this.putRecord(await this.buildEntry(request));
      } catch (error) {
        throw error instanceof DomainError
          ? error
          : new DomainError('offline.storageFull');
      } finally {
        await this.files.removeUnusedFiles(
          request.id,
          this.findEntry(request.id)?.files ?? [],
        );
      }
    });
  }

  /** Does nothing if the entry has left the queue. */
  updateEntry(
    id: string,
    getChanges: (entry: QueueEntry) => Partial<QueueEntry>,
  ): Promise<void> {
    return this.runExclusively(async () => {
      const entry = this.findEntry(id);
      if (entry) {
        await this.putRecord({ ...entry, ...getChanges(entry) });
      }
    });
  }

  /** Erases an entry that the server has confirmed, unless it was saved again meanwhile. */
  completeEntry(
    { id, sequence, revisionId }: QueueEntry,
    receipt: RegistrationReceipt | null,
  ): Promise<void> {
    return this.runExclusively(async () => {
      if (this.findEntry(id)?.revisionId !== revisionId) {
        return;
      }
      await (receipt
        ? this.putRecord({ status: 'sent', id, sequence, receipt })
        : this.deleteRecord(id));
      await this.files.removeDirectory(id);
    });
  }

  removeRecord(id: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.deleteRecord(id);
      await this.files.removeDirectory(id);
    });
  }

  findEntry(id: string): QueueEntry | null {
    const record = this.recordsById.get(id);
    return record && record.status !== 'sent' ? record : null;
  }

  private listRecords(): QueueRecord[] {
    return [...this.recordsById.values()].sort(
      (left, right) => left.sequence - right.sequence,
    );
  }

  private async buildEntry(request: QueueRequest): Promise<QueueEntry> {
    const previous = this.findEntry(request.id);
    const records = this.listRecords();
    const entryCount = records.filter(({ status }) => status !== 'sent').length;
    if (!previous && entryCount >= MAX_QUEUE_LENGTH) {
      throw new DomainError('offline.queueFull', {
        maxCount: MAX_QUEUE_LENGTH,
      });
    }
    const files: QueuedFile[] = [];
    for (const file of request.files) {
      files.push(
        await this.files.copyFile(request.id, file, previous?.files ?? []),
      );
    }
    return {
      ...request,
      files,
      status: 'waiting',
      sequence: previous?.sequence ?? (records.at(-1)?.sequence ?? 0) + 1,
      revisionId: createUuid(),
      createdAt: previous?.createdAt ?? Date.now(),
      error: null,
      failureCount: 0,
    };
  }

  private async putRecord(record: QueueRecord): Promise<void> {
    await writeRecord(this.keyValueStore, this.keyPrefix + record.id, record);
    this.recordsById.set(record.id, record);
    this.emitRecords();
  }

  private async deleteRecord(id: string): Promise<void> {
    await this.keyValueStore.removeItem(this.keyPrefix + id);
    this.recordsById.delete(id);
    this.emitRecords();
  }

  private emitRecords(): void {
    this.onChange(this.listRecords());
  }
}
