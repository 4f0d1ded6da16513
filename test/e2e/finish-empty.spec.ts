import { loadSampleOrganisation } from '../../dev/sample/organisation';
import { checkScenes } from '../screens/runner/checkScenes';
import { listScenes } from '../screens/runner/listScenes';
import { expect, test } from '../support/e2e';

test('every empty screen is accessible, translated and fits its window', async ({
  app,
  backend,
}) => {
  const data = { ...(await loadSampleOrganisation(backend)), backend };
  const scenes = listScenes().filter(({ state }) => state === 'empty');
  expect(await checkScenes(app, data, scenes)).toEqual([]);
});
