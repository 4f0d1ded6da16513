import { z } from 'zod';
import {
  createOptionalSchema,
  emailSchema,
} from '../../../domain/common/schemas';

/** Settings kept in Secret Manager. All others come from `functions/.env`. */
export const SECRET_NAMES = [
  'SERVER_SECRET',
  'SMTP_PASSWORD',
  'STORAGE_SECRET_ACCESS_KEY',
];

const requiredText = z.string('is not set').trim().min(1, 'is empty');

export function isLoopbackHost(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/i.test(host);
}

function isSecureUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || isLoopbackHost(hostname);
}

const settingsSchema = z.object({
  /** Keys the hashes of sign-in codes and encrypts mailbox passwords. */
  SERVER_SECRET: requiredText.min(32, 'must have at least 32 characters'),
  SMTP_HOST: requiredText,
  SMTP_PORT: z.coerce.number().int().min(1).max(65_535).default(587),
  SMTP_USER: createOptionalSchema(z.string()),
  SMTP_PASSWORD: createOptionalSchema(z.string()),
  MAIL_FROM: requiredText.refine(
    address => emailSchema.safeParse(address).success,
    'must be an e-mail address',
  ),
  SMS_GATEWAY_DOMAIN: createOptionalSchema(z.hostname()),
  STORAGE_ENDPOINT: z
    .url({ error: 'must be a URL', abort: true })
    .refine(isSecureUrl, 'must use https'),
  STORAGE_BUCKET: requiredText,
  STORAGE_REGION: requiredText.default('us-east-1'),
  STORAGE_ACCESS_KEY_ID: requiredText,
  STORAGE_SECRET_ACCESS_KEY: requiredText,
});

export type Settings = z.output<typeof settingsSchema>;

/** Throws an error that names each invalid setting, never its value. */
export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error(`Invalid settings: ${problems.join('; ')}`);
  }
  return result.data;
}
