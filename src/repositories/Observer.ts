import type { DomainError } from '../../domain/common/DomainError';

export interface Observer<Data> {
  onData(data: Data): void;
  /** Ends the subscription. */
  onError(error: DomainError): void;
}

export type Unsubscribe = () => void;
