import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { SubmittedForm } from '../../../../domain/forms/FormRequest';
import { buildFormDocument } from '../../../components/forms/buildFormDocument';
import { Button, ErrorNotice, Row } from '../../../components/ui';
import { useSite } from '../../../hooks/organisation/useSite';
import { useFileServices } from '../../../hooks/useFileServices';
import {
  shareTemporaryFile,
  type ShareMode,
} from '../../../usecases/files/shareFile';
import { usePdfRenderer } from '../../letters/usePdfRenderer';

export function FormPdfButtons({ form }: { form: SubmittedForm }) {
  const { t } = useTranslation('forms');
  const services = useFileServices();
  const { data: site, error: siteError } = useSite(form.siteId);
  const { createPdf, offscreenView } = usePdfRenderer();
  const {
    mutate,
    isPending,
    variables: pendingMode,
    error,
  } = useMutation({
    async mutationFn(mode: ShareMode) {
      if (site) {
        await shareTemporaryFile(
          services,
          await createPdf(buildFormDocument(form, site)),
          mode,
        );
      }
    },
  });
  const getButtonProps = (mode: ShareMode) => ({
    label: t(`detail.${mode}`),
    busy: isPending && pendingMode === mode,
    disabled: isPending || !site,
    onPress: () => mutate(mode),
  });
  return (
    <>
      <ErrorNotice error={error ?? siteError} />
      <Row wrap>
        <Button
          grow
          variant="outline"
          icon="printer-outline"
          {...getButtonProps('print')}
        />
        <Button
          grow
          icon="share-variant-outline"
          {...getButtonProps('share')}
        />
      </Row>
      {offscreenView}
    </>
  );
}
