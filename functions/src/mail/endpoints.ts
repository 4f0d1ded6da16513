import type { Endpoint } from '../runtime/Endpoint';

export const mailEndpoints: Endpoint[] = [];
