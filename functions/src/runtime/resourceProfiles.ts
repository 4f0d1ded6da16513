import type { GlobalOptions } from 'firebase-functions/v2';

export const RESOURCE_PROFILES = {
  /** Firestore reads and writes only. */
  light: {
    memory: '512MiB',
    cpu: 1,
    timeoutSeconds: 60,
    concurrency: 80,
    maxInstances: 20,
  },
  /** Also checks uploaded files or sends them by e-mail. */
  transfer: {
    memory: '2GiB',
    cpu: 1,
    timeoutSeconds: 300,
    concurrency: 50,
    maxInstances: 10,
  },
  /** Renders pages, recognises text or builds exports. */
  compute: {
    memory: '4GiB',
    cpu: 2,
    timeoutSeconds: 540,
    concurrency: 4,
    maxInstances: 10,
  },
} satisfies Record<string, GlobalOptions>;

export type ResourceProfile = keyof typeof RESOURCE_PROFILES;
