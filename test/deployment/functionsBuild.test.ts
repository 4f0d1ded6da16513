import { execFile } from 'node:child_process';
import { readFile, rm, symlink } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { createCacheDirectory } from '../../dev/createCacheDirectory';
import { removeDuplicates } from '../../domain/common/arrays';
import manifest from '../../functions/package.json';
import {
  buildFunctions,
  FUNCTIONS_DIRECTORY,
  RELEASE_ENTRY_PATH,
} from '../../functions/scripts/buildFunctions';
import { ENDPOINTS } from '../../functions/src/endpoints';
import { SECRET_NAMES } from '../../functions/src/runtime/settings';

const HEAVY_PACKAGE_PATTERN = /pdf|onnx|ocr|sharp|heic|zxing|imapflow|fontkit/;

const directory = createCacheDirectory('functions');
afterAll(() => rm(directory, { recursive: true }));
await symlink(
  path.join(FUNCTIONS_DIRECTORY, 'node_modules'),
  path.join(directory, 'node_modules'),
  'junction',
);
const { inputs, outputs } = await buildFunctions(
  RELEASE_ENTRY_PATH,
  path.join(directory, 'lib'),
);

function getPackageName(specifier: string): string {
  return specifier
    .split('/')
    .slice(0, specifier.startsWith('@') ? 2 : 1)
    .join('/');
}

function listEagerImports(outputPath: string): string[] {
  return (outputs[outputPath]?.imports ?? [])
    .filter(({ kind }) => kind === 'import-statement')
    .flatMap(imported =>
      imported.external ? [imported.path] : listEagerImports(imported.path),
    );
}

/** Loads the build in a new Node process, and returns its export names. */
async function loadBuild(
  environment: Record<string, string>,
): Promise<string[]> {
  const script = `console.log(JSON.stringify(Object.keys(await import('./${manifest.main}'))))`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', script],
    {
      cwd: directory,
      env: { ...process.env, ...environment },
    },
  );
  return JSON.parse(stdout);
}

test('the build holds only code from functions/src/ and domain/', () => {
  const otherInputs = Object.keys(inputs).filter(
    input => !/^(functions\/src\/|domain\/|<stdin>)/.test(input),
  );
  expect(otherInputs).toEqual([]);
});

test('every imported package is a declared dependency', () => {
  const packageNames = Object.values(outputs)
    .flatMap(({ imports }) => imports)
    .filter(imported => imported.external && !isBuiltin(imported.path))
    .map(imported => getPackageName(imported.path));
  expect(packageNames).toContain('firebase-functions');
  expect(
    removeDuplicates(packageNames).filter(
      name => !(name in manifest.dependencies),
    ),
  ).toEqual([]);
});

test('start-up imports no PDF, image, OCR or IMAP package', () => {
  const eagerImports = Object.keys(outputs)
    .filter(output => output.endsWith(manifest.main))
    .flatMap(listEagerImports);
  expect(eagerImports).toContain('nodemailer');
  expect(
    eagerImports.filter(specifier => HEAVY_PACKAGE_PATTERN.test(specifier)),
  ).toEqual([]);
});

test('the build loads without settings and exports every callable', async () => {
  const callableNames = ENDPOINTS.filter(
    endpoint => endpoint.type === 'callable',
  ).map(({ contract }) => contract.name);
  expect(await loadBuild({})).toEqual(
    expect.arrayContaining([...callableNames, 'runJob']),
  );
});

test('an instance with missing settings does not start, and names them', async () => {
  await expect(loadBuild({ K_SERVICE: 'requestcode' })).rejects.toThrow(
    /Invalid settings: .*SMTP_HOST is not set/,
  );
});

test.each(SECRET_NAMES)(
  '.env.example describes %s without assigning it',
  async name => {
    const example = await readFile(
      path.join(FUNCTIONS_DIRECTORY, '.env.example'),
      'utf8',
    );
    expect(example).toContain(name);
    expect(example).not.toContain(`${name}=`);
  },
);
