import type { Firestore } from 'firebase-admin/firestore';
import { v4 as uuidV4 } from 'uuid';
import { buildUser } from '../../../domain/admin/buildUser';
import { userFieldsSchema } from '../../../domain/admin/schemas';
import { DomainError } from '../../../domain/common/DomainError';
import { parseInput } from '../../../domain/common/schemas';
import { USERS, type User } from '../../../domain/organisation/User';
import { getDocumentRef } from '../runtime/collections';
import { getActiveAdminsQuery } from '../runtime/createDirectory';

const firstAdminSchema = userFieldsSchema.pick({
  email: true,
  displayName: true,
});

/** Creates an admin with no site or unit. Throws `admin.adminExists` if the deployment has an admin. */
export async function createFirstAdmin(
  firestore: Firestore,
  input: { email: string; displayName: string },
): Promise<User> {
  const admin = buildUser(
    uuidV4(),
    {
      ...parseInput(firstAdminSchema, input),
      phone: null,
      role: 'admin',
      extraRoles: [],
      siteIds: [],
      active: true,
    },
    null,
  );
  await firestore.runTransaction(async transaction => {
    const admins = await transaction.get(
      getActiveAdminsQuery(firestore).limit(1),
    );
    if (!admins.empty) {
      throw new DomainError('admin.adminExists');
    }
    transaction.create(getDocumentRef(firestore, USERS, admin.id), admin);
  });
  return admin;
}
