import type { Endpoint } from '../runtime/Endpoint';

export const formsEndpoints: Endpoint[] = [];
