import type { Endpoint } from '../runtime/Endpoint';

export const intakeEndpoints: Endpoint[] = [];
