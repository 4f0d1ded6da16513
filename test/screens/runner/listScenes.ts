import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Scene } from './Scene';

const SCENES_DIRECTORY = path.resolve(__dirname, '..');

/** The scenes of every `test/screens/AREA.ts`, each renamed to AREA-NAME. */
export function listScenes(): Scene[] {
  const fileNames = readdirSync(SCENES_DIRECTORY).filter(fileName =>
    fileName.endsWith('.ts'),
  );
  return fileNames.sort().flatMap(fileName => {
    const { scenes }: { scenes?: Scene[] } = require(
      path.join(SCENES_DIRECTORY, fileName),
    );
    if (!scenes) {
      throw new Error(`test/screens/${fileName} does not export scenes`);
    }
    const area = path.basename(fileName, '.ts');
    return scenes.map(scene => ({ ...scene, name: `${area}-${scene.name}` }));
  });
}
