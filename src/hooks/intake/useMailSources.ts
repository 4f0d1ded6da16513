import { MAX_SOURCES_PER_SITE } from '../../../domain/intake/MailSource';
import { buildMailSourcesQuery } from '../../repositories/intakeRepository';
import { useLiveQuery } from '../useLiveQuery';

export function useMailSources(siteIds: string[]) {
  return useLiveQuery(buildMailSourcesQuery(siteIds), {
    limit: MAX_SOURCES_PER_SITE,
  });
}
