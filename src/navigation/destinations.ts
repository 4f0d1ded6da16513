import { removeDuplicates } from '../../domain/common/arrays';
import type { Role, User } from '../../domain/organisation/User';
import type { IconName } from '../components/ui';
import type { DestinationName } from '../hooks/useAppNavigation';
import { DESTINATION_ROUTES } from './routeTable';

export type TabName = DestinationName | 'More';

const MAX_BOTTOM_TAB_COUNT = 5;

export const TAB_ICONS: Record<TabName, IconName> = {
  Inbox: 'inbox-outline',
  Intake: 'tray-arrow-down',
  Dispatch: 'send-outline',
  Approvals: 'check-decagram-outline',
  Search: 'magnify',
  Dashboard: 'chart-box-outline',
  MyForms: 'clipboard-text-outline',
  Correspondents: 'card-account-mail-outline',
  RegisterBook: 'book-open-outline',
  Admin: 'cog-outline',
  Account: 'account-circle-outline',
  More: 'dots-horizontal',
};

/** What each role uses most. The first destination of the main role is the user's home. */
const LEADING_DESTINATIONS: Record<Role, DestinationName[]> = {
  admin: ['Admin', 'Inbox', 'Approvals', 'Search'],
  clerk: ['Inbox', 'Intake', 'Dispatch'],
  manager: ['Inbox', 'Approvals', 'Dashboard'],
  processor: ['Inbox'],
  employee: ['MyForms'],
};

const DEFAULT_ORDER: DestinationName[] = [
  'Inbox',
  'Search',
  'MyForms',
  'Approvals',
  'Dashboard',
  'Intake',
  'Dispatch',
  'Correspondents',
  'RegisterBook',
  'Admin',
  'Account',
];

export function listDestinations(user: User): DestinationName[] {
  const leadingNames = [user.role, ...user.extraRoles].flatMap(
    role => LEADING_DESTINATIONS[role],
  );
  return removeDuplicates([...leadingNames, ...DEFAULT_ORDER]).filter(name =>
    DESTINATION_ROUTES[name]?.isAvailable(user),
  );
}

/** The destinations that a narrow window lists under "More". */
export function listOverflowDestinations(user: User): DestinationName[] {
  const names = listDestinations(user);
  return names.length > MAX_BOTTOM_TAB_COUNT
    ? names.slice(MAX_BOTTOM_TAB_COUNT - 1)
    : [];
}
