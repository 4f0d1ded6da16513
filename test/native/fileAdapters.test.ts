import Resizer from '@bam.tech/react-native-image-resizer';
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { LocalFile } from '../../src/services/LocalFile';
import { nativeFilePicker } from '../../src/services/native/nativeFilePicker';
import { nativeFileSharer } from '../../src/services/native/nativeFileSharer';
import {
  importNativeFile,
  nativeFileSystem,
} from '../../src/services/native/nativeFileSystem';
import { nativeImageResizer } from '../../src/services/native/nativeImageResizer';
import { contentByPath, writeFile } from './support/fakeNativeFs';

const photo: LocalFile = {
  uri: 'durable:/photo.jpg',
  fileName: 'photo.jpg',
  mime: 'image/jpeg',
  sizeBytes: 3,
};

beforeEach(async () => {
  contentByPath.clear();
  await nativeFileSystem.writeBytes(photo.uri, Uint8Array.of(1, 2, 3));
});

describe('nativeFileSystem', () => {
  it('reads back content that spans several write chunks', async () => {
    const bytes = Uint8Array.from(
      { length: 700_001 },
      (_, index) => index % 251,
    );

    await nativeFileSystem.writeBytes('cache:/large.bin', bytes);

    const actualBytes = await nativeFileSystem.readBytes('cache:/large.bin');
    expect(Buffer.from(actualBytes).equals(bytes)).toBe(true);
  });

  it('replaces an existing target on a move', async () => {
    await nativeFileSystem.writeBytes('cache:/new.jpg', Uint8Array.of(9));

    await nativeFileSystem.move('cache:/new.jpg', photo.uri);

    expect([...(await nativeFileSystem.readBytes(photo.uri))]).toEqual([9]);
  });

  it('keeps the target when the source of a move is missing', async () => {
    await expect(
      nativeFileSystem.move('cache:/missing.jpg', photo.uri),
    ).rejects.toThrow('ENOENT');

    expect(await nativeFileSystem.exists(photo.uri)).toBe(true);
  });

  it('rejects a URI outside the storage roots', async () => {
    await expect(nativeFileSystem.remove('durable:/../other')).rejects.toThrow(
      'uri must be inside',
    );
  });

  it('imports a file from a percent-encoded URL', async () => {
    await writeFile('/picked/reçu 1', 'abcd');

    const file = await importNativeFile(
      'file:///picked/re%C3%A7u%201',
      'Reçu.JPG',
      'image/jpg',
    );

    expect(file).toMatchObject({
      fileName: 'Reçu.JPG',
      mime: 'image/jpeg',
      sizeBytes: 4,
    });
  });
});

describe('nativeFilePicker', () => {
  it('returns no files when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    const files = await nativeFilePicker.pickFiles({
      category: 'attachment',
      allowMultiple: true,
    });

    expect(files).toEqual([]);
  });
});

describe('nativeFileSharer', () => {
  it('shares a copy under the display name, without path separators', async () => {
    await nativeFileSharer.share({ ...photo, fileName: 'Invoice 4/2026.jpg' });

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({
        url: 'file:///caches/storage/temporary/share/Invoice%204_2026.jpg',
      }),
    );
  });
});

describe('nativeImageResizer', () => {
  it('applies the EXIF orientation in a pass before the rotation', async () => {
    const rotations: unknown[] = [];
    jest
      .mocked(Resizer.createResizedImage)
      .mockImplementation(
        async (_uri, width, height, _format, _quality, rotation) => {
          rotations.push(rotation);
          await writeFile('/resized', 'jpeg');
          return {
            path: '/resized',
            uri: '',
            name: '',
            size: 4,
            width,
            height,
          };
        },
      );

    await nativeImageResizer.resizeToJpeg(photo, {
      maxEdgePixels: 100,
      quality: 80,
      rotation: 90,
    });

    expect(rotations).toEqual([0, 90]);
  });
});
