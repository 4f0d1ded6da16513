import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import { DomainError } from '../../../../domain/common/DomainError';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/** Each value is base64. */
export interface EncryptedPassword {
  iv: string;
  authTag: string;
  ciphertext: string;
}

/** Each source has its own key, so a ciphertext copied to another source doesn't decrypt. */
function deriveKey(serverSecret: string, sourceId: string): Buffer {
  return Buffer.from(
    hkdfSync('sha256', serverSecret, sourceId, 'mailbox-password', KEY_BYTES),
  );
}

export function encryptPassword(
  serverSecret: string,
  sourceId: string,
  password: string,
): EncryptedPassword {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(
    ALGORITHM,
    deriveKey(serverSecret, sourceId),
    iv,
  );
  const ciphertext = Buffer.concat([cipher.update(password), cipher.final()]);
  return {
    iv: iv.toString('base64'),
    authTag: cipher.getAuthTag().toString('base64'),
    ciphertext: ciphertext.toString('base64'),
  };
}

/** Throws `intake.passwordUnreadable` if `serverSecret` has changed. */
export function decryptPassword(
  serverSecret: string,
  sourceId: string,
  { iv, authTag, ciphertext }: EncryptedPassword,
): string {
  const decipher = createDecipheriv(
    ALGORITHM,
    deriveKey(serverSecret, sourceId),
    Buffer.from(iv, 'base64'),
    { authTagLength: AUTH_TAG_BYTES },
  ).setAuthTag(Buffer.from(authTag, 'base64'));
  try {
    return Buffer.concat([
      decipher.update(ciphertext, 'base64'),
      decipher.final(),
    ]).toString();
  } catch {
    throw new DomainError('intake.passwordUnreadable');
  }
}
