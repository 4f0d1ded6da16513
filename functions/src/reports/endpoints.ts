import type { Endpoint } from '../runtime/Endpoint';

export const reportsEndpoints: Endpoint[] = [];
