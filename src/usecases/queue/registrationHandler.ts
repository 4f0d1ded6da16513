import { registerMailContract } from '../../../domain/mail/contracts';
import type { RegistrationInput } from '../../../domain/mail/schemas';
import { derivePaperLabel } from '../../../domain/offline/paperLabel';
import { TRANSFER_TIMEOUT_MS } from '../../api/timeouts';
import type { QueueHandler } from './QueueHandler';

export const registrationHandler: QueueHandler<RegistrationInput> = {
  kind: 'registration',
  submitEntry: ({ api }, { entry, uploads, isAwaited }) =>
    api.call(
      registerMailContract,
      {
        commandId: entry.id,
        registration: {
          ...entry.payload,
          paperLabel: isAwaited ? null : derivePaperLabel(entry.id),
        },
        uploads,
      },
      { timeoutMs: TRANSFER_TIMEOUT_MS },
    ),
};
