import { defineCollection } from '../common/collection';

export interface OrganisationSettings {
  normalDeadlineDays: number;
  urgentDeadlineDays: number;
  countsWorkingDays: boolean;
  /** Days from closing until the daily job archives an item. */
  archiveDelayDays: number;
  alternateApproverId: string | null;
}

/** In force until an admin first saves the settings. */
export const DEFAULT_ORGANISATION_SETTINGS: OrganisationSettings = {
  normalDeadlineDays: 10,
  urgentDeadlineDays: 3,
  countsWorkingDays: false,
  archiveDelayDays: 90,
  alternateApproverId: null,
};

export const SETTINGS = defineCollection<OrganisationSettings>('settings');
export const ORGANISATION_SETTINGS_ID = 'organisation';
