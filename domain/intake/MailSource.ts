import { z } from 'zod';
import { defineCollection } from '../common/collection';
import type { ErrorDetails } from '../common/DomainError';
import {
  calendarDateSchema,
  createLineSchema,
  createOptionalSchema,
  createTextSchema,
  idSchema,
} from '../common/schemas';
import type { Channel } from '../mail/MailItem';

export const SOURCE_KINDS = ['email', 'fax', 'scanner'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

export const CHANNELS_BY_SOURCE_KIND: Record<SourceKind, Channel> = {
  email: 'email',
  fax: 'fax',
  scanner: 'paper',
};

export const SECURITY_MODES = ['tls', 'starttls'] as const;
export type SecurityMode = (typeof SECURITY_MODES)[number];

export const DEFAULT_PORTS: Record<SecurityMode, number> = {
  tls: 993,
  starttls: 143,
};
export const MAX_SOURCES_PER_SITE = 50;

const requiredTextSchema = createTextSchema(254).min(1, 'common.required');

export const mailSourceSettingsSchema = z.object({
  siteId: idSchema,
  name: createLineSchema(100).min(1, 'common.required'),
  kind: z.enum(SOURCE_KINDS),
  host: requiredTextSchema.toLowerCase().pipe(z.hostname('intake.invalidHost')),
  port: z
    .int('intake.invalidPort')
    .min(1, 'intake.invalidPort')
    .max(65_535, 'intake.invalidPort'),
  security: z.enum(SECURITY_MODES),
  username: requiredTextSchema,
  mailboxPath: requiredTextSchema,
  /** Mail that arrived before this date stays out of the tray. */
  startDate: createOptionalSchema(calendarDateSchema),
  active: z.boolean(),
});

export type MailSourceSettings = z.output<typeof mailSourceSettingsSchema>;

/** An IMAP mailbox. Its password is in a collection that no client can read. */
export interface MailSource extends MailSourceSettings {
  id: string;
  lastCheckedAt: number | null;
  lastSuccessAt: number | null;
  /** Null if the last check succeeded. */
  lastError: ErrorDetails | null;
}

export const MAIL_SOURCES = defineCollection<MailSource>('mailSources');

type Account = Pick<MailSourceSettings, 'host' | 'port' | 'username'>;

/** A stored password is only ever sent to the account for which it was entered. */
export function isSameAccount(first: Account, second: Account): boolean {
  return (
    first.host === second.host &&
    first.port === second.port &&
    first.username === second.username
  );
}
