import type { FirebaseOptions } from 'firebase/app';

// Babel replaces each `process.env.NAME` that settingNames.js lists.
declare const process: { env: Record<string, string | undefined> };

export interface FirebaseSettings {
  options: FirebaseOptions;
  /** Undefined selects Firebase's default, us-central1. */
  functionsRegion?: string;
  /** The environment variables that were unset or blank at build time. */
  missingNames: string[];
}

export function readFirebaseSettings(): FirebaseSettings {
  const apiKey = process.env.CHANCERY_FIREBASE_API_KEY?.trim();
  const projectId = process.env.CHANCERY_FIREBASE_PROJECT_ID?.trim();
  return {
    options: { apiKey, projectId },
    functionsRegion: process.env.CHANCERY_FUNCTIONS_REGION?.trim() || undefined,
    missingNames: [
      ...(apiKey ? [] : ['CHANCERY_FIREBASE_API_KEY']),
      ...(projectId ? [] : ['CHANCERY_FIREBASE_PROJECT_ID']),
    ],
  };
}
