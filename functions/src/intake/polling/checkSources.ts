import pMap from 'p-map';
import {
  checkMailSourcesContract,
  type SourceCheck,
} from '../../../../domain/intake/contracts';
import {
  MAIL_SOURCES,
  type MailSource,
} from '../../../../domain/intake/MailSource';
import { getCollection, listDocuments } from '../../runtime/collections';
import { defineCallable, defineSchedule } from '../../runtime/Endpoint';
import type { WorkContext } from '../../runtime/Services';

/** A scheduled run ends before the next starts. */
const SCHEDULED_BUDGET_MS = 100_000;
const MANUAL_BUDGET_MS = 40_000;
const CONCURRENT_SOURCE_COUNT = 6;
const MAX_SOURCES_PER_RUN = 500;

function getActiveSources({ firestore }: WorkContext) {
  return getCollection(firestore, MAIL_SOURCES).where('active', '==', true);
}

async function checkSources(
  context: WorkContext,
  sources: MailSource[],
  budgetMs: number,
): Promise<SourceCheck[]> {
  const { pollSource } = await import('./pollSource');
  const deadline = context.getNow() + budgetMs;
  return pMap(sources, source => pollSource(context, source, deadline), {
    concurrency: CONCURRENT_SOURCE_COUNT,
  });
}

/** Starts with the sources that have waited longest, so that none starves when time runs out. */
export const pollMailSources = defineSchedule(
  { name: 'pollMailSources', schedule: '*/2 * * * *', profile: 'compute' },
  async context => {
    const sources = await listDocuments(
      getActiveSources(context)
        .orderBy('lastCheckedAt')
        .limit(MAX_SOURCES_PER_RUN),
    );
    await checkSources(context, sources, SCHEDULED_BUDGET_MS);
  },
);

export const checkMailSources = defineCallable(
  checkMailSourcesContract,
  { roles: ['clerk', 'admin'], profile: 'compute' },
  async context => {
    const sourcesBySite = await Promise.all(
      context.caller.siteIds.map(siteId =>
        listDocuments(getActiveSources(context).where('siteId', '==', siteId)),
      ),
    );
    return checkSources(context, sourcesBySite.flat(), MANUAL_BUDGET_MS);
  },
);
