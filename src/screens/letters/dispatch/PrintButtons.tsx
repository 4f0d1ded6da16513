import { useTranslation } from 'react-i18next';
import { moveMailContract } from '../../../../domain/mail/contracts';
import { TRANSFER_TIMEOUT_MS } from '../../../api/timeouts';
import {
  buildLetterDocument,
  toLetterView,
} from '../../../components/letters/buildLetterDocument';
import type { LetterProps } from '../../../components/letters/LetterPreview';
import { useCommand } from '../../../hooks/useCommand';
import { useFileServices } from '../../../hooks/useFileServices';
import type { LocalFile } from '../../../services/LocalFile';
import {
  shareRemoteFile,
  type ShareMode,
} from '../../../usecases/files/shareFile';
import { uploadFile } from '../../../usecases/files/uploadFile';
import { PdfButtons, type SharePdf } from '../PdfButtons';

/** The first use makes the PDF and stores it on the item. Later uses open that same PDF. */
export function PrintButtons({ item, attachments }: LetterProps) {
  const { t } = useTranslation('letters');
  const services = useFileServices();
  const moving = useCommand(moveMailContract, {
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const pdfId = item.dispatch?.letterAttachmentId;
  const storedPdf = attachments.find(({ id }) => id === pdfId);
  const unprintedLetter = pdfId ? null : toLetterView(item, attachments);

  async function attachAndShare(
    pdf: LocalFile,
    mode: ShareMode,
  ): Promise<void> {
    try {
      const upload = await uploadFile(services, pdf);
      await moving.mutateAsync({
        mailId: item.id,
        version: item.version,
        move: { action: 'attachLetterPdf', upload },
      });
      await services.fileSharer[mode](pdf);
    } finally {
      await services.fileSystem.remove(pdf.uri);
    }
  }

  const sharePdf: SharePdf = async (mode, createPdf) => {
    if (storedPdf) {
      await shareRemoteFile(services, storedPdf, mode);
    } else if (unprintedLetter) {
      const pdf = await createPdf(buildLetterDocument(unprintedLetter));
      await attachAndShare(pdf, mode);
    }
  };

  return (
    <PdfButtons
      primaryMode={pdfId ? undefined : 'print'}
      disabled={!storedPdf && !unprintedLetter}
      getLabel={mode => t(`dispatch.${mode}`)}
      onShare={sharePdf}
    />
  );
}
