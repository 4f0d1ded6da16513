import { initializeApp } from 'firebase-admin/app';
import { ENDPOINTS } from '../../functions/src/endpoints';
import { createFunctions } from '../../functions/src/runtime/createFunctions';
import { getEnvironmentServices } from '../../functions/src/runtime/getEnvironmentServices';

initializeApp();

/** Declares no secrets, so the emulator never asks Secret Manager for one. */
export const functionsByName = createFunctions(ENDPOINTS, {
  getServices: getEnvironmentServices,
  secrets: [],
});
