import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_BULK_ITEM_COUNT,
  moveManyMailContract,
} from '../../../../domain/mail/contracts';
import { isRestricted } from '../../../../domain/mail/MailItem';
import type { MailSummary } from '../../../../domain/mail/MailSummary';
import { bulkMoveSchema, type Move } from '../../../../domain/mail/Move';
import { hasAnyRole, MAIL_ROLES } from '../../../../domain/organisation/User';
import { TRANSFER_TIMEOUT_MS } from '../../../api/timeouts';
import type { BulkReport } from '../../../components/mail/BulkReportView';
import { EVENT_APPEARANCES } from '../../../components/mail/eventAppearance';
import { Button, Row, Text } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useCommand } from '../../../hooks/useCommand';
import { MoveSheet } from '../moves/MoveSheet';

/** Which buttons are offered. The server decides for each item. */
const BULK_ACTIONS = [
  {
    action: 'close',
    variant: 'outline',
    forClosedMail: false,
    roles: MAIL_ROLES,
  },
  {
    action: 'assign',
    variant: 'filled',
    forClosedMail: false,
    roles: ['manager', 'admin'],
  },
  {
    action: 'archive',
    variant: 'filled',
    forClosedMail: true,
    roles: ['clerk', 'manager', 'admin'],
  },
] as const;

interface BulkActionBarProps {
  rows: MailSummary[];
  onFinished: (report: BulkReport) => void;
}

export function BulkActionBar({ rows, onFinished }: BulkActionBarProps) {
  const { t } = useTranslation('mail');
  const { user } = useSession();
  const [openAction, setOpenAction] = useState<BulkReport['action'] | null>(
    null,
  );
  const command = useCommand(moveManyMailContract, {
    timeoutMs: TRANSFER_TIMEOUT_MS,
    onSuccess: (results, { move }) =>
      onFinished({ action: move.action, rows, results }),
  });
  // A restricted row has the fewest possible recipients.
  const target = rows.find(isRestricted) ?? rows[0];
  if (!target) {
    return (
      <Text variant="bodySmall" color="muted" align="center">
        {t('bulk.hint')}
      </Text>
    );
  }

  const areAllClosed = rows.every(row => row.status === 'closed');
  const offeredActions = BULK_ACTIONS.filter(
    ({ forClosedMail, roles }) =>
      forClosedMail === areAllClosed && hasAnyRole(user, roles),
  );
  const submitMove = (move: Move) =>
    command.mutate({
      items: rows.map(({ id, version }) => ({ mailId: id, version })),
      move: bulkMoveSchema.parse(move),
    });
  const closeSheet = () => {
    command.reset();
    setOpenAction(null);
  };

  return (
    <>
      {rows.length === MAX_BULK_ITEM_COUNT && (
        <Text variant="caption" color="muted">
          {t('bulk.limit', { maxCount: MAX_BULK_ITEM_COUNT })}
        </Text>
      )}
      <Row wrap justify="center">
        {offeredActions.length === 0 && (
          <Text variant="bodySmall" color="muted">
            {t('bulk.noAction')}
          </Text>
        )}
        {offeredActions.map(({ action, variant }) => (
          <Button
            key={action}
            grow
            variant={variant}
            icon={EVENT_APPEARANCES[action].icon}
            label={t(`actions.${action}.label`)}
            onPress={() => setOpenAction(action)}
          />
        ))}
      </Row>
      {openAction && (
        <MoveSheet
          action={openAction}
          target={{ ...target, assigneeId: null }}
          subtitle={t('bulk.selected', { count: rows.length })}
          busy={command.isPending}
          error={command.error}
          onSubmit={submitMove}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
