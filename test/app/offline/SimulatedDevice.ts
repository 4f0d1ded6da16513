import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { buildRegistration } from '../../../dev/backend/createMailClient';
import { getClientFirestore } from '../../../dev/backend/getClientFirestore';
import type { Backend } from '../../../dev/backend/startBackend';
import type { Contract, ContractOutput } from '../../../domain/common/contract';
import { DomainError } from '../../../domain/common/DomainError';
import type { RegistrationInput } from '../../../domain/mail/schemas';
import type { User } from '../../../domain/organisation/User';
import { ServerError } from '../../../src/api/toDomainError';
import { assertHttpSuccess } from '../../../src/services/assertHttpSuccess';
import { createLinkMediaStore } from '../../../src/services/createLinkMediaStore';
import { createTemporaryUri } from '../../../src/services/fileUris';
import type { LocalFile } from '../../../src/services/LocalFile';
import type { MediaLinks } from '../../../src/services/MediaStore';
import { OfflineQueue } from '../../../src/sync/OfflineQueue';
import type { QueueRequest } from '../../../src/sync/QueueEntry';
import { createQueueSender } from '../../../src/usecases/queue/createQueueSender';
import {
  createMemoryFileSystem,
  createMemoryKeyValueStore,
} from './memoryStorage';

const POLL_INTERVAL_MS = 20;

export const DISK_STEPS = ['copyFile', 'writeRecord', 'removeFiles'];
export const NETWORK_STEPS = ['createUploadLinks', 'putFile', 'registerMail'];

/** Stands between the queue and each of its side effects. */
export type StepInterceptor = <Result>(
  step: string,
  runStep: () => Promise<Result>,
) => Promise<Result>;

/** The real queue on an in-memory disk, talking to the real functions. The disk outlives restarts. */
export class SimulatedDevice {
  readonly files = new Map<string, Uint8Array>();
  readonly values = new Map<string, string>();
  readonly fileSystem = createMemoryFileSystem(this.files);
  readonly completedSteps: string[] = [];
  interceptStep: StepInterceptor | null = null;
  queue: OfflineQueue;
  private isOnline = false;
  private restartCount = 0;
  private readonly networkListeners = new Set<(isOnline: boolean) => void>();

  constructor(
    private readonly backend: Backend,
    private user: User,
  ) {
    this.queue = this.startQueue();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.networkListeners.forEach(listener => listener(isOnline));
  }

  /** The old queue's steps never complete, as if its process had been killed. */
  restartApp(user = this.user): void {
    this.restartCount += 1;
    this.queue.stop();
    this.user = user;
    this.queue = this.startQueue();
  }

  /** Reports the network as online, which skips any backoff, until `isDone`: by default, until no entry waits. */
  async runQueue(isDone = () => !this.hasWaitingEntries()): Promise<void> {
    while (!isDone()) {
      this.setOnline(true);
      await sleep(POLL_INTERVAL_MS);
    }
  }

  /** A PNG whose content is unique. */
  async createScan(fileName: string): Promise<LocalFile> {
    const bytes = await sharp(Buffer.from(randomUUID()), {
      raw: { width: 6, height: 6, channels: 1 },
    })
      .png()
      .toBuffer();
    const uri = createTemporaryUri(fileName);
    this.files.set(uri, bytes);
    return { uri, fileName, mime: 'image/png', sizeBytes: bytes.length };
  }

  async createRequest(
    ownerUnitId: string,
    subject: string,
    scanCount = 0,
  ): Promise<QueueRequest<RegistrationInput>> {
    const files = await Promise.all(
      Array.from({ length: scanCount }, (_, index) =>
        this.createScan(`${subject} ${index}.png`),
      ),
    );
    const payload = buildRegistration(ownerUnitId, { subject });
    return {
      id: randomUUID(),
      kind: 'registration',
      title: subject,
      payload,
      files,
    };
  }

  listQueuedFileUris(): string[] {
    return [...this.files.keys()].filter(uri => uri.startsWith('durable:'));
  }

  private hasWaitingEntries(): boolean {
    const { isLoaded, entries, sendingId } = this.queue.getState();
    return (
      !isLoaded ||
      sendingId !== null ||
      entries.some(({ status }) => status === 'waiting')
    );
  }

  private createStepRunner(): StepInterceptor {
    const { restartCount } = this;
    const haltIfRestarted = () =>
      this.restartCount === restartCount ? null : new Promise(() => undefined);
    return async (step, action) => {
      await haltIfRestarted();
      const runStep = async () => {
        await haltIfRestarted();
        const result = await action();
        this.completedSteps.push(step);
        return result;
      };
      return (this.interceptStep?.(step, runStep) ?? runStep()).finally(
        haltIfRestarted,
      );
    };
  }

  private async callFunction<C extends Contract>(contract: C, input: unknown) {
    try {
      return (await this.backend.callUnchecked(
        this.user,
        contract.name,
        input,
      )) as ContractOutput<C>;
    } catch (error) {
      throw error instanceof DomainError
        ? new ServerError(error.code, error.params)
        : error;
    }
  }

  private async putFile(file: LocalFile, url: string): Promise<void> {
    const body = Buffer.from(await this.fileSystem.readBytes(file.uri));
    assertHttpSuccess((await fetch(url, { method: 'PUT', body })).status);
  }

  private startQueue(): OfflineQueue {
    const runStep = this.createStepRunner();
    const keyValueStore = createMemoryKeyValueStore(this.values);
    const adapters = {
      keyValueStore: {
        ...keyValueStore,
        setItem: (key: string, value: string) =>
          runStep('writeRecord', () => keyValueStore.setItem(key, value)),
      },
      fileSystem: {
        ...this.fileSystem,
        copy: (source: string, target: string) =>
          runStep('copyFile', () => this.fileSystem.copy(source, target)),
        remove: (uri: string) =>
          runStep('removeFiles', () => this.fileSystem.remove(uri)),
      },
      network: {
        isOnline: () => this.isOnline,
        subscribe: (listener: (isOnline: boolean) => void) => {
          this.networkListeners.add(listener);
          return () => this.networkListeners.delete(listener);
        },
      },
      createMediaStore: (links: MediaLinks) =>
        createLinkMediaStore(links, (file, { url }) =>
          runStep('putFile', () => this.putFile(file, url)),
        ),
    };
    const sender = createQueueSender(adapters, {
      api: {
        call: (contract, input) =>
          runStep(contract.name, () => this.callFunction(contract, input)),
      },
      firestore: getClientFirestore(this.backend, this.user),
    });
    const queue = new OfflineQueue(adapters, this.user.id, sender);
    queue.start();
    return queue;
  }
}
