import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setAsideIntakeEntriesContract } from '../../../domain/intake/contracts';
import { CommentSheet } from '../../components/mail/CommentSheet';
import { Button, ChoiceField, showToast } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';

const REASONS = [
  'advertising',
  'duplicate',
  'automatic',
  'misaddressed',
  'other',
] as const;

interface SetAsideButtonProps {
  entryIds: string[];
  onDone(): void;
}

export function SetAsideButton({ entryIds, onDone }: SetAsideButtonProps) {
  const { t } = useTranslation('intake');
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState<(typeof REASONS)[number] | null>(null);
  const command = useCommand(setAsideIntakeEntriesContract, {
    onSuccess: (_result, input) => {
      showToast(t('setAside.done', { count: input.entryIds.length }));
      setIsOpen(false);
      onDone();
    },
  });
  const reasonText =
    reason && reason !== 'other' ? t(`setAside.reasons.${reason}`) : '';

  return (
    <>
      <Button
        variant="outline"
        label={t('setAside.action')}
        disabled={entryIds.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CommentSheet
          title={t('setAside.action')}
          description={t('setAside.description')}
          submitLabel={t('setAside.action')}
          isCommentRequired={reasonText === ''}
          busy={command.isPending}
          error={command.error}
          onSubmit={comment =>
            command.mutate({
              entryIds,
              reason: [reasonText, comment].filter(Boolean).join(' – '),
            })
          }
          onClose={() => setIsOpen(false)}
        >
          <ChoiceField
            label={t('setAside.reason')}
            options={REASONS.map(value => ({
              value,
              label: t(`setAside.reasons.${value}`),
            }))}
            value={reason}
            onChange={setReason}
          />
        </CommentSheet>
      )}
    </>
  );
}
