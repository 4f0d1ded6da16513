import {
  DEFAULT_ORGANISATION_SETTINGS,
  ORGANISATION_SETTINGS_ID,
  SETTINGS,
  type OrganisationSettings,
} from '../../../domain/organisation/OrganisationSettings';
import { useLiveDocument } from '../useLiveDocument';
import type { LiveOptions, LiveResult } from '../useLiveSource';

/** Live, and cached for offline reading. `data` is the defaults until an admin saves the settings. */
export function useOrganisationSettings(
  options: LiveOptions = { isCached: true },
): LiveResult<OrganisationSettings> {
  const result = useLiveDocument(SETTINGS, ORGANISATION_SETTINGS_ID, options);
  return {
    ...result,
    data: result.data === null ? DEFAULT_ORGANISATION_SETTINGS : result.data,
  };
}
