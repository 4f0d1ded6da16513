import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { DomainError } from '../../../domain/common/DomainError';
import {
  getReferenceSeries,
  type IssuedReference,
} from '../../../domain/common/reference';
import { submitFormContract } from '../../../domain/forms/contracts';
import { buildFormApprovalRow } from '../../../domain/forms/formMoves';
import {
  FORM_REQUESTS,
  type SubmittedForm,
} from '../../../domain/forms/FormRequest';
import { FORM_TEMPLATES } from '../../../domain/forms/FormTemplate';
import { prepareSubmission } from '../../../domain/forms/prepareSubmission';
import { SITES } from '../../../domain/organisation/Site';
import { UNITS } from '../../../domain/organisation/Unit';
import { ROLES, USERS } from '../../../domain/organisation/User';
import { stagePendingApproval } from '../approvals/stagePendingApproval';
import { getDocumentRef } from '../runtime/collections';
import type { DocumentReader } from '../runtime/DocumentReader';
import { defineCallable } from '../runtime/Endpoint';
import { runCommand } from '../runtime/runCommand';
import type { CallContext } from '../runtime/Services';
import { AttachmentRemoval, partitionAttachments } from './formAttachments';
import { loadOwnDraft, prefetchForm, toFormState } from './formStore';

type SubmitInput = z.output<typeof submitFormContract.input>;

function prefetchSubmission(reader: DocumentReader, input: SubmitInput): void {
  prefetchForm(reader, input);
  reader.prefetch(FORM_TEMPLATES, input.templateId);
  reader.prefetch(UNITS, input.unitId);
  if (input.readHints) {
    const { siteId, unitIds, userIds } = input.readHints;
    reader.prefetch(SITES, siteId);
    unitIds.forEach(unitId => reader.prefetch(UNITS, unitId));
    userIds.forEach(userId => reader.prefetch(USERS, userId));
  }
}

async function loadSubmission(context: CallContext, input: SubmitInput) {
  const { caller, directory, reader } = context;
  const draft = await loadOwnDraft(context, input.formId);
  if (input.unitId !== caller.unitId || input.templateId !== draft.templateId) {
    throw new DomainError(
      caller.unitId ? 'common.versionConflict' : 'forms.noUnit',
    );
  }
  const template = await reader.get(FORM_TEMPLATES, input.templateId);
  if (!template.active) {
    throw new DomainError('forms.templateRetired');
  }
  if (template.version !== input.templateVersion) {
    throw new DomainError('forms.templateChanged');
  }
  const unit = await directory.getUnit(input.unitId);
  const site = await directory.getSite(unit.siteId);
  return { draft, template, unit, site, language: input.language };
}

function stageSubmittedForm(
  { firestore, reader }: CallContext,
  batch: WriteBatch,
  form: SubmittedForm,
): void {
  batch.update(
    getDocumentRef(firestore, FORM_REQUESTS, form.id),
    { ...form, lines: FieldValue.delete(), halfDays: FieldValue.delete() },
    reader.getPrecondition(FORM_REQUESTS, form.id),
  );
  stagePendingApproval(firestore, batch, form.id, buildFormApprovalRow(form));
}

export const submitForm = defineCallable(
  submitFormContract,
  { roles: ROLES, prefetch: prefetchSubmission },
  async (callContext, input) => {
    const removal = new AttachmentRemoval(callContext);
    const state = await runCommand(
      callContext,
      input.commandId,
      async context => {
        const submission = await loadSubmission(context, input);
        const prepared = await prepareSubmission(context, submission);
        const { used, unused, missingFileKeys } = partitionAttachments(
          submission.draft.files,
          prepared.values,
        );
        if (missingFileKeys.length > 0) {
          throw new DomainError('forms.fileMissing');
        }
        return {
          series: getReferenceSeries('form', submission.site, context.now),
          stage(batch: WriteBatch, { reference }: IssuedReference) {
            const form = { ...prepared, files: used, reference };
            stageSubmittedForm(context, batch, form);
            removal.stageDocuments(batch, unused);
            return toFormState(form);
          },
        };
      },
    );
    await removal.removeFiles();
    return state;
  },
);
