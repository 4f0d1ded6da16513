import type { DownloadLink } from '../../../domain/files/contracts';
import { toMediaKey } from '../../api/mediaLinks';
import type { FileSharer } from '../../services/FileSharer';
import { createTemporaryUri } from '../../services/fileUris';
import type { LocalFile } from '../../services/LocalFile';
import type { FileServices } from './FileServices';
import { getFileLocator, type RemoteFile } from './RemoteFile';

export type ShareMode = keyof FileSharer;

/** Shares or prints `file`, then deletes it. */
export async function shareTemporaryFile(
  { fileSharer, fileSystem }: FileServices,
  file: LocalFile,
  mode: ShareMode = 'share',
): Promise<void> {
  try {
    await fileSharer[mode](file);
  } finally {
    await fileSystem.remove(file.uri);
  }
}

export async function shareDownload(
  services: FileServices,
  { url, fileName, mime }: DownloadLink,
  mode: ShareMode = 'share',
): Promise<void> {
  const uri = createTemporaryUri(fileName);
  await services.fileDownloader.download(url, uri);
  const sizeBytes = await services.fileSystem.getSize(uri);
  await shareTemporaryFile(services, { uri, fileName, mime, sizeBytes }, mode);
}

export async function shareRemoteFile(
  services: FileServices,
  file: RemoteFile,
  mode: ShareMode = 'share',
): Promise<void> {
  const url = await services.mediaStore.getUrl(
    toMediaKey(getFileLocator(file)),
  );
  await shareDownload(services, { ...file, url }, mode);
}
