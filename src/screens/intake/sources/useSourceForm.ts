import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { mailSourceInputSchema } from '../../../../domain/intake/contracts';
import {
  DEFAULT_PORTS,
  isSameAccount,
  mailSourceSettingsSchema,
  type MailSource,
} from '../../../../domain/intake/MailSource';
import { useSession } from '../../../context/SessionContext';

const NEW_SOURCE = {
  name: '',
  kind: 'email',
  host: '',
  port: DEFAULT_PORTS.tls,
  security: 'tls',
  username: '',
  mailboxPath: 'INBOX',
  startDate: null,
  active: true,
} as const;

/** The contract's input, with the port as typed text. */
function createFormSchema(source: MailSource | null) {
  const port = z
    .string()
    .transform(Number)
    .pipe(mailSourceSettingsSchema.shape.port);
  return mailSourceInputSchema
    .extend({ settings: mailSourceSettingsSchema.extend({ port }) })
    .refine(
      ({ password, settings }) =>
        password !== '' || (source !== null && isSameAccount(source, settings)),
      {
        path: ['password'],
        error: 'intake.passwordRequired',
      },
    );
}

export function useSourceForm(source: MailSource | null) {
  const { user } = useSession();
  const settings = source ?? { ...NEW_SOURCE, siteId: user.siteIds[0] ?? '' };
  return useForm({
    resolver: zodResolver(createFormSchema(source)),
    defaultValues: {
      sourceId: source?.id ?? null,
      password: '',
      settings: { ...settings, port: String(settings.port) },
    },
  });
}

export type SourceForm = ReturnType<typeof useSourceForm>;
