import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileSharer } from '../FileSharer';
import { TEMPORARY_DIRECTORY_URI } from '../fileUris';
import type { LocalFile } from '../LocalFile';
import { nativeFileSystem } from './nativeFileSystem';
import { toFileUrl, toNativePath } from './nativePaths';

const SHARE_DIRECTORY_URI = `${TEMPORARY_DIRECTORY_URI}/share`;
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#]/g;

/**
 * Other apps see the name on disk. Android reads the copy after the share
 * sheet has closed, so it stays until the next share or launch.
 */
async function createNamedCopy(file: LocalFile): Promise<string> {
  const fileName = file.fileName.replace(RESERVED_CHARACTERS, '_');
  const uri = `${SHARE_DIRECTORY_URI}/${fileName}`;
  await nativeFileSystem.remove(SHARE_DIRECTORY_URI);
  await nativeFileSystem.copy(file.uri, uri);
  return uri;
}

async function openShareSheet(file: LocalFile): Promise<void> {
  const url = toFileUrl(await createNamedCopy(file));
  await Share.open({ url, type: file.mime, failOnCancel: false });
}

async function openAndroidViewer(file: LocalFile): Promise<void> {
  const path = toNativePath(await createNamedCopy(file));
  try {
    await BlobUtil.android.actionViewIntent(path, file.mime);
  } catch {
    // No installed app views this type.
    await openShareSheet(file);
  }
}

export const nativeFileSharer: FileSharer = {
  share: openShareSheet,
  // iOS offers Print in the share sheet, and Android in the PDF viewer.
  print: Platform.OS === 'ios' ? openShareSheet : openAndroidViewer,
};
