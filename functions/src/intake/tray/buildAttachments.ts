import { isPresent } from '../../../../domain/common/arrays';
import type { Attachment } from '../../../../domain/files/Attachment';
import type { IntakeEntry } from '../../../../domain/intake/IntakeEntry';

/** The item shares the entry's stored files. */
export function buildAttachments(
  { files, originalMessage }: Pick<IntakeEntry, 'files' | 'originalMessage'>,
  { mailId, userId, now }: { mailId: string; userId: string; now: number },
): Attachment[] {
  return [...files, originalMessage].filter(isPresent).map((file, index) => ({
    ...file,
    parentType: 'mail',
    parentId: mailId,
    purpose: file === originalMessage ? 'originalMessage' : 'document',
    ocrText: null,
    uploadedBy: userId,
    uploadedAt: now + index,
  }));
}
