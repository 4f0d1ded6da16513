import type { WriteBatch } from 'firebase-admin/firestore';
import { DomainError } from '../../../../domain/common/DomainError';
import { JOBS } from '../../../../domain/common/Job';
import {
  EXPORT_RETENTION_MS,
  exportRegisterContract,
  getRegisterLinkContract,
  MAX_REGISTER_LINE_COUNT,
  REGISTER_JOB_KIND,
  REGISTER_JOBS,
  type RegisterRequest,
  type RegisterScope,
} from '../../../../domain/reports/contracts';
import { REGISTER_ROLES } from '../../../../domain/organisation/User';
import { createDownloadLink } from '../../files/storedFiles';
import { assertAtSite } from '../../intake/assertAtSite';
import { buildJob } from '../../jobs/buildJob';
import { getDocumentRef } from '../../runtime/collections';
import { defineCallable } from '../../runtime/Endpoint';
import { deriveId, runCommand } from '../../runtime/runCommand';
import type { CallContext } from '../../runtime/Services';
import { exportRegisterJob } from './exportRegisterJob';
import { countIssuedNumbers } from './issuedNumbers';

async function buildScope(
  { directory, caller, now }: CallContext,
  request: RegisterRequest,
): Promise<RegisterScope> {
  const site = await directory.getSite(request.siteId);
  return {
    ...request,
    siteCode: site.code,
    siteName: site.name,
    timeZone: site.timeZone,
    organisationName: site.letterhead.organisationName,
    requesterId: caller.id,
    requesterName: caller.displayName,
    requestedAt: now,
  };
}

export function assertLineCount(lineCount: number): void {
  if (lineCount === 0) {
    throw new DomainError('reports.emptyPeriod');
  }
  if (lineCount > MAX_REGISTER_LINE_COUNT) {
    throw new DomainError('reports.tooManyLines', {
      maxCount: MAX_REGISTER_LINE_COUNT,
    });
  }
}

export const exportRegister = defineCallable(
  exportRegisterContract,
  { roles: REGISTER_ROLES },
  (callContext, { commandId, request }) =>
    runCommand(callContext, commandId, async context => {
      const { firestore, caller, now } = context;
      assertAtSite(context, request.siteId);
      const scope = await buildScope(context, request);
      const totalCount = await countIssuedNumbers(firestore, scope);
      assertLineCount(totalCount);
      const job = buildJob(exportRegisterJob, {
        id: deriveId(context, commandId, 'job'),
        input: scope,
        createdBy: caller.id,
        createdAt: now,
      });
      return {
        stage(batch: WriteBatch) {
          batch.create(getDocumentRef(firestore, JOBS, job.id), {
            ...job,
            totalCount,
          });
          return { jobId: job.id };
        },
      };
    }),
);

export const getRegisterLink = defineCallable(
  getRegisterLinkContract,
  { roles: REGISTER_ROLES },
  async (context, { jobId, format }) => {
    const job = await context.reader.get(REGISTER_JOBS, jobId);
    if (job.createdBy !== context.caller.id || job.kind !== REGISTER_JOB_KIND) {
      throw new DomainError('common.forbidden');
    }
    assertAtSite(context, job.input.siteId);
    if (!job.result) {
      throw new DomainError('common.notFound');
    }
    if (context.now - job.createdAt > EXPORT_RETENTION_MS) {
      throw new DomainError('reports.exportExpired');
    }
    return createDownloadLink(context, job.result.files[format]);
  },
);
