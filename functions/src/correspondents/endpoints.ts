import type { Endpoint } from '../runtime/Endpoint';

export const correspondentsEndpoints: Endpoint[] = [];
