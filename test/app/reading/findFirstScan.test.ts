import { expect, test } from 'vitest';
import { findFirstScan } from '../../../src/usecases/reading/findFirstScan';

const pdf = {
  uri: 'cache:/a.pdf',
  fileName: 'a.pdf',
  mime: 'application/pdf',
  sizeBytes: 1,
};
const photo = { ...pdf, uri: 'cache:/b.jpg', mime: 'image/jpeg' };

test('a PDF joined from camera pages is read before a later photo', () => {
  const cameraScan = { ...pdf, previewUri: 'cache:/page.jpg' };
  expect(findFirstScan([cameraScan, photo])).toBe(cameraScan);
});

test('a picked PDF is skipped for the next photo', () => {
  expect(findFirstScan([pdf, photo])).toBe(photo);
});

test('a picked PDF is read when there is no photo', () => {
  expect(findFirstScan([pdf])).toBe(pdf);
});
