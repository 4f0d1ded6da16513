import { useTranslation } from 'react-i18next';
import type { MailItem } from '../../../../domain/mail/MailItem';
import { toMailTarget } from '../../../../domain/mail/MailTarget';
import { CommentSheet } from '../../../components/mail/CommentSheet';
import { useDispatchMove } from './useDispatchMove';

interface DispatchCommentSheetProps {
  item: MailItem;
  action: 'markSent' | 'cancelDispatch';
  onClose(): void;
}

export function DispatchCommentSheet({
  item,
  action,
  onClose,
}: DispatchCommentSheetProps) {
  const { t } = useTranslation('letters');
  const { submitMove, isPending, error } = useDispatchMove(
    toMailTarget(item),
    onClose,
  );
  const isWithdrawal = action === 'cancelDispatch';
  return (
    <CommentSheet
      title={t(`dispatch.${action}.label`)}
      subtitle={item.reference}
      description={t(`dispatch.${action}.description`)}
      submitLabel={t(`dispatch.${action}.label`)}
      isCommentRequired={isWithdrawal}
      destructive={isWithdrawal}
      busy={isPending}
      error={error}
      onSubmit={comment => submitMove({ action, comment })}
      onClose={onClose}
    />
  );
}
