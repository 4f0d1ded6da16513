import type { WorkCalendar } from '../common/calendar';
import { defineCollection } from '../common/collection';
import type { Language } from '../common/Preferences';
import type { Searchable } from './Searchable';

export interface Letterhead {
  organisationName: string;
  /** Multi-line postal address. */
  address: string;
  /** Telephone, e-mail and web address, on one line. */
  contactLine: string;
  footer: string;
}

export interface Site extends Searchable, WorkCalendar {
  id: string;
  name: string;
  /** Three capital letters or digits. Unique, and frozen once a reference uses it. */
  code: string;
  active: boolean;
  /** IANA name. */
  timeZone: string;
  /** ISO 4217 code. */
  currency: string;
  /** The default language of letters and acknowledgements. */
  language: Language;
  letterhead: Letterhead;
}

export const SITES = defineCollection<Site>('sites');
