import { canReceiveMail } from '../../../../domain/mail/access';
import type { MailSummary } from '../../../../domain/mail/MailSummary';
import { UnitPickerList } from '../../organisation/UnitPicker';
import { UserPickerList } from '../../organisation/UserPicker';
import type { SheetAction } from './moveForms';

export type MoveTarget = Pick<
  MailSummary,
  | 'siteId'
  | 'ownerUnitId'
  | 'assigneeId'
  | 'confidentiality'
  | 'priority'
  | 'timeZone'
>;

export interface Recipient {
  id: string;
  name: string;
}

interface RecipientListProps {
  action: SheetAction;
  target: MoveTarget;
  onSelect: (recipient: Recipient) => void;
}

/** The people or units to which `action` can route `target`. */
export function RecipientList({
  action,
  target,
  onSelect,
}: RecipientListProps) {
  if (action === 'forwardToUnit') {
    return <UnitPickerList onSelect={onSelect} />;
  }
  const excludedUserId = action === 'reopen' ? null : target.assigneeId;
  return (
    <UserPickerList
      siteId={target.siteId}
      preferredUnitId={target.ownerUnitId}
      isSelectable={user =>
        user.id !== excludedUserId && canReceiveMail(user, target)
      }
      onSelect={user => onSelect({ id: user.id, name: user.displayName })}
    />
  );
}
