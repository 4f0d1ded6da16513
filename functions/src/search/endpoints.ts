import type { Endpoint } from '../runtime/Endpoint';

export const searchEndpoints: Endpoint[] = [];
