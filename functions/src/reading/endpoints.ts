import type { Endpoint } from '../runtime/Endpoint';

export const readingEndpoints: Endpoint[] = [];
