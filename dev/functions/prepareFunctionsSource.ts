import { copyFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  buildFunctions,
  FUNCTIONS_DIRECTORY,
} from '../../functions/scripts/buildFunctions';
import type { SettingsEnvironment } from '../servers/startStandInServers';

/**
 * Fills `directory` with what the Functions emulator loads: the built dev entry
 * and its settings. It must be inside the repository, to resolve hoisted packages.
 */
export async function prepareFunctionsSource(
  directory: string,
  environment: SettingsEnvironment,
): Promise<void> {
  const settingLines = Object.entries(environment).map(
    ([name, value]) => `${name}=${value}\n`,
  );
  await Promise.all([
    buildFunctions(
      path.join(__dirname, 'index.ts'),
      path.join(directory, 'lib'),
    ),
    writeFile(path.join(directory, '.env'), settingLines.join('')),
    copyFile(
      path.join(FUNCTIONS_DIRECTORY, 'package.json'),
      path.join(directory, 'package.json'),
    ),
    symlink(
      path.join(FUNCTIONS_DIRECTORY, 'node_modules'),
      path.join(directory, 'node_modules'),
      'junction',
    ),
  ]);
}
