import type { Endpoint } from '../runtime/Endpoint';
import { readAttachmentsJob } from './readAttachmentsJob';
import { readUploadText } from './readUploadText';

export const readingEndpoints: Endpoint[] = [
  readAttachmentsJob,
  readUploadText,
];
