import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { DomainError } from '../../domain/common/DomainError';
import {
  moveMailContract,
  type MailRecord,
  type MailState,
} from '../../domain/mail/contracts';
import type { MoveInput } from '../../domain/mail/Move';
import { toMailTarget } from '../../domain/mail/MailTarget';
import { TRANSFER_TIMEOUT_MS } from '../api/timeouts';
import type { LocalFile } from '../services/LocalFile';
import { useCommand } from './useCommand';
import { useSubmitWithUploads } from './useSubmitWithUploads';

interface MoveRequest {
  move: MoveInput;
  /** The files that a correction adds. */
  files?: LocalFile[];
}

/**
 * Sends a move with the version that was on screen when the hook mounted. After a
 * conflict, `missedEvents` holds what changed, and the next attempt uses the reloaded version.
 */
export function useMailMove(
  { item, events }: MailRecord,
  onSuccess: (state: MailState) => void,
) {
  const command = useCommand(moveMailContract, {
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const submitWithUploads = useSubmitWithUploads();
  const [{ version: initialVersion, readHints }] = useState(toMailTarget(item));
  const seenVersion = useRef<number | null>(initialVersion);

  const mutation = useMutation<MailState, DomainError, MoveRequest>({
    mutationFn: ({ move, files = [] }) => {
      const version = seenVersion.current ?? item.version;
      seenVersion.current = version;
      return submitWithUploads(files, uploads =>
        command.mutateAsync({
          mailId: item.id,
          version,
          readHints,
          move: move.action === 'correct' ? { ...move, uploads } : move,
        }),
      );
    },
    onError: error => {
      if (error.kind === 'conflict') {
        seenVersion.current = null;
      }
    },
  });

  const hasConflict = mutation.error?.kind === 'conflict';
  return {
    sendMove: (request: MoveRequest) => mutation.mutate(request, { onSuccess }),
    isPending: mutation.isPending,
    error: mutation.error,
    missedEvents: hasConflict
      ? events.filter(event => !event.isView && event.version > initialVersion)
      : [],
  };
}
