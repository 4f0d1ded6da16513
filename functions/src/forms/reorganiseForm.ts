import isEqual from 'fast-deep-equal';
import { applyReorganisation } from '../../../domain/forms/formMoves';
import { FORM_REQUESTS } from '../../../domain/forms/FormRequest';
import type { ReorganisationRequest } from '../mail/reorganiseMailItem';
import { retryOnContention } from '../runtime/contention';
import type { WorkContext } from '../runtime/Services';
import { stageFormChange } from './formStore';

/**
 * Idempotent. Call it after the change of the organisation is committed. Returns whether
 * anything changed, which is false for a draft and for an id that names no form.
 */
export function reorganiseForm(
  workContext: WorkContext,
  formId: string,
  { handover }: Pick<ReorganisationRequest, 'handover'>,
): Promise<boolean> {
  return retryOnContention(workContext, async context => {
    const form = await context.reader.find(FORM_REQUESTS, formId);
    if (!form || form.status === 'draft') {
      return false;
    }
    const refreshed = await applyReorganisation(
      context.directory,
      form,
      handover,
    );
    if (isEqual(form, refreshed)) {
      return false;
    }
    const batch = context.firestore.batch();
    stageFormChange(context, batch, form, refreshed);
    await batch.commit();
    return true;
  });
}
