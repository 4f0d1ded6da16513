import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Row } from '../../../components/ui';
import type { SubmitMode } from './useSubmitLetter';

interface ComposerFooterProps {
  canSend: boolean;
  pendingMode: SubmitMode | null;
  error: unknown;
  onSubmit(mode: SubmitMode): void;
}

export function ComposerFooter({
  canSend,
  pendingMode,
  error,
  onSubmit,
}: ComposerFooterProps) {
  const { t } = useTranslation('letters');
  const getButtonProps = (mode: SubmitMode) => ({
    busy: pendingMode === mode,
    disabled: pendingMode !== null && pendingMode !== mode,
    onPress: () => onSubmit(mode),
  });
  return (
    <>
      <ErrorNotice error={error} />
      <Row wrap gap="sm">
        <Button
          grow
          variant={canSend ? 'outline' : 'filled'}
          label={t('composer.submit')}
          {...getButtonProps('approval')}
        />
        {canSend && (
          <Button
            grow
            icon="send-outline"
            label={t('composer.send')}
            {...getButtonProps('send')}
          />
        )}
      </Row>
    </>
  );
}
