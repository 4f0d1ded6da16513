import { buildSite, buildUnit, buildUser } from '../../../dev/backend/builders';
import { buildMailItem } from '../../../dev/backend/seedMail';
import type { SeededRandom } from '../../../dev/SeededRandom';
import { DAY_MS } from '../../../domain/common/calendar';
import {
  DIRECTIONS,
  isOpen,
  MAIL_STATUSES,
  type MailItem,
} from '../../../domain/mail/MailItem';
import type { Site } from '../../../domain/organisation/Site';
import type { Unit } from '../../../domain/organisation/Unit';
import { MAIL_ROLES, type User } from '../../../domain/organisation/User';

export const NOW = Date.UTC(2026, 5, 17, 11, 30);
export const VOCABULARY = [
  'bridge',
  'budget',
  'harbour',
  'invoice',
  'permit',
  'school',
];
const TIME_ZONES = ['Pacific/Auckland', 'Europe/Paris', 'America/Toronto'];

export interface Ministry {
  sites: Site[];
  units: Unit[];
  users: User[];
  items: MailItem[];
}

function buildUnitTree(random: SeededRandom, sites: Site[]): Unit[] {
  const units = [buildUnit(random.pickItem(sites))];
  while (units.length < 500) {
    units.push(
      buildUnit(
        random.pickItem(sites),
        { name: `Unit ${units.length}` },
        random.pickItem(units),
      ),
    );
  }
  return units;
}

/** For each role: one user of all 40 sites over the whole tree, one of 20 sites who manages 40 units, and one of 8 sites. */
function buildUsers(
  random: SeededRandom,
  sites: Site[],
  units: Unit[],
  busyUnits: Unit[],
): User[] {
  const scopes = [
    { siteCount: 40, managedUnits: units.slice(0, 1) },
    {
      siteCount: 20,
      managedUnits: [...new Set([...busyUnits, ...units.slice(1)])].slice(
        0,
        40,
      ),
    },
    { siteCount: 8, managedUnits: units.slice(1, 3) },
  ];
  return MAIL_ROLES.flatMap(role =>
    scopes.map(({ siteCount, managedUnits }) =>
      buildUser(random.pickItem(busyUnits), {
        role,
        siteIds: sites.slice(0, siteCount).map(site => site.id),
        managedUnitIds:
          role === 'manager' ? managedUnits.map(unit => unit.id) : [],
      }),
    ),
  );
}

function drawItemFields(
  random: SeededRandom,
  users: User[],
): Partial<MailItem> {
  const status = random.pickItem(MAIL_STATUSES);
  const receivedAt = NOW - random.drawIndex(60 * DAY_MS);
  const assigneeId = random.pickItem(
    users.filter(user => user.role !== 'clerk'),
  ).id;
  return {
    status,
    receivedAt,
    closedAt: isOpen({ status })
      ? null
      : receivedAt + random.drawIndex(NOW - receivedAt),
    direction: random.pickItem(DIRECTIONS),
    confidentiality: random.drawChance(0.25) ? 'restricted' : 'normal',
    subject: `${random.pickItem(VOCABULARY)} ${random.pickItem(VOCABULARY)}`,
    correspondentName: 'Zed',
    body: random.pickItem(VOCABULARY),
    assigneeId,
    participantIds: [assigneeId, random.pickItem(users).id],
  };
}

export function buildRandomMinistry(
  random: SeededRandom,
  itemCount: number,
): Ministry {
  const sites = Array.from({ length: 40 }, (_, index) =>
    buildSite({
      code: `X${10 + index}`,
      timeZone: random.pickItem(TIME_ZONES),
    }),
  );
  const units = buildUnitTree(random, sites);
  const busyUnits = Array.from({ length: 60 }, () => random.pickItem(units));
  const users = buildUsers(random, sites, units, busyUnits);
  const items = Array.from({ length: itemCount }, (_, index) => {
    const unit = random.pickItem(busyUnits);
    const site = random.pickItem(sites.filter(({ id }) => id === unit.siteId));
    return buildMailItem(site, unit, index + 1, drawItemFields(random, users));
  });
  return { sites, units, users, items };
}
