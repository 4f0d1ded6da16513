import { expect, type Page } from '@playwright/test';
import { createInstance } from 'i18next';
import {
  VIEWPORTS,
  type AppDriver,
  type Device,
  type OpenOptions,
} from '../../../dev/driver/AppDriver';
import { getFirestoreEmulatorUrl } from '../../../dev/servers/emulatorHosts';
import type { Language } from '../../../domain/common/Preferences';
import { en } from '../../../src/i18n/locales/en';
import { fr } from '../../../src/i18n/locales/fr';
import type { Scene, SceneContext, SceneData, Service } from './Scene';

const SETTLE_TIMEOUT_MS = 30_000;
const SCENE_VIEWPORTS = {
  ...VIEWPORTS,
  portrait: { width: 820, height: 1180 },
};

async function createSceneContext(
  page: Page,
  data: SceneData,
  language: Language,
): Promise<SceneContext> {
  const portsByService: Record<Service, number> = {
    functions: data.backend.functionsPort,
    firestore: Number(getFirestoreEmulatorUrl().port),
    files: data.backend.fileServer.port,
  };
  const matchService = (service: Service) => (url: URL) =>
    Number(url.port) === portsByService[service];
  const translate = await createInstance().init({
    lng: language,
    resources: { en, fr },
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return {
    ...data,
    language,
    translate: translate as SceneContext['translate'],
    stallRequests: service =>
      page.route(matchService(service), () => undefined),
    failRequests: service =>
      page.route(matchService(service), route => route.abort()),
  };
}

/** Waits until nothing is loading, unless `scene` shows a loading state. */
async function waitUntilSettled(page: Page, scene: Scene): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
  if (scene.state !== 'loading') {
    const indicators = page.locator(
      '[aria-busy="true"], [role="progressbar"]:not([aria-valuenow])',
    );
    await expect(indicators.filter({ visible: true })).toHaveCount(0, {
      timeout: SETTLE_TIMEOUT_MS,
    });
    await page.waitForFunction(() =>
      [...document.images].every(image => image.complete),
    );
  }
}

/** Opens `scene` in place of the last one. The backend of `app` holds `data`. */
export async function openScene(
  app: AppDriver,
  data: SceneData,
  scene: Scene,
  options: OpenOptions = {},
): Promise<Page> {
  const { language = 'en' } = options;
  const user =
    typeof scene.user === 'function'
      ? await scene.user(data)
      : scene.user && data.users[scene.user];
  const page = await app.reopenAs(user, {
    contextOptions: { reducedMotion: 'reduce' },
    ...options,
    language,
    device: scene.device ?? 'tablet',
    path:
      typeof scene.path === 'function' ? await scene.path(data) : scene.path,
  });
  await scene.prepare(page, await createSceneContext(page, data, language));
  await waitUntilSettled(page, scene);
  return page;
}

export interface Variant {
  device: keyof typeof SCENE_VIEWPORTS;
  theme: 'light' | 'dark';
}

export function listDevices(scene: Scene): Device[] {
  return scene.device ? [scene.device] : ['tablet', 'phone'];
}

/** Shows an open scene on each device in each theme. Only one of the two changes between visits. */
export async function visitVariants(
  page: Page,
  scene: Scene,
  visit: (variant: Variant) => Promise<unknown>,
  devices: Variant['device'][] = listDevices(scene),
): Promise<void> {
  const themes: Variant['theme'][] = ['light', 'dark'];
  for (const device of devices) {
    await page.setViewportSize(SCENE_VIEWPORTS[device]);
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await waitUntilSettled(page, scene);
      await visit({ device, theme });
    }
    themes.reverse();
  }
}
