import type { Endpoint } from '../runtime/Endpoint';
import { deactivateUser, retireUnit, saveSettings, saveSite, saveUnit, saveUser } from './commands';
import { reorganiseJob } from './reorganiseJob';

export const adminEndpoints: Endpoint[] = [saveSite, saveUnit, saveUser, saveSettings, deactivateUser, retireUnit, reorganiseJob];
