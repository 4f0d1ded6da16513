import { DomainError } from '../../../domain/common/DomainError';
import { isActiveAtSite } from '../../../domain/organisation/User';
import type { CallContext } from '../runtime/Services';

export function assertAtSite({ caller }: CallContext, siteId: string): void {
  if (!isActiveAtSite(caller, siteId)) {
    throw new DomainError('common.forbidden');
  }
}
