import { FieldPath, type Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import {
  REORGANISE_JOB_KIND,
  type WorkScope,
} from '../../../domain/admin/workScopes';
import { PENDING_APPROVALS } from '../../../domain/approvals/PendingApproval';
import { sumBy } from '../../../domain/common/arrays';
import type { Job } from '../../../domain/common/Job';
import { FORM_REQUESTS } from '../../../domain/forms/FormRequest';
import { isOpen, MAIL_ITEMS } from '../../../domain/mail/MailItem';
import { resolveCurrentUnitId } from '../../../domain/organisation/Directory';
import { reorganiseForm } from '../forms/reorganiseForm';
import { reorganiseMailItem } from '../mail/reorganiseMailItem';
import { defineJob } from '../runtime/Endpoint';
import type { Services, WorkContext } from '../runtime/Services';
import { countDocuments } from './createOrganisationDraft';

const PAGE_SIZE = 100;
const MAX_CONCURRENT_ITEM_COUNT = 10;

export interface ReorganiseInput {
  actorId: string;
  scopes: WorkScope[];
  handover: { fromUserId: string; toUserId: string } | null;
  /** The retired unit whose closed and archived mail moves too. */
  mergedUnitId: string | null;
}

interface ReorganiseCursor {
  scopeIndex: number;
  lastId: string | null;
}

export function getScopeQuery(
  { firestore }: Services,
  scope: WorkScope,
): Query {
  if (scope.type === 'approvals') {
    const approvals = firestore.collection(PENDING_APPROVALS.name);
    return scope.approverKeys
      ? approvals.where('approverKey', 'in', scope.approverKeys)
      : approvals;
  }
  if (scope.type === 'forms') {
    return firestore
      .collection(FORM_REQUESTS.name)
      .where(scope.field, 'in', scope.ids);
  }
  const operator = scope.field === 'unitPath' ? 'array-contains-any' : 'in';
  const items = firestore
    .collection(MAIL_ITEMS.name)
    .where(scope.field, operator, scope.ids);
  return scope.isOpenOnly ? items.where('closedAt', '==', null) : items;
}

/** `id` names a mail item or a form. */
async function reorganiseDocument(
  context: WorkContext,
  input: ReorganiseInput,
  id: string,
): Promise<void> {
  const { directory, reader } = context;
  const handover = input.handover && {
    fromUserId: input.handover.fromUserId,
    toUser: await directory.getUser(input.handover.toUserId),
  };
  const item = await reader.find(MAIL_ITEMS, id);
  if (!item) {
    await reorganiseForm(context, id, { handover });
    return;
  }
  const currentUnitId = await resolveCurrentUnitId(directory, item.ownerUnitId);
  const movesToSuccessor =
    currentUnitId !== item.ownerUnitId &&
    (isOpen(item) || item.ownerUnitId === input.mergedUnitId);
  await reorganiseMailItem(context, id, {
    caller: await directory.getUser(input.actorId),
    successorUnitId: movesToSuccessor ? currentUnitId : null,
    handover,
  });
}

async function countScopes(
  context: WorkContext,
  scopes: WorkScope[],
): Promise<number> {
  const counts = await Promise.all(
    scopes.map(scope => countDocuments(getScopeQuery(context, scope))),
  );
  return sumBy(counts, count => count);
}

/** Brings mail and approvals in line with the organisation, one page of one scope at each step. */
export const reorganiseJob = defineJob(
  REORGANISE_JOB_KIND,
  async (context, job: Job<ReorganiseInput, ReorganiseCursor, null>) => {
    const { scopeIndex, lastId } = job.cursor ?? {
      scopeIndex: 0,
      lastId: null,
    };
    const scope = job.input.scopes[scopeIndex];
    if (!scope) {
      return { isDone: true, result: null };
    }
    const totalCount =
      job.totalCount ?? (await countScopes(context, job.input.scopes));
    const query = getScopeQuery(context, scope)
      .orderBy(FieldPath.documentId())
      .select()
      .limit(PAGE_SIZE);
    const { docs } = await (lastId ? query.startAfter(lastId) : query).get();
    await pMap(docs, ({ id }) => reorganiseDocument(context, job.input, id), {
      concurrency: MAX_CONCURRENT_ITEM_COUNT,
    });
    const lastOfFullPage = docs[PAGE_SIZE - 1];
    return {
      isDone: false,
      cursor: lastOfFullPage
        ? { scopeIndex, lastId: lastOfFullPage.id }
        : { scopeIndex: scopeIndex + 1, lastId: null },
      doneCount: Math.min(job.doneCount + docs.length, totalCount),
      totalCount,
    };
  },
);
