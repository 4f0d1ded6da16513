import { randomUUID } from 'node:crypto';
import type { DecisionOutcome } from '../../domain/approvals/Approval';
import {
  attachFormFilesContract,
  decideFormContract,
  saveFormTemplateContract,
  submitFormContract,
  withdrawFormContract,
  type ReadHints,
} from '../../domain/forms/contracts';
import { BLANK_INPUT, type FormInput } from '../../domain/forms/FormInput';
import {
  FORM_REQUESTS,
  SUBMITTED_FORMS,
  type FormDraft,
} from '../../domain/forms/FormRequest';
import {
  FORM_TEMPLATES,
  type FormTemplate,
  type TemplateDefinitionInput,
} from '../../domain/forms/FormTemplate';
import type { User } from '../../domain/organisation/User';
import { stageUpload, type FileContent } from '../backend/stageUpload';
import type { Backend } from '../backend/startBackend';

interface DecisionOptions {
  outcome?: DecisionOutcome;
  stepNumber?: number;
  comment?: string;
}

export function buildLeaveInput(
  startDate: string,
  endDate: string,
): Partial<FormInput> {
  return {
    values: { leaveType: 'Annual leave', period: { startDate, endDate } },
  };
}

export function buildPurchaseInput(
  unitPrice: string,
  quoteKeys: string[] = [],
): Partial<FormInput> {
  return {
    values: { reason: 'Replacement', quotes: quoteKeys },
    lines: [{ description: 'Laptop', quantity: '1', unitPrice }],
  };
}

/** Drives forms through the real functions. Drafts are written directly, as their owners write them. */
export function createFormsClient(backend: Backend) {
  const getForm = (formId: string) =>
    backend.getDocument(SUBMITTED_FORMS, formId);

  async function saveTemplate(
    admin: User,
    definition: TemplateDefinitionInput,
    target: FormTemplate | null = null,
  ) {
    const { templateId } = await backend.call(admin, saveFormTemplateContract, {
      target,
      definition,
    });
    return backend.getDocument(FORM_TEMPLATES, templateId);
  }

  function buildDraft(
    requester: User,
    template: FormTemplate,
    input: Partial<FormInput> = {},
  ): FormDraft {
    return {
      ...BLANK_INPUT,
      ...input,
      id: randomUUID(),
      status: 'draft',
      kind: template.kind,
      templateId: template.id,
      templateName: template.name,
      requesterId: requester.id,
      unitId: String(requester.unitId),
      files: [],
      updatedAt: backend.clock.getNow(),
    };
  }

  async function putDraft(
    requester: User,
    template: FormTemplate,
    input?: Partial<FormInput>,
  ) {
    const draft = buildDraft(requester, template, input);
    await backend.putDocuments(FORM_REQUESTS, [draft]);
    return draft;
  }

  async function attachFile(
    caller: User,
    formId: string,
    fileKey: string,
    file: FileContent,
  ) {
    const upload = await stageUpload(backend, caller, file);
    await backend.call(caller, attachFormFilesContract, {
      formId,
      uploads: [{ ...upload, fileKey }],
    });
  }

  function submitDraft(
    caller: User,
    template: FormTemplate,
    formId: string,
    options: { commandId?: string; readHints?: ReadHints } = {},
  ) {
    return backend.call(caller, submitFormContract, {
      ...options,
      formId,
      templateId: template.id,
      templateVersion: template.version,
      unitId: String(caller.unitId),
      language: 'en',
    });
  }

  async function submitForm(
    requester: User,
    template: FormTemplate,
    input: Partial<FormInput>,
  ) {
    const { id } = await putDraft(requester, template, input);
    return submitDraft(requester, template, id);
  }

  function decideForm(
    caller: User,
    formId: string,
    options: DecisionOptions = {},
  ) {
    return backend.call(caller, decideFormContract, {
      formId,
      outcome: 'approved',
      stepNumber: 1,
      ...options,
    });
  }

  function withdrawForm(caller: User, formId: string) {
    return backend.call(caller, withdrawFormContract, { formId });
  }

  return {
    getForm,
    saveTemplate,
    buildDraft,
    putDraft,
    attachFile,
    submitDraft,
    submitForm,
    decideForm,
    withdrawForm,
  };
}
