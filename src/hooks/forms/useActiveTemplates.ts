import { MAX_ACTIVE_TEMPLATE_COUNT } from '../../../domain/forms/FormTemplate';
import { ACTIVE_TEMPLATES_QUERY } from '../../repositories/formsRepository';
import { useLiveQuery } from '../useLiveQuery';

/** Live, and cached so that a draft can be started offline. */
export function useActiveTemplates() {
  return useLiveQuery(ACTIVE_TEMPLATES_QUERY, {
    limit: MAX_ACTIVE_TEMPLATE_COUNT,
    isCached: true,
  });
}
