import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY } from './paths';

/** A new directory under .cache/, deleted when this process exits. */
export function createCacheDirectory(prefix: string): string {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const directory = mkdtempSync(path.join(CACHE_DIRECTORY, `${prefix}-`));
  process.once('exit', () =>
    rmSync(directory, { recursive: true, force: true }),
  );
  return directory;
}
