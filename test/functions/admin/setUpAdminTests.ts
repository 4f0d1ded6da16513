import { randomUUID } from 'node:crypto';
import { createMailClient } from '../../../dev/backend/createMailClient';
import {
  saveSiteContract,
  saveUnitContract,
  saveUserContract,
} from '../../../domain/admin/contracts';
import {
  getSiteFields,
  getUnitFields,
  getUserFields,
} from '../../../domain/admin/editableFields';
import type {
  SiteFields,
  UnitFields,
  UserFields,
} from '../../../domain/admin/schemas';
import { SITES } from '../../../domain/organisation/Site';
import { UNITS, type Unit } from '../../../domain/organisation/Unit';
import { USERS } from '../../../domain/organisation/User';
import { setUpBackend } from '../../support/setUpBackend';

type Identified = { id: string };

/** The standard organisation, with shorthands that change it as its admin unless given another caller. */
export async function setUpAdminTests() {
  const organisation = await setUpBackend({ triggersJobs: false });
  const { backend, users, sites } = organisation;
  const getUser = ({ id }: Identified) => backend.getDocument(USERS, id);
  const getUnit = ({ id }: Identified) => backend.getDocument(UNITS, id);
  const getSite = ({ id }: Identified) => backend.getDocument(SITES, id);

  const admin = {
    async addSite(code: string, caller = users.admin) {
      const site = { name: `Site ${code}`, code, timeZone: 'UTC' };
      return getSite(await backend.call(caller, saveSiteContract, { site }));
    },
    async addUnit(fields: Partial<UnitFields> = {}, caller = users.admin) {
      const unit = {
        name: `Unit ${randomUUID()}`,
        siteId: sites.hq.id,
        ...fields,
      };
      return getUnit(await backend.call(caller, saveUnitContract, { unit }));
    },
    async addUser(
      unit: Unit,
      fields: Partial<UserFields> = {},
      caller = users.admin,
    ) {
      const user = {
        email: `${randomUUID()}@northfield.example`,
        displayName: 'Sam Taylor',
        role: 'processor' as const,
        unitId: unit.id,
        siteIds: [unit.siteId],
        ...fields,
      };
      return getUser(await backend.call(caller, saveUserContract, { user }));
    },
    async changeSite(
      { id }: Identified,
      fields: Partial<SiteFields>,
      caller = users.admin,
    ) {
      const site = { ...getSiteFields(await getSite({ id })), ...fields };
      return backend.call(caller, saveSiteContract, { siteId: id, site });
    },
    async changeUnit(
      { id }: Identified,
      fields: Partial<UnitFields>,
      caller = users.admin,
    ) {
      const unit = { ...getUnitFields(await getUnit({ id })), ...fields };
      return backend.call(caller, saveUnitContract, { unitId: id, unit });
    },
    async changeUser(
      { id }: Identified,
      fields: Partial<UserFields>,
      caller = users.admin,
    ) {
      const user = { ...getUserFields(await getUser({ id })), ...fields };
      return backend.call(caller, saveUserContract, { userId: id, user });
    },
  };

  /** A new unit with a manager and a processor. */
  async function addTeam(fields: Partial<UnitFields> = {}) {
    const unit = await admin.addUnit(fields);
    const manager = await admin.addUser(unit, { role: 'manager' });
    await admin.changeUnit(unit, { managerUserId: manager.id });
    return { unit, manager, processor: await admin.addUser(unit) };
  }

  return {
    ...organisation,
    admin,
    addTeam,
    getUser,
    getUnit,
    getSite,
    mail: createMailClient(backend),
  };
}
