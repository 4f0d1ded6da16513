import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';
import appFonts from '../../src/assets/fonts/fonts.json';
import { ROOT_DIRECTORY } from '../paths';

const FONT_FILES = {
  ...appFonts,
  MaterialDesignIcons:
    '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
};

/** Libraries ship their browser code in `.web` files. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
/** Some React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** These modules load only where an export is used, as Metro's inline requires arrange on a device. */
const APP_MODULE_PATTERN = /^(src|domain)[\\/]/;

/** Declares the fonts that the native projects bundle as assets. */
function createFontsPlugin(): Plugin {
  const fontFaces = Object.entries(FONT_FILES).map(
    ([family, file]) =>
      `@font-face { font-family: '${family}'; src: url('${file}'); }`,
  );
  return {
    name: 'chancery-fonts',
    transformIndexHtml: {
      order: 'pre',
      handler: () => [
        { tag: 'style', children: fontFaces.join('\n'), injectTo: 'head' },
      ],
    },
  };
}

export function createViteConfig(
  mode: 'development' | 'production' = 'development',
): InlineConfig {
  return {
    configFile: false,
    mode,
    root: path.join(ROOT_DIRECTORY, 'dev/browser'),
    cacheDir: path.join(ROOT_DIRECTORY, 'node_modules/.vite'),
    logLevel: 'warn',
    plugins: [createFontsPlugin()],
    oxc: { jsx: { runtime: 'automatic', development: mode === 'development' } },
    define: {
      global: 'globalThis',
      __DEV__: JSON.stringify(mode === 'development'),
      'process.env.NODE_ENV': JSON.stringify(mode),
      'process.env': '{}',
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        // Libraries' 'use client' directives matter only to server rendering.
        checks: { moduleLevelDirective: false },
        // One bundle whose screens are evaluated on first use, as on a device.
        output: { codeSplitting: false },
        treeshake: {
          moduleSideEffects: id =>
            APP_MODULE_PATTERN.test(path.relative(ROOT_DIRECTORY, id))
              ? false
              : undefined,
        },
      },
    },
  };
}

export async function buildBrowserApp(
  outputDirectory: string,
  overrides: InlineConfig = {},
): Promise<void> {
  const { build, mergeConfig } = await import('vite');
  const config = mergeConfig(createViteConfig('production'), {
    build: { outDir: outputDirectory, emptyOutDir: true },
  });
  await build(mergeConfig(config, overrides));
}
