import type { WriteBatch } from 'firebase-admin/firestore';
import { DomainError } from '../../../domain/common/DomainError';
import {
  deleteLetterTemplateContract,
  saveLetterTemplateContract,
} from '../../../domain/letters/contracts';
import {
  LETTER_TEMPLATES,
  type LetterTemplate,
} from '../../../domain/letters/LetterTemplate';
import { buildSearchable } from '../../../domain/organisation/Searchable';
import { assertAdminOfEverySite } from '../admin/assertAdminOfEverySite';
import { getDocumentRef } from '../runtime/collections';
import { defineCallable, type Endpoint } from '../runtime/Endpoint';
import { deriveId, runCommand } from '../runtime/runCommand';
import type { WorkContext } from '../runtime/Services';

/** Returns the precondition for a write to `target`, or throws if it is not the current version. */
async function checkVersion(
  { reader }: WorkContext,
  target: Pick<LetterTemplate, 'id' | 'version'>,
) {
  const template = await reader.get(LETTER_TEMPLATES, target.id);
  if (template.version !== target.version) {
    throw new DomainError('common.versionConflict');
  }
  return reader.getPrecondition(LETTER_TEMPLATES, target.id);
}

const saveLetterTemplate = defineCallable(
  saveLetterTemplateContract,
  { roles: ['admin'] },
  (callContext, { commandId, target, fields }) =>
    runCommand(callContext, commandId, async context => {
      await assertAdminOfEverySite(context);
      const precondition = target && (await checkVersion(context, target));
      const id = target?.id ?? deriveId(context, commandId, 'letterTemplate');
      const template = {
        ...fields,
        ...buildSearchable(fields.name),
        id,
        version: (target?.version ?? 0) + 1,
      };
      const templateRef = getDocumentRef(
        context.firestore,
        LETTER_TEMPLATES,
        id,
      );
      return {
        stage(batch: WriteBatch) {
          if (precondition) {
            batch.update(templateRef, template, precondition);
          } else {
            batch.create(templateRef, template);
          }
          return { templateId: id };
        },
      };
    }),
);

const deleteLetterTemplate = defineCallable(
  deleteLetterTemplateContract,
  { roles: ['admin'] },
  (callContext, { commandId, target }) =>
    runCommand(callContext, commandId, async context => {
      await assertAdminOfEverySite(context);
      const precondition = await checkVersion(context, target);
      return {
        stage(batch: WriteBatch) {
          batch.delete(
            getDocumentRef(context.firestore, LETTER_TEMPLATES, target.id),
            precondition,
          );
          return null;
        },
      };
    }),
);

export const lettersEndpoints: Endpoint[] = [
  saveLetterTemplate,
  deleteLetterTemplate,
];
