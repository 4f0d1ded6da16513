import type { Endpoint } from '../runtime/Endpoint';

export const adminEndpoints: Endpoint[] = [];
