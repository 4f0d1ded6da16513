import { z } from 'zod';
import {
  createLineSchema,
  createOptionalSchema,
  createTextSchema,
} from '../common/schemas';

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
export const MAX_OCR_TEXT_LENGTH = 100_000;

/** A file that the client has put on its staging key. */
export const stagedUploadSchema = z.object({
  uploadId: z.uuid(),
  fileName: createLineSchema(255).min(1, 'common.required'),
  sizeBytes: z.int().nonnegative(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  /** Text that the device recognised in the file. */
  ocrText: createOptionalSchema(createTextSchema(MAX_OCR_TEXT_LENGTH)),
});

export const stagedUploadsSchema = z
  .array(stagedUploadSchema)
  .max(MAX_ATTACHMENT_COUNT)
  .default([]);

export type StagedUpload = z.output<typeof stagedUploadSchema>;
