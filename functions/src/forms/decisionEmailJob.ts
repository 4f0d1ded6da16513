import type { WriteBatch } from 'firebase-admin/firestore';
import { DomainError } from '../../../domain/common/DomainError';
import { JOBS, type Job } from '../../../domain/common/Job';
import { PREFERENCES } from '../../../domain/common/Preferences';
import { SUBMITTED_FORMS } from '../../../domain/forms/FormRequest';
import { buildJob } from '../jobs/buildJob';
import { getDocumentRef } from '../runtime/collections';
import { defineJob } from '../runtime/Endpoint';
import type { WorkContext } from '../runtime/Services';
import { composeDecisionEmail } from './composeDecisionEmail';

/** A failed delivery is retried. One whose outcome is unknown is not, so that no e-mail arrives twice. */
export const decisionEmailJob = defineJob(
  'formDecisionEmail',
  async (
    { directory, mailer, reader },
    job: Job<{ formId: string }, null, null>,
  ) => {
    const form = await reader.get(SUBMITTED_FORMS, job.input.formId);
    const [requester, site, preferences] = await Promise.all([
      directory.getUser(form.requesterId),
      directory.getSite(form.siteId),
      reader.find(PREFERENCES, form.requesterId),
    ]);
    if (requester.active) {
      const outcome = await mailer.send({
        ...composeDecisionEmail(
          form,
          requester,
          preferences?.language ?? site.language,
        ),
        to: { name: requester.displayName, address: requester.email },
        fromName: 'Chancery',
        isAutomatic: true,
      });
      if (outcome.state === 'failed') {
        throw new DomainError('common.unavailable');
      }
    }
    return { isDone: true, result: null };
  },
);

export function stageDecisionEmailJob(
  { firestore, now }: WorkContext,
  batch: WriteBatch,
  formId: string,
): void {
  const job = buildJob(decisionEmailJob, {
    id: `${decisionEmailJob.kind}-${formId}`,
    input: { formId },
    createdBy: null,
    createdAt: now,
  });
  batch.create(getDocumentRef(firestore, JOBS, job.id), job);
}
