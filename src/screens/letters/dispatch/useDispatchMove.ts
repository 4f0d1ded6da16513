import { moveMailContract } from '../../../../domain/mail/contracts';
import type { MailTarget } from '../../../../domain/mail/MailTarget';
import type { MoveInput } from '../../../../domain/mail/Move';
import { TRANSFER_TIMEOUT_MS } from '../../../api/timeouts';
import { useCommand } from '../../../hooks/useCommand';

export function useDispatchMove(target: MailTarget, onSuccess: () => void) {
  const { mutate, isPending, error } = useCommand(moveMailContract, {
    timeoutMs: TRANSFER_TIMEOUT_MS,
    onSuccess,
  });
  return {
    submitMove: (move: MoveInput) => mutate({ ...target, move }),
    isPending,
    error,
  };
}
