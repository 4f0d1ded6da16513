import { expect, test } from 'vitest';
import { buildEvent, type EventDraft } from '../../../domain/mail/MailChange';
import { VIEWED_COMMENT } from '../../../domain/mail/RoutingEvent';
import { foldViews } from '../../../src/components/mail/foldViews';

const VIEW: EventDraft = { action: 'view', comment: VIEWED_COMMENT };

function listGroupSizes(drafts: EventDraft[]): number[] {
  const events = drafts.map((draft, index) =>
    buildEvent(
      { caller: null, now: index },
      { id: 'mail', version: 1 },
      `event-${index}`,
      draft,
    ),
  );
  return foldViews(events).map(group => group.length);
}

test('only consecutive views are folded', () => {
  expect(listGroupSizes([VIEW, VIEW, { action: 'assign' }, VIEW])).toEqual([
    2, 1, 1,
  ]);
});

test('a typed comment "viewed" is not folded', () => {
  expect(
    listGroupSizes([VIEW, { action: 'annotate', comment: VIEWED_COMMENT }]),
  ).toEqual([1, 1]);
});
