import { registerMailContract } from '../../../domain/mail/contracts';
import type { Registration } from '../../../domain/mail/schemas';
import {
  ORGANISATION_SETTINGS_ID,
  SETTINGS,
} from '../../../domain/organisation/OrganisationSettings';
import { acceptUploads } from '../files/acceptUploads';
import { prefetchUnit } from '../runtime/createDirectory';
import type { DocumentReader } from '../runtime/DocumentReader';
import { defineCallable } from '../runtime/Endpoint';
import { deriveId, runCommand } from '../runtime/runCommand';
import { planRegistration } from './planRegistration';

export function prefetchRegistration(
  reader: DocumentReader,
  { registration }: { registration: Registration },
): void {
  prefetchUnit(reader, registration.ownerUnitId);
  reader.prefetch(SETTINGS, ORGANISATION_SETTINGS_ID);
}

export const registerMail = defineCallable(
  registerMailContract,
  {
    roles: ['clerk'],
    profile: 'transfer',
    prefetch: prefetchRegistration,
  },
  (callContext, { commandId, registration, uploads }) =>
    runCommand(callContext, commandId, async context => {
      const mailId = deriveId(context, commandId, 'mail');
      const attachments = await acceptUploads(
        context,
        { parentType: 'mail', parentId: mailId },
        uploads,
      );
      return planRegistration(context, {
        mailId,
        registration,
        attachments,
        emailThread: null,
      });
    }),
);
