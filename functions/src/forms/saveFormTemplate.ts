import { DomainError } from '../../../domain/common/DomainError';
import { isPresent } from '../../../domain/common/arrays';
import { saveFormTemplateContract } from '../../../domain/forms/contracts';
import {
  FORM_TEMPLATES,
  MAX_ACTIVE_TEMPLATE_COUNT,
  type TemplateDefinition,
} from '../../../domain/forms/FormTemplate';
import { buildSearchable } from '../../../domain/organisation/Searchable';
import { assertAdminOfEverySite } from '../admin/assertAdminOfEverySite';
import { countDocuments } from '../admin/createOrganisationDraft';
import { getCollection, getDocumentRef } from '../runtime/collections';
import { defineCallable } from '../runtime/Endpoint';
import { deriveId, runTransactionalCommand } from '../runtime/runCommand';
import type { WorkContext } from '../runtime/Services';

async function assertUnitsExist(
  { directory }: WorkContext,
  { steps, fulfillingUnitId }: TemplateDefinition,
): Promise<void> {
  const unitIds = [fulfillingUnitId, ...steps.map(step => step.unitId)].filter(
    isPresent,
  );
  await Promise.all(unitIds.map(unitId => directory.getUnit(unitId)));
}

async function assertBelowActiveLimit({
  firestore,
}: WorkContext): Promise<void> {
  const activeTemplates = getCollection(firestore, FORM_TEMPLATES).where(
    'active',
    '==',
    true,
  );
  if ((await countDocuments(activeTemplates)) >= MAX_ACTIVE_TEMPLATE_COUNT) {
    throw new DomainError('forms.tooManyTemplates', {
      maxCount: MAX_ACTIVE_TEMPLATE_COUNT,
    });
  }
}

export const saveFormTemplate = defineCallable(
  saveFormTemplateContract,
  { roles: ['admin'] },
  (context, { commandId, target, definition }) =>
    runTransactionalCommand(context, commandId, async transaction => {
      await assertAdminOfEverySite(context);
      const id = target?.id ?? deriveId(context, commandId, 'formTemplate');
      const templateRef = getDocumentRef(context.firestore, FORM_TEMPLATES, id);
      const stored = (await transaction.get(templateRef)).data();
      if (stored?.version !== target?.version) {
        throw new DomainError('common.versionConflict');
      }
      await assertUnitsExist(context, definition);
      if (definition.active && !stored?.active) {
        await assertBelowActiveLimit(context);
      }
      const { sortName } = buildSearchable(definition.name);
      transaction.set(templateRef, {
        ...definition,
        id,
        sortName,
        version: (stored?.version ?? 0) + 1,
      });
      return { templateId: id };
    }),
);
