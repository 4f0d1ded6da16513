import { z } from 'zod';
import { approvalStepsSchema } from '../approvals/ApprovalStep';
import { removeDuplicates } from '../common/arrays';
import { defineCollection } from '../common/collection';
import { createLineSchema, idSchema } from '../common/schemas';

export const MAX_ACTIVE_TEMPLATE_COUNT = 200;
export const MAX_FIELD_COUNT = 150;
export const MAX_LABEL_LENGTH = 120;
const MAX_OPTION_COUNT = 300;
/** A submitted form holds a copy of the fields, and must stay under Firestore's 1 MiB. */
const MAX_FIELDS_JSON_LENGTH = 100_000;

export const FORM_KINDS = ['leave', 'purchase', 'mission', 'other'] as const;
export type FormKind = (typeof FORM_KINDS)[number];

export const FIELD_TYPES = [
  'text',
  'number',
  'date',
  'daterange',
  'choice',
  'attachment',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const APPROVER_ROLES = ['manager', 'admin'] as const;

const labelSchema = createLineSchema(MAX_LABEL_LENGTH).min(
  1,
  'common.required',
);

/** Safe as a property name and as a segment of a dotted path. */
const fieldKeySchema = z
  .string()
  .regex(/^[a-z]\w{0,63}$/)
  .refine(key => !(key in Object.prototype) && key !== 'prototype');

const fieldDefSchema = z
  .object({
    key: fieldKeySchema,
    label: labelSchema,
    type: z.enum(FIELD_TYPES),
    required: z.boolean(),
    options: z
      .array(labelSchema)
      .max(MAX_OPTION_COUNT, 'common.tooLong')
      .overwrite(removeDuplicates)
      .nullable()
      .default(null),
    min: z.number().nullable().default(null),
    max: z.number().nullable().default(null),
  })
  .refine(
    ({ type, options }) => type !== 'choice' || Boolean(options?.length),
    { path: ['options'], error: 'forms.optionsRequired' },
  )
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    error: 'forms.maxBelowMin',
  });

const fieldDefsSchema = z
  .array(fieldDefSchema)
  .max(MAX_FIELD_COUNT, 'common.tooLong')
  .refine(
    fields => new Set(fields.map(({ key }) => key)).size === fields.length,
  )
  .refine(
    fields => JSON.stringify(fields).length <= MAX_FIELDS_JSON_LENGTH,
    'common.tooLong',
  )
  .transform(fields => fields.map((field, order) => ({ ...field, order })));

export type FieldDef = z.output<typeof fieldDefsSchema>[number];

/** The field that holds the dates of a leave or a mission. */
export function findPeriodField(fields: FieldDef[]): FieldDef | undefined {
  return fields.find(({ type, required }) => type === 'daterange' && required);
}

export const templateDefinitionSchema = z
  .object({
    name: labelSchema,
    kind: z.enum(FORM_KINDS),
    fields: fieldDefsSchema,
    /** Decides when none of `steps` applies. */
    approverRole: z.enum(APPROVER_ROLES),
    steps: approvalStepsSchema.default([]),
    /** The currency of the steps' thresholds. */
    currency: z.string().regex(/^[A-Z]{3}$/),
    /** The number field that thresholds apply to. A purchase uses its total instead. */
    amountFieldKey: fieldKeySchema.nullable().default(null),
    fulfillingUnitId: idSchema.nullable().default(null),
    active: z.boolean(),
  })
  .refine(({ kind, fields }) => kind !== 'leave' || findPeriodField(fields), {
    path: ['fields'],
    error: 'forms.periodFieldRequired',
  })
  .refine(({ kind, fields }) => kind === 'purchase' || fields.length > 0, {
    path: ['fields'],
    error: 'forms.fieldsRequired',
  })
  .refine(
    ({ amountFieldKey, fields }) =>
      amountFieldKey === null ||
      fields.some(
        ({ key, type }) => key === amountFieldKey && type === 'number',
      ),
    { path: ['amountFieldKey'] },
  );

export type TemplateDefinitionInput = z.input<typeof templateDefinitionSchema>;
export type TemplateDefinition = z.output<typeof templateDefinitionSchema>;

export interface FormTemplate extends TemplateDefinition {
  id: string;
  sortName: string;
  version: number;
}

/** The part of a template that decides what a requester fills in. */
export type FormLayout = Pick<FormTemplate, 'kind' | 'fields'>;

export const FORM_TEMPLATES = defineCollection<FormTemplate>('formTemplates');
