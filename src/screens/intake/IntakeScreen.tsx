import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SplitView, type MenuAction } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ImportBatchSheet } from './tray/ImportBatchSheet';
import { SourcesPane } from './tray/SourcesPane';
import { TrayPane } from './tray/TrayPane';

export function IntakeScreen() {
  const { t } = useTranslation('intake');
  const navigation = useAppNavigation();
  const [isImporting, setIsImporting] = useState(false);
  const scannerActions: MenuAction[] = [
    {
      label: t('importBatch.title'),
      description: t('importBatch.summary'),
      icon: 'file-upload-outline',
      onPress: () => setIsImporting(true),
    },
    {
      label: t('separator.action'),
      description: t('separator.summary'),
      icon: 'qrcode',
      onPress: () => navigation.navigate('SeparatorSheet'),
    },
  ];
  return (
    <>
      <SplitView
        primaryWidth="64%"
        primary={<TrayPane scannerActions={scannerActions} />}
        secondary={<SourcesPane scannerActions={scannerActions} />}
      />
      {isImporting && (
        <ImportBatchSheet onClose={() => setIsImporting(false)} />
      )}
    </>
  );
}
