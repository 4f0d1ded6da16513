import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TABLE_KINDS,
  type TableKind,
} from '../../../../domain/admin/import/ImportReport';
import {
  Button,
  ErrorNotice,
  Notice,
  Screen,
  SegmentedControl,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useTableImport } from '../../../hooks/admin/useTableImport';
import type { ScreenProps } from '../../../hooks/useAppNavigation';
import { JobProgress } from '../JobProgress';
import { ImportReportView } from './ImportReportView';
import { ColumnsSection, ExportSection } from './TableSections';

type TableImport = ReturnType<typeof useTableImport>;

function ImportButtons({ tableImport }: { tableImport: TableImport }) {
  const { t } = useTranslation('admin');
  const { dryRunReport, fileName } = tableImport;
  const count = dryRunReport
    ? dryRunReport.counts.added + dryRunReport.counts.changed
    : 0;
  return (
    <>
      <ErrorNotice error={tableImport.error} />
      {count > 0 && (
        <Button
          label={t('import.apply', { count })}
          busy={tableImport.isStarting}
          onPress={tableImport.applyFile}
        />
      )}
      <Button
        variant={count > 0 ? 'text' : 'filled'}
        icon="file-upload-outline"
        label={t(fileName ? 'import.chooseAnother' : 'import.choose')}
        busy={tableImport.isChecking}
        disabled={tableImport.isStarting}
        onPress={tableImport.chooseFile}
      />
    </>
  );
}

function ImportStep({
  kind,
  tableImport,
}: {
  kind: TableKind;
  tableImport: TableImport;
}) {
  const { t } = useTranslation('admin');
  const { dryRunReport, finalReport, importJobId, fileName } = tableImport;
  if (finalReport) {
    return (
      <>
        <Notice
          tone="success"
          title={t('import.doneTitle')}
          message={t('import.doneMessage', { fileName })}
        />
        <ImportReportView report={finalReport} tense="done" />
      </>
    );
  }
  if (importJobId) {
    return <JobProgress jobId={importJobId} title={t('jobs.importing')} />;
  }
  if (dryRunReport) {
    return (
      <>
        <Notice
          title={t('import.previewTitle', { fileName })}
          message={t('import.previewMessage')}
        />
        <ImportReportView report={dryRunReport} tense="planned" />
      </>
    );
  }
  if (tableImport.isChecking) {
    return (
      <Notice
        icon="progress-clock"
        message={t('import.checking', { fileName })}
      />
    );
  }
  return (
    <>
      <ColumnsSection kind={kind} />
      <ExportSection key={kind} kind={kind} />
    </>
  );
}

export function ImportExportScreen({
  navigation,
}: ScreenProps<'ImportExport'>) {
  const { t } = useTranslation('admin');
  const hasSites = useSession().user.siteIds.length > 0;
  const [kind, setKind] = useState<TableKind>(hasSites ? 'users' : 'sites');
  const tableImport = useTableImport(kind);
  const selectKind = (selectedKind: TableKind) => {
    tableImport.resetImport();
    setKind(selectedKind);
  };
  return (
    <Screen
      title={t('menu.ImportExport.title')}
      onBack={navigation.goBack}
      footer={<ImportButtons tableImport={tableImport} />}
    >
      <SegmentedControl
        label={t('import.kind')}
        options={TABLE_KINDS.map(value => ({
          value,
          label: t(`import.kinds.${value}`),
        }))}
        value={kind}
        onChange={selectKind}
      />
      <ImportStep kind={kind} tableImport={tableImport} />
    </Screen>
  );
}
