import { DomainError } from '../common/DomainError';
import type { Site } from '../organisation/Site';
import type { Unit } from '../organisation/Unit';
import type { User } from '../organisation/User';
import { hasEverySite, isActiveAdmin } from './adminScope';
import {
  DraftTable,
  type DocumentChange,
  type TableSource,
} from './DraftTable';

/** The stored organisation. Sites are keyed by `code`, units by `sortName` and users by `email`. */
export interface OrganisationSource {
  sites: TableSource<Site>;
  units: TableSource<Unit>;
  users: TableSource<User>;
  /** The unit and every unit below it. */
  listSubtree(unitId: string): Promise<Unit[]>;
  listSiteUnits(siteId: string): Promise<Unit[]>;
  listMembers(unitId: string): Promise<User[]>;
  listActiveAdmins(): Promise<User[]>;
  countSites(): Promise<number>;
  isSiteCodeUsed(code: string): Promise<boolean>;
  hasOpenMail(unitId: string): Promise<boolean>;
}

export interface OrganisationChanges {
  sites: DocumentChange<Site>[];
  units: DocumentChange<Unit>[];
  users: DocumentChange<User>[];
}

/**
 * The organisation as one admin is changing it. Editors and imports apply the same
 * functions to a draft. Each checks before it writes, so a refusal leaves the draft as it was.
 */
export class OrganisationDraft {
  readonly sites: DraftTable<Site>;
  readonly units: DraftTable<Unit>;
  readonly users: DraftTable<User>;
  private siteCount: number | null = null;

  constructor(
    readonly source: OrganisationSource,
    readonly callerId: string,
    /** Units and users share one key space in access keys, so ids must be unique across both. */
    readonly createId: () => string,
  ) {
    this.sites = new DraftTable(source.sites, site => site.code);
    this.units = new DraftTable(source.units, unit => unit.sortName);
    this.users = new DraftTable(source.users, user => user.email);
  }

  get changeCount(): number {
    return (
      this.sites.changeCount + this.units.changeCount + this.users.changeCount
    );
  }

  getCaller(): Promise<User> {
    return this.users.getById(this.callerId);
  }

  /** Throws unless the caller is an active admin of each of `siteIds`. */
  async assertAdminOf(siteIds: string[]): Promise<void> {
    const caller = await this.getCaller();
    if (!isActiveAdmin(caller)) {
      throw new DomainError('common.forbidden');
    }
    if (!hasEverySite(caller, siteIds)) {
      throw new DomainError('admin.outsideOwnSites');
    }
  }

  async countSites(): Promise<number> {
    this.siteCount ??= await this.source.countSites();
    return this.siteCount;
  }

  async addSite(site: Site): Promise<void> {
    this.siteCount = (await this.countSites()) + 1;
    this.sites.putDocument(site);
  }

  async listActiveAdmins(): Promise<User[]> {
    return this.users.overlayResult(
      await this.source.listActiveAdmins(),
      isActiveAdmin,
    );
  }

  /** The active admins who hold every site. Sites are never deleted, so the counts decide. */
  async listOrganisationAdmins(): Promise<User[]> {
    const siteCount = await this.countSites();
    const admins = await this.listActiveAdmins();
    return admins.filter(admin => admin.siteIds.length === siteCount);
  }

  async listMembers(unitId: string): Promise<User[]> {
    return this.users.overlayResult(
      await this.source.listMembers(unitId),
      user => user.unitId === unitId,
    );
  }

  async listSiteUnits(siteId: string): Promise<Unit[]> {
    return this.units.overlayResult(
      await this.source.listSiteUnits(siteId),
      unit => unit.siteId === siteId,
    );
  }

  async listDescendants({ id, childCount }: Unit): Promise<Unit[]> {
    if (childCount === 0) {
      return [];
    }
    return this.units.overlayResult(
      await this.source.listSubtree(id),
      unit => unit.id !== id && unit.path.includes(id),
    );
  }

  takeChanges(): OrganisationChanges {
    return {
      sites: this.sites.takeChanges(),
      units: this.units.takeChanges(),
      users: this.users.takeChanges(),
    };
  }
}
