import { checkScenes } from '../screens/runner/checkScenes';
import { listScenes } from '../screens/runner/listScenes';
import { expect, test } from '../support/e2e';

const SCENE_TIMEOUT_MS = 15_000;

test('every screen with sample data is accessible, translated and fits its window', async ({
  app,
  sample,
}) => {
  const scenes = listScenes().filter(({ state }) => state !== 'empty');
  test.setTimeout(scenes.length * SCENE_TIMEOUT_MS);
  expect(await checkScenes(app, sample, scenes)).toEqual([]);
});
