import { moveMailContract } from '../../../../domain/mail/contracts';
import type { MailItem } from '../../../../domain/mail/MailItem';
import type { MoveInput } from '../../../../domain/mail/Move';
import { useCommand } from '../../../hooks/useCommand';

/** A command that sends an e-mail or checks files takes longer than others. */
export const SEND_TIMEOUT_MS = 120_000;

export function useDispatchMove(
  { id: mailId, version }: Pick<MailItem, 'id' | 'version'>,
  onSuccess: () => void,
) {
  const { mutate, isPending, error } = useCommand(moveMailContract, {
    timeoutMs: SEND_TIMEOUT_MS,
    onSuccess,
  });
  return {
    submitMove: (move: MoveInput) => mutate({ mailId, version, move }),
    isPending,
    error,
  };
}
