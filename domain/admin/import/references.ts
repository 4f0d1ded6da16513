import { DomainError } from '../../common/DomainError';
import { normalizeText } from '../../common/text';
import type { Site } from '../../organisation/Site';
import type { Unit } from '../../organisation/Unit';
import type { OrganisationDraft } from '../OrganisationDraft';

export function formatUnitReference(
  siteCode: string,
  unitName: string,
): string {
  return `${siteCode}/${unitName}`;
}

/** The parts of `HQ1/Finance`, or null for a plain name. */
export function splitUnitReference(reference: string) {
  const [, siteCode, name] = /^([a-z0-9]{3}) ?\/ ?(.+)$/i.exec(reference) ?? [];
  return siteCode && name
    ? { siteCode: siteCode.toUpperCase(), sortName: normalizeText(name) }
    : null;
}

/** A name such as "Tax/Customs" also looks like a reference, so both readings are keys. */
export function listUnitKeys(reference: string): string[] {
  const parts = splitUnitReference(reference);
  return [normalizeText(reference), ...(parts ? [parts.sortName] : [])];
}

export async function getSiteByCode(
  draft: OrganisationDraft,
  siteCode: string,
): Promise<Site> {
  const [site] = await draft.sites.listByKey(siteCode);
  if (!site) {
    throw new DomainError('admin.unknownSite', { siteCode });
  }
  return site;
}

export async function findUnitAtSite(
  draft: OrganisationDraft,
  siteCode: string,
  sortName: string,
): Promise<Unit | null> {
  const [site] = await draft.sites.listByKey(siteCode);
  const namesakes = await draft.units.listByKey(sortName);
  return namesakes.find(unit => unit.siteId === site?.id) ?? null;
}

interface UnitLookup {
  /** A plain name is looked for at these sites first, and then at all others. */
  preferredSiteIds: string[];
  /** The unit that the cell names at present, which settles a choice between namesakes. */
  storedUnitId?: string | null;
  excludedUnitId?: string;
}

export async function getUnitByReference(
  draft: OrganisationDraft,
  reference: string,
  lookup: UnitLookup,
): Promise<Unit> {
  const parts = splitUnitReference(reference);
  const qualifiedUnit =
    parts && (await findUnitAtSite(draft, parts.siteCode, parts.sortName));
  if (qualifiedUnit) {
    return qualifiedUnit;
  }
  const namesakes = (
    await draft.units.listByKey(normalizeText(reference))
  ).filter(({ id }) => id !== lookup.excludedUnitId);
  const preferred = namesakes.filter(({ siteId }) =>
    lookup.preferredSiteIds.includes(siteId),
  );
  const candidates = preferred.length > 0 ? preferred : namesakes;
  const storedUnit = candidates.find(({ id }) => id === lookup.storedUnitId);
  const [unit, otherUnit] = storedUnit ? [storedUnit] : candidates;
  if (!unit) {
    throw new DomainError('admin.unknownUnit', { name: reference });
  }
  if (otherUnit) {
    const site = await draft.sites.getById(unit.siteId);
    throw new DomainError('admin.ambiguousUnit', {
      name: reference,
      siteCode: site.code,
    });
  }
  return unit;
}

/** The cell text for an id in an export. It is empty for null. */
export interface ExportNames {
  getSiteCode(siteId: string): Promise<string>;
  getUnitReference(unitId: string | null): Promise<string>;
  getEmail(userId: string | null): Promise<string>;
}
