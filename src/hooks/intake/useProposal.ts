import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { listIntakeProposalsContract } from '../../../domain/intake/contracts';
import type { IntakeEntry } from '../../../domain/intake/IntakeEntry';
import { useApi } from '../../context/ApiContext';

/** Asks again once the entry's text has been read. Nothing is kept, since each registration can change a proposal. */
export function useProposal({ id, isAwaitingText }: IntakeEntry) {
  const api = useApi();
  return useQuery({
    queryKey: [listIntakeProposalsContract.name, id, isAwaitingText],
    queryFn: () => api.call(listIntakeProposalsContract, { entryIds: [id] }),
    select: ([proposal]) => proposal,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
