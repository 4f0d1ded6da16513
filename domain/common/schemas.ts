import { z } from 'zod';
import { DomainError, isErrorCode, type ErrorParams } from './DomainError';

export const MAX_COMMENT_LENGTH = 2_000;
const MAX_EMAIL_LENGTH = 254;
const MAX_INSTANT_MS = Date.UTC(2200, 0, 1);
/** Far enough from years 0 and 9999 that date arithmetic keeps four digits. */
const MIN_DATE = '1500-01-01';
const MAX_DATE = '2999-12-31';

/** Safe as a Firestore document id: no slash, and not of the form `__x__`. */
export const idSchema = z
  .string('common.required')
  .min(1, 'common.required')
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'common.invalidInput');

export const commandIdSchema = z.uuid('common.invalidInput');

export const calendarDateSchema = z.iso
  .date('common.invalidDate')
  .refine(date => date >= MIN_DATE && date <= MAX_DATE, 'common.invalidDate');

export const instantSchema = z
  .int('common.invalidDate')
  .min(0, 'common.invalidDate')
  .max(MAX_INSTANT_MS, 'common.invalidDate');

export const emailSchema = z
  .string('common.invalidEmail')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'common.invalidEmail')
  .pipe(
    z
      .email({ pattern: z.regexes.html5Email, error: 'common.invalidEmail' })
      .regex(/@.+\./, 'common.invalidEmail'),
  );

/** Half of a character, as a field that cuts an emoji leaves it. Firestore refuses it as invalid UTF-8. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;
const CONTROL_CHARACTER_PATTERN = /(?![\t\n\r])\p{Cc}/gu;

function replaceUnprintableCharacters(text: string): string {
  return text
    .replace(LONE_SURROGATE_PATTERN, '\ufffd')
    .replace(CONTROL_CHARACTER_PATTERN, ' ');
}

/** Multi-line text, trimmed. */
export function createTextSchema(maxLength: number) {
  return z
    .string('common.required')
    .overwrite(replaceUnprintableCharacters)
    .trim()
    .max(maxLength, 'common.tooLong');
}

/** Single-line text: each run of white space becomes one space. */
export function createLineSchema(maxLength: number) {
  return createTextSchema(maxLength).overwrite(text =>
    text.replace(/\s+/g, ' '),
  );
}

/** Reads a missing, null or blank string as null, and any other with `schema`. */
export function createOptionalSchema<Output>(
  schema: z.ZodType<Output, string>,
) {
  return z
    .string()
    .nullish()
    .transform(text => (text?.trim() ? text : null))
    .pipe(schema.nullable());
}

export const optionalCommentSchema = createOptionalSchema(
  createTextSchema(MAX_COMMENT_LENGTH),
);
export const requiredCommentSchema = createTextSchema(MAX_COMMENT_LENGTH).min(
  1,
  'common.required',
);

/** Parses `value`, or throws a DomainError for the first issue with its `field` path. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const issue = result.error.issues[0];
  const params: ErrorParams = { field: issue?.path.join('.') ?? '' };
  const code = isErrorCode(issue?.message)
    ? issue.message
    : 'common.invalidInput';
  throw new DomainError(code, params);
}
