import { defineContract } from '../common/contract';
import { stagedUploadSchema } from '../files/StagedUpload';
import type { ReadingResult } from './readPage';

/** Reads one of the caller's staged files, and stores nothing. */
export const readUploadTextContract = defineContract<ReadingResult>()(
  'readUploadText',
  stagedUploadSchema.omit({ ocrText: true }),
);
