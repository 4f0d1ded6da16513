import '../../../dev/backend/silenceDebugLogs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, Page } from '@playwright/test';
import { startBackend, type Backend } from '../../../dev/backend/startBackend';
import { AppDriver } from '../../../dev/driver/AppDriver';
import { launchChromium } from '../../../dev/driver/chromium';
import { loadSampleData } from '../../../dev/sample/loadSampleData';
import {
  loadSampleOrganisation,
  type SampleOrganisation,
} from '../../../dev/sample/organisation';
import { addCleanup, runMain } from '../../../dev/runMain';
import { SetupError } from '../../../dev/servers/prerequisites';
import { ensureEmulators } from '../../../dev/servers/startEmulators';
import { LANGUAGES, type Language } from '../../../domain/common/Preferences';
import { listScenes } from './listScenes';
import {
  listDevices,
  openScene,
  visitVariants,
  type Variant,
} from './openScene';
import type { Scene } from './Scene';

const USAGE =
  'Usage: npm run screens -- DIRECTORY [FILTER] [--language en|fr] [--data AREA,AREA] [--portrait]';
const MAX_CAPTURE_COUNT = 6;

interface CaptureOptions {
  outputDirectory: string;
  /** Matches the names, AREA-NAME, of the scenes to capture. */
  filter: RegExp;
  language: Language;
  /** The areas whose sample data to load. Defaults to all. */
  dataAreas?: string[];
  /** Adds a tablet held upright. */
  includesPortrait: boolean;
}

function parseOptions(): CaptureOptions {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string', default: 'en' },
      data: { type: 'string' },
      portrait: { type: 'boolean', default: false },
    },
  });
  const [outputDirectory, filter = ''] = positionals;
  const language = LANGUAGES.find(candidate => candidate === values.language);
  if (!outputDirectory || !language) {
    throw new SetupError(USAGE);
  }
  return {
    outputDirectory,
    filter: new RegExp(filter),
    language,
    dataAreas: values.data?.split(','),
    includesPortrait: values.portrait,
  };
}

/** Captures until two screenshots in a row are equal, so that transitions have ended. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previous: Buffer = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    const current = await page.screenshot({ animations: 'disabled' });
    if (current.equals(previous)) {
      break;
    }
    previous = current;
  }
  return previous;
}

/** Reports a scene that fails, and goes on to the next. */
async function captureScenes(
  browser: Browser,
  scenes: Scene[],
  loadData: (backend: Backend) => Promise<SampleOrganisation>,
  { outputDirectory, language, includesPortrait }: CaptureOptions,
): Promise<void> {
  if (scenes.length === 0) {
    return;
  }
  const backend = await startBackend();
  addCleanup(backend.close);
  const [organisation, app] = await Promise.all([
    loadData(backend),
    AppDriver.start(browser, backend),
  ]);
  for (const scene of scenes) {
    try {
      const page = await openScene(app, { ...organisation, backend }, scene, {
        language,
      });
      const saveScreenshot = async ({ device, theme }: Variant) =>
        writeFile(
          path.join(outputDirectory, `${scene.name}-${device}-${theme}.png`),
          await takeStableScreenshot(page),
        );
      const devices = listDevices(scene);
      await visitVariants(
        page,
        scene,
        saveScreenshot,
        includesPortrait ? [...devices, 'portrait'] : devices,
      );
      console.log(`Saved ${scene.name}`);
    } catch (error) {
      console.error(`Scene failed: name=${scene.name}\n${error}`);
      process.exitCode = 1;
    }
    app.errors
      .splice(0)
      .forEach(error => console.error(`  Console error: ${error}`));
  }
  await app.closePages();
}

runMain(async () => {
  const options = parseOptions();
  const scenes = listScenes().filter(({ name }) => options.filter.test(name));
  if (scenes.length === 0) {
    throw new SetupError(`No scene matches ${options.filter}.`);
  }
  await mkdir(options.outputDirectory, { recursive: true });
  const browser = await launchChromium();
  addCleanup(() => browser.close());
  await ensureEmulators();

  await captureScenes(
    browser,
    scenes.filter(({ state }) => state !== 'empty'),
    backend => loadSampleData(backend, options.dataAreas),
    options,
  );
  await captureScenes(
    browser,
    scenes.filter(({ state }) => state === 'empty'),
    loadSampleOrganisation,
    options,
  );
});
