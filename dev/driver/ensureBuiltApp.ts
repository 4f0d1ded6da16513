import { buildBrowserApp } from '../browser/viteConfig';
import { createCacheDirectory } from '../createCacheDirectory';

/** Builds the browser app once for this process and its children, and returns its directory. */
export async function ensureBuiltApp(): Promise<string> {
  if (!process.env.BUILT_APP_DIRECTORY) {
    const directory = createCacheDirectory('app');
    await buildBrowserApp(directory);
    process.env.BUILT_APP_DIRECTORY = directory;
  }
  return process.env.BUILT_APP_DIRECTORY;
}
