import { randomUUID } from 'node:crypto';
import {
  checkMailSourcesContract,
  importScanBatchContract,
  listIntakeProposalsContract,
  registerIntakeEntryContract,
  saveMailSourceContract,
  saveRoutingRulesContract,
  type MailSourceInput,
} from '../../domain/intake/contracts';
import {
  INTAKE_ENTRIES,
  type IntakeEntry,
} from '../../domain/intake/IntakeEntry';
import type { MailSourceSettings } from '../../domain/intake/MailSource';
import { buildProposedRegistration } from '../../domain/intake/Proposal';
import {
  ROUTING_RULE_SETS,
  type RoutingRuleInput,
} from '../../domain/intake/RoutingRule';
import type { RegistrationInput } from '../../domain/mail/schemas';
import type { DocumentAccess } from '../backend/createDocumentAccess';
import type { Caller, FunctionsClient } from '../backend/createFunctionsClient';
import { stageUpload, type FileContent } from '../backend/stageUpload';
import { LOOPBACK_HOST } from '../servers/startHttpServer';
import type { MailServer } from './MailServer';

type ServerAccount = Pick<MailServer, 'port' | 'username' | 'password'>;
type SourceFields = Partial<MailSourceSettings> & { siteId: string };
type RuleFields = Partial<RoutingRuleInput> & { name: string; unitId: string };

export function buildSourceInput(
  { port, username, password }: ServerAccount,
  fields: SourceFields,
): MailSourceInput {
  return {
    sourceId: null,
    password,
    settings: {
      name: 'General enquiries',
      kind: 'email',
      host: LOOPBACK_HOST,
      port,
      security: 'starttls',
      username,
      mailboxPath: 'INBOX',
      startDate: null,
      active: true,
      ...fields,
    },
  };
}

/** Shorthands for the intake functions. */
export function createIntakeClient(
  backend: FunctionsClient & DocumentAccess,
  { admin, clerk }: { admin: Caller; clerk: Caller },
) {
  async function getProposal(entryId: string) {
    const [proposal] = await backend.call(clerk, listIntakeProposalsContract, {
      entryIds: [entryId],
    });
    return proposal ?? null;
  }

  return {
    getProposal,
    async addSource(server: ServerAccount, fields: SourceFields) {
      const input = buildSourceInput(server, fields);
      return (await backend.call(admin, saveMailSourceContract, input))
        .sourceId;
    },
    checkSources: () => backend.call(clerk, checkMailSourcesContract, {}),
    async saveRules(siteId: string, rules: RuleFields[]) {
      const stored = await backend.findDocument(ROUTING_RULE_SETS, siteId);
      await backend.call(admin, saveRoutingRulesContract, {
        siteId,
        version: stored?.version ?? 0,
        rules: rules.map(rule => ({
          id: randomUUID(),
          priority: 'normal' as const,
          ...rule,
        })),
      });
    },
    /** The entries in the tray, by id. */
    async listEntries(): Promise<IntakeEntry[]> {
      const entries = await backend.listDocuments(INTAKE_ENTRIES);
      return entries.filter(entry => entry.status !== 'closed');
    },
    /** Registers the entry as proposed, except for `fields`. */
    async registerEntry(
      entry: IntakeEntry,
      fields: Partial<RegistrationInput> = {},
    ) {
      const proposed = buildProposedRegistration(
        entry,
        await getProposal(entry.id),
      );
      return backend.call(clerk, registerIntakeEntryContract, {
        entryId: entry.id,
        registration: { ...proposed, ...fields },
      });
    },
    async importBatch(siteId: string, file: FileContent) {
      const upload = await stageUpload(backend, clerk, file, 'scanBatch');
      const { batchId } = await backend.call(clerk, importScanBatchContract, {
        siteId,
        upload,
      });
      return batchId;
    },
  };
}
