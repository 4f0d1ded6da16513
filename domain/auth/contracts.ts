import { z } from 'zod';
import { defineContract } from '../common/contract';
import { LANGUAGES } from '../common/Preferences';
import { emailSchema } from '../common/schemas';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const signInCodeSchema = z
  .string('auth.invalidCodeFormat')
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'auth.invalidCodeFormat');

export const requestCodeContract = defineContract<null>()(
  'requestCode',
  z.object({ email: emailSchema, language: z.enum(LANGUAGES).default('en') }),
);

export const verifyCodeContract = defineContract<{ token: string }>()(
  'verifyCode',
  z.object({ email: emailSchema, code: signInCodeSchema }),
);
