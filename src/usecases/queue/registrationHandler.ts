import { registerMailContract } from '../../../domain/mail/contracts';
import type { RegistrationInput } from '../../../domain/mail/schemas';
import { derivePaperLabel } from '../../../domain/offline/paperLabel';
import type { QueueHandler } from './QueueHandler';

/** The server checks and copies up to ten files of 20 MB. */
const TIMEOUT_MS = 120_000;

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
      { timeoutMs: TIMEOUT_MS },
    ),
};
