import { v4 as createUuid } from 'uuid';
import {
  saveUnitContract,
  saveUserContract,
} from '../../../domain/admin/contracts';
import {
  getUnitFields,
  getUserFields,
} from '../../../domain/admin/editableFields';
import type { UserFields } from '../../../domain/admin/schemas';
import type { Unit } from '../../../domain/organisation/Unit';
import type { Role, User } from '../../../domain/organisation/User';
import type { Api } from '../../api/Api';

export interface FirstUnit {
  name: string;
  siteId: string;
  /** The admin's own extra roles. As a manager they also manage the unit. */
  extraRoles: Role[];
}

/** Can be repeated after a failure: once the unit exists, it is `admin.unitId`. */
export async function saveFirstUnit(
  api: Api,
  admin: User,
  { extraRoles, ...unit }: FirstUnit,
): Promise<void> {
  const { id: unitId } = await api.call(saveUnitContract, {
    commandId: createUuid(),
    unitId: admin.unitId,
    unit,
  });
  await api.call(saveUserContract, {
    commandId: createUuid(),
    userId: admin.id,
    user: { ...getUserFields(admin), unitId, extraRoles },
  });
  if (extraRoles.includes('manager')) {
    await api.call(saveUnitContract, {
      commandId: createUuid(),
      unitId,
      unit: { ...unit, managerUserId: admin.id },
    });
  }
}

export type Colleague = Pick<UserFields, 'displayName' | 'email' | 'role'>;

/** The first manager added to a unit that has none becomes its manager. */
export async function addColleague(
  api: Api,
  unit: Unit,
  colleague: Colleague,
  commandId: string,
): Promise<void> {
  const { id: userId } = await api.call(saveUserContract, {
    commandId,
    user: { ...colleague, unitId: unit.id, siteIds: [unit.siteId] },
  });
  if (colleague.role === 'manager' && !unit.managerUserId) {
    await api.call(saveUnitContract, {
      commandId: createUuid(),
      unitId: unit.id,
      unit: { ...getUnitFields(unit), managerUserId: userId },
    });
  }
}
