import { buildPrefixTokens } from '../../../domain/common/text';
import { isRestricted } from '../../../domain/mail/MailItem';
import type { MailSummary } from '../../../domain/mail/MailSummary';
import { MAIL_ROLES } from '../../../domain/organisation/User';
import {
  searchMailContract,
  type SearchHit,
} from '../../../domain/search/contracts';
import { buildSnippet } from '../../../domain/search/highlight';
import {
  buildReferenceTokens,
  buildWordTokens,
} from '../../../domain/search/tokens';
import { logRestrictedViews } from '../mail/loadReadableMail';
import { defineCallable, type Endpoint } from '../runtime/Endpoint';
import { buildSearchScan, type SearchResultEntry } from './buildSearchScan';
import { scanPage } from './scanPage';

/** The query tokens that matched something other than what the row shows. */
function listHiddenMatches(
  summary: MailSummary,
  queryTokens: string[],
): string[] {
  const visibleTokens = [
    ...buildReferenceTokens(summary.reference),
    ...buildPrefixTokens(
      `${summary.subject ?? ''} ${summary.correspondentLabel ?? ''}`,
    ),
  ];
  return queryTokens.filter(token => !visibleTokens.includes(token));
}

function toSearchHit(
  { summary, excerpt }: SearchResultEntry,
  queryTokens: string[],
): SearchHit {
  const hiddenMatches = listHiddenMatches(summary, queryTokens);
  if (isRestricted(summary) || hiddenMatches.length === 0) {
    return { summary, snippet: null };
  }
  return {
    summary,
    snippet:
      buildSnippet(excerpt, hiddenMatches) ??
      `… ${hiddenMatches.join(' … ')} …`,
  };
}

const searchMail = defineCallable(
  searchMailContract,
  { roles: MAIL_ROLES },
  async (context, { criteria, cursor }) => {
    const page = await scanPage(
      context,
      buildSearchScan(context, criteria),
      cursor,
    );
    const queryTokens = buildWordTokens(criteria.text);
    const contentMatches = page.rows
      .map(({ summary }) => summary)
      .filter(summary => listHiddenMatches(summary, queryTokens).length > 0);
    await logRestrictedViews(context, contentMatches);
    return {
      ...page,
      rows: page.rows.map(entry => toSearchHit(entry, queryTokens)),
    };
  },
);

export const searchEndpoints: Endpoint[] = [searchMail];
