import { DomainError } from '../../../domain/common/DomainError';
import { readUploadTextContract } from '../../../domain/reading/contracts';
import { checkDocument } from '../files/checkDocument';
import { readStagedUpload } from '../files/readStagedUpload';
import { defineCallable } from '../runtime/Endpoint';

/** The caller is waiting, so only one page gets OCR. The `readAttachments` job reads the rest after saving. */
export const readUploadText = defineCallable(
  readUploadTextContract,
  { roles: ['clerk'], profile: 'compute' },
  async (context, upload) => {
    const { fileName } = upload;
    const content = await readStagedUpload(
      context,
      context.caller.id,
      upload,
      'attachment',
    );
    const { mime, previewError } = await checkDocument({ fileName, content });
    if (previewError) {
      throw new DomainError(previewError, { fileName });
    }
    const { readFileText } = await import('./readFileText');
    return readFileText(content, mime, { maxOcrPageCount: 1 });
  },
);
