import { expect, test } from 'vitest';
import { rankActions } from '../../../src/components/mail/mailActions';

test('a manager is led to assign registered mail, not to reply to it', () => {
  const ranked = rankActions({ status: 'registered', isWithRegistry: false }, [
    'reply',
    'annotate',
    'assign',
  ]);
  expect(ranked).toEqual({ primary: 'assign', others: ['annotate', 'reply'] });
});

test('the registry is led to forward mail that was sent back', () => {
  const { primary } = rankActions(
    { status: 'registered', isWithRegistry: true },
    ['close', 'forwardToUnit'],
  );
  expect(primary).toBe('forwardToUnit');
});

test('no action is primary for a user who is not expected to act', () => {
  const { primary } = rankActions(
    { status: 'in_progress', isWithRegistry: false },
    ['assign', 'annotate', 'close'],
  );
  expect(primary).toBeNull();
});
