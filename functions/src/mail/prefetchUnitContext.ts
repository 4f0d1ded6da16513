import type { MailItem } from '../../../domain/mail/MailItem';
import {
  ORGANISATION_SETTINGS_ID,
  SETTINGS,
} from '../../../domain/organisation/OrganisationSettings';
import { SITES } from '../../../domain/organisation/Site';
import { UNITS } from '../../../domain/organisation/Unit';
import type { DocumentReader } from '../runtime/DocumentReader';

/** Reads in one request what submitting a letter would otherwise read one after another. */
export function prefetchUnitContext(
  reader: DocumentReader,
  item: MailItem,
): void {
  reader.prefetch(UNITS, item.ownerUnitId);
  reader.prefetch(SITES, item.siteId);
  reader.prefetch(SETTINGS, ORGANISATION_SETTINGS_ID);
}
