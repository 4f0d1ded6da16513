import { DomainError } from '../../domain/common/DomainError';

/** Treats every failure as transient, because a retry requests a new link. */
export function assertHttpSuccess(statusCode: number): void {
  if (statusCode < 200 || statusCode >= 300) {
    throw new DomainError('common.unavailable', { statusCode });
  }
}
