import pLimit from 'p-limit';
import type { LetterForm } from '../../domain/letters/LetterForm';
import { isRestricted } from '../../domain/mail/MailItem';
import type { Adapters } from '../services/Adapters';
import { getDurableUri } from '../services/fileUris';
import type { LocalFile } from '../services/LocalFile';
import { readRecord, writeRecord } from './storedRecords';

export interface LetterDraft {
  /** A uuid that lasts until the draft is submitted or discarded. */
  id: string;
  form: LetterForm;
  files: LocalFile[];
  /** Stored attachments that a revision drops. */
  removedAttachmentIds: string[];
}

/** Shared by all instances, so that a reopened composer reads after the closed one's last write. */
const runExclusively = pLimit(1);

/** One user's draft of one letter, on this device. */
export class LetterDraftRepository {
  private readonly key: string;
  private readonly directoryUri: string;

  constructor(
    private readonly adapters: Pick<Adapters, 'keyValueStore' | 'fileSystem'>,
    userId: string,
    draftId: string,
  ) {
    this.key = `letterDrafts/${userId}/${draftId}`;
    this.directoryUri = getDurableUri(this.key);
  }

  /** Also restores the draft's temporary files, which a restart removes. */
  readDraft(): Promise<LetterDraft | null> {
    return runExclusively(async () => {
      const draft = await readRecord<LetterDraft>(
        this.adapters.keyValueStore,
        this.key,
      );
      for (const file of draft?.files ?? []) {
        await this.copyIfMissing(this.getCopyUri(file), file.uri);
      }
      return draft;
    });
  }

  /** A restricted draft is not stored, and its earlier normal version is removed. */
  writeDraft(draft: LetterDraft): Promise<void> {
    if (isRestricted(draft.form)) {
      return this.removeDraft();
    }
    return runExclusively(async () => {
      for (const file of draft.files) {
        await this.copyIfMissing(file.uri, this.getCopyUri(file));
      }
      const files = draft.files.map(file => ({
        ...file,
        previewUri: undefined,
      }));
      await writeRecord(this.adapters.keyValueStore, this.key, {
        ...draft,
        files,
      });
      await this.removeUnusedCopies(files);
    });
  }

  removeDraft(): Promise<void> {
    return runExclusively(async () => {
      await this.adapters.keyValueStore.removeItem(this.key);
      await this.adapters.fileSystem.remove(this.directoryUri);
    });
  }

  private getCopyUri({ uri }: LocalFile): string {
    return this.directoryUri + uri.slice(uri.lastIndexOf('/'));
  }

  private async copyIfMissing(sourceUri: string, targetUri: string) {
    const { fileSystem } = this.adapters;
    if (
      !(await fileSystem.exists(targetUri)) &&
      (await fileSystem.exists(sourceUri))
    ) {
      await fileSystem.copy(sourceUri, targetUri);
    }
  }

  private async removeUnusedCopies(files: LocalFile[]) {
    const { fileSystem } = this.adapters;
    const usedUris = files.map(file => this.getCopyUri(file));
    for (const { uri } of await fileSystem.list(this.directoryUri)) {
      if (!usedUris.includes(uri)) {
        await fileSystem.remove(uri);
      }
    }
  }
}
