import { useTranslation } from 'react-i18next';
import { composeAcknowledgement } from '../../../../domain/correspondents/Acknowledgement';
import { recordAcknowledgementSlipContract } from '../../../../domain/correspondents/contracts';
import { buildLetterDocument } from '../../../components/letters/buildLetterDocument';
import { useCommand } from '../../../hooks/useCommand';
import { useFileServices } from '../../../hooks/useFileServices';
import { shareTemporaryFile } from '../../../usecases/files/shareFile';
import { PdfButtons, type SharePdf } from '../../letters/PdfButtons';
import type { ActionProps } from './ActionProps';

export function SlipButtons({
  mailId,
  acknowledgement,
  language,
  onRecorded,
}: ActionProps) {
  const { t } = useTranslation('correspondents');
  const services = useFileServices();
  const recording = useCommand(recordAcknowledgementSlipContract, {
    onSuccess: onRecorded,
  });

  const shareSlip: SharePdf = async (mode, createPdf) => {
    // Further copies from the same sheet add no event.
    if (!recording.isSuccess) {
      await recording.mutateAsync({ mailId });
    }
    const { item, letter } = composeAcknowledgement(acknowledgement, language);
    const slip = buildLetterDocument({
      item: { ...item, channel: 'hand' },
      letter,
      enclosureNames: [],
    });
    await shareTemporaryFile(services, await createPdf(slip), mode);
  };

  return (
    <PdfButtons
      getLabel={mode => t(`acknowledgement.${mode}`)}
      onShare={shareSlip}
    />
  );
}
