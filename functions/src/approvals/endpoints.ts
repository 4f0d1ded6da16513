import {
  FieldPath,
  FieldValue,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import {
  setDeputyContract,
  type deputySchema,
} from '../../../domain/approvals/contracts';
import { addCalendarDays } from '../../../domain/common/calendar';
import { DomainError } from '../../../domain/common/DomainError';
import {
  hasAnyRole,
  isActiveAtSite,
  MAIL_ROLES,
  USERS,
  type Deputy,
  type DeputyPeriod,
} from '../../../domain/organisation/User';
import { getDocumentRef } from '../runtime/collections';
import { defineCallable, type Endpoint } from '../runtime/Endpoint';
import { getStartOfDay } from '../runtime/getStartOfDay';
import { runCommand } from '../runtime/runCommand';
import type { CallContext } from '../runtime/Services';

/** The period runs in the time zone of the caller's own unit. */
async function resolveDeputy(
  { caller, directory, now }: CallContext,
  request: z.output<typeof deputySchema>,
): Promise<{ deputy: Deputy; period: DeputyPeriod }> {
  const [user, unit] = await Promise.all([
    directory.getUser(request.userId),
    caller.unitId ? directory.getUnit(caller.unitId) : null,
  ]);
  const sharedSiteId = caller.siteIds.find(siteId =>
    isActiveAtSite(user, siteId),
  );
  if (user.id === caller.id || !sharedSiteId || !hasAnyRole(user, MAIL_ROLES)) {
    throw new DomainError('approvals.invalidDeputy');
  }
  const { timeZone } = await directory.getSite(unit?.siteId ?? sharedSiteId);
  const period = {
    startsAt: getStartOfDay(request.startDate, timeZone),
    endsAt: getStartOfDay(addCalendarDays(request.endDate, 1), timeZone),
  };
  if (period.endsAt <= now) {
    throw new DomainError('approvals.periodInPast', { field: 'endDate' });
  }
  return { deputy: { ...request, userName: user.displayName }, period };
}

const setDeputy = defineCallable(
  setDeputyContract,
  { roles: MAIL_ROLES },
  (callContext, input) =>
    runCommand(callContext, input.commandId, async context => {
      const { firestore, reader } = context;
      const principal = await reader.get(USERS, context.caller.id);
      const resolved = input.deputy
        ? await resolveDeputy(context, input.deputy)
        : null;
      const periodPath = new FieldPath('deputyFor', principal.id);
      return {
        stage(batch: WriteBatch) {
          batch.update(
            getDocumentRef(firestore, USERS, principal.id),
            { deputy: resolved?.deputy ?? null },
            reader.getPrecondition(USERS, principal.id),
          );
          if (principal.deputy) {
            batch.update(
              getDocumentRef(firestore, USERS, principal.deputy.userId),
              periodPath,
              FieldValue.delete(),
            );
          }
          if (resolved) {
            batch.update(
              getDocumentRef(firestore, USERS, resolved.deputy.userId),
              periodPath,
              resolved.period,
            );
          }
          return null;
        },
      };
    }),
);

export const approvalsEndpoints: Endpoint[] = [setDeputy];
