import { assertFileSize } from '../../../domain/files/assertFileSize';
import {
  createUploadLinksContract,
  getFileLinkContract,
  getPageLinksContract,
  removeUploadContract,
} from '../../../domain/files/contracts';
import type { UploadKind } from '../../../domain/files/StagedUpload';
import { DomainError } from '../../../domain/common/DomainError';
import {
  hasAnyRole,
  ROLES,
  type Role,
} from '../../../domain/organisation/User';
import {
  defineCallable,
  defineSchedule,
  type Endpoint,
} from '../runtime/Endpoint';
import { getPageLinks } from './getPageLinks';
import { loadReadableFile } from './loadReadableFile';
import { getStagingKey } from './storageKeys';
import { createDownloadLink } from './storedFiles';
import { sweepFiles } from './sweepFiles';

const ROLES_BY_UPLOAD_KIND: Record<UploadKind, readonly Role[]> = {
  attachment: ROLES,
  scanBatch: ['clerk', 'admin'],
  csvImport: ['admin'],
};

export const filesEndpoints: Endpoint[] = [
  defineCallable(
    createUploadLinksContract,
    { roles: ROLES },
    async ({ caller, objectStore }, { kind, files }) => {
      if (!hasAnyRole(caller, ROLES_BY_UPLOAD_KIND[kind])) {
        throw new DomainError('common.forbidden');
      }
      files.forEach(file => assertFileSize(file, kind));
      const links = await Promise.all(
        files.map(async ({ uploadId, sizeBytes }) => ({
          uploadId,
          url: await objectStore.createUploadUrl(
            getStagingKey(caller.id, uploadId),
            sizeBytes,
          ),
        })),
      );
      return { links };
    },
  ),

  defineCallable(
    removeUploadContract,
    { roles: ROLES },
    async ({ caller, objectStore }, { uploadId }) => {
      await objectStore.deleteObject(getStagingKey(caller.id, uploadId));
      return null;
    },
  ),

  defineCallable(
    getFileLinkContract,
    { roles: ROLES, profile: 'transfer' },
    async (context, locator) =>
      createDownloadLink(context, await loadReadableFile(context, locator)),
  ),

  defineCallable(
    getPageLinksContract,
    { roles: ROLES, profile: 'compute' },
    async (context, input) =>
      getPageLinks(context, await loadReadableFile(context, input), input),
  ),

  defineSchedule(
    { name: 'sweepFiles', schedule: '20 */6 * * *', profile: 'transfer' },
    sweepFiles,
  ),
];
