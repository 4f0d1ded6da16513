import type { CalendarDate } from '../../../domain/common/calendar';
import { DomainError } from '../../../domain/common/DomainError';
import { isFormApprover } from '../../../domain/forms/access';
import { getLeaveContextContract } from '../../../domain/forms/contracts';
import {
  SUBMITTED_FORMS,
  type SubmittedForm,
} from '../../../domain/forms/FormRequest';
import {
  getLeaveBalance,
  getStartOfYear,
  getYear,
  listOverlaps,
  MAX_ABSENCE_COUNT,
  toAbsences,
} from '../../../domain/forms/leave';
import { MAIL_ROLES } from '../../../domain/organisation/User';
import { getCollection, listDocuments } from '../runtime/collections';
import { defineCallable } from '../runtime/Endpoint';
import type { Services } from '../runtime/Services';
import { loadSubmittedForm, prefetchForm } from './formStore';

/** The submitted or approved leave that shares `field` with `form` and ends on or after `minEndDate`. */
function listRelatedLeave(
  { firestore }: Services,
  form: SubmittedForm,
  field: 'requesterId' | 'unitId',
  minEndDate: CalendarDate,
) {
  return listDocuments(
    getCollection(firestore, SUBMITTED_FORMS)
      .where(field, '==', form[field])
      .where('leaveEndDate', '>=', minEndDate)
      .orderBy('leaveEndDate')
      .limit(MAX_ABSENCE_COUNT),
  );
}

export const getLeaveContext = defineCallable(
  getLeaveContextContract,
  { roles: MAIL_ROLES, prefetch: prefetchForm },
  async (context, { formId }) => {
    const { caller, now } = context;
    const form = await loadSubmittedForm(context, formId);
    const { leave, requesterId } = form;
    if (
      !leave ||
      caller.id === requesterId ||
      !isFormApprover(caller, form, now)
    ) {
      throw new DomainError('common.forbidden');
    }
    const [requesterForms, unitForms] = await Promise.all([
      listRelatedLeave(
        context,
        form,
        'requesterId',
        getStartOfYear(leave.startDate),
      ),
      listRelatedLeave(context, form, 'unitId', leave.startDate),
    ]);
    const ownAbsences = toAbsences(
      requesterForms.filter(other => other.id !== formId),
    );
    const unitAbsences = toAbsences(
      unitForms.filter(other => other.requesterId !== requesterId),
    );
    return {
      balance: getLeaveBalance(ownAbsences, getYear(leave.startDate)),
      ownOverlaps: listOverlaps(leave, ownAbsences),
      colleagueAbsences: listOverlaps(leave, unitAbsences),
    };
  },
);
