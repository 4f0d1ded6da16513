import type { CalendarDate } from '../common/calendar';
import { defineCollection } from '../common/collection';
import type { Searchable } from './Searchable';

export const ROLES = [
  'admin',
  'clerk',
  'manager',
  'processor',
  'employee',
] as const;
export type Role = (typeof ROLES)[number];

/** The roles that can read any mail at all. */
export const MAIL_ROLES = ['admin', 'clerk', 'manager', 'processor'] as const;
export const DASHBOARD_ROLES = ['manager', 'admin'] as const;
export const REGISTER_ROLES = ['clerk', 'admin'] as const;

export interface Deputy {
  userId: string;
  userName: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** A half-open interval of instants, which security rules can compare with the request time. */
export interface DeputyPeriod {
  startsAt: number;
  endsAt: number;
}

export interface User extends Searchable {
  /** Equal to `authSubject`, because security rules can't query. */
  id: string;
  authSubject: string;
  email: string;
  displayName: string;
  /** E.164, for sign-in codes by SMS. */
  phone: string | null;
  role: Role;
  extraRoles: Role[];
  /** Null only for an admin created before any unit exists. */
  unitId: string | null;
  unitName: string | null;
  siteIds: string[];
  active: boolean;
  /** The units whose `managerUserId` is this user. */
  managedUnitIds: string[];
  deputy: Deputy | null;
  /** Keyed by the id of each user who named this user as deputy. */
  deputyFor: Record<string, DeputyPeriod>;
}

export const USERS = defineCollection<User>('users');

type RoleHolder = Pick<User, 'role' | 'extraRoles'>;

export function hasRole(user: RoleHolder, role: Role): boolean {
  return user.role === role || user.extraRoles.includes(role);
}

export function hasAnyRole(user: RoleHolder, roles: readonly Role[]): boolean {
  return roles.some(role => hasRole(user, role));
}

export function isActiveAtSite(user: User, siteId: string): boolean {
  return user.active && user.siteIds.includes(siteId);
}

/** The ids of the users for whom `user` is deputy at `now`. */
export function listPrincipalIds(user: User, now: number): string[] {
  return Object.entries(user.deputyFor)
    .filter(([, period]) => period.startsAt <= now && now < period.endsAt)
    .map(([principalId]) => principalId);
}
