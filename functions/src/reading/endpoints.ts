import type { Endpoint } from '../runtime/Endpoint';
import { readAttachmentsJob } from './readAttachmentsJob';

export const readingEndpoints: Endpoint[] = [readAttachmentsJob];
