import {
  hasAnyRole,
  hasRole,
  isActiveAtSite,
  MAIL_ROLES,
  type User,
} from '../organisation/User';

export function isActiveAdmin(user: User): boolean {
  return user.active && hasRole(user, 'admin');
}

export function hasEverySite(user: User, siteIds: string[]): boolean {
  return siteIds.every(siteId => user.siteIds.includes(siteId));
}

export function canHandleMail(user: User): boolean {
  return user.active && hasAnyRole(user, MAIL_ROLES);
}

export function canManageAtSite(user: User, siteId: string): boolean {
  return isActiveAtSite(user, siteId) && hasRole(user, 'manager');
}

/** Whether `user` can take over any of the work of `leaver`. */
export function canSucceed(user: User, leaver: User): boolean {
  return (
    user.id !== leaver.id &&
    canHandleMail(user) &&
    user.siteIds.some(siteId => leaver.siteIds.includes(siteId))
  );
}
