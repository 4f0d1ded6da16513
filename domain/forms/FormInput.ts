import { z } from 'zod';
import { calendarDateSchema } from '../common/schemas';
import type { FieldDef, FormLayout } from './FormTemplate';
import { MAX_NUMBER_TEXT_LENGTH } from './numbers';

export const MAX_LINE_COUNT = 100;

/** Security rules can't check nested values, so these schemas replace a malformed one with a blank. */
const textSchema = z.string().catch('');
const numberTextSchema = z
  .string()
  .max(MAX_NUMBER_TEXT_LENGTH)
  .regex(/\p{Nd}/u)
  .catch('');
const dateSchema = calendarDateSchema.catch('');
const dateRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .catch(() => ({ startDate: '', endDate: '' }));
const fileKeysSchema = z.array(z.uuid()).catch(() => []);
const lineSchema = z
  .object({
    description: textSchema,
    quantity: numberTextSchema,
    unitPrice: numberTextSchema,
  })
  .catch(createBlankLine);

/** In a draft, a date that is not chosen yet is ''. */
export type DateRange = z.output<typeof dateRangeSchema>;

/** A date range, the `fileKey`s of an attachment field, or the text of any other field. */
export type InputValue = DateRange | string[] | string;

export interface LineInput {
  description: string;
  quantity: string;
  unitPrice: string;
}

export interface HalfDays {
  startsAtNoon: boolean;
  endsAtNoon: boolean;
}

/** A form as typed. It may be incomplete or invalid. */
export interface FormInput {
  values: Record<string, InputValue>;
  /** Used by purchases only. */
  lines: LineInput[];
  /** Used by leave only. */
  halfDays: HalfDays;
}

export type InputPath =
  `values.${string}` | `lines.${number}.${keyof LineInput}` | 'halfDays';

export const BLANK_INPUT: FormInput = {
  values: {},
  lines: [],
  halfDays: { startsAtNoon: false, endsAtNoon: false },
};

export function createBlankLine(): LineInput {
  return { description: '', quantity: '1', unitPrice: '' };
}

export function toText(value: unknown): string {
  return textSchema.parse(value);
}

export function toDateRange(value: unknown): DateRange {
  return dateRangeSchema.parse(value);
}

export function toFileKeys(value: unknown): string[] {
  return fileKeysSchema.parse(value);
}

export function listFileKeys(values: Record<string, unknown>): string[] {
  return Object.values(values).filter(Array.isArray).flatMap(toFileKeys);
}

function fitValue(field: FieldDef, value: unknown): InputValue {
  switch (field.type) {
    case 'text':
      return toText(value);
    case 'number':
      return numberTextSchema.parse(value);
    case 'date':
      return dateSchema.parse(value);
    case 'daterange':
      return toDateRange(value);
    case 'choice':
      return field.options?.find(option => option === value) ?? '';
    case 'attachment':
      return toFileKeys(value);
  }
}

/** Gives each field of `layout` its value from `input` if that still fits, and otherwise a blank. */
export function fitInput(
  { kind, fields }: FormLayout,
  input: FormInput,
): FormInput {
  const lines =
    input.lines.length > 0
      ? input.lines.map(line => lineSchema.parse(line))
      : [createBlankLine()];
  return {
    values: Object.fromEntries(
      fields.map(field => [
        field.key,
        fitValue(field, input.values[field.key]),
      ]),
    ),
    lines: kind === 'purchase' ? lines : [],
    halfDays: kind === 'leave' ? input.halfDays : BLANK_INPUT.halfDays,
  };
}
