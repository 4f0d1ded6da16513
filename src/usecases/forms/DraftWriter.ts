import pLimit from 'p-limit';
import {
  DomainError,
  toErrorDetails,
} from '../../../domain/common/DomainError';
import { listFileKeys } from '../../../domain/forms/FormInput';
import type { FormDraft } from '../../../domain/forms/FormRequest';
import { TRANSFER_TIMEOUT_MS } from '../../api/timeouts';
import type { LocalFile } from '../../services/LocalFile';
import type { OfflineQueue } from '../../sync/OfflineQueue';
import type { QueueEntry, QueueRequest } from '../../sync/QueueEntry';
import type { FormDraftPayload } from '../queue/formDraftHandler';

export interface DraftFile extends LocalFile {
  fileKey: string;
}

type DraftRequest = QueueRequest<FormDraftPayload>;

function buildRequest(
  draft: FormDraft,
  files: DraftFile[],
  isDeleted: boolean,
): DraftRequest {
  return {
    id: draft.id,
    kind: 'formDraft',
    title: draft.templateName,
    payload: { draft, fileKeys: files.map(file => file.fileKey), isDeleted },
    files,
  };
}

/** Writes one draft to the offline queue, with those of its files that the server doesn't have yet. */
export class DraftWriter {
  private readonly runExclusively = pLimit(1);
  private unqueuedFiles: DraftFile[] = [];

  constructor(
    private readonly queue: OfflineQueue,
    private readonly formId: string,
  ) {}

  addFiles(files: DraftFile[]): void {
    this.unqueuedFiles.push(...files);
  }

  listQueuedFiles(): DraftFile[] {
    const entry = this.queue
      .getState()
      .entries.find(
        (candidate): candidate is QueueEntry<FormDraftPayload> =>
          candidate.id === this.formId,
      );
    return (
      entry?.files.map((file, index) => ({
        ...file,
        fileKey: String(entry.payload.fileKeys[index]),
      })) ?? []
    );
  }

  /** Resolves once `draft` is safe on the device. */
  saveDraft(draft: FormDraft): Promise<void> {
    return this.enqueueDraft(draft, request => this.queue.saveEntry(request));
  }

  /** Resolves once the server has `draft` and its files. */
  async sendDraft(draft: FormDraft): Promise<void> {
    const outcome = await this.enqueueDraft(draft, request =>
      this.queue.saveEntryAndWait(request, TRANSFER_TIMEOUT_MS),
    );
    if (outcome.status !== 'sent') {
      throw outcome.status === 'failed'
        ? outcome.error
        : new DomainError('common.unavailable');
    }
  }

  deleteDraft(draft: FormDraft): Promise<void> {
    return this.runExclusively(() =>
      this.queue.saveEntry(buildRequest(draft, [], true)),
    );
  }

  private enqueueDraft<Result>(
    draft: FormDraft,
    saveRequest: (request: DraftRequest) => Promise<Result>,
  ): Promise<Result> {
    const fileKeys = listFileKeys(draft.values);
    const attemptSave = async () => {
      const files = [...this.listQueuedFiles(), ...this.unqueuedFiles].filter(
        file => fileKeys.includes(file.fileKey),
      );
      const result = await saveRequest(buildRequest(draft, files, false));
      this.unqueuedFiles = this.unqueuedFiles.filter(
        file => !files.includes(file),
      );
      return result;
    };
    return this.runExclusively(() =>
      // The queue deletes its copies once they are sent, which may happen while a save waits for it.
      attemptSave().catch(error =>
        toErrorDetails(error).code === 'files.localFileMissing'
          ? attemptSave()
          : Promise.reject(error),
      ),
    );
  }
}
