import {
  buildLetterContent,
  buildRegistration,
} from '../../../dev/backend/createMailClient';
import { createMemoryDirectory } from '../../../dev/backend/createMemoryDirectory';
import { buildOrganisation } from '../../../dev/backend/standardOrganisation';
import type { SeededRandom } from '../../../dev/SeededRandom';
import { DomainError } from '../../../domain/common/DomainError';
import { buildReference } from '../../../domain/common/reference';
import type { Attachment } from '../../../domain/files/Attachment';
import type { MailChange } from '../../../domain/mail/MailChange';
import {
  CHANNELS,
  CONFIDENTIALITIES,
  type MailItem,
} from '../../../domain/mail/MailItem';
import { moveSchema, type MailAction } from '../../../domain/mail/Move';
import { applyMove } from '../../../domain/mail/moves/applyMove';
import { recordSendOutcome } from '../../../domain/mail/moves/dispatchMoves';
import type { MoveContext } from '../../../domain/mail/moves/MoveContext';
import type { MoveRule } from '../../../domain/mail/moveTable';
import {
  authorizeMove,
  listAllowedActions,
} from '../../../domain/mail/permissions';
import {
  prepareNewLetter,
  reviseLetter,
} from '../../../domain/mail/prepareLetter';
import { prepareRegistration } from '../../../domain/mail/prepareRegistration';
import { reorganiseMail } from '../../../domain/mail/reorganiseMail';
import {
  letterContentSchema,
  registrationSchema,
} from '../../../domain/mail/schemas';

export const NOW = Date.UTC(2026, 2, 2, 9);
const LETTER_PDF = {
  id: 'letter-pdf',
  fileName: 'letter.pdf',
  mime: 'application/pdf',
} as Attachment;
const UPLOAD = {
  uploadId: '00000000-0000-4000-8000-000000000000',
  fileName: 'letter.pdf',
  sizeBytes: 1,
  sha256: '0'.repeat(64),
};

export interface SimulatedMove {
  rule: MoveRule;
  changes: MailChange[];
}

/** Runs the domain's moves on items held in memory. */
export class MailSimulation {
  readonly organisation = buildOrganisation();
  readonly users = Object.values(this.organisation.users);
  readonly itemsById = new Map<string, MailItem>();
  private readonly directory = createMemoryDirectory(this.organisation);

  constructor(private readonly random: SeededRandom) {}

  listItems(): MailItem[] {
    return [...this.itemsById.values()];
  }

  async registerItem(): Promise<void> {
    const { users, units } = this.organisation;
    const fields = {
      receivedAt: NOW,
      direction: this.random.pickItem(['in', 'internal'] as const),
      sendingUnitId: units.legal.id,
      confidentiality: this.random.pickItem(CONFIDENTIALITIES),
    };
    const { series, buildChange } = await prepareRegistration(
      { caller: users.clerk, directory: this.directory, now: NOW },
      {
        mailId: this.getNextId(),
        registration: registrationSchema.parse(
          buildRegistration(units.finance.id, fields),
        ),
        linkedItem: null,
        attachmentCount: 0,
        emailThread: null,
      },
    );
    this.storeChanges([
      buildChange(buildReference(series, this.itemsById.size + 1)),
    ]);
  }

  /** Returns null if no move is allowed, or if the domain refuses the chosen parameters. */
  async applyRandomMove(): Promise<SimulatedMove | null> {
    const candidates = this.listItems()
      .flatMap(item =>
        this.users.flatMap(caller =>
          listAllowedActions(caller, item, NOW).map(action => ({
            item,
            caller,
            action,
          })),
        ),
      )
      .filter(({ action }) => action !== 'delete');
    if (candidates.length === 0) {
      return null;
    }
    // The action is drawn first, so that those open to many users don't crowd out the others.
    const action = this.random.pickItem([
      ...new Set(candidates.map(candidate => candidate.action)),
    ]);
    const { item, caller } = this.random.pickItem(
      candidates.filter(candidate => candidate.action === action),
    );
    const rule = authorizeMove(
      caller,
      item,
      { action, version: item.version },
      NOW,
    );
    const context = {
      ...this.getPair(item),
      caller,
      directory: this.directory,
      now: NOW,
      newAttachments: [LETTER_PDF],
    };
    try {
      return {
        rule,
        changes: this.storeChanges(
          await this.buildChanges(context, action, rule),
        ),
      };
    } catch (error) {
      if (error instanceof DomainError) {
        return null;
      }
      throw error;
    }
  }

  /** Deactivates a manager or processor with no successor. */
  async deactivateRandomUser(): Promise<void> {
    this.random.pickItem(
      this.users.filter(
        ({ role }) => role === 'manager' || role === 'processor',
      ),
    ).active = false;
    const reorganisation = {
      caller: null,
      now: NOW,
      directory: this.directory,
      successorUnitId: null,
      handover: null,
    };
    for (const item of this.itemsById.values()) {
      this.storeChanges(
        await reorganiseMail(reorganisation, this.getPair(item)),
      );
    }
  }

  private async buildChanges(
    context: MoveContext,
    action: MailAction,
    rule: MoveRule,
  ): Promise<MailChange[]> {
    const { random } = this;
    const { item } = context;
    const content = letterContentSchema.parse(
      buildLetterContent({
        channel: random.pickItem(['email', 'paper'] as const),
        isInterim: random.drawChance(0.3),
      }),
    );
    const submission = {
      content,
      mode: random.pickItem(['approval', 'approval', 'send'] as const),
      attachmentCount: 0,
    };
    if (action === 'reply') {
      const letter = await prepareNewLetter(
        context,
        {
          mailId: this.getNextId(),
          ownerUnitId: item.ownerUnitId,
          original: item,
        },
        submission,
      );
      return letter.buildChanges(
        buildReference(letter.series, this.itemsById.size + 1),
      );
    }
    if (action === 'reviseLetter') {
      return reviseLetter(context, submission);
    }
    if (action === 'sendEmail') {
      return recordSendOutcome(context, {
        state: random.pickItem(['sent', 'failed', 'unknown'] as const),
        providerMessage: null,
      });
    }
    const move = moveSchema.parse({
      action,
      comment: 'Reason',
      userId: random.pickItem(this.users).id,
      unitId: random.pickItem(Object.values(this.organisation.units)).id,
      details: {
        ...item,
        confidentiality: random.pickItem(CONFIDENTIALITIES),
        dueDate: random.pickItem(['2026-03-12', '2026-03-20']),
      },
      dueDate: '2026-04-01',
      sentDate: '2026-03-02',
      channel: random.pickItem(CHANNELS),
      upload: UPLOAD,
    });
    return applyMove(context, move, rule);
  }

  private getPair(item: MailItem) {
    return {
      item,
      paired: this.itemsById.get(item.pairedMailId ?? '') ?? null,
    };
  }

  private getNextId(): string {
    return `item-${this.itemsById.size}`;
  }

  private storeChanges(changes: MailChange[]): MailChange[] {
    changes.forEach(({ after }) => this.itemsById.set(after.id, after));
    return changes;
  }
}
