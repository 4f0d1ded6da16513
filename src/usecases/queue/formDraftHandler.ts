import {
  attachFormFilesContract,
  deleteFormDraftContract,
} from '../../../domain/forms/contracts';
import type { FormDraft } from '../../../domain/forms/FormRequest';
import { TRANSFER_TIMEOUT_MS } from '../../api/timeouts';
import { writeDraft } from '../../repositories/formsRepository';
import type { QueueHandler } from './QueueHandler';

export interface FormDraftPayload {
  draft: FormDraft;
  /** The `fileKey` of each of the entry's files, in the same order. */
  fileKeys: string[];
  /** A deletion is queued too, so that it can't overtake a save. */
  isDeleted: boolean;
}

export const formDraftHandler: QueueHandler<FormDraftPayload> = {
  kind: 'formDraft',
  async submitEntry({ api, firestore }, { entry, uploads }) {
    const { draft, fileKeys, isDeleted } = entry.payload;
    const command = { commandId: entry.revisionId, formId: draft.id };
    if (isDeleted) {
      return api.call(deleteFormDraftContract, command);
    }
    await writeDraft(firestore, draft);
    if (uploads.length === 0) {
      return null;
    }
    const keyedUploads = uploads.map((upload, index) => ({
      ...upload,
      fileKey: String(fileKeys[index]),
    }));
    return api.call(
      attachFormFilesContract,
      { ...command, uploads: keyedUploads },
      { timeoutMs: TRANSFER_TIMEOUT_MS },
    );
  },
};
