import { registerMailContract } from '../../../domain/mail/contracts';
import {
  ORGANISATION_SETTINGS_ID,
  SETTINGS,
} from '../../../domain/organisation/OrganisationSettings';
import { UNITS } from '../../../domain/organisation/Unit';
import { acceptUploads } from '../files/acceptUploads';
import { defineCallable } from '../runtime/Endpoint';
import { deriveId, runCommand } from '../runtime/runCommand';
import { planRegistration } from './planRegistration';

export const registerMail = defineCallable(
  registerMailContract,
  {
    roles: ['clerk'],
    profile: 'transfer',
    prefetch(reader, { registration }) {
      reader.prefetch(UNITS, registration.ownerUnitId);
      reader.prefetch(SETTINGS, ORGANISATION_SETTINGS_ID);
    },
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
