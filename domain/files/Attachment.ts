import { defineCollection } from '../common/collection';
import type { StoredFile } from './StoredFile';

/** `letter` is the PDF that left, and `originalMessage` an e-mail as it arrived. Neither counts towards the file limit. */
export type AttachmentPurpose = 'document' | 'letter' | 'originalMessage';

export interface AttachmentParent {
  parentType: 'mail' | 'form';
  parentId: string;
}

export interface Attachment extends StoredFile, AttachmentParent {
  purpose: AttachmentPurpose;
  ocrText: string | null;
  uploadedBy: string;
  /** Files added together are one millisecond apart, so that this field gives their order. */
  uploadedAt: number;
}

export const ATTACHMENTS = defineCollection<Attachment>('attachments');
