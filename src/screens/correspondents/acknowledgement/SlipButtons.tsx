import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { composeAcknowledgement } from '../../../../domain/correspondents/Acknowledgement';
import { recordAcknowledgementSlipContract } from '../../../../domain/correspondents/contracts';
import { buildLetterDocument } from '../../../components/letters/buildLetterDocument';
import { Button, ErrorNotice, Row } from '../../../components/ui';
import { useCommand } from '../../../hooks/useCommand';
import { useFileServices } from '../../../hooks/useFileServices';
import {
  shareTemporaryFile,
  type ShareMode,
} from '../../../usecases/files/shareFile';
import { usePdfRenderer } from '../../letters/usePdfRenderer';
import type { ActionProps } from './ActionProps';

const BUTTONS = [
  { mode: 'print', icon: 'printer-outline' },
  { mode: 'share', icon: 'share-variant-outline' },
] as const;

export function SlipButtons({
  mailId,
  acknowledgement,
  language,
  onRecorded,
}: ActionProps) {
  const { t } = useTranslation('correspondents');
  const services = useFileServices();
  const { createPdf, offscreenView } = usePdfRenderer();
  const recording = useCommand(recordAcknowledgementSlipContract, {
    onSuccess: onRecorded,
  });

  const issuing = useMutation({
    async mutationFn(mode: ShareMode) {
      // Further copies from the same sheet add no event.
      if (!recording.isSuccess) {
        await recording.mutateAsync({ mailId });
      }
      const { item, letter } = composeAcknowledgement(
        acknowledgement,
        language,
      );
      const slip = buildLetterDocument({
        item: { ...item, channel: 'hand' },
        letter,
        enclosureNames: [],
      });
      await shareTemporaryFile(services, await createPdf(slip), mode);
    },
  });

  return (
    <>
      <ErrorNotice error={issuing.error} />
      <Row wrap>
        {BUTTONS.map(({ mode, icon }) => (
          <Button
            key={mode}
            grow
            variant="outline"
            icon={icon}
            label={t(`acknowledgement.${mode}`)}
            busy={issuing.isPending && issuing.variables === mode}
            disabled={issuing.isPending}
            onPress={() => issuing.mutate(mode)}
          />
        ))}
      </Row>
      {offscreenView}
    </>
  );
}
