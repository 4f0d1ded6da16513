import type {
  FileCategory,
  FilePicker,
} from '../../../src/services/FilePicker';
import type { LocalFile } from '../../../src/services/LocalFile';
import type { PhotoLibrary } from '../../../src/services/PhotoLibrary';
import { writeTemporaryFile } from './blobStorage';

const ACCEPTED_EXTENSIONS: Record<FileCategory, string> = {
  attachment: '.pdf,.jpg,.jpeg,.png,.heic,.heif,.tif,.tiff',
  csv: '.csv,.tsv,.txt',
  any: '',
};

async function chooseFiles(
  accept: string,
  multiple: boolean,
): Promise<LocalFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(
    Array.from(input.files ?? [], file => writeTemporaryFile(file, file.name)),
  );
}

export const browserFilePicker: FilePicker = {
  pickFiles: ({ category, allowMultiple }) =>
    chooseFiles(ACCEPTED_EXTENSIONS[category], allowMultiple),
};

export const browserPhotoLibrary: PhotoLibrary = {
  pickPhotos: ({ maxCount }) => chooseFiles('image/*', maxCount > 1),
};
