import { runTransaction, type Firestore } from 'firebase/firestore';
import type { CalendarDate } from '../../domain/common/calendar';
import { DomainError } from '../../domain/common/DomainError';
import { listFulfillingUnitIds } from '../../domain/forms/access';
import {
  FORM_REQUESTS,
  SUBMITTED_FORMS,
  type FormDraft,
  type FormRequest,
  type SubmittedForm,
} from '../../domain/forms/FormRequest';
import {
  FORM_TEMPLATES,
  type FormTemplate,
} from '../../domain/forms/FormTemplate';
import type { User } from '../../domain/organisation/User';
import { getDocumentRef } from './firestore';
import type { ListQuery } from './ListQuery';

export const ALL_TEMPLATES_QUERY: ListQuery<FormTemplate> = {
  collection: FORM_TEMPLATES,
  filters: [],
  orderBy: [['sortName', 'asc']],
};

export const ACTIVE_TEMPLATES_QUERY: ListQuery<FormTemplate> = {
  ...ALL_TEMPLATES_QUERY,
  filters: [['active', '==', true]],
};

export function buildOwnFormsQuery(userId: string): ListQuery<FormRequest> {
  return {
    collection: FORM_REQUESTS,
    filters: [['requesterId', '==', userId]],
    orderBy: [['updatedAt', 'desc']],
  };
}

/** The user's submitted or approved leave that ends on or after `minEndDate`. */
export function buildOwnLeaveQuery(
  userId: string,
  minEndDate: CalendarDate,
): ListQuery<SubmittedForm> {
  return {
    collection: SUBMITTED_FORMS,
    filters: [
      ['requesterId', '==', userId],
      ['leaveEndDate', '>=', minEndDate],
    ],
    orderBy: [['leaveEndDate', 'asc']],
  };
}

export function buildFulfilmentQuery(user: User): ListQuery<SubmittedForm> {
  return {
    collection: SUBMITTED_FORMS,
    filters: [['fulfillingUnitId', 'in', listFulfillingUnitIds(user)]],
    orderBy: [['decidedAt', 'desc']],
  };
}

/** Uses a transaction, which rejects when the server is unreachable. `setDoc` would wait. */
export function writeDraft(
  firestore: Firestore,
  draft: FormDraft,
): Promise<void> {
  const formRef = getDocumentRef(firestore, FORM_REQUESTS, draft.id);
  return runTransaction(
    firestore,
    async transaction => {
      const stored = (await transaction.get(formRef)).data();
      if (stored && stored.status !== 'draft') {
        throw new DomainError('forms.notDraft');
      }
      transaction.set(formRef, { ...draft, files: stored?.files ?? [] });
    },
    { maxAttempts: 2 },
  );
}
