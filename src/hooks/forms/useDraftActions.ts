import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { buildReadHints } from '../../../domain/forms/buildReadHints';
import { submitFormContract } from '../../../domain/forms/contracts';
import { fitInput, type FormInput } from '../../../domain/forms/FormInput';
import type {
  FormAttachment,
  FormDraft,
} from '../../../domain/forms/FormRequest';
import type { FormTemplate } from '../../../domain/forms/FormTemplate';
import { useQueue } from '../../context/QueueContext';
import { useSession } from '../../context/SessionContext';
import { useLanguage } from '../../i18n/useLanguage';
import { DraftWriter } from '../../usecases/forms/DraftWriter';
import { useUnit } from '../organisation/useUnit';
import { useCommand } from '../useCommand';
import { useDraftAutosave } from './useDraftAutosave';
import type { DraftSource } from './useDraftSource';

export interface DraftSetup {
  formId: string;
  unitId: string;
  template: FormTemplate;
  source: DraftSource;
  storedFiles: FormAttachment[];
}

/** Saves, submits and deletes the draft that `form` holds. */
export function useDraftActions(
  form: UseFormReturn<FormInput>,
  { formId, unitId, template, source, storedFiles }: DraftSetup,
) {
  const { user } = useSession();
  const language = useLanguage();
  const queue = useQueue();
  const unit = useUnit(unitId).data;
  const parentUnit = useUnit(unit?.parentUnitId ?? null).data;
  const [writer] = useState(() => new DraftWriter(queue, formId));
  const { mutateAsync: submitForm } = useCommand(submitFormContract);

  const buildDraft = (): FormDraft => ({
    ...fitInput(template, form.getValues()),
    id: formId,
    status: 'draft',
    templateId: template.id,
    templateName: template.name,
    kind: template.kind,
    requesterId: user.id,
    unitId,
    files: storedFiles,
    updatedAt: Date.now(),
  });
  const { status, saveDraft, cancelSave } = useDraftAutosave(
    form,
    source.origin,
    () => writer.saveDraft(buildDraft()),
  );

  const submission = useMutation({
    async mutationFn() {
      cancelSave();
      await writer.sendDraft(buildDraft());
      return submitForm({
        formId,
        unitId,
        language,
        templateId: template.id,
        templateVersion: template.version,
        readHints: unit && buildReadHints(template, unit, parentUnit ?? null),
      });
    },
    onSuccess: cancelSave,
  });
  const deletion = useMutation({
    mutationFn() {
      cancelSave();
      return writer.deleteDraft(buildDraft());
    },
  });

  return { writer, status, saveDraft, submission, deletion };
}
