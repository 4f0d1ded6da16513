import { useState } from 'react';
import { DomainError } from '../../../domain/common/DomainError';
import { copyInput } from '../../../domain/forms/copyInput';
import { BLANK_INPUT, type FormInput } from '../../../domain/forms/FormInput';
import { useLanguage } from '../../i18n/useLanguage';
import type { FormDraftPayload } from '../../usecases/queue/formDraftHandler';
import type { StackParams } from '../useAppNavigation';
import { useQueueEntries, useQueueState } from '../useQueueState';
import { useFormRequest } from './useFormRequest';

export interface DraftSource {
  origin: 'blank' | 'stored' | 'copy';
  templateId: string;
  input: FormInput;
}

/** What the editor opens with. `source` is set once, so the draft's own later saves don't disturb typing. */
export function useDraftSource({
  formId,
  copyOfId,
  templateId,
}: StackParams['FormEditor']) {
  const language = useLanguage();
  const sourceId = formId ?? copyOfId ?? null;
  const stored = useFormRequest(sourceId);
  const { isLoaded: isQueueLoaded } = useQueueState();
  const unsentDraft = useQueueEntries<FormDraftPayload>('formDraft').find(
    ({ id }) => id === sourceId,
  )?.payload.draft;
  const [source, setSource] = useState<DraftSource | null>(
    templateId ? { origin: 'blank', templateId, input: BLANK_INPUT } : null,
  );

  const isSettled = isQueueLoaded && (stored.isSettled || !sourceId);
  const form = unsentDraft ?? (isSettled ? stored.data : null);
  if (!source && form) {
    if (!formId) {
      setSource({
        origin: 'copy',
        templateId: form.templateId,
        input: copyInput(form, language),
      });
    } else if (form.status === 'draft') {
      setSource({ origin: 'stored', templateId: form.templateId, input: form });
    }
  }
  const isMissing = !source && isSettled && !form;
  return {
    source,
    error: isMissing
      ? (stored.error ?? new DomainError('common.notFound'))
      : null,
    retry: stored.retry,
  };
}
