import { z } from 'zod';
import {
  createUploadLinksContract,
  fileLocatorSchema,
  getFileLinkContract,
  removeUploadContract,
  type FileLocator,
} from '../../domain/files/contracts';
import { UPLOAD_KINDS } from '../../domain/files/StagedUpload';
import type { MediaLinks } from '../services/MediaStore';
import type { Api } from './Api';

/** The MediaStore key of a file. */
export function toMediaKey({
  parentType,
  parentId,
  fileId,
}: FileLocator): string {
  return `${parentType}/${parentId}/${fileId}`;
}

function parseMediaKey(key: string): FileLocator {
  const [parentType, parentId, fileId] = key.split('/');
  return fileLocatorSchema.parse({ parentType, parentId, fileId });
}

export function createMediaLinks(api: Api): MediaLinks {
  return {
    async createUploadLink(key, { fileName, sizeBytes }) {
      const { parentId, fileId: uploadId } = parseMediaKey(key);
      const {
        links: [link],
      } = await api.call(createUploadLinksContract, {
        kind: z.enum(UPLOAD_KINDS).parse(parentId),
        files: [{ uploadId, fileName, sizeBytes }],
      });
      if (!link) {
        throw new Error(`No link was returned for uploadId=${uploadId}`);
      }
      return { url: link.url };
    },
    async createDownloadUrl(key) {
      return (await api.call(getFileLinkContract, parseMediaKey(key))).url;
    },
    async removeObject(key) {
      await api.call(removeUploadContract, {
        uploadId: parseMediaKey(key).fileId,
      });
    },
  };
}
