import { expect, test } from 'vitest';
import { findFirstScan } from '../../../src/usecases/reading/findFirstScan';

const pdf = {
  uri: 'cache:/a.pdf',
  fileName: 'a.pdf',
  mime: 'application/pdf',
  sizeBytes: 1,
};
const photo = { ...pdf, uri: 'cache:/b.jpg', mime: 'image/jpeg' };

test('a PDF joined from camera pages is read from the image of its first page', () => {
  expect(
    findFirstScan([{ ...pdf, previewUri: 'cache:/page.jpg' }, photo]),
  ).toEqual({
    fileUri: pdf.uri,
    imageUri: 'cache:/page.jpg',
  });
});

test('a picked PDF is passed over for the next photo', () => {
  expect(findFirstScan([pdf, photo])?.fileUri).toBe(photo.uri);
});
