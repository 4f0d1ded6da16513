import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createServices } from './createServices';
import type { Services } from './Services';
import { parseSettings } from './settings';

let services: Services | undefined;

/** The services for the default Firebase app and `process.env`. Throws if a setting is invalid. */
export function getEnvironmentServices(): Services {
  services ??= createServices(
    getFirestore(),
    getAuth(),
    parseSettings(process.env),
  );
  return services;
}
