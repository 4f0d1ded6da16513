import { z } from 'zod';
import { defineContract } from '../common/contract';
import type { ErrorDetails } from '../common/DomainError';
import {
  commandIdSchema,
  idSchema,
  requiredCommentSchema,
} from '../common/schemas';
import {
  fileLocatorSchema,
  getPageLinksContract,
  type DownloadLink,
  type PageLinks,
} from '../files/contracts';
import { stagedUploadSchema } from '../files/StagedUpload';
import type { RegistrationReceipt } from '../mail/contracts';
import { registrationSchema } from '../mail/schemas';
import type { OtherPart } from './IntakeEntry';
import { mailSourceSettingsSchema } from './MailSource';
import type { Proposal } from './Proposal';
import { MAX_RULES_PER_SITE, routingRuleSchema } from './RoutingRule';
import { MAX_BATCH_PAGE_COUNT, pageEditSchema } from './ScanBatch';

export const MAX_BULK_ENTRY_COUNT = 100;

const commandSchema = z.object({ commandId: commandIdSchema });
const entryIdsSchema = z.array(idSchema).min(1).max(MAX_BULK_ENTRY_COUNT);

export const mailSourceInputSchema = z.object({
  /** Null for a new mailbox. */
  sourceId: idSchema.nullable(),
  settings: mailSourceSettingsSchema,
  /** Empty keeps the stored password. */
  password: z.string().max(1_000, 'common.tooLong'),
});
export type MailSourceInput = z.output<typeof mailSourceInputSchema>;

export const saveMailSourceContract = defineContract<{ sourceId: string }>()(
  'saveMailSource',
  commandSchema.extend(mailSourceInputSchema.shape),
);

/** Signs in and opens the mailbox, without saving or importing anything. */
export const testMailSourceContract = defineContract<{
  messageCount: number;
}>()('testMailSource', mailSourceInputSchema);

export const deleteMailSourceContract = defineContract<null>()(
  'deleteMailSource',
  commandSchema.extend({ sourceId: idSchema }),
);

export interface SourceCheck {
  sourceId: string;
  sourceName: string;
  newMessageCount: number;
  /** True if time ran out before the last message. The next check continues. */
  hasMore: boolean;
  error: ErrorDetails | null;
}

/** Checks every active mailbox of the caller's sites. */
export const checkMailSourcesContract = defineContract<SourceCheck[]>()(
  'checkMailSources',
  z.object({}),
);

export const saveRoutingRulesContract = defineContract<null>()(
  'saveRoutingRules',
  commandSchema.extend({
    siteId: idSchema,
    /** Zero before the site's first rule. */
    version: z.int().nonnegative(),
    rules: z
      .array(routingRuleSchema)
      .max(MAX_RULES_PER_SITE, 'intake.tooManyRules'),
  }),
);

/** Leaves out the entries that are no longer in the tray. */
export const listIntakeProposalsContract = defineContract<Proposal[]>()(
  'listIntakeProposals',
  z.object({ entryIds: entryIdsSchema }),
);

const entryRegistrationSchema = z.object({
  entryId: idSchema,
  registration: registrationSchema,
});
export type EntryRegistration = z.output<typeof entryRegistrationSchema>;

export const registerIntakeEntryContract =
  defineContract<RegistrationReceipt>()(
    'registerIntakeEntry',
    commandSchema.extend(entryRegistrationSchema.shape),
  );

export type EntryOutcome =
  | { entryId: string; reference: string; error: null }
  | { entryId: string; reference: null; error: ErrorDetails };

/** Issues references in the order of `items`. One refusal stops no other entry. */
export const registerIntakeEntriesContract = defineContract<EntryOutcome[]>()(
  'registerIntakeEntries',
  commandSchema.extend({
    items: z.array(entryRegistrationSchema).min(1).max(MAX_BULK_ENTRY_COUNT),
  }),
);

export const setAsideIntakeEntriesContract = defineContract<null>()(
  'setAsideIntakeEntries',
  commandSchema.extend({
    entryIds: entryIdsSchema,
    reason: requiredCommentSchema,
  }),
);

export const restoreIntakeEntriesContract = defineContract<null>()(
  'restoreIntakeEntries',
  commandSchema.extend({ entryIds: entryIdsSchema }),
);

/** The locator names the original message of an entry or of an item. */
export const listOtherPartsContract = defineContract<OtherPart[]>()(
  'listOtherParts',
  fileLocatorSchema,
);

export const getMessagePartLinkContract = defineContract<DownloadLink>()(
  'getMessagePartLink',
  fileLocatorSchema.extend({ partIndex: z.int().nonnegative() }),
);

export const importScanBatchContract = defineContract<{ batchId: string }>()(
  'importScanBatch',
  commandSchema.extend({ siteId: idSchema, upload: stagedUploadSchema }),
);

export const saveBatchLayoutContract = defineContract<null>()(
  'saveBatchLayout',
  commandSchema.extend({
    batchId: idSchema,
    version: z.int().positive(),
    pages: z.array(pageEditSchema).max(MAX_BATCH_PAGE_COUNT),
  }),
);

/** Leaves out the pages of registered letters. */
export const getBatchPageLinksContract = defineContract<PageLinks>()(
  'getBatchPageLinks',
  getPageLinksContract.input
    .pick({ size: true, pageIndexes: true })
    .extend({ batchId: idSchema }),
);
