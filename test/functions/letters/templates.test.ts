import { expect, test } from 'vitest';
import { buildUser } from '../../../dev/backend/builders';
import {
  deleteLetterTemplateContract,
  saveLetterTemplateContract,
} from '../../../domain/letters/contracts';
import { LETTER_TEMPLATES } from '../../../domain/letters/LetterTemplate';
import { USERS } from '../../../domain/organisation/User';
import { getOutcome } from '../../support/getOutcome';
import { setUpBackend } from '../../support/setUpBackend';

const { backend, units, users } = await setUpBackend();

function saveTemplate(
  target: { id: string; version: number } | null,
  body = 'Dear {{recipient}},',
  caller = users.admin,
) {
  return backend.call(caller, saveLetterTemplateContract, {
    target,
    fields: { name: 'Answer', language: 'en', subject: '', body },
  });
}

const createTemplate = async () => ({
  id: (await saveTemplate(null)).templateId,
  version: 1,
});

test('an edit raises the version', async () => {
  const target = await createTemplate();
  await saveTemplate(target, 'Madam,');
  expect(await backend.getDocument(LETTER_TEMPLATES, target.id)).toMatchObject({
    body: 'Madam,',
    version: 2,
  });
});

test('an edit of an older version is a conflict', async () => {
  const target = await createTemplate();
  await saveTemplate(target, 'Madam,');
  expect(await getOutcome(saveTemplate(target, 'Sir,'))).toBe(
    'common.versionConflict',
  );
});

test('an unknown merge field is refused', async () => {
  expect(await getOutcome(saveTemplate(null, 'Dear {{recipent}},'))).toBe(
    'letters.unknownMergeField',
  );
});

test('a manager cannot save a template', async () => {
  expect(await getOutcome(saveTemplate(null, 'Madam,', users.manager))).toBe(
    'common.forbidden',
  );
});

test('an admin of only some sites cannot save a template', async () => {
  const siteAdmin = buildUser(units.branch, { role: 'admin' });
  await backend.putDocuments(USERS, [siteAdmin]);
  expect(await getOutcome(saveTemplate(null, 'Madam,', siteAdmin))).toBe(
    'admin.needsEverySite',
  );
});

test('an admin deletes a template', async () => {
  const target = await createTemplate();
  await backend.call(users.admin, deleteLetterTemplateContract, { target });
  expect(await backend.findDocument(LETTER_TEMPLATES, target.id)).toBeNull();
});
