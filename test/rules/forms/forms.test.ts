import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { v5 as uuidV5 } from 'uuid';
import { describe, expect, test } from 'vitest';
import { getClientFirestore } from '../../../dev/backend/getClientFirestore';
import { getFileLinkContract } from '../../../domain/files/contracts';
import type { FormAttachment } from '../../../domain/forms/FormRequest';
import type { User } from '../../../domain/organisation/User';
import { setUpFormsBackend } from '../../functions/forms/setUpFormsBackend';
import { getOutcome } from '../../support/getOutcome';

const {
  backend,
  users,
  units,
  forms,
  template,
  submitPurchase,
  putDraftWithFile,
} = await setUpFormsBackend();
const {
  employee,
  manager,
  admin,
  director,
  processor,
  legalProcessor,
  legalManager,
} = users;
const CALLERS = {
  employee,
  manager,
  deputy: users.secondProcessor,
  admin,
  director,
  processor,
  legalProcessor,
  legalManager,
  signedOut: null,
};

function getFormRef(user: User | null, formId: string) {
  return doc(getClientFirestore(backend, user), 'formRequests', formId);
}

async function listAllowedCallers(
  sendRequest: (user: User | null) => Promise<unknown>,
): Promise<string[]> {
  const outcomes = await Promise.all(
    Object.values(CALLERS).map(user => getOutcome(sendRequest(user))),
  );
  return Object.keys(CALLERS).filter((_, index) => outcomes[index] === 'ok');
}

/** Checks the form, its attachment's document and the link to its file. */
async function expectReaders(
  { id: fileId, parentId }: FormAttachment,
  expectedNames: string[],
): Promise<void> {
  expect({
    form: await listAllowedCallers(user => getDoc(getFormRef(user, parentId))),
    attachment: await listAllowedCallers(user =>
      getDoc(doc(getClientFirestore(backend, user), 'attachments', fileId)),
    ),
    link: await listAllowedCallers(user =>
      backend.call(user, getFileLinkContract, {
        parentType: 'form',
        parentId,
        fileId,
      }),
    ),
  }).toEqual({
    form: expectedNames,
    attachment: expectedNames,
    link: expectedNames,
  });
}

function listAllowedToQuery(field: string, value: string): Promise<string[]> {
  return listAllowedCallers(user =>
    getDocs(
      query(
        collection(getClientFirestore(backend, user), 'formRequests'),
        where(field, '==', value),
      ),
    ),
  );
}

describe('a form and its files are read', () => {
  test('by the requester alone while it is a draft', async () => {
    await expectReaders((await putDraftWithFile()).attachment, ['employee']);
  });

  test('also by the approver and their deputy once it is submitted', async () => {
    const { draft, attachment } = await putDraftWithFile();
    await forms.submitDraft(employee, template, draft.id);
    await expectReaders(attachment, ['employee', 'manager', 'deputy']);
  });

  test('also by the fulfilling unit once it is approved', async () => {
    const { draft, attachment } = await putDraftWithFile();
    await forms.submitDraft(employee, template, draft.id);
    await forms.decideForm(manager, draft.id);
    await expectReaders(attachment, [
      'employee',
      'manager',
      'legalProcessor',
      'legalManager',
    ]);
  });
});

describe('lists', () => {
  test('only the requester lists their forms', async () => {
    expect(await listAllowedToQuery('requesterId', employee.id)).toEqual([
      'employee',
    ]);
  });

  test('a unit’s fulfilment list is closed to its employees and to other units', async () => {
    expect(
      await listAllowedToQuery('fulfillingUnitId', units.finance.id),
    ).toEqual(['manager', 'deputy', 'processor']);
  });
});

describe('writes', () => {
  test('only the requester creates a draft', async () => {
    const draft = forms.buildDraft(employee, template);
    const createDraft = (user: User | null, id = randomUUID()) =>
      setDoc(getFormRef(user, id), { ...draft, id });
    expect(await listAllowedCallers(user => createDraft(user))).toEqual([
      'employee',
    ]);
  });

  test('only the requester changes a draft', async () => {
    const { id } = await forms.putDraft(employee, template);
    expect(
      await listAllowedCallers(user =>
        updateDoc(getFormRef(user, id), { 'values.reason': 'Changed' }),
      ),
    ).toEqual(['employee']);
  });

  test('nobody takes over another user’s draft', async () => {
    const { id } = await forms.putDraft(employee, template);
    await assertFails(
      updateDoc(getFormRef(manager, id), { requesterId: manager.id }),
    );
  });

  test.each([
    { status: 'submitted' },
    { status: 'approved' },
    { reference: 'FRM-HQ1-2027-000001' },
    { decidedBy: 'someone' },
    { decisionComment: 'Agreed' },
    { approval: { steps: [] } },
    { fulfillingUnitId: 'unit' },
    { leaveEndDate: '2027-07-15' },
    { requesterId: 'someone' },
    { files: [{ id: 'file' }] },
    { values: 'text' },
    { lines: {} },
    { kind: 'loan' },
  ])('the owner cannot set %j', async fields => {
    const draft = forms.buildDraft(employee, template);
    const formRef = getFormRef(employee, draft.id);
    await assertFails(setDoc(formRef, { ...draft, ...fields }));
    await assertSucceeds(setDoc(formRef, draft));
    await assertFails(setDoc(formRef, { ...draft, ...fields }));
  });

  test('a draft cannot take an id of the kind that mail items have', async () => {
    const id = uuidV5('mail', randomUUID());
    await assertFails(
      setDoc(getFormRef(employee, id), {
        ...forms.buildDraft(employee, template),
        id,
      }),
    );
  });

  test('the owner cannot change, replace or delete a submitted form', async () => {
    const id = await submitPurchase();
    const formRef = getFormRef(employee, id);
    await assertFails(updateDoc(formRef, { 'values.reason': 'Changed' }));
    await assertFails(
      setDoc(formRef, { ...forms.buildDraft(employee, template), id }),
    );
    await assertFails(deleteDoc(formRef));
  });

  test('no client writes a template', async () => {
    expect(
      await listAllowedCallers(user =>
        updateDoc(
          doc(getClientFirestore(backend, user), 'formTemplates', template.id),
          { active: false },
        ),
      ),
    ).toEqual([]);
  });
});
