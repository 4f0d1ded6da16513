import { expect, test } from 'vitest';
import { stageUpload } from '../../../dev/backend/stageUpload';
import { drawLetterPdf } from '../../../dev/sample/drawLetterPdf';
import { LEASE_LETTER, scanLetter } from '../../../dev/sample/scanLetter';
import { readUploadTextContract } from '../../../domain/reading/contracts';
import { createLockedPdf } from '../../support/documentFixtures';
import { getOutcome } from '../../support/getOutcome';
import { setUpBackend } from '../../support/setUpBackend';

const { backend, users } = await setUpBackend();
const pdf = await drawLetterPdf(LEASE_LETTER);

async function stageAndRead(
  content: Uint8Array,
  { owner = users.clerk, caller = users.clerk } = {},
) {
  const upload = await stageUpload(backend, owner, {
    fileName: 'Letter',
    content,
  });
  return backend.call(caller, readUploadTextContract, upload);
}

test('a staged PDF gives its subject', async () => {
  const { suggestions } = await stageAndRead(pdf);
  expect(suggestions.subject).toBe(LEASE_LETTER.subject);
});

test('a staged TIFF gives its subject', async () => {
  const scan = await scanLetter({ ...LEASE_LETTER, text: '' });
  const { suggestions } = await stageAndRead(await scan.tiff().toBuffer());
  expect(suggestions.subject).toBe(LEASE_LETTER.subject);
});

test('a locked PDF is refused by name', async () => {
  await expect(stageAndRead(await createLockedPdf())).rejects.toMatchObject({
    code: 'files.needsPassword',
    params: { fileName: 'Letter' },
  });
});

test('another user’s upload is not found', async () => {
  expect(await getOutcome(stageAndRead(pdf, { owner: users.processor }))).toBe(
    'files.uploadMissing',
  );
});

test('a caller who is not a clerk is refused', async () => {
  const { processor } = users;
  expect(
    await getOutcome(
      stageAndRead(pdf, { owner: processor, caller: processor }),
    ),
  ).toBe('common.forbidden');
});
