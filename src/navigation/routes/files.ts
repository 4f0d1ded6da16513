import type { AttachmentParent } from '../../../domain/files/Attachment';
import type { AreaRoutes } from '../AreaRoutes';

export type FilesStackParams = {
  AttachmentViewer: AttachmentParent & { attachmentId: string };
};

export const filesRoutes: AreaRoutes = {};
