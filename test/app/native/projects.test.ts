import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { ROOT_DIRECTORY } from '../../../dev/paths';
import { dependencies, version } from '../../../package.json';
import fontPathByFamily from '../../../src/assets/fonts/fonts.json';

const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');

function readIosFile(relativePath: string): string {
  return readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}

// Gradle reads these values from their sources, while Xcode holds copies.
describe('iOS project', () => {
  const project = readIosFile('Chancery.xcodeproj/project.pbxproj');

  it.each(Object.values(fontPathByFamily))(
    'bundles and registers %s',
    fontPath => {
      expect(project).toContain(`../node_modules/${fontPath}`);
      expect(readIosFile('Chancery/Info.plist')).toContain(
        path.basename(fontPath),
      );
    },
  );

  it('refers only to npm files that exist', () => {
    const npmPaths = project.match(/\.\.\/node_modules\/[^";]+/g);

    const missingPaths = npmPaths?.filter(
      npmPath => !existsSync(path.join(IOS_DIRECTORY, npmPath)),
    );

    expect(missingPaths).toEqual([]);
  });

  it('has the version of package.json', () => {
    expect(project).toContain(`MARKETING_VERSION = ${version};`);
  });

  it('pins ONNX Runtime to the version of its npm package', () => {
    expect(readIosFile('Podfile')).toContain(
      `pod 'onnxruntime-c', '${dependencies['onnxruntime-react-native']}'`,
    );
  });
});
