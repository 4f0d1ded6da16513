import { z } from 'zod';
import { defineContract } from '../common/contract';
import { commandIdSchema, idSchema } from '../common/schemas';
import { letterTemplateSchema } from './LetterTemplate';

const versionedTemplateSchema = z.object({
  id: idSchema,
  version: z.int().positive(),
});

export const saveLetterTemplateContract = defineContract<{
  templateId: string;
}>()(
  'saveLetterTemplate',
  z.object({
    commandId: commandIdSchema,
    /** Null creates a template. */
    target: versionedTemplateSchema.nullable(),
    fields: letterTemplateSchema,
  }),
);

export const deleteLetterTemplateContract = defineContract<null>()(
  'deleteLetterTemplate',
  z.object({ commandId: commandIdSchema, target: versionedTemplateSchema }),
);
