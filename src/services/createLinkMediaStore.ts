import type { LocalFile } from './LocalFile';
import type {
  MediaLinks,
  MediaStore,
  TransferOptions,
  UploadLink,
} from './MediaStore';

/** Sends `file` as the body of one HTTP PUT request. */
export type UploadFile = (
  file: LocalFile,
  link: UploadLink,
  options: TransferOptions,
) => Promise<void>;

/** Moves files through short-lived links, requesting a new link each time. */
export function createLinkMediaStore(
  links: MediaLinks,
  uploadFile: UploadFile,
): MediaStore {
  return {
    async put(file, key, options = {}) {
      const link = await links.createUploadLink(key, file);
      await uploadFile(file, link, options);
      options.onProgress?.(1);
    },
    getUrl: key => links.createDownloadUrl(key),
    remove: key => links.removeObject(key),
  };
}
