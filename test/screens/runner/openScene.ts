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

/** Opens `scene` in a new page of `app`, whose backend holds `data`. */
export async function openScene(
  app: AppDriver,
  data: SceneData,
  scene: Scene,
  options: OpenOptions = {},
): Promise<Page> {
  const { language = 'en' } = options;
  const page = await app.openAs(scene.user && data.users[scene.user], {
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

/** Shows an open scene on each of its devices in each theme, and calls `visit` with a label such as `phone-dark`. */
export async function visitVariants(
  page: Page,
  scene: Scene,
  visit: (label: string) => Promise<unknown>,
): Promise<void> {
  const devices: Device[] = scene.device ? [scene.device] : ['tablet', 'phone'];
  for (const device of devices) {
    await page.setViewportSize(VIEWPORTS[device]);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page, scene);
      await visit(`${device}-${colorScheme}`);
    }
  }
}
