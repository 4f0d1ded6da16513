import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildPurchaseInput } from '../../../dev/forms/createFormsClient';
import { DAY_MS } from '../../../domain/common/calendar';
import { deleteFormDraftContract } from '../../../domain/forms/contracts';
import {
  FORM_ATTACHMENTS,
  FORM_REQUESTS,
} from '../../../domain/forms/FormRequest';
import { sweepFiles } from '../../../functions/src/files/sweepFiles';
import { createWorkContext } from '../../../functions/src/runtime/Services';
import { getOutcome } from '../../support/getOutcome';
import { setUpFormsBackend } from './setUpFormsBackend';

const {
  backend,
  users,
  forms,
  template,
  quote,
  submitPurchase,
  putDraftWithFile,
} = await setUpFormsBackend();
const { employee } = users;
const { objectStore } = backend.services;

describe('files', () => {
  test('a draft’s file outlives the sweep', async () => {
    const { attachment } = await putDraftWithFile();
    await sweepFiles({
      ...createWorkContext(backend.services),
      now: Date.now() + 30 * DAY_MS,
    });
    expect(await objectStore.getObjectSize(attachment.storageKey)).toBe(
      quote.content.length,
    );
  });

  test('a file sent twice is stored once', async () => {
    const { draft, attachment } = await putDraftWithFile();
    await forms.attachFile(employee, draft.id, attachment.fileKey, quote);
    expect((await forms.getForm(draft.id)).files).toEqual([attachment]);
  });

  test('a draft that names a file of another form is refused', async () => {
    const { attachment } = await putDraftWithFile();
    expect(
      await getOutcome(
        forms.submitForm(
          employee,
          template,
          buildPurchaseInput('40', [attachment.fileKey]),
        ),
      ),
    ).toBe('forms.fileMissing');
  });

  test('a file removed from the draft is deleted at submission', async () => {
    const { draft, attachment } = await putDraftWithFile();
    await backend.updateDocument(
      FORM_REQUESTS,
      draft.id,
      buildPurchaseInput('40'),
    );
    await forms.submitDraft(employee, template, draft.id);
    expect(
      await backend.findDocument(FORM_ATTACHMENTS, attachment.id),
    ).toBeNull();
  });

  test('deleting a draft deletes its files', async () => {
    const { draft, attachment } = await putDraftWithFile();
    await backend.call(employee, deleteFormDraftContract, { formId: draft.id });
    expect(await objectStore.getObjectSize(attachment.storageKey)).toBeNull();
  });

  test('a submitted form takes no file and cannot be deleted', async () => {
    const formId = await submitPurchase();
    expect(
      await getOutcome(forms.attachFile(employee, formId, randomUUID(), quote)),
    ).toBe('forms.notDraft');
    expect(
      await getOutcome(
        backend.call(employee, deleteFormDraftContract, { formId }),
      ),
    ).toBe('forms.notDraft');
  });
});
