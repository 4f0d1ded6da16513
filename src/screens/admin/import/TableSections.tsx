import { useTranslation } from 'react-i18next';
import { exportTableContract } from '../../../../domain/admin/contracts';
import type { TableKind } from '../../../../domain/admin/import/ImportReport';
import { TABLE_FORMATS } from '../../../../domain/admin/import/parseTable';
import { MINUTE_MS } from '../../../../domain/common/calendar';
import {
  Button,
  Chip,
  ErrorNotice,
  Field,
  Row,
  Section,
  Text,
} from '../../../components/ui';
import { useShareDownload } from '../../../hooks/useShareDownload';

const EXPORT_TIMEOUT_MS = 5 * MINUTE_MS;

export function ColumnsSection({ kind }: { kind: TableKind }) {
  const { t } = useTranslation('admin');
  const { aliases, requiredColumns } = TABLE_FORMATS[kind].layout;
  const optionalColumns = Object.keys(aliases).filter(
    column => !requiredColumns.includes(column),
  );
  return (
    <Section title={t('import.title')} description={t('import.description')}>
      <Field label={t('import.requiredColumns')}>
        <Row wrap>
          {requiredColumns.map(column => (
            <Chip key={column} tone="brand" label={column} />
          ))}
        </Row>
      </Field>
      <Field label={t('import.optionalColumns')}>
        <Row wrap>
          {optionalColumns.map(column => (
            <Chip key={column} label={column} />
          ))}
        </Row>
      </Field>
      <Text variant="bodySmall" color="secondary">
        {t(`import.help.${kind}`)}
      </Text>
    </Section>
  );
}

export function ExportSection({ kind }: { kind: TableKind }) {
  const { t } = useTranslation('admin');
  const { mutate, isPending, error } = useShareDownload(exportTableContract, {
    timeoutMs: EXPORT_TIMEOUT_MS,
  });
  return (
    <Section title={t('export.title')} description={t('export.description')}>
      <ErrorNotice error={error} />
      <Button
        variant="outline"
        icon="file-download-outline"
        label={t(`export.${kind}`)}
        busy={isPending}
        onPress={() => mutate({ kind })}
      />
    </Section>
  );
}
