import { DomainError } from '../../../domain/common/DomainError';
import { FORM_TEMPLATES } from '../../../domain/forms/FormTemplate';
import { useLiveDocument } from '../useLiveDocument';
import { useActiveTemplates } from './useActiveTemplates';

/** A live template, active or retired. Offline it comes from the cached list of active ones. */
export function useFormTemplate(templateId: string | null) {
  const { data, error, retry } = useLiveDocument(FORM_TEMPLATES, templateId);
  const cachedTemplate = useActiveTemplates().data?.find(
    ({ id }) => id === templateId,
  );
  return {
    data: data ?? cachedTemplate,
    error: data === null ? new DomainError('common.notFound') : error,
    retry,
  };
}
