import type { Endpoint } from '../runtime/Endpoint';

export const lettersEndpoints: Endpoint[] = [];
