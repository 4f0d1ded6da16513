import { useTranslation } from 'react-i18next';
import type { SubmittedForm } from '../../../../domain/forms/FormRequest';
import { buildFormDocument } from '../../../components/forms/buildFormDocument';
import { ErrorNotice } from '../../../components/ui';
import { useSite } from '../../../hooks/organisation/useSite';
import { useFileServices } from '../../../hooks/useFileServices';
import { shareTemporaryFile } from '../../../usecases/files/shareFile';
import { PdfButtons, type SharePdf } from '../../letters/PdfButtons';

export function FormPdfButtons({ form }: { form: SubmittedForm }) {
  const { t } = useTranslation('forms');
  const services = useFileServices();
  const { data: site, error: siteError } = useSite(form.siteId);
  const sharePdf: SharePdf = async (mode, createPdf) => {
    if (site) {
      const pdf = await createPdf(buildFormDocument(form, site));
      await shareTemporaryFile(services, pdf, mode);
    }
  };
  return (
    <>
      <ErrorNotice error={siteError} />
      <PdfButtons
        primaryMode="share"
        disabled={!site}
        getLabel={mode => t(`detail.${mode}`)}
        onShare={sharePdf}
      />
    </>
  );
}
