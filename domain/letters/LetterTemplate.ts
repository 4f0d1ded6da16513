import { z } from 'zod';
import { defineCollection } from '../common/collection';
import { LANGUAGES } from '../common/Preferences';
import { createLineSchema, createTextSchema } from '../common/schemas';
import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH } from '../mail/schemas';
import type { Searchable } from '../organisation/Searchable';
import { hasUnknownMergeField } from './mergeFields';

const MAX_TEMPLATE_NAME_LENGTH = 100;

const knownFieldsCheck = z.refine<string>(
  text => !hasUnknownMergeField(text),
  'letters.unknownMergeField',
);

export const letterTemplateSchema = z.object({
  name: createLineSchema(MAX_TEMPLATE_NAME_LENGTH).min(1, 'common.required'),
  language: z.enum(LANGUAGES),
  /** Empty keeps the letter's own subject. */
  subject: createLineSchema(MAX_SUBJECT_LENGTH).check(knownFieldsCheck),
  body: createTextSchema(MAX_BODY_LENGTH)
    .min(1, 'common.required')
    .check(knownFieldsCheck),
});

export type LetterTemplateFields = z.output<typeof letterTemplateSchema>;

export interface LetterTemplate extends LetterTemplateFields, Searchable {
  id: string;
  version: number;
}

export const LETTER_TEMPLATES =
  defineCollection<LetterTemplate>('letterTemplates');
