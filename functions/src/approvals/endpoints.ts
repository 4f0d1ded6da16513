import type { Endpoint } from '../runtime/Endpoint';

export const approvalsEndpoints: Endpoint[] = [];
