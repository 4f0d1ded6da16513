import { useTranslation } from 'react-i18next';
import type { MailRecord, MailState } from '../../../../domain/mail/contracts';
import { MissedEvents } from '../../../components/mail/MissedEvents';
import { useMailMove } from '../../../hooks/useMailMove';
import type { SheetAction } from './moveForms';
import { MoveSheet } from './MoveSheet';
import { useApprovalToast } from './useApprovalToast';

interface ItemMoveSheetProps {
  action: SheetAction;
  record: MailRecord;
  onMoved: (state: MailState) => void;
  onClose: () => void;
}

/** Makes one move on one item. Mount it when the user begins the action, which fixes the version that is sent. */
export function ItemMoveSheet({
  action,
  record,
  onMoved,
  onClose,
}: ItemMoveSheetProps) {
  const { t } = useTranslation('mail');
  const showResultToast = useApprovalToast();
  const { item } = record;
  const { sendMove, isPending, error, missedEvents } = useMailMove(
    record,
    state => {
      showResultToast(
        t(`actions.${action}.done`, { reference: item.reference }),
        action === 'approve' ? state : null,
      );
      onMoved(state);
    },
  );
  return (
    <MoveSheet
      action={action}
      target={item}
      subtitle={item.reference}
      busy={isPending}
      error={error}
      onSubmit={move => sendMove({ move })}
      onClose={onClose}
    >
      <MissedEvents events={missedEvents} timeZone={item.timeZone} />
    </MoveSheet>
  );
}
