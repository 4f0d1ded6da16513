import { FORM_REQUESTS } from '../../../domain/forms/FormRequest';
import { useSession } from '../../context/SessionContext';
import { buildOwnFormsQuery } from '../../repositories/formsRepository';
import { useLiveDocument } from '../useLiveDocument';
import { usePagedQuery } from '../usePagedQuery';

/** A live form. While the server is unreachable, the newer of its own cached copy and its row in My Forms. */
export function useFormRequest(formId: string | null) {
  const { user } = useSession();
  const document = useLiveDocument(FORM_REQUESTS, formId, { isCached: true });
  const isUnreachable =
    document.cachedAt !== null || document.error?.kind === 'unavailable';
  const list = usePagedQuery(
    isUnreachable ? buildOwnFormsQuery(user.id) : null,
    { isCached: true },
  );
  const row = list.rows.find(({ id }) => id === formId);
  if (row && row.updatedAt > (document.data?.updatedAt ?? 0)) {
    return {
      ...document,
      data: row,
      error: null,
      cachedAt: list.cachedAt,
      isSettled: true,
    };
  }
  return {
    ...document,
    isSettled: isUnreachable
      ? !list.isLoading
      : document.isLive || document.error !== null,
  };
}
