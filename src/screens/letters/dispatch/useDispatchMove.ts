import { moveMailContract } from '../../../../domain/mail/contracts';
import type { MailItem } from '../../../../domain/mail/MailItem';
import type { MoveInput } from '../../../../domain/mail/Move';
import { TRANSFER_TIMEOUT_MS } from '../../../api/timeouts';
import { useCommand } from '../../../hooks/useCommand';

export function useDispatchMove(
  { id: mailId, version }: Pick<MailItem, 'id' | 'version'>,
  onSuccess: () => void,
) {
  const { mutate, isPending, error } = useCommand(moveMailContract, {
    timeoutMs: TRANSFER_TIMEOUT_MS,
    onSuccess,
  });
  return {
    submitMove: (move: MoveInput) => mutate({ mailId, version, move }),
    isPending,
    error,
  };
}
