import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build, type Metafile } from 'esbuild';
import { ENDPOINTS } from '../src/endpoints';
import { createFunctions } from '../src/runtime/createFunctions';
import { getEnvironmentServices } from '../src/runtime/getEnvironmentServices';

export const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '..');
export const RELEASE_ENTRY_PATH = path.join(
  FUNCTIONS_DIRECTORY,
  'src/index.ts',
);

/** Code splitting needs ES modules, which lack the `require.resolve` that locates a package's assets. */
const REQUIRE_BANNER = `import { createRequire as createModuleRequire } from 'node:module';
const require = createModuleRequire(import.meta.url);`;

/** Firebase finds functions by their export names, which an ES module must spell out. */
function generateNamedExports(entryPath: string): string {
  const names = Object.keys(
    createFunctions(ENDPOINTS, {
      getServices: getEnvironmentServices,
      secrets: [],
    }),
  );
  return `import { functionsByName } from ${JSON.stringify(entryPath)};
export const { ${names.join(', ')} } = functionsByName;`;
}

/**
 * Bundles `entryPath` and the domain code it uses into `outputDirectory`/index.mjs.
 * Packages stay external, and each `import()` becomes a chunk that loads on demand.
 */
export async function buildFunctions(
  entryPath: string,
  outputDirectory: string,
): Promise<Metafile> {
  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: path.dirname(FUNCTIONS_DIRECTORY),
    stdin: {
      contents: generateNamedExports(entryPath),
      resolveDir: FUNCTIONS_DIRECTORY,
    },
    outdir: outputDirectory,
    entryNames: 'index',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    banner: { js: REQUIRE_BANNER },
    define: {
      __dirname: 'import.meta.dirname',
      __filename: 'import.meta.filename',
    },
    metafile: true,
  });
  return metafile;
}
