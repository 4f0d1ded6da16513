import type { Role } from '../../domain/organisation/User';

export const SAMPLE_DOMAIN = 'wexcombe.example';

const ORGANISATION_NAME = 'Wexcombe County Council';
const FOOTER = 'Please quote our reference when you reply.';
const REGIONAL_FIELDS = { timeZone: 'Europe/London', currency: 'GBP' };

export const SAMPLE_SITES = {
  countyHall: {
    ...REGIONAL_FIELDS,
    name: 'County Hall',
    code: 'HQ1',
    letterhead: {
      organisationName: ORGANISATION_NAME,
      address: 'County Hall\n12 Castle Street\nWexcombe WX1 2AB',
      contactLine: `01632 960100 · registry@${SAMPLE_DOMAIN}`,
      footer: FOOTER,
    },
  },
  harbour: {
    ...REGIONAL_FIELDS,
    name: 'Harbour Office',
    code: 'HBR',
    letterhead: {
      organisationName: ORGANISATION_NAME,
      address: 'Harbour Office\n3 Custom House Quay\nPort Aldwick WX9 4LD',
      contactLine: `01632 960400 · harbour@${SAMPLE_DOMAIN}`,
      footer: FOOTER,
    },
  },
};

export type SampleSiteKey = keyof typeof SAMPLE_SITES;

/** A parent comes before its children. */
export const SAMPLE_UNITS = {
  executive: {
    name: 'Chief Executive’s Office',
    site: 'countyHall',
    parent: null,
    manager: 'director',
  },
  registry: {
    name: 'Registry',
    site: 'countyHall',
    parent: 'executive',
    manager: null,
  },
  planning: {
    name: 'Planning and Environment',
    site: 'countyHall',
    parent: 'executive',
    manager: 'manager',
  },
  highways: {
    name: 'Highways',
    site: 'countyHall',
    parent: 'planning',
    manager: 'manager',
  },
  finance: {
    name: 'Finance and Procurement',
    site: 'countyHall',
    parent: 'executive',
    manager: 'financeManager',
  },
  humanResources: {
    name: 'Human Resources',
    site: 'countyHall',
    parent: 'executive',
    manager: 'humanResourcesManager',
  },
  harbour: {
    name: 'Harbour Services',
    site: 'harbour',
    parent: 'executive',
    manager: 'harbourManager',
  },
} as const;

export type SampleUnitKey = keyof typeof SAMPLE_UNITS;

export interface SampleUser {
  displayName: string;
  role: Role;
  unit: SampleUnitKey;
  /** Otherwise the user has access to their unit's site only. */
  hasAllSites?: boolean;
}

export const SAMPLE_USERS = {
  clerk: {
    displayName: 'Nadia Rahman',
    role: 'clerk',
    unit: 'registry',
    hasAllSites: true,
  },
  manager: { displayName: 'Helen Okoye', role: 'manager', unit: 'planning' },
  processor: {
    displayName: 'Tom Whitfield',
    role: 'processor',
    unit: 'planning',
  },
  employee: { displayName: 'Sofia Marin', role: 'employee', unit: 'planning' },
  admin: {
    displayName: 'Owen Pryce',
    role: 'admin',
    unit: 'executive',
    hasAllSites: true,
  },
  director: {
    displayName: 'Margaret Ashby',
    role: 'manager',
    unit: 'executive',
    hasAllSites: true,
  },
  secondProcessor: {
    displayName: 'Mei Chen',
    role: 'processor',
    unit: 'planning',
  },
  highwaysProcessor: {
    displayName: 'Callum Reid',
    role: 'processor',
    unit: 'highways',
  },
  financeManager: {
    displayName: 'Arjun Mehta',
    role: 'manager',
    unit: 'finance',
  },
  financeProcessor: {
    displayName: 'Claire Fontaine',
    role: 'processor',
    unit: 'finance',
  },
  humanResourcesManager: {
    displayName: 'Grace Adeyemi',
    role: 'manager',
    unit: 'humanResources',
  },
  harbourClerk: { displayName: 'Piotr Nowak', role: 'clerk', unit: 'harbour' },
  harbourManager: {
    displayName: 'Fiona Tregear',
    role: 'manager',
    unit: 'harbour',
  },
  harbourProcessor: {
    displayName: 'Yusuf Demir',
    role: 'processor',
    unit: 'harbour',
  },
} satisfies Record<string, SampleUser>;

export type SampleUserKey = keyof typeof SAMPLE_USERS;

export function getSampleEmail({ displayName }: SampleUser): string {
  return `${displayName.toLowerCase().replace(' ', '.')}@${SAMPLE_DOMAIN}`;
}
