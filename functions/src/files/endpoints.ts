import type { Endpoint } from '../runtime/Endpoint';

export const filesEndpoints: Endpoint[] = [];
