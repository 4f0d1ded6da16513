import { useTranslation } from 'react-i18next';
import {
  getRegisterLinkContract,
  REGISTER_FORMATS,
  type RegisterJob,
} from '../../../domain/reports/contracts';
import {
  Button,
  ErrorNotice,
  IconCircle,
  Row,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import { useShareDownload } from '../../hooks/useShareDownload';
import { useFormatters } from '../../i18n/useFormatters';
import { JobProgress } from '../admin/JobProgress';

const FORMAT_ICONS = {
  pdf: 'file-document-outline',
  csv: 'file-table-outline',
} as const;

function DownloadButtons({ jobId }: { jobId: string }) {
  const { t } = useTranslation('reports');
  const downloading = useShareDownload(getRegisterLinkContract);

  return (
    <>
      <ErrorNotice error={downloading.error} />
      <Row wrap>
        {REGISTER_FORMATS.map(format => (
          <Button
            key={format}
            grow
            variant="outline"
            icon={FORMAT_ICONS[format]}
            label={format.toUpperCase()}
            accessibilityLabel={t('exports.download', {
              fileType: format.toUpperCase(),
            })}
            busy={
              downloading.isPending && downloading.variables.format === format
            }
            disabled={downloading.isPending}
            onPress={() => downloading.mutate({ jobId, format })}
          />
        ))}
      </Row>
    </>
  );
}

export function RegisterExportCard({ job }: { job: RegisterJob }) {
  const { t } = useTranslation(['reports', 'mail', 'common']);
  const { formatDate, formatDateTime } = useFormatters();
  const { input, result } = job;
  const facts = [
    result && t('exports.lineCount', { count: result.lineCount }),
    result && t('exports.pageCount', { count: result.pageCount }),
    t(`common:languages.${input.language}`),
  ];

  return (
    <Section>
      <Row gap="smd" align="flex-start">
        <IconCircle icon="book-open-outline" tone="brand" />
        <Stack fill gap="xxs">
          <Text
            role="heading"
            variant="bodyStrong"
          >{`${t(`mail:direction.${input.direction}`)} · ${input.siteName}`}</Text>
          <Text color="secondary">{`${formatDate(input.fromDate)} – ${formatDate(input.toDate)}`}</Text>
          <Text variant="bodySmall" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="bodySmall" color="muted">
            {t('exports.requestedAt', { time: formatDateTime(job.createdAt) })}
          </Text>
        </Stack>
      </Row>
      {result ? (
        <DownloadButtons jobId={job.id} />
      ) : (
        <JobProgress jobId={job.id} title={t('exports.running')} />
      )}
    </Section>
  );
}
