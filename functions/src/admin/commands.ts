import isEqual from 'fast-deep-equal';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { canHandleMail } from '../../../domain/admin/adminScope';
import { applyDeactivation } from '../../../domain/admin/applyDeactivation';
import { applyRetirement } from '../../../domain/admin/applyRetirement';
import { applySite } from '../../../domain/admin/applySite';
import { applyUnit } from '../../../domain/admin/applyUnit';
import { applyUser } from '../../../domain/admin/applyUser';
import type { AuditRecord } from '../../../domain/admin/AuditEntry';
import {
  deactivateUserContract,
  retireUnitContract,
  saveSettingsContract,
  saveSiteContract,
  saveUnitContract,
  saveUserContract,
  type AdminResult,
} from '../../../domain/admin/contracts';
import {
  describeSettingsChange,
  describeSiteChange,
  describeUnitChange,
  describeUserChange,
} from '../../../domain/admin/describeChanges';
import {
  getSiteFields,
  getExpectedUnitFields,
  getUserFields,
} from '../../../domain/admin/editableFields';
import {
  ALL_APPROVALS,
  buildMailScopes,
} from '../../../domain/admin/workScopes';
import type { Contract } from '../../../domain/common/contract';
import { DomainError } from '../../../domain/common/DomainError';
import {
  ORGANISATION_SETTINGS_ID,
  SETTINGS,
} from '../../../domain/organisation/OrganisationSettings';
import { getDocumentRef } from '../runtime/collections';
import { defineCallable } from '../runtime/Endpoint';
import { runCommand } from '../runtime/runCommand';
import { OrganisationWriter } from './OrganisationWriter';
import type { ReorganiseInput } from './reorganiseJob';

interface AdminPlan {
  id: string;
  record: AuditRecord;
  followUp?: Partial<ReorganiseInput>;
  stageOtherWrites?(batch: WriteBatch): void;
}

function defineAdminCommand<Schema extends z.ZodType<{ commandId: string }>>(
  contract: Contract<Schema, AdminResult>,
  buildPlan: (
    writer: OrganisationWriter,
    input: z.output<Schema>,
  ) => Promise<AdminPlan>,
) {
  return defineCallable(contract, { roles: ['admin'] }, (callContext, input) =>
    runCommand<AdminResult>(callContext, input.commandId, async context => {
      const writer = await OrganisationWriter.open(context, context.caller.id);
      const { id, record, followUp, stageOtherWrites } = await buildPlan(
        writer,
        input,
      );
      return {
        stage(batch: WriteBatch) {
          stageOtherWrites?.(batch);
          return { id, jobId: writer.stageChanges(batch, [record], followUp) };
        },
      };
    }),
  );
}

function assertExpectedFields(
  expectedFields: object | null,
  storedFields: object | null,
): void {
  if (expectedFields && !isEqual(expectedFields, storedFields)) {
    throw new DomainError('common.versionConflict');
  }
}

export const saveSite = defineAdminCommand(
  saveSiteContract,
  async ({ draft }, input) => {
    const before = input.siteId
      ? await draft.sites.getById(input.siteId)
      : null;
    assertExpectedFields(input.expectedFields, before && getSiteFields(before));
    const site = await applySite(draft, before, input.site);
    return { id: site.id, record: describeSiteChange(before, site) };
  },
);

export const saveUnit = defineAdminCommand(
  saveUnitContract,
  async ({ draft }, input) => {
    const before = input.unitId
      ? await draft.units.getById(input.unitId)
      : null;
    assertExpectedFields(
      input.expectedFields,
      before && getExpectedUnitFields(before),
    );
    const unit = await applyUnit(draft, before, input.unit);
    return {
      id: unit.id,
      record: await describeUnitChange(draft, before, unit),
    };
  },
);

export const saveUser = defineAdminCommand(
  saveUserContract,
  async ({ draft }, input) => {
    const before = input.userId
      ? await draft.users.getById(input.userId)
      : null;
    assertExpectedFields(input.expectedFields, before && getUserFields(before));
    const user = await applyUser(draft, before, input.user);
    return {
      id: user.id,
      record: await describeUserChange(draft, before, user),
    };
  },
);

export const saveSettings = defineAdminCommand(
  saveSettingsContract,
  async ({ context, draft }, { settings, expectedFields }) => {
    const caller = await draft.getCaller();
    if (caller.siteIds.length < (await draft.countSites())) {
      throw new DomainError('admin.needsEverySite');
    }
    const before = await context.directory.getSettings();
    assertExpectedFields(expectedFields, before);
    const hasNewAlternate =
      settings.alternateApproverId !== before.alternateApproverId;
    if (hasNewAlternate && settings.alternateApproverId) {
      const alternate = await draft.users.getById(settings.alternateApproverId);
      if (!canHandleMail(alternate)) {
        throw new DomainError('admin.invalidAlternate', {
          field: 'alternateApproverId',
          name: alternate.displayName,
        });
      }
    }
    return {
      id: ORGANISATION_SETTINGS_ID,
      record: await describeSettingsChange(draft, before, settings),
      followUp: { scopes: hasNewAlternate ? [ALL_APPROVALS] : [] },
      stageOtherWrites: batch =>
        batch.set(
          getDocumentRef(context.firestore, SETTINGS, ORGANISATION_SETTINGS_ID),
          settings,
        ),
    };
  },
);

export const deactivateUser = defineAdminCommand(
  deactivateUserContract,
  async ({ draft }, { userId, successorUserId }) => {
    const before = await draft.users.getById(userId);
    if (!before.active) {
      throw new DomainError('common.versionConflict');
    }
    const successor = successorUserId
      ? await draft.users.getById(successorUserId)
      : null;
    const record = await describeUserChange(
      draft,
      before,
      await applyDeactivation(draft, before, successor),
    );
    if (successor) {
      record.changes.push({
        field: 'successor',
        before: null,
        after: successor.displayName,
      });
    }
    return {
      id: userId,
      record: { ...record, action: 'userDeactivated' },
      followUp: {
        handover: successor && { fromUserId: userId, toUserId: successor.id },
      },
    };
  },
);

export const retireUnit = defineAdminCommand(
  retireUnitContract,
  async ({ draft }, { unitId, successorUnitId, isMerge }) => {
    const before = await draft.units.getById(unitId);
    const successor = successorUnitId
      ? await draft.units.getById(successorUnitId)
      : null;
    const record = await describeUnitChange(
      draft,
      before,
      await applyRetirement(draft, before, successor),
    );
    // Merging a retired unit into its successor changes no document, but still moves its closed mail.
    const hasSameSuccessor = before.successorUnitId === successorUnitId;
    return {
      id: unitId,
      record: { ...record, action: isMerge ? 'unitMerged' : 'unitRetired' },
      followUp: {
        mergedUnitId: isMerge ? unitId : null,
        scopes:
          isMerge && hasSameSuccessor
            ? buildMailScopes('ownerUnitId', [unitId], 'all')
            : [],
      },
    };
  },
);
