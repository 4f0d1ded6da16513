import { createImportClient } from '../../../dev/backend/createImportClient';
import { stageUpload } from '../../../dev/backend/stageUpload';
import { findSignInCode } from '../../../dev/servers/findSignInCode';
import * as contracts from '../../../domain/admin/contracts';
import {
  requestCodeContract,
  verifyCodeContract,
} from '../../../domain/auth/contracts';
import { retryJobContract } from '../../../domain/common/Job';
import {
  deleteLetterTemplateContract,
  saveLetterTemplateContract,
} from '../../../domain/letters/contracts';
import { DEFAULT_ORGANISATION_SETTINGS } from '../../../domain/organisation/OrganisationSettings';
import {
  ADMINS,
  defineCase,
  EVERYONE,
  NO_SITE_RECORD,
  type CallableCase,
} from './CallableCase';
import type { Fixture } from './Fixture';

const SITE_ADMINS = {
  roles: ADMINS,
  otherSite: 'admin.outsideOwnSites',
} as const;
const ADMIN_OF_EVERY_SITE = {
  roles: ADMINS,
  otherSite: 'admin.needsEverySite',
} as const;
const ANY_ADMIN = { roles: ADMINS, otherSite: NO_SITE_RECORD };
const PUBLIC = { roles: null, otherSite: NO_SITE_RECORD };
const SITES_CSV = 'code,name,timeZone\nHQ1,Headquarters,UTC\n';

export async function createSignInCases({
  backend,
  users,
}: Fixture): Promise<CallableCase[]> {
  const { email } = users.employee;
  await backend.call(null, requestCodeContract, { email });
  const code = String(
    findSignInCode(await backend.smtp.waitForMessageTo(email)),
  );
  return [
    defineCase(requestCodeContract, PUBLIC, {
      email: users.clerk.email,
      language: 'en',
    }),
    defineCase(verifyCodeContract, PUBLIC, { email, code }),
  ];
}

export async function createOrganisationCases({
  backend,
  users,
  units,
  sites,
}: Fixture): Promise<CallableCase[]> {
  const siteId = sites.hq.id;
  const emptyUnit = await backend.call(
    users.admin,
    contracts.saveUnitContract,
    { unit: { name: 'Archives', siteId } },
  );
  return [
    defineCase(contracts.saveSiteContract, SITE_ADMINS, {
      siteId,
      site: {
        name: 'Town Hall',
        code: sites.hq.code,
        timeZone: 'UTC',
        holidays: ['2030-12-25'],
        letterhead: sites.hq.letterhead,
      },
    }),
    defineCase(contracts.saveUnitContract, SITE_ADMINS, {
      unit: { name: 'Planning', siteId, parentUnitId: units.root.id },
    }),
    defineCase(contracts.saveUserContract, SITE_ADMINS, {
      userId: users.legalProcessor.id,
      user: {
        email: 'leo@northfield.example',
        displayName: 'Leo Santos',
        role: 'processor',
        unitId: units.branch.id,
        siteIds: [sites.branch.id],
      },
    }),
    defineCase(contracts.saveSettingsContract, ADMIN_OF_EVERY_SITE, {
      settings: DEFAULT_ORGANISATION_SETTINGS,
    }),
    defineCase(contracts.countOpenWorkContract, SITE_ADMINS, {
      userId: users.processor.id,
    }),
    defineCase(contracts.deactivateUserContract, SITE_ADMINS, {
      userId: users.secondProcessor.id,
    }),
    defineCase(contracts.retireUnitContract, SITE_ADMINS, {
      unitId: emptyUnit.id,
      isMerge: false,
    }),
    defineCase(
      contracts.listAuditEntriesContract,
      { roles: ADMINS, otherSite: { entries: [] } },
      { after: null },
    ),
  ];
}

export async function createImportCases({
  backend,
  users,
}: Fixture): Promise<CallableCase[]> {
  const file = { fileName: 'sites.csv', content: Buffer.from(SITES_CSV) };
  return [
    defineCase(contracts.startImportContract, ANY_ADMIN, {
      kind: 'sites',
      upload: await stageUpload(backend, users.admin, file, 'csvImport'),
      isDryRun: true,
    }),
    defineCase(contracts.exportTableContract, ANY_ADMIN, { kind: 'users' }),
    defineCase(
      retryJobContract,
      { roles: EVERYONE, otherSite: 'common.forbidden', caller: users.admin },
      {
        jobId: await createImportClient(backend).startImport(
          users.admin,
          'sites',
          SITES_CSV,
          { isDryRun: true },
        ),
      },
    ),
  ];
}

export async function createLetterTemplateCases({
  backend,
  users,
}: Fixture): Promise<CallableCase[]> {
  const input = {
    target: null,
    fields: {
      name: 'Receipt',
      language: 'en',
      subject: 'Your letter',
      body: 'Thank you.',
    },
  } as const;
  const { templateId } = await backend.call(
    users.admin,
    saveLetterTemplateContract,
    input,
  );
  return [
    defineCase(saveLetterTemplateContract, ADMIN_OF_EVERY_SITE, input),
    defineCase(deleteLetterTemplateContract, ADMIN_OF_EVERY_SITE, {
      target: { id: templateId, version: 1 },
    }),
  ];
}
