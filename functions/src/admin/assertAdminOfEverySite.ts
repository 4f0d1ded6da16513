import { DomainError } from '../../../domain/common/DomainError';
import { SITES } from '../../../domain/organisation/Site';
import { getCollection } from '../runtime/collections';
import type { CallContext } from '../runtime/Services';
import { countDocuments } from './createOrganisationDraft';

/** Guards what all sites share, such as templates. The caller's role must already be checked. */
export async function assertAdminOfEverySite({
  caller,
  firestore,
}: CallContext): Promise<void> {
  const siteCount = await countDocuments(getCollection(firestore, SITES));
  if (caller.siteIds.length < siteCount) {
    throw new DomainError('admin.needsEverySite');
  }
}
