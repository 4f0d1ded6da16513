import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getDateInTimeZone,
  type CalendarDate,
} from '../../../../domain/common/calendar';
import { getDefaultDueDate } from '../../../../domain/mail/deadlines';
import { moveSchema, type Move } from '../../../../domain/mail/Move';
import {
  CommentSheet,
  type CommentSheetProps,
} from '../../../components/mail/CommentSheet';
import { ButtonField, DateField } from '../../../components/ui';
import { useOrganisationSettings } from '../../../hooks/organisation/useOrganisationSettings';
import { useSite } from '../../../hooks/organisation/useSite';
import { useNow } from '../../../hooks/useNow';
import { MOVE_FORMS, type MoveForm, type SheetAction } from './moveForms';
import {
  RecipientList,
  type MoveTarget,
  type Recipient,
} from './RecipientList';

interface MoveSheetProps extends Pick<
  CommentSheetProps,
  'subtitle' | 'busy' | 'error' | 'children' | 'onClose'
> {
  action: SheetAction;
  target: MoveTarget;
  onSubmit: (move: Move) => void;
}

/** Collects the inputs of a move. A move with a recipient opens on the list of recipients. */
export function MoveSheet({
  action,
  target,
  children,
  onSubmit,
  ...sheetProps
}: MoveSheetProps) {
  const { t } = useTranslation('mail');
  const now = useNow();
  const form: MoveForm = MOVE_FORMS[action];
  const site = useSite(form.hasDueDate ? target.siteId : null).data;
  const settings = useOrganisationSettings().data;
  const [recipient, setRecipient] = useState<Recipient | null>(null);
  const [chosenDueDate, setChosenDueDate] = useState<CalendarDate | null>(null);
  const defaultDueDate =
    site && settings
      ? getDefaultDueDate(
          { receivedAt: now, priority: target.priority },
          site,
          settings,
        )
      : null;
  const dueDate = chosenDueDate ?? defaultDueDate;

  // The schema keeps only the parameters of `action`.
  const submitMove = (comment: string) =>
    onSubmit(
      moveSchema.parse({
        action,
        comment,
        dueDate,
        userId: recipient?.id,
        unitId: recipient?.id,
      }),
    );

  return (
    <CommentSheet
      title={t(`actions.${action}.label`)}
      description={t(`actions.${action}.description`)}
      submitLabel={t(`actions.${action}.submit`)}
      isCommentRequired={form.isCommentRequired}
      destructive={action === 'reject'}
      disabled={form.hasDueDate && !dueDate}
      picker={
        form.recipient &&
        !recipient && (
          <RecipientList
            action={action}
            target={target}
            onSelect={setRecipient}
          />
        )
      }
      onSubmit={submitMove}
      {...sheetProps}
    >
      {recipient && (
        <ButtonField
          label={t('fields.recipient')}
          valueLabel={recipient.name}
          onPress={() => setRecipient(null)}
        />
      )}
      {form.hasDueDate && (
        <DateField
          label={t('fields.dueDate')}
          value={dueDate}
          minimumDate={getDateInTimeZone(now, target.timeZone)}
          onChange={setChosenDueDate}
        />
      )}
      {children}
    </CommentSheet>
  );
}
