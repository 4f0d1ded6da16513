import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { moveMailContract } from '../../../../domain/mail/contracts';
import {
  buildLetterDocument,
  toLetterView,
  type LetterView,
} from '../../../components/letters/buildLetterDocument';
import type { LetterProps } from '../../../components/letters/LetterPreview';
import { Button, ErrorNotice, Row } from '../../../components/ui';
import { useCommand } from '../../../hooks/useCommand';
import { useFileServices } from '../../../hooks/useFileServices';
import {
  shareRemoteFile,
  type ShareMode,
} from '../../../usecases/files/shareFile';
import { uploadFile } from '../../../usecases/files/uploadFile';
import { usePdfRenderer } from '../usePdfRenderer';
import { SEND_TIMEOUT_MS } from './useDispatchMove';

/** The first use makes the PDF and stores it on the item. Later uses open that same PDF. */
export function PrintButtons({ item, attachments }: LetterProps) {
  const { t } = useTranslation('letters');
  const services = useFileServices();
  const { createPdf, offscreenView } = usePdfRenderer();
  const moving = useCommand(moveMailContract, { timeoutMs: SEND_TIMEOUT_MS });
  const pdfId = item.dispatch?.letterAttachmentId;
  const storedPdf = attachments.find(({ id }) => id === pdfId);
  const unprintedLetter = pdfId ? null : toLetterView(item, attachments);

  async function attachAndShare(
    view: LetterView,
    mode: ShareMode,
  ): Promise<void> {
    const pdf = await createPdf(buildLetterDocument(view));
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

  const sharing = useMutation({
    async mutationFn(mode: ShareMode) {
      if (storedPdf) {
        await shareRemoteFile(services, storedPdf, mode);
      } else if (unprintedLetter) {
        await attachAndShare(unprintedLetter, mode);
      }
    },
  });

  const getButtonProps = (mode: ShareMode) => ({
    label: t(`dispatch.${mode}`),
    busy: sharing.isPending && sharing.variables === mode,
    disabled: sharing.isPending || !(storedPdf || unprintedLetter),
    onPress: () => sharing.mutate(mode),
  });

  return (
    <>
      <ErrorNotice error={sharing.error} />
      <Row wrap gap="sm">
        <Button
          grow
          variant={pdfId ? 'outline' : 'filled'}
          icon="printer-outline"
          {...getButtonProps('print')}
        />
        <Button
          grow
          variant="outline"
          icon="share-variant-outline"
          {...getButtonProps('share')}
        />
      </Row>
      {offscreenView}
    </>
  );
}
