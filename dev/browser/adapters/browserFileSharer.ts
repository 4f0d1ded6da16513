import type { FileSharer } from '../../../src/services/FileSharer';
import type { LocalFile } from '../../../src/services/LocalFile';
import { browserFileSystem } from './browserFileSystem';

async function downloadFile(file: LocalFile): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = await browserFileSystem.getDisplayUri(file.uri);
  anchor.download = file.fileName;
  anchor.click();
}

export const browserFileSharer: FileSharer = {
  share: downloadFile,
  print: downloadFile,
};
