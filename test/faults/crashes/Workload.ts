import { randomUUID } from 'node:crypto';
import { buildSite, buildUnit, buildUser } from '../../../dev/backend/builders';
import { createMailClient } from '../../../dev/backend/createMailClient';
import type { Backend } from '../../../dev/backend/startBackend';
import {
  buildPurchaseInput,
  createFormsClient,
} from '../../../dev/forms/createFormsClient';
import { PURCHASE_DEFINITION } from '../../../dev/forms/templateDefinitions';
import type { FormTemplate } from '../../../domain/forms/FormTemplate';
import { SITES, type Site } from '../../../domain/organisation/Site';
import { UNITS } from '../../../domain/organisation/Unit';
import { USERS, type User } from '../../../domain/organisation/User';
import type { NamedContent } from '../../../functions/src/files/documents/PagedDocument';
import { computeSha256 } from '../../../functions/src/files/storedFiles';
import { createUniquePdf } from '../createUniquePdf';
import { retryUntilAnswered } from './startKillableBackend';

const TEAM_COUNT = 10;
/** One for each of a team's clerk, manager and processor, so that 50 users make 50 concurrent requests. */
const CONCURRENT_LETTER_COUNT = 3;

/** What a user was told had been saved. */
export interface Receipt {
  id: string;
  reference: string;
  fileHashes: string[];
}

function buildTeam(site: Site, teamIndex: number) {
  const managerUserId = randomUUID();
  const unit = buildUnit(site, { name: `Unit ${teamIndex}`, managerUserId });
  const users = {
    clerk: buildUser(unit, { role: 'clerk' }),
    manager: buildUser(unit, {
      role: 'manager',
      id: managerUserId,
      managedUnitIds: [unit.id],
    }),
    processor: buildUser(unit, { role: 'processor' }),
    firstEmployee: buildUser(unit),
    secondEmployee: buildUser(unit),
  };
  return { unit, users };
}

type Team = ReturnType<typeof buildTeam>;

/** A file whose text the device has read, so that it needs no job. */
async function createRecognisedPdf() {
  return { ...(await createUniquePdf()), ocrText: 'Enclosure' };
}

function buildReceipt(
  id: string,
  reference: string,
  files: NamedContent[],
): Receipt {
  return {
    id,
    reference,
    fileHashes: files.map(({ content }) => computeSha256(content)),
  };
}

/** Fifty users of one site, in ten units, who take letters and forms through their whole circuit. */
export class Workload {
  readonly mailReceipts: Receipt[] = [];
  readonly formReceipts: Receipt[] = [];
  private readonly site = buildSite();
  readonly admin = buildUser(null, { role: 'admin', siteIds: [this.site.id] });
  private readonly teams = Array.from({ length: TEAM_COUNT }, (_, index) =>
    buildTeam(this.site, index),
  );
  private readonly mail;
  private readonly forms;

  constructor(private readonly backend: Backend) {
    this.mail = createMailClient(backend);
    this.forms = createFormsClient(backend);
  }

  /** Returns the form template for `runRound`. */
  async seedOrganisation(): Promise<FormTemplate> {
    const { backend, teams, admin } = this;
    await backend.putDocuments(SITES, [this.site]);
    await backend.putDocuments(
      UNITS,
      teams.map(({ unit }) => unit),
    );
    await backend.putDocuments(USERS, [
      admin,
      ...teams.flatMap(({ users }) => Object.values(users)),
    ]);
    return this.forms.saveTemplate(admin, PURCHASE_DEFINITION);
  }

  async runRound(template: FormTemplate): Promise<void> {
    await Promise.all(
      this.teams.flatMap(team => [
        ...Array.from({ length: CONCURRENT_LETTER_COUNT }, () =>
          this.processLetter(team),
        ),
        this.processForm(team, team.users.firstEmployee, template),
        this.processForm(team, team.users.secondEmployee, template),
      ]),
    );
  }

  /** Calls retry by themselves, so `retryUntilAnswered` repeats a step only after a failed upload. */
  private async processLetter({ unit, users }: Team): Promise<void> {
    const { mail } = this;
    const scans = [await createUniquePdf(), await createRecognisedPdf()];
    const original = await retryUntilAnswered(() =>
      mail.registerMail(users.clerk, unit.id, {}, scans),
    );
    this.mailReceipts.push(
      buildReceipt(original.mailId, original.reference, scans),
    );
    await mail.moveMail(users.manager, original.mailId, {
      action: 'assign',
      userId: users.processor.id,
    });

    const files = [await createRecognisedPdf()];
    const reply = await retryUntilAnswered(() =>
      mail.submitReply(users.processor, original.mailId, { files }),
    );
    this.mailReceipts.push(buildReceipt(reply.mailId, reply.reference, files));
    await mail.moveMail(users.manager, reply.mailId, { action: 'approve' });
  }

  private async processForm(
    { users }: Team,
    requester: User,
    template: FormTemplate,
  ): Promise<void> {
    const { forms } = this;
    const fileKey = randomUUID();
    const quote = await createUniquePdf();
    const { id } = await forms.putDraft(
      requester,
      template,
      buildPurchaseInput('10', [fileKey]),
    );
    await retryUntilAnswered(() =>
      forms.attachFile(requester, id, fileKey, quote),
    );
    const { reference } = await forms.submitDraft(requester, template, id);
    this.formReceipts.push(buildReceipt(id, reference, [quote]));
    await forms.decideForm(users.manager, id);
  }
}
