import { removeDuplicates } from '../common/arrays';
import { DomainError } from '../common/DomainError';
import { buildSearchable } from '../organisation/Searchable';
import type { Site } from '../organisation/Site';
import type { OrganisationDraft } from './OrganisationDraft';
import { MAX_SITE_COUNT, type SiteFields } from './schemas';
import { grantSite } from './unitTree';

async function assertCodeIsFree(
  draft: OrganisationDraft,
  code: string,
): Promise<void> {
  const [holder] = await draft.sites.listByKey(code);
  if (holder) {
    throw new DomainError('admin.siteCodeTaken', { field: 'code' });
  }
}

/** Admins of every site get the new one too, or its creator would be beyond their reach. */
async function addSite(draft: OrganisationDraft, site: Site): Promise<void> {
  await draft.assertAdminOf([]);
  await assertCodeIsFree(draft, site.code);
  if ((await draft.countSites()) >= MAX_SITE_COUNT) {
    throw new DomainError('admin.tooManySites', { maxCount: MAX_SITE_COUNT });
  }
  const admins = await draft.listOrganisationAdmins();
  await draft.addSite(site);
  for (const userId of removeDuplicates([
    draft.callerId,
    ...admins.map(({ id }) => id),
  ])) {
    await grantSite(draft, userId, site.id);
  }
}

async function changeSite(
  draft: OrganisationDraft,
  before: Site,
  site: Site,
): Promise<void> {
  await draft.assertAdminOf([site.id]);
  if (site.code !== before.code) {
    if (await draft.source.isSiteCodeUsed(before.code)) {
      throw new DomainError('admin.siteCodeFrozen', { field: 'code' });
    }
    await assertCodeIsFree(draft, site.code);
  }
  const isDeactivation = before.active && !site.active;
  const affectsUnits = isDeactivation || site.name !== before.name;
  const units = affectsUnits ? await draft.listSiteUnits(site.id) : [];
  if (isDeactivation && units.some(unit => unit.active)) {
    throw new DomainError('admin.siteHasUnits');
  }
  draft.sites.putDocument(site);
  units.forEach(unit =>
    draft.units.putDocument({ ...unit, siteName: site.name }),
  );
}

/** Adds a site, or changes `before`. */
export async function applySite(
  draft: OrganisationDraft,
  before: Site | null,
  fields: SiteFields,
): Promise<Site> {
  const site: Site = {
    id: before?.id ?? draft.createId(),
    ...fields,
    ...buildSearchable(fields.name, fields.code),
  };
  await (before ? changeSite(draft, before, site) : addSite(draft, site));
  return site;
}
