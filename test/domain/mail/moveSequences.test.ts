import { expect, test } from 'vitest';
import { SeededRandom } from '../../../dev/SeededRandom';
import {
  canReadMail,
  isPendingCopy,
  listWaitingKeys,
} from '../../../domain/mail/access';
import {
  isOpen,
  isRestricted,
  type MailItem,
} from '../../../domain/mail/MailItem';
import {
  buildMailSummary,
  listWaitingFor,
} from '../../../domain/mail/MailSummary';
import type { MailAction } from '../../../domain/mail/Move';
import { MOVE_TABLE } from '../../../domain/mail/moveTable';
import { listAllowedActions } from '../../../domain/mail/permissions';
import type { User } from '../../../domain/organisation/User';
import { MailSimulation, NOW, type SimulatedMove } from './MailSimulation';

const SEQUENCE_COUNT = 250;
const MOVE_COUNT = 40;
const SIDE_ACTIONS: MailAction[] = ['annotate', 'copy', 'correct'];

interface State {
  seed: number;
  items: MailItem[];
  activeUsers: User[];
}

const moves: SimulatedMove[] = [];
const states: State[] = [];
for (let seed = 1; seed <= SEQUENCE_COUNT; seed += 1) {
  const random = new SeededRandom(seed);
  const simulation = new MailSimulation(random);
  await simulation.registerItem();
  for (let moveIndex = 0; moveIndex < MOVE_COUNT; moveIndex += 1) {
    const move = await simulation.applyRandomMove();
    moves.push(...(move ? [move] : []));
    if (random.drawChance(0.08)) {
      await simulation.deactivateRandomUser();
    }
    const activeUsers = simulation.users
      .filter(user => user.active)
      .map(user => ({ ...user }));
    states.push({ seed, items: simulation.listItems(), activeUsers });
  }
}
const changes = moves.flatMap(move => move.changes);

function findViolation(isViolation: (item: MailItem, state: State) => boolean) {
  for (const state of states) {
    const item = state.items.find(candidate => isViolation(candidate, state));
    if (item) {
      return { seed: state.seed, item };
    }
  }
  return null;
}

function canAdvance(user: User, item: MailItem): boolean {
  const isInInbox = listWaitingKeys(user).some(key =>
    listWaitingFor(item).includes(key),
  );
  return (
    isInInbox &&
    listAllowedActions(user, item, NOW).some(
      action => !SIDE_ACTIONS.includes(action),
    )
  );
}

test('the sequences use every rule of the move table but Delete', () => {
  const usedRules = new Set(moves.map(move => move.rule));
  expect(
    MOVE_TABLE.filter(rule => !usedRules.has(rule)).map(rule => rule.action),
  ).toEqual(['delete']);
});

test('each change raises the version by one', () => {
  expect(
    changes.find(
      ({ before, after }) => after.version !== (before?.version ?? 0) + 1,
    ),
  ).toBeUndefined();
});

test('each change has its event', () => {
  expect(
    changes.find(
      ({ after, events }) =>
        !events.some(
          event => event.mailId === after.id && event.version === after.version,
        ),
    ),
  ).toBeUndefined();
});

test('each move ends in a status that its rule declares', () => {
  const undeclaredMove = moves.find(
    ({ rule, changes: [change] }) =>
      !(rule.to ?? [change?.before?.status]).some(
        status => status === change?.after.status,
      ),
  );
  expect(undeclaredMove).toBeUndefined();
});

test('an open item, or its reply, is in the inbox of someone who can advance it', () => {
  const violation = findViolation((item, { items, activeUsers }) => {
    const exchange = items.filter(
      ({ id }) => id === item.id || id === item.pairedMailId,
    );
    const hasActor = exchange.some(member =>
      activeUsers.some(user => canAdvance(user, member)),
    );
    // The daily job closes dispatched items.
    return isOpen(item) && item.status !== 'dispatched' && !hasActor;
  });
  expect(violation).toBeNull();
});

test('a reply and its original point at each other and share a status', () => {
  const violation = findViolation((item, { items }) => {
    const paired = items.find(({ id }) => id === item.pairedMailId);
    return (
      item.pairedMailId !== null &&
      (paired?.pairedMailId !== item.id || paired.status !== item.status)
    );
  });
  expect(violation).toBeNull();
});

test('a reply and its original are listed with the same due date', () => {
  const violation = findViolation((item, { items }) => {
    const paired = items.find(({ id }) => id === item.pairedMailId);
    return (
      paired !== undefined &&
      buildMailSummary(paired).dueDate !== buildMailSummary(item).dueDate
    );
  });
  expect(violation).toBeNull();
});

test('a copy waits only for a user who can read the item', () => {
  const violation = findViolation((item, { activeUsers }) => {
    const { waitingFor } = buildMailSummary(item);
    // The inbox query and the rules leave out other sites.
    return activeUsers
      .filter(user => user.siteIds.includes(item.siteId))
      .some(
        user =>
          isPendingCopy(user, waitingFor) && !canReadMail(user, item, NOW),
      );
  });
  expect(violation).toBeNull();
});

test('restricted mail never gains a reader beyond assignee, own manager and admin', () => {
  const violation = findViolation((item, { activeUsers }) => {
    const isEntitled = (user: User) =>
      user.role === 'admin' ||
      user.id === item.assigneeId ||
      user.managedUnitIds.includes(item.ownerUnitId);
    return (
      isRestricted(item) &&
      activeUsers.some(
        user => canReadMail(user, item, NOW) && !isEntitled(user),
      )
    );
  });
  expect(violation).toBeNull();
});
