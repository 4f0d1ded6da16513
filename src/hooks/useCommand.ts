import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import type {
  Contract,
  ContractInput,
  ContractOutput,
} from '../../domain/common/contract';
import type { DomainError } from '../../domain/common/DomainError';
import type { CallOptions } from '../api/Api';
import { useApi } from '../context/ApiContext';
import { useCommandId } from './useCommandId';

type OmitCommandId<Input> = Input extends unknown
  ? Omit<Input, 'commandId'>
  : never;
export type CommandInput<C extends Contract> = OmitCommandId<ContractInput<C>>;

type CommandOptions<C extends Contract> = CallOptions &
  Omit<
    UseMutationOptions<ContractOutput<C>, DomainError, CommandInput<C>>,
    'mutationFn'
  >;

/** A mutation that calls `contract` and supplies its `commandId`. */
export function useCommand<C extends Contract>(
  contract: C,
  { timeoutMs, ...mutationOptions }: CommandOptions<C> = {},
) {
  const api = useApi();
  const { getCommandId, resetCommandId } = useCommandId();
  return useMutation<ContractOutput<C>, DomainError, CommandInput<C>>({
    ...mutationOptions,
    mutationFn: async input => {
      const command = { ...input, commandId: getCommandId(input) };
      const output = await api.call(contract, command as ContractInput<C>, {
        timeoutMs,
      });
      resetCommandId();
      return output;
    },
  });
}
