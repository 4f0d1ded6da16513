// Builds the release bundle of each platform as the native builds do: Metro,
// then the Hermes compiler. Fails if a bundle holds anything but the app.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../../dev/paths';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'native-bundles');
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|functions|node_modules\/react-native-web)\//;
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform: string, bundlePath: string): void {
  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function listSources(bundlePath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources.map(source => path.relative(ROOT_DIRECTORY, source));
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  buildBundle(platform, bundlePath);

  const sources = listSources(bundlePath);
  if (!sources.includes('App.tsx')) {
    throw new Error(`The ${platform} source map doesn't list App.tsx.`);
  }
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${forbiddenSources.join(', ')}.`,
    );
  }

  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(
      `${platform}: bundled, but not compiled: hermesc has no Linux ${process.arch} build`,
    );
    return;
  }
  // Optimisation is off, because it takes most of the compiler's time.
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O0',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(`${platform}: bundled and compiled ${sources.length} modules`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('android');
checkBundle('ios');
