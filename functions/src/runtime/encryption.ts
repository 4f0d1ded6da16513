import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import type { Settings } from './settings';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(settings: Settings, purpose: string): Buffer {
  return Buffer.from(
    hkdfSync('sha256', settings.SERVER_SECRET, '', purpose, KEY_BYTES),
  );
}

/** Returns base64url of IV, tag and ciphertext. The key is derived from SERVER_SECRET and `purpose`. */
export function encryptText(
  settings: Settings,
  purpose: string,
  text: string,
): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(settings, purpose), iv);
  const ciphertext = Buffer.concat([
    cipher.update(text, 'utf8'),
    cipher.final(),
  ]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString(
    'base64url',
  );
}

/** Returns null if `encrypted` was altered, or made with another secret or purpose. */
export function decryptText(
  settings: Settings,
  purpose: string,
  encrypted: string,
): string | null {
  const bytes = Buffer.from(encrypted, 'base64url');
  try {
    const decipher = createDecipheriv(
      ALGORITHM,
      deriveKey(settings, purpose),
      bytes.subarray(0, IV_BYTES),
      { authTagLength: TAG_BYTES },
    );
    decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES)),
      decipher.final(),
    ]).toString('utf8');
  } catch {
    return null;
  }
}
