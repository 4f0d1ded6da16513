import type { AppDriver } from '../../../dev/driver/AppDriver';
import {
  findAxeFaults,
  findSidewaysOverflows,
  findUntranslatedTexts,
  injectAxe,
} from './findFaults';
import { openScene, visitVariants } from './openScene';
import type { Scene, SceneData } from './Scene';

/** Opens `scene` once, in French: its texts are the longer ones, and the locale test holds English to the same keys. */
async function checkScene(
  app: AppDriver,
  data: SceneData,
  scene: Scene,
): Promise<string[]> {
  const page = await openScene(app, data, scene, { language: 'fr' });
  await injectAxe(page);
  const faults: string[] = [];
  await visitVariants(page, scene, async ({ device, theme }) => {
    const checks =
      theme === 'light'
        ? [
            findAxeFaults(page, 'all'),
            findUntranslatedTexts(page),
            findSidewaysOverflows(page),
          ]
        : [findAxeFaults(page, 'color')];
    const variantFaults = (await Promise.all(checks)).flat();
    faults.push(...variantFaults.map(fault => `${device}-${theme} ${fault}`));
  });
  return faults;
}

/** Returns the faults of all `scenes`. It goes on after a failure, because a failed test would load the data again. */
export async function checkScenes(
  app: AppDriver,
  data: SceneData,
  scenes: Scene[],
): Promise<string[]> {
  const faults: string[] = [];
  for (const scene of scenes) {
    const sceneFaults = await checkScene(app, data, scene).catch(error => [
      String(error),
    ]);
    const consoleErrors = app.errors.splice(0);
    faults.push(
      ...[...sceneFaults, ...consoleErrors].map(
        fault => `${scene.name}: ${fault}`,
      ),
    );
  }
  return faults;
}
