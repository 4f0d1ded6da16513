import { initializeApp } from 'firebase-admin/app';
import { defineString } from 'firebase-functions/params';
import { ENDPOINTS } from './endpoints';
import { createFunctions } from './runtime/createFunctions';
import { getEnvironmentServices } from './runtime/getEnvironmentServices';
import { SECRET_NAMES } from './runtime/settings';

initializeApp();

// K_SERVICE is set only in a running instance, where secrets are readable. An
// invalid setting then fails the deployment instead of a user's first request.
if (process.env.K_SERVICE) {
  getEnvironmentServices();
}

/** The build exports each of these under its own name. */
export const functionsByName = createFunctions(ENDPOINTS, {
  getServices: getEnvironmentServices,
  secrets: SECRET_NAMES,
  // A parameter, because the CLI loads this module before it reads functions/.env.
  region: defineString('FUNCTIONS_REGION', { default: 'us-central1' }),
});
