import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { resolveMime } from '../fileNames';
import type { FileCategory, FilePicker } from '../FilePicker';
import { createTemporaryUri } from '../fileUris';
import type { LocalFile } from '../LocalFile';
import { importNativeFile, nativeFileSystem } from './nativeFileSystem';

const MAX_CONCURRENT_COPIES = 4;

const IMAGE_TYPES = Platform.select({
  ios: ['public.jpeg', 'public.png', 'public.heic', 'public.tiff'],
  default: [
    'image/jpeg',
    'image/png',
    'image/heic',
    'image/heif',
    'image/tiff',
  ],
});

const TYPES_BY_CATEGORY: Record<FileCategory, string[]> = {
  attachment: [types.pdf, ...IMAGE_TYPES],
  // Some document providers report a CSV file as plain text or as Excel.
  csv: [types.csv, types.plainText, types.xls].flat(),
  any: [types.allFiles],
};

async function createEmptyFile(fileName: string): Promise<LocalFile> {
  const uri = createTemporaryUri(fileName);
  await nativeFileSystem.writeBytes(uri, new Uint8Array());
  return { uri, fileName, mime: resolveMime(fileName), sizeBytes: 0 };
}

async function importDocument(
  document: DocumentPickerResponse,
): Promise<LocalFile> {
  const fileName = document.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return importNativeFile(copy.localUri, fileName, document.type);
  }
  // On Android, keepLocalCopy reports an empty file as an error.
  if (document.size === 0) {
    return createEmptyFile(fileName);
  }
  throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
}

export const nativeFilePicker: FilePicker = {
  async pickFiles({ category, allowMultiple }) {
    try {
      const documents = await pick({
        type: TYPES_BY_CATEGORY[category],
        allowMultiSelection: allowMultiple,
      });
      const limit = pLimit(MAX_CONCURRENT_COPIES);
      return await Promise.all(
        documents.map(document => limit(importDocument, document)),
      );
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};
