import type { Api } from '../../api/Api';
import { createMediaLinks } from '../../api/mediaLinks';
import type { Adapters } from '../../services/Adapters';
import type { MediaStore } from '../../services/MediaStore';

export interface FileServices extends Pick<
  Adapters,
  'fileSystem' | 'fileDownloader' | 'fileSharer' | 'imageResizer'
> {
  api: Api;
  mediaStore: MediaStore;
}

export function createFileServices(adapters: Adapters, api: Api): FileServices {
  return {
    ...adapters,
    api,
    mediaStore: adapters.createMediaStore(createMediaLinks(api)),
  };
}
