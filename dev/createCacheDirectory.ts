import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY } from './paths';

const directories: string[] = [];

process.once('exit', () => {
  for (const directory of directories) {
    rmSync(directory, { recursive: true, force: true });
  }
});

/** A new directory under .cache/, deleted when this process exits. */
export function createCacheDirectory(prefix: string): string {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const directory = mkdtempSync(path.join(CACHE_DIRECTORY, `${prefix}-`));
  directories.push(directory);
  return directory;
}
