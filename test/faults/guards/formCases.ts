import { randomUUID } from 'node:crypto';
import { stageUpload } from '../../../dev/backend/stageUpload';
import {
  buildLeaveInput,
  buildPurchaseInput,
  createFormsClient,
} from '../../../dev/forms/createFormsClient';
import {
  LEAVE_DEFINITION,
  PURCHASE_DEFINITION,
} from '../../../dev/forms/templateDefinitions';
import * as contracts from '../../../domain/forms/contracts';
import { createPdf } from '../../support/documentFixtures';
import {
  ADMINS,
  defineCase,
  EVERYONE,
  MAIL_STAFF,
  type CallableCase,
} from './CallableCase';
import { getCurrentPeriod, type Fixture } from './Fixture';

const REQUESTERS = { roles: EVERYONE, otherSite: 'common.notFound' } as const;

export async function createDraftCases({
  backend,
  users,
  units,
}: Fixture): Promise<CallableCase[]> {
  const forms = createFormsClient(backend);
  const template = await forms.saveTemplate(users.admin, PURCHASE_DEFINITION);
  const createDraft = async (fileKeys: string[] = []) =>
    (
      await forms.putDraft(
        users.employee,
        template,
        buildPurchaseInput('10', fileKeys),
      )
    ).id;
  const fileKey = randomUUID();
  const upload = await stageUpload(backend, users.employee, {
    fileName: 'quote.pdf',
    content: await createPdf(),
  });
  return [
    defineCase(contracts.attachFormFilesContract, REQUESTERS, {
      formId: await createDraft([fileKey]),
      uploads: [{ ...upload, fileKey }],
    }),
    defineCase(contracts.deleteFormDraftContract, REQUESTERS, {
      formId: await createDraft(),
    }),
    defineCase(contracts.submitFormContract, REQUESTERS, {
      formId: await createDraft(),
      templateId: template.id,
      templateVersion: template.version,
      unitId: units.finance.id,
      language: 'en',
    }),
  ];
}

export async function createSubmittedFormCases({
  backend,
  users,
  units,
}: Fixture): Promise<CallableCase[]> {
  const forms = createFormsClient(backend);
  const template = await forms.saveTemplate(users.admin, {
    ...LEAVE_DEFINITION,
    fulfillingUnitId: units.finance.id,
  });
  const submitLeave = async () =>
    (
      await forms.submitForm(
        users.employee,
        template,
        buildLeaveInput('2090-03-06', '2090-03-10'),
      )
    ).id;
  await forms.decideForm(users.manager, await submitLeave());
  return [
    defineCase(
      contracts.decideFormContract,
      { roles: MAIL_STAFF, otherSite: 'approvals.notApprover' },
      {
        formId: await submitLeave(),
        stepNumber: 1,
        outcome: 'approved',
        comment: 'Agreed',
      },
    ),
    defineCase(
      contracts.withdrawFormContract,
      { roles: EVERYONE, otherSite: 'common.forbidden' },
      {
        formId: await submitLeave(),
      },
    ),
    defineCase(
      contracts.getLeaveContextContract,
      { roles: MAIL_STAFF, otherSite: 'common.forbidden' },
      {
        formId: await submitLeave(),
      },
    ),
    defineCase(
      contracts.exportFormsContract,
      { roles: MAIL_STAFF, otherSite: 'forms.exportEmpty' },
      { period: getCurrentPeriod(), language: 'en' },
    ),
    defineCase(
      contracts.saveFormTemplateContract,
      { roles: ADMINS, otherSite: 'admin.needsEverySite' },
      {
        target: { id: template.id, version: template.version },
        definition: { ...LEAVE_DEFINITION, fulfillingUnitId: units.branch.id },
      },
    ),
  ];
}
