import { defineCollection } from '../../../domain/common/collection';
import { DomainError } from '../../../domain/common/DomainError';
import { getDocumentRef } from '../runtime/collections';
import { buildExpiry, type Expiring } from '../runtime/expiry';
import type { WorkContext } from '../runtime/Services';
import type { Email } from './Mailer';

const CLAIM_RETENTION_DAYS = 7;

export const NOTICE_CLAIMS = defineCollection<Expiring>('noticeClaims');

/**
 * Sends `email` from a job step, at most once for `noticeId`. The send is claimed
 * first, so a step that runs again after a crash sends nothing. A definite
 * failure releases the claim and throws `common.unavailable`, so the job retries.
 */
export async function sendNoticeOnce(
  { firestore, mailer, reader, now }: WorkContext,
  noticeId: string,
  email: Email,
): Promise<void> {
  if (await reader.find(NOTICE_CLAIMS, noticeId)) {
    return;
  }
  const claimRef = getDocumentRef(firestore, NOTICE_CLAIMS, noticeId);
  await claimRef.create(buildExpiry(now, CLAIM_RETENTION_DAYS));
  const outcome = await mailer.send(email);
  if (outcome.state === 'failed') {
    await claimRef.delete();
    throw new DomainError('common.unavailable');
  }
}
