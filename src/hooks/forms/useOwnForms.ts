import { useMemo } from 'react';
import type { FormRequest } from '../../../domain/forms/FormRequest';
import { useSession } from '../../context/SessionContext';
import { buildOwnFormsQuery } from '../../repositories/formsRepository';
import type { FormDraftPayload } from '../../usecases/queue/formDraftHandler';
import { usePagedQuery } from '../usePagedQuery';
import { useQueueEntries } from '../useQueueState';

/** An unsent change replaces the server's draft, but never a form that was submitted meanwhile. */
function mergeUnsentDrafts(
  storedForms: FormRequest[],
  payloads: FormDraftPayload[],
): FormRequest[] {
  const changes = payloads.filter(({ draft }) =>
    storedForms.every(form => form.id !== draft.id || form.status === 'draft'),
  );
  return [
    ...changes.flatMap(({ draft, isDeleted }) => (isDeleted ? [] : [draft])),
    ...storedForms.filter(form =>
      changes.every(({ draft }) => draft.id !== form.id),
    ),
  ].sort((first, second) => second.updatedAt - first.updatedAt);
}

/** The user's forms, last changed first, with the drafts that are still on the device. */
export function useOwnForms() {
  const { user } = useSession();
  const result = usePagedQuery(buildOwnFormsQuery(user.id), { isCached: true });
  const entries = useQueueEntries<FormDraftPayload>('formDraft');
  const items = useMemo(
    () =>
      mergeUnsentDrafts(
        result.rows,
        entries.map(entry => entry.payload),
      ),
    [result.rows, entries],
  );
  return { ...result, items, unsentIds: entries.map(entry => entry.id) };
}
