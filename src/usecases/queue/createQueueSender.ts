import { DomainError } from '../../../domain/common/DomainError';
import { createMediaLinks } from '../../api/mediaLinks';
import type { Adapters } from '../../services/Adapters';
import type { QueueSender } from '../../sync/QueueSender';
import { uploadFile } from '../files/uploadFile';
import { formDraftHandler } from './formDraftHandler';
import type { QueueClients, QueueHandler } from './QueueHandler';
import { registrationHandler } from './registrationHandler';

const HANDLERS: QueueHandler[] = [registrationHandler, formDraftHandler];

export function createQueueSender(
  {
    fileSystem,
    createMediaStore,
  }: Pick<Adapters, 'fileSystem' | 'createMediaStore'>,
  clients: QueueClients,
): QueueSender {
  const links = createMediaLinks(clients.api);
  return {
    async uploadFile(file, options) {
      // A granted link proves that the server is reachable, so a later failure is the upload's own.
      let isLinkGranted = false;
      const mediaStore = createMediaStore({
        ...links,
        async createUploadLink(key) {
          const link = await links.createUploadLink(key, file);
          isLinkGranted = true;
          return link;
        },
      });
      try {
        return await uploadFile({ fileSystem, mediaStore }, file, options);
      } catch (error) {
        throw isLinkGranted
          ? new DomainError('offline.uploadFailed', { fileName: file.fileName })
          : error;
      }
    },
    async submitEntry(submission) {
      const { kind } = submission.entry;
      const handler = HANDLERS.find(candidate => candidate.kind === kind);
      if (!handler) {
        throw new Error(`No queue handler has kind=${kind}`);
      }
      return handler.submitEntry(clients, submission);
    },
  };
}
