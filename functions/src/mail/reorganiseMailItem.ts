import {
  reorganiseMail,
  type Reorganisation,
} from '../../../domain/mail/reorganiseMail';
import type { WorkContext } from '../runtime/Services';
import { updateMailItem } from './mailStore';

export type ReorganisationRequest = Pick<
  Reorganisation,
  'caller' | 'successorUnitId' | 'handover'
>;

/** Idempotent. Call it after the change of the organisation is committed. Returns whether anything changed. */
export async function reorganiseMailItem(
  context: WorkContext,
  mailId: string,
  request: ReorganisationRequest,
): Promise<boolean> {
  const changes = await updateMailItem(
    context,
    mailId,
    (pair, { directory, now }) =>
      reorganiseMail({ ...request, directory, now }, pair),
  );
  return changes.length > 0;
}
