import isEqual from 'fast-deep-equal';
import type { Timestamp, WriteBatch } from 'firebase-admin/firestore';
import { v4 as uuidV4 } from 'uuid';
import {
  AUDIT_ENTRIES,
  type AuditRecord,
} from '../../../domain/admin/AuditEntry';
import type { DocumentChange } from '../../../domain/admin/DraftTable';
import type { OrganisationDraft } from '../../../domain/admin/OrganisationDraft';
import { listWorkScopes } from '../../../domain/admin/workScopes';
import {
  defineCollection,
  type Collection,
} from '../../../domain/common/collection';
import { JOBS } from '../../../domain/common/Job';
import { SITES } from '../../../domain/organisation/Site';
import { UNITS } from '../../../domain/organisation/Unit';
import { USERS, type User } from '../../../domain/organisation/User';
import { buildJob } from '../jobs/buildJob';
import { getDocumentRef } from '../runtime/collections';
import {
  createWorkContext,
  type Services,
  type WorkContext,
} from '../runtime/Services';
import { createOrganisationDraft } from './createOrganisationDraft';
import { reorganiseJob, type ReorganiseInput } from './reorganiseJob';

const REVISIONS = defineCollection<{ revisionId: string }>('revisions');
const ORGANISATION_REVISION_ID = 'organisation';

function getRevisionRef({ firestore }: Services) {
  return getDocumentRef(firestore, REVISIONS, ORGANISATION_REVISION_ID);
}

function getChangedFields<Document extends object>(
  before: Document,
  after: Document,
) {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => !isEqual(before[field as keyof Document], value),
    ),
  );
}

/**
 * Writes a draft. Every batch also replaces one revision document, on the condition
 * that it is unchanged since before the draft's first read. Changes to the organisation
 * are therefore serial, and guards that span queries hold under racing requests.
 */
export class OrganisationWriter {
  private constructor(
    readonly context: WorkContext,
    readonly draft: OrganisationDraft,
    private readonly actor: User,
    private revisionTime: Timestamp | undefined,
  ) {}

  /** Throws `common.forbidden` unless `callerId` is an active admin. */
  static async open(
    services: Services,
    callerId: string,
  ): Promise<OrganisationWriter> {
    const revision = await getRevisionRef(services).get();
    const context = createWorkContext(services);
    const draft = createOrganisationDraft(context, callerId);
    await draft.assertAdminOf([]);
    return new OrganisationWriter(
      context,
      draft,
      await draft.getCaller(),
      revision.updateTime,
    );
  }

  /** Stages the draft's changes, their audit entries and any job they need. Returns the job's id. */
  stageChanges(
    batch: WriteBatch,
    records: AuditRecord[],
    followUp: Partial<ReorganiseInput> = {},
  ): string | null {
    const changes = this.draft.takeChanges();
    this.stageRevision(batch);
    this.stageDocuments(batch, SITES, changes.sites);
    this.stageDocuments(batch, UNITS, changes.units);
    this.stageDocuments(batch, USERS, changes.users);
    records
      .filter(record => record.changes.length > 0)
      .forEach(record => this.stageAuditEntry(batch, record));
    const scopes = [...listWorkScopes(changes), ...(followUp.scopes ?? [])];
    return scopes.length > 0
      ? this.stageJob(batch, {
          actorId: this.actor.id,
          handover: null,
          mergedUnitId: null,
          ...followUp,
          scopes,
        })
      : null;
  }

  /** Commits the changes so far. The draft stays usable, unless this throws. */
  async commitChanges(records: AuditRecord[]): Promise<void> {
    const batch = this.context.firestore.batch();
    this.stageChanges(batch, records);
    const [revisionResult] = await batch.commit();
    this.revisionTime = revisionResult?.writeTime;
  }

  private stageRevision(batch: WriteBatch): void {
    const revision = { revisionId: uuidV4() };
    if (this.revisionTime) {
      batch.update(getRevisionRef(this.context), revision, {
        lastUpdateTime: this.revisionTime,
      });
    } else {
      batch.create(getRevisionRef(this.context), revision);
    }
  }

  /** Updates only the changed fields, because users write their own deputies outside the revision. */
  private stageDocuments<Document extends { id: string }>(
    batch: WriteBatch,
    collection: Collection<Document>,
    changes: DocumentChange<Document>[],
  ): void {
    const documents = this.context.firestore.collection(collection.name);
    for (const { before, after } of changes) {
      if (before) {
        batch.update(documents.doc(after.id), getChangedFields(before, after));
      } else {
        batch.create(documents.doc(after.id), after);
      }
    }
  }

  private stageAuditEntry(batch: WriteBatch, record: AuditRecord): void {
    const id = uuidV4();
    batch.create(getDocumentRef(this.context.firestore, AUDIT_ENTRIES, id), {
      ...record,
      id,
      at: this.context.now,
      actorId: this.actor.id,
      actorName: this.actor.displayName,
    });
  }

  private stageJob(batch: WriteBatch, input: ReorganiseInput): string {
    const job = buildJob(reorganiseJob, {
      id: uuidV4(),
      input,
      createdBy: this.actor.id,
      createdAt: this.context.now,
    });
    batch.create(getDocumentRef(this.context.firestore, JOBS, job.id), job);
    return job.id;
  }
}
