import { Filter } from 'firebase-admin/firestore';
import { listCorrespondentMailContract } from '../../../domain/correspondents/contracts';
import {
  CORRESPONDENTS,
  listAliasIds,
} from '../../../domain/correspondents/Correspondent';
import { MAIL_ROLES } from '../../../domain/organisation/User';
import { defineCallable, type Endpoint } from '../runtime/Endpoint';
import { buildReadableScan } from '../search/buildSearchScan';
import { scanPage } from '../search/scanPage';
import {
  readAcknowledgement,
  recordAcknowledgementSlip,
  sendAcknowledgement,
} from './acknowledgeMail';
import { editCorrespondent, mergeCorrespondents } from './curateEntries';
import { rebuildCorrespondentJob } from './rebuildCorrespondentJob';

/** An unknown entry and an entry of another site both give an empty page. */
const listCorrespondentMail = defineCallable(
  listCorrespondentMailContract,
  { roles: MAIL_ROLES },
  async (context, { correspondentId, cursor }) => {
    const entry = await context.reader.find(CORRESPONDENTS, correspondentId);
    const aliasIds = entry ? listAliasIds(entry) : [correspondentId];
    const scan = buildReadableScan(
      context,
      [Filter.where('correspondentAliasId', 'in', aliasIds)],
      aliasIds.length,
    );
    const page = await scanPage(context, scan, cursor);
    return {
      ...page,
      rows: page.rows.map(({ summary }) => ({ summary, snippet: null })),
    };
  },
);

export const correspondentsEndpoints: Endpoint[] = [
  listCorrespondentMail,
  editCorrespondent,
  mergeCorrespondents,
  rebuildCorrespondentJob,
  readAcknowledgement,
  sendAcknowledgement,
  recordAcknowledgementSlip,
];
