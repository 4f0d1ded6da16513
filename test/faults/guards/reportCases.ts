import { createMailClient } from '../../../dev/backend/createMailClient';
import * as contracts from '../../../domain/correspondents/contracts';
import { getAliasId } from '../../../domain/correspondents/Correspondent';
import {
  exportMailContract,
  exportRegisterContract,
  getRegisterLinkContract,
} from '../../../domain/reports/contracts';
import {
  CLERKS,
  defineCase,
  MAIL_STAFF,
  REGISTRY,
  type CallableCase,
} from './CallableCase';
import { getCurrentPeriod, type Fixture } from './Fixture';

const SITE_CLERKS = { roles: CLERKS, otherSite: 'common.forbidden' } as const;
const SITE_REGISTRY = {
  roles: REGISTRY,
  otherSite: 'common.forbidden',
} as const;

async function registerFrom(
  { backend, users, units }: Fixture,
  correspondentName: string,
) {
  const mail = createMailClient(backend);
  const { mailId } = await mail.registerMail(users.clerk, units.finance.id, {
    correspondentName,
    correspondentEmail: 'office@post.example',
  });
  const item = await mail.getItem(mailId);
  return { mailId, correspondentId: getAliasId(item.siteId, item) };
}

export async function createCorrespondentCases(
  fixture: Fixture,
): Promise<CallableCase[]> {
  const { mailId, correspondentId } = await registerFrom(fixture, 'Omar Said');
  return [
    defineCase(
      contracts.listCorrespondentMailContract,
      { roles: MAIL_STAFF, otherSite: { rows: [] } },
      { correspondentId },
    ),
    defineCase(contracts.editCorrespondentContract, SITE_REGISTRY, {
      correspondentId,
      contact: { correspondentName: 'Omar Sayed' },
    }),
    defineCase(contracts.mergeCorrespondentsContract, SITE_REGISTRY, {
      survivorId: (await registerFrom(fixture, 'Anna Berg')).correspondentId,
      duplicateId: (await registerFrom(fixture, 'A. Berg')).correspondentId,
    }),
    defineCase(contracts.readAcknowledgementContract, SITE_CLERKS, { mailId }),
    defineCase(contracts.sendAcknowledgementContract, SITE_CLERKS, {
      mailId,
      language: 'en',
    }),
    defineCase(contracts.recordAcknowledgementSlipContract, SITE_CLERKS, {
      mailId,
    }),
  ];
}

export async function createReportCases(
  fixture: Fixture,
): Promise<CallableCase[]> {
  const { backend, users, sites } = fixture;
  const { mailId } = await registerFrom(fixture, 'Rita Costa');
  const { startDate, endDate } = getCurrentPeriod();
  const request = {
    siteId: sites.hq.id,
    direction: 'in',
    fromDate: startDate,
    toDate: endDate,
    language: 'en',
  } as const;
  const { jobId } = await backend.call(users.clerk, exportRegisterContract, {
    request,
  });
  await backend.waitForJobs();
  return [
    defineCase(exportRegisterContract, SITE_REGISTRY, { request }),
    defineCase(getRegisterLinkContract, SITE_REGISTRY, {
      jobId,
      format: 'csv',
    }),
    defineCase(
      exportMailContract,
      { roles: MAIL_STAFF, otherSite: 'common.forbidden' },
      { mailId, language: 'en' },
    ),
  ];
}
