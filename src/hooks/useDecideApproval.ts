import { useMutation } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { useFirestore } from '../context/FirebaseContext';
import type {
  DecideApproval,
  DecisionCommand,
} from '../usecases/approvals/DecideApproval';
import { useCommandId } from './useCommandId';

export function useDecideApproval(decide: DecideApproval) {
  const api = useApi();
  const firestore = useFirestore();
  const { getCommandId } = useCommandId();
  return useMutation({
    mutationFn: (decision: Omit<DecisionCommand, 'commandId'>) =>
      decide(
        { api, firestore },
        { ...decision, commandId: getCommandId(decision) },
      ),
  });
}
