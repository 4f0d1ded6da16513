import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMMENT_LENGTH } from '../../../domain/common/schemas';
import {
  Button,
  ErrorNotice,
  Sheet,
  Text,
  TextField,
  useConfirmDiscard,
} from '../ui';

export interface CommentSheetProps {
  title: string;
  subtitle?: string;
  /** What the action will do. */
  description?: string;
  submitLabel: string;
  /** Keeps the submit button disabled until there is a comment. */
  isCommentRequired?: boolean;
  destructive?: boolean;
  busy: boolean;
  disabled?: boolean;
  error: unknown;
  /** While set, it fills the sheet in place of the form. The comment is kept. */
  picker?: ReactNode;
  /** Fields above the comment. */
  children?: ReactNode;
  /** True when `children` hold input that closing would lose. */
  hasUnsavedInput?: boolean;
  onSubmit: (comment: string) => void;
  onClose: () => void;
}

/** Confirms an action with a comment. It is open while mounted, and asks before discarding the comment. */
export function CommentSheet({
  title,
  subtitle,
  description,
  submitLabel,
  isCommentRequired = false,
  destructive,
  busy,
  disabled,
  error,
  picker,
  children,
  hasUnsavedInput = false,
  onSubmit,
  onClose,
}: CommentSheetProps) {
  const { t } = useTranslation(['mail', 'common']);
  const confirmDiscard = useConfirmDiscard();
  const [text, setText] = useState('');
  const comment = text.trim();
  const isTooLong = comment.length > MAX_COMMENT_LENGTH;
  const isMissing = isCommentRequired && comment === '';

  const requestClose = async () => {
    const hasInput = comment !== '' || hasUnsavedInput;
    if (!busy && (!hasInput || (await confirmDiscard()))) {
      onClose();
    }
  };

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant={destructive ? 'danger' : 'filled'}
        label={submitLabel}
        busy={busy}
        disabled={disabled || isMissing || isTooLong}
        onPress={() => onSubmit(comment)}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={title}
      subtitle={subtitle}
      scroll={!picker}
      footer={!picker && footer}
      onClose={requestClose}
    >
      {picker || (
        <>
          {description ? (
            <Text variant="bodySmall" color="secondary">
              {description}
            </Text>
          ) : null}
          {children}
          <TextField
            multiline
            label={t('fields.comment')}
            optional={!isCommentRequired}
            error={isTooLong ? t('common:errors.tooLong') : undefined}
            value={text}
            onChangeText={setText}
          />
        </>
      )}
    </Sheet>
  );
}
