import { CODE_LENGTH } from '../../domain/auth/contracts';
import type { CaughtEmail } from './SmtpCatcher';

const LEADING_CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}\\b`);

export function findSignInCode({ text = '' }: CaughtEmail): string | null {
  return LEADING_CODE_PATTERN.exec(text)?.[0] ?? null;
}
