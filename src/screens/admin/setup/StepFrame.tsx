import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ProgressBar,
  Screen,
  Stack,
  Text,
} from '../../../components/ui';

const STEPS = ['site', 'unit', 'colleagues'] as const;

interface StepFrameProps {
  step: (typeof STEPS)[number];
  footer: ReactNode;
  /** Offers the import as the other way to set up. */
  onImport?(): void;
  children: ReactNode;
}

export function StepFrame({
  step,
  footer,
  onImport,
  children,
}: StepFrameProps) {
  const { t } = useTranslation('admin');
  const stepNumber = STEPS.indexOf(step) + 1;
  const progressLabel = t('setUp.progress', {
    stepNumber,
    stepCount: STEPS.length,
  });
  return (
    <Screen title={t('setUp.title')} footer={footer}>
      <Stack gap="sm">
        <Text variant="eyebrow" color="brand">
          {progressLabel}
        </Text>
        <ProgressBar
          label={progressLabel}
          progress={stepNumber / STEPS.length}
        />
      </Stack>
      <Stack gap="xs">
        <Text role="heading" variant="headline">
          {t(`setUp.${step}.heading`)}
        </Text>
        <Text color="secondary">{t(`setUp.${step}.description`)}</Text>
      </Stack>
      {children}
      {onImport && (
        <Button
          variant="text"
          icon="table-arrow-left"
          label={t('setUp.importInstead')}
          onPress={onImport}
        />
      )}
    </Screen>
  );
}
