import {
  skipToken,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type {
  Contract,
  ContractInput,
  ContractOutput,
} from '../../domain/common/contract';
import type { DomainError } from '../../domain/common/DomainError';
import type { CallOptions } from '../api/Api';
import { useApi } from '../context/ApiContext';

type CallableQueryOptions<C extends Contract> = CallOptions &
  Omit<UseQueryOptions<ContractOutput<C>, DomainError>, 'queryKey' | 'queryFn'>;

/** Reads through a callable, under the query key `[contract.name, input]`. A null `input` disables the hook. */
export function useCallableQuery<C extends Contract>(
  contract: C,
  input: ContractInput<C> | null,
  { timeoutMs, ...queryOptions }: CallableQueryOptions<C> = {},
) {
  const api = useApi();
  return useQuery<ContractOutput<C>, DomainError>({
    ...queryOptions,
    queryKey: [contract.name, input],
    queryFn:
      input === null
        ? skipToken
        : () => api.call(contract, input, { timeoutMs }),
  });
}
