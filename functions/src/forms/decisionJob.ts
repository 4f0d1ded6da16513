import type { WriteBatch } from 'firebase-admin/firestore';
import { JOBS, type Job } from '../../../domain/common/Job';
import { PREFERENCES } from '../../../domain/common/Preferences';
import { SUBMITTED_FORMS } from '../../../domain/forms/FormRequest';
import { sendNoticeOnce } from '../email/sendNoticeOnce';
import { buildJob } from '../jobs/buildJob';
import { getDocumentRef } from '../runtime/collections';
import { defineJob } from '../runtime/Endpoint';
import type { WorkContext } from '../runtime/Services';
import { composeDecisionEmail } from './composeDecisionEmail';
import { reorganiseForm } from './reorganiseForm';

async function sendDecisionEmail(
  context: WorkContext,
  formId: string,
  noticeId: string,
): Promise<void> {
  const { directory, reader } = context;
  const form = await reader.get(SUBMITTED_FORMS, formId);
  const [requester, site, preferences] = await Promise.all([
    directory.getUser(form.requesterId),
    directory.getSite(form.siteId),
    reader.find(PREFERENCES, form.requesterId),
  ]);
  if (!requester.active) {
    return;
  }
  await sendNoticeOnce(context, noticeId, {
    ...composeDecisionEmail(
      form,
      requester,
      preferences?.language ?? site.language,
    ),
    to: { name: requester.displayName, address: requester.email },
    fromName: 'Chancery',
    isAutomatic: true,
  });
}

/** Follows a form's final decision. */
export const decisionJob = defineJob(
  'formDecision',
  async (context, { id, input }: Job<{ formId: string }, null, null>) => {
    // The template may name a fulfilling unit that has since been merged.
    await reorganiseForm(context, input.formId, { handover: null });
    await sendDecisionEmail(context, input.formId, id);
    return { isDone: true, result: null };
  },
);

export function stageDecisionJob(
  { firestore, now }: WorkContext,
  batch: WriteBatch,
  formId: string,
): void {
  const job = buildJob(decisionJob, {
    id: `${decisionJob.kind}-${formId}`,
    input: { formId },
    createdBy: null,
    createdAt: now,
  });
  batch.create(getDocumentRef(firestore, JOBS, job.id), job);
}
