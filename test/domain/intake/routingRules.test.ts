import { expect, test } from 'vitest';
import {
  createEmptyDraft,
  createEmptyEntry,
} from '../../../domain/intake/IntakeEntry';
import {
  listMatchingRules,
  routingRuleSchema,
} from '../../../domain/intake/RoutingRule';

const RULE = {
  id: 'rule',
  name: 'Rule',
  unitId: 'finance',
  priority: 'normal',
};
const ENTRY = createEmptyEntry(
  {
    id: 'entry',
    siteId: 'site',
    receivedAt: 0,
    sourceId: 'inbox',
    sourceName: 'Inbox',
  },
  {
    ...createEmptyDraft('email'),
    subject: 'Arrêté de la PRÉFECTURE',
    body: 'Mise en\ndemeure au sujet des taxis.',
    correspondentName: 'Jean Roy',
    correspondentEmail: 'jean@rhone.example',
    correspondentFax: '+33145678900',
  },
);

test.each([
  [{ phrases: 'prefecture' }, true],
  [{ phrases: 'facture, mise en demeure' }, true],
  [{ phrases: 'tax' }, false],
  [{ phrases: 'facture,' }, false],
  [{ senders: '@rhone.example' }, true],
  [{ senders: 'one.example' }, false],
  [{ senders: '01 45 67 89 00' }, true],
  [{ sourceId: 'inbox' }, true],
  [{ sourceId: 'fax', phrases: 'prefecture' }, false],
])('a rule with %j matches: %s', (conditions, expected) => {
  const rule = routingRuleSchema.parse({ ...RULE, ...conditions });

  expect(listMatchingRules([rule], ENTRY).includes(rule)).toBe(expected);
});

test('a rule needs a condition', () => {
  expect(() => routingRuleSchema.parse(RULE)).toThrow(
    'intake.conditionRequired',
  );
});
