import {
  saveSiteContract,
  saveUnitContract,
  saveUserContract,
} from '../../domain/admin/contracts';
import { SITES, type Site } from '../../domain/organisation/Site';
import { UNITS, type Unit } from '../../domain/organisation/Unit';
import { USERS, type User } from '../../domain/organisation/User';
import { createFirstAdmin } from '../../functions/src/admin/createFirstAdmin';
import type { Backend } from '../backend/startBackend';
import {
  getSampleEmail,
  SAMPLE_SITES,
  SAMPLE_UNITS,
  SAMPLE_USERS,
  type SampleSiteKey,
  type SampleUnitKey,
  type SampleUser,
  type SampleUserKey,
} from './organisationData';

export interface SampleOrganisation {
  sites: Record<SampleSiteKey, Site>;
  units: Record<SampleUnitKey, Unit>;
  users: Record<SampleUserKey, User>;
}

/** Maps the values one after another. `mapValue` also receives the results so far. */
async function mapValuesInOrder<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (
    value: Value,
    key: Key,
    results: Partial<Record<Key, { id: string }>>,
  ) => Promise<Result & { id: string }>,
): Promise<Record<Key, Result>> {
  const results = {} as Record<Key, Result & { id: string }>;
  for (const key of Object.keys(record) as Key[]) {
    results[key] = await mapValue(record[key], key, results);
  }
  return results;
}

export function createSampleAdmin(backend: Backend): Promise<User> {
  const { admin } = SAMPLE_USERS;
  return createFirstAdmin(backend.firestore, {
    displayName: admin.displayName,
    email: getSampleEmail(admin),
  });
}

/** Creates the sites, units and users as the first admin would, through the admin functions. */
export async function loadSampleOrganisation(
  backend: Backend,
): Promise<SampleOrganisation> {
  const admin = await createSampleAdmin(backend);

  const sites = await mapValuesInOrder(SAMPLE_SITES, async site => {
    const { id } = await backend.call(admin, saveSiteContract, { site });
    return backend.getDocument(SITES, id);
  });

  const createdUnits = await mapValuesInOrder(
    SAMPLE_UNITS,
    ({ name, site, parent }, _key, earlierUnits) =>
      backend.call(admin, saveUnitContract, {
        unit: {
          name,
          siteId: sites[site].id,
          parentUnitId: parent && earlierUnits[parent]?.id,
        },
      }),
  );

  const createdUsers = await mapValuesInOrder(
    SAMPLE_USERS,
    (user: SampleUser, key) => {
      const userSites = user.hasAllSites
        ? Object.values(sites)
        : [sites[SAMPLE_UNITS[user.unit].site]];
      return backend.call(admin, saveUserContract, {
        userId: key === 'admin' ? admin.id : null,
        user: {
          displayName: user.displayName,
          email: getSampleEmail(user),
          role: user.role,
          unitId: createdUnits[user.unit].id,
          siteIds: userSites.map(({ id }) => id),
        },
      });
    },
  );

  const units = await mapValuesInOrder(
    SAMPLE_UNITS,
    async ({ manager }, key) => {
      const unitId = createdUnits[key].id;
      if (manager) {
        const unit = await backend.getDocument(UNITS, unitId);
        await backend.call(admin, saveUnitContract, {
          unitId,
          unit: { ...unit, managerUserId: createdUsers[manager].id },
        });
      }
      return backend.getDocument(UNITS, unitId);
    },
  );

  await backend.waitForJobs();
  const users = await mapValuesInOrder(createdUsers, ({ id }) =>
    backend.getDocument(USERS, id),
  );
  return { sites, units, users };
}
