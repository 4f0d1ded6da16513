import { z } from 'zod';
import { defineContract } from '../common/contract';
import {
  calendarDateSchema,
  createLineSchema,
  createOptionalSchema,
  idSchema,
} from '../common/schemas';
import { DIRECTIONS, MAIL_STATUSES } from '../mail/MailItem';
import type { MailSummary } from '../mail/MailSummary';
import { buildWordTokens } from './tokens';

export const SEARCH_PAGE_SIZE = 25;
export const MAX_QUERY_LENGTH = 300;
export const MAX_QUERY_WORD_COUNT = 40;

export const pageCursorSchema = createOptionalSchema(z.string().max(1_000));

export const searchCriteriaSchema = z
  .object({
    text: createLineSchema(MAX_QUERY_LENGTH)
      .refine(
        text =>
          buildWordTokens(text.slice(0, MAX_QUERY_LENGTH)).length <=
          MAX_QUERY_WORD_COUNT,
        'search.tooManyWords',
      )
      .default(''),
    /** Inclusive bounds on the date received, at the item's site. */
    fromDate: createOptionalSchema(calendarDateSchema),
    toDate: createOptionalSchema(calendarDateSchema),
    direction: z.enum(DIRECTIONS).nullable().default(null),
    status: z.enum(MAIL_STATUSES).nullable().default(null),
    /** Matches the unit and the units below it. */
    unitId: createOptionalSchema(idSchema),
    /** Ignored when `status` is given. */
    includesArchived: z.boolean().default(false),
  })
  .refine(
    ({ fromDate, toDate }) => !fromDate || !toDate || fromDate <= toDate,
    { path: ['toDate'], error: 'common.endBeforeStart' },
  );

export type SearchCriteria = z.output<typeof searchCriteriaSchema>;

export interface SearchHit {
  summary: MailSummary;
  /** Where the text matches, beyond what the summary shows. Null for restricted mail. */
  snippet: string | null;
}

export interface ResultPage<Row> {
  rows: Row[];
  /** Null when no further row exists. */
  nextCursor: string | null;
  /** True when the page is short because the read budget ran out. More rows may follow `nextCursor`. */
  isBudgetExhausted: boolean;
}

export const searchMailContract = defineContract<ResultPage<SearchHit>>()(
  'searchMail',
  z.object({ criteria: searchCriteriaSchema, cursor: pageCursorSchema }),
);
