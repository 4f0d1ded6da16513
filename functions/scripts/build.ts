import path from 'node:path';
import {
  buildFunctions,
  FUNCTIONS_DIRECTORY,
  RELEASE_ENTRY_PATH,
} from './buildFunctions';

buildFunctions(RELEASE_ENTRY_PATH, path.join(FUNCTIONS_DIRECTORY, 'lib'));
