import type { WriteBatch } from 'firebase-admin/firestore';
import { DomainError } from '../../../domain/common/DomainError';
import { pickChangedFields } from '../../../domain/common/objects';
import { canReadForm } from '../../../domain/forms/access';
import type { FormState } from '../../../domain/forms/contracts';
import { buildFormApprovalRow } from '../../../domain/forms/formMoves';
import {
  FORM_REQUESTS,
  SUBMITTED_FORMS,
  type FormDraft,
  type FormRequest,
  type SubmittedForm,
} from '../../../domain/forms/FormRequest';
import { stagePendingApproval } from '../approvals/stagePendingApproval';
import { getDocumentRef } from '../runtime/collections';
import type { DocumentReader } from '../runtime/DocumentReader';
import type { CallContext, WorkContext } from '../runtime/Services';

export function prefetchForm(
  reader: DocumentReader,
  { formId }: { formId: string },
): void {
  reader.prefetch(FORM_REQUESTS, formId);
}

/** Throws `common.notFound` for a missing form and for one that the caller may not read. */
export async function loadReadableForm(
  { caller, reader, now }: CallContext,
  formId: string,
): Promise<FormRequest> {
  const form = await reader.get(FORM_REQUESTS, formId);
  if (!canReadForm(caller, form, now)) {
    throw new DomainError('common.notFound');
  }
  return form;
}

export async function loadOwnDraft(
  context: CallContext,
  formId: string,
): Promise<FormDraft> {
  const form = await loadReadableForm(context, formId);
  if (form.status !== 'draft') {
    throw new DomainError('forms.notDraft');
  }
  return form;
}

/** Checks no access, so that a deputy who has just lost it can be told why. Each command authorises its caller. */
export async function loadSubmittedForm(
  { reader }: WorkContext,
  formId: string,
): Promise<SubmittedForm> {
  const form = await reader.get(FORM_REQUESTS, formId);
  if (form.status === 'draft') {
    throw new DomainError('common.notFound');
  }
  return form;
}

export function toFormState({
  id,
  reference,
  status,
}: SubmittedForm): FormState {
  return { id, reference, status };
}

/** Stages a form and its Approvals row. The commit fails if the form changed after `before` was read. */
export function stageFormChange(
  { firestore, reader }: WorkContext,
  batch: WriteBatch,
  before: SubmittedForm,
  after: SubmittedForm,
): FormState {
  batch.update(
    getDocumentRef(firestore, SUBMITTED_FORMS, after.id),
    pickChangedFields(before, after),
    reader.getPrecondition(FORM_REQUESTS, after.id),
  );
  stagePendingApproval(firestore, batch, after.id, buildFormApprovalRow(after));
  return toFormState(after);
}
