import { defineCollection } from '../common/collection';

/** `letter` is the PDF that left, and `originalMessage` an e-mail as it arrived. Neither counts towards the file limit. */
export type AttachmentPurpose = 'document' | 'letter' | 'originalMessage';

export interface AttachmentParent {
  parentType: 'mail' | 'form';
  parentId: string;
}

export interface Attachment extends AttachmentParent {
  id: string;
  purpose: AttachmentPurpose;
  fileName: string;
  mime: string;
  sizeBytes: number;
  sha256: string;
  storageKey: string;
  ocrText: string | null;
  uploadedBy: string;
  uploadedAt: number;
}

export const ATTACHMENTS = defineCollection<Attachment>('attachments');
