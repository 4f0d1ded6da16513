import { expect, test } from 'vitest';
import { selectAttachments } from '../../../domain/files/selectAttachments';
import { MAX_ATTACHMENT_BYTES } from '../../../domain/files/StagedUpload';

const validFile = {
  fileName: 'letter.pdf',
  mime: 'application/pdf',
  sizeBytes: MAX_ATTACHMENT_BYTES,
};

test.each([
  ['files.wrongType', { mime: 'text/plain' }],
  ['files.empty', { sizeBytes: 0 }],
  ['files.tooLarge', { sizeBytes: MAX_ATTACHMENT_BYTES + 1 }],
])('%s names the file and leaves its slot to the next', (code, fields) => {
  const invalidFile = { ...validFile, fileName: 'invalid', ...fields };
  expect(selectAttachments([invalidFile, validFile], 1)).toMatchObject({
    accepted: [validFile],
    refusals: [{ code, params: { fileName: 'invalid' } }],
  });
});

test('a file past the count limit is named', () => {
  expect(
    selectAttachments([validFile, { ...validFile, fileName: 'extra.pdf' }], 1)
      .refusals,
  ).toMatchObject([
    { code: 'files.tooMany', params: { fileName: 'extra.pdf' } },
  ]);
});
