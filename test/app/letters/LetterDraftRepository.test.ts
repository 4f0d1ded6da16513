import { expect, test } from 'vitest';
import { createEmptyLetterForm } from '../../../domain/letters/LetterForm';
import {
  LetterDraftRepository,
  type LetterDraft,
} from '../../../src/repositories/LetterDraftRepository';
import { createTemporaryUri } from '../../../src/services/fileUris';
import {
  createMemoryFileSystem,
  createMemoryKeyValueStore,
} from '../offline/memoryStorage';

const uri = createTemporaryUri('plan.pdf');
const bytes = Uint8Array.of(1, 2, 3);
const draft: LetterDraft = {
  id: 'draft-1',
  form: { ...createEmptyLetterForm('unit-1', 'en'), body: 'Dear Ms Benali,' },
  files: [
    {
      uri,
      fileName: 'plan.pdf',
      mime: 'application/pdf',
      sizeBytes: bytes.length,
    },
  ],
  removedAttachmentIds: [],
};

async function storeDraft() {
  const files = new Map<string, Uint8Array>([[uri, bytes]]);
  const adapters = {
    keyValueStore: createMemoryKeyValueStore(),
    fileSystem: createMemoryFileSystem(files),
  };
  const repository = new LetterDraftRepository(adapters, 'user-1', 'new');
  await repository.writeDraft(draft);
  return { files, adapters, repository };
}

test('reading a draft restores a temporary file that a restart removed', async () => {
  const { files, repository } = await storeDraft();
  files.delete(uri);
  await repository.readDraft();
  expect(files.get(uri)).toEqual(bytes);
});

test('another user of the device has no draft', async () => {
  const { adapters } = await storeDraft();
  expect(
    await new LetterDraftRepository(adapters, 'user-2', 'new').readDraft(),
  ).toBeNull();
});

test('a draft that becomes restricted is removed with the copies of its files', async () => {
  const { files, repository } = await storeDraft();
  await repository.writeDraft({
    ...draft,
    form: { ...draft.form, confidentiality: 'restricted' },
  });
  expect(await repository.readDraft()).toBeNull();
  expect([...files.keys()]).toEqual([uri]);
});
