import { useState } from 'react';
import type { MailRecord, MailState } from '../../../../domain/mail/contracts';
import { listAllowedActions } from '../../../../domain/mail/permissions';
import { MailActionBar } from '../../../components/mail/MailActionBar';
import {
  rankActions,
  type DetailAction,
} from '../../../components/mail/mailActions';
import { useSession } from '../../../context/SessionContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { MailRecordResult } from '../../../hooks/useMailRecord';
import { useNow } from '../../../hooks/useNow';
import { useStartOnOpen } from '../../../hooks/useStartOnOpen';
import { ItemMoveSheet } from '../moves/ItemMoveSheet';
import type { SheetAction } from '../moves/moveForms';
import { useDeleteMail } from './useDeleteMail';

interface OpenSheet {
  action: SheetAction;
  /** Keeps the sheet and its comment on screen if the item becomes unreadable meanwhile. */
  initialRecord: MailRecord;
}

/** The action bar of Mail Detail, and the sheet of the action in progress. */
export function useMailActions(
  { record, isLive }: MailRecordResult,
  onDeleted: () => void,
) {
  const navigation = useAppNavigation();
  const { user } = useSession();
  const now = useNow();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const [movedVersion, setMovedVersion] = useState(0);
  const { deleteMail, isPending: isDeleting } = useDeleteMail(onDeleted);
  const allowedActions = record
    ? listAllowedActions(user, record.item, now)
    : [];
  const isStarting = useStartOnOpen(
    record && isLive && allowedActions.includes('start') ? record.item : null,
  );

  const beginAction = (action: DetailAction, initialRecord: MailRecord) => {
    const { item } = initialRecord;
    switch (action) {
      case 'reply':
        return navigation.navigate('OutgoingComposer', { originalId: item.id });
      case 'reviseLetter':
        return navigation.navigate('OutgoingComposer', { letterId: item.id });
      case 'correct':
        return navigation.navigate('CorrectMail', { mailId: item.id });
      case 'delete':
        return deleteMail(item);
      default:
        return setOpenSheet({ action, initialRecord });
    }
  };

  const handleMoved = ({ version }: MailState) => {
    setMovedVersion(version);
    setOpenSheet(null);
  };

  const actionBar = record && allowedActions.length > 0 && (
    <MailActionBar
      {...rankActions(record.item, allowedActions)}
      // An action begun before the user's own last move has loaded would conflict with it.
      disabled={
        !isLive ||
        isStarting ||
        isDeleting ||
        record.item.version < movedVersion
      }
      onAction={action => beginAction(action, record)}
    />
  );
  const sheet = openSheet && (
    <ItemMoveSheet
      action={openSheet.action}
      record={record ?? openSheet.initialRecord}
      onMoved={handleMoved}
      onClose={() => setOpenSheet(null)}
    />
  );
  return { actionBar, sheet, hasMoved: movedVersion > 0 };
}
