import { z } from 'zod';
import {
  createLineSchema,
  createOptionalSchema,
  createTextSchema,
} from '../common/schemas';
import { BYTES_PER_MEGABYTE } from './limits';

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_OCR_TEXT_LENGTH = 100_000;
export const MAX_FILE_NAME_LENGTH = 255;

export const UPLOAD_KINDS = ['attachment', 'scanBatch', 'csvImport'] as const;
export type UploadKind = (typeof UPLOAD_KINDS)[number];

export const MAX_BYTES_BY_UPLOAD_KIND: Record<UploadKind, number> = {
  attachment: MAX_ATTACHMENT_BYTES,
  scanBatch: 200 * BYTES_PER_MEGABYTE,
  csvImport: 50 * BYTES_PER_MEGABYTE,
};

/** A file that the client has put on its staging key. */
export const stagedUploadSchema = z.object({
  uploadId: z.uuid(),
  fileName: createLineSchema(MAX_FILE_NAME_LENGTH).min(1, 'common.required'),
  sizeBytes: z.int().nonnegative(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  /** Text that the device recognised in the file. */
  ocrText: createOptionalSchema(createTextSchema(MAX_OCR_TEXT_LENGTH)),
});

export const stagedUploadsSchema = z
  .array(stagedUploadSchema)
  .max(MAX_ATTACHMENT_COUNT, 'files.countExceeded')
  .refine(
    uploads =>
      new Set(uploads.map(upload => upload.uploadId)).size === uploads.length,
    'common.invalidInput',
  )
  .default([]);

export type StagedUpload = z.output<typeof stagedUploadSchema>;
