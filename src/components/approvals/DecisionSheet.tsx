import { useTranslation } from 'react-i18next';
import type { DecisionOutcome } from '../../../domain/approvals/Approval';
import { CommentSheet, type CommentSheetProps } from '../mail/CommentSheet';

interface DecisionSheetProps extends Pick<
  CommentSheetProps,
  | 'subtitle'
  | 'children'
  | 'description'
  | 'busy'
  | 'error'
  | 'onSubmit'
  | 'onClose'
> {
  outcome: DecisionOutcome;
}

/** Confirms an approval or a rejection. A rejection needs a comment. */
export function DecisionSheet({ outcome, ...sheetProps }: DecisionSheetProps) {
  const { t } = useTranslation('approvals');
  const isRejection = outcome === 'rejected';
  const label = t(`decision.${outcome}.label`);
  return (
    <CommentSheet
      title={label}
      description={t(`decision.${outcome}.description`)}
      submitLabel={label}
      isCommentRequired={isRejection}
      destructive={isRejection}
      {...sheetProps}
    />
  );
}
