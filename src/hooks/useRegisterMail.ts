import { useMutation } from '@tanstack/react-query';
import type { DomainError } from '../../domain/common/DomainError';
import {
  registerMailContract,
  type RegistrationReceipt,
} from '../../domain/mail/contracts';
import type { Registration } from '../../domain/mail/schemas';
import { TRANSFER_TIMEOUT_MS } from '../api/timeouts';
import type { LocalFile } from '../services/LocalFile';
import { useCommand } from './useCommand';
import { useSubmitWithUploads } from './useSubmitWithUploads';

interface RegistrationRequest {
  registration: Registration;
  files: LocalFile[];
}

/** Uploads the files, then registers the item with all of them. A retry repeats the same command. */
export function useRegisterMail() {
  const command = useCommand(registerMailContract, {
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const submitWithUploads = useSubmitWithUploads();
  return useMutation<RegistrationReceipt, DomainError, RegistrationRequest>({
    mutationFn: ({ registration, files }) =>
      submitWithUploads(files, uploads =>
        command.mutateAsync({ registration, uploads }),
      ),
  });
}
