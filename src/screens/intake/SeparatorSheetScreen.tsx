import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSeparatorGraphic } from '../../../domain/intake/buildSeparatorGraphic';
import type { PrintDocument } from '../../../domain/letters/PrintDocument';
import type { Unit } from '../../../domain/organisation/Unit';
import { PrintPreview } from '../../components/letters/print/PrintPreview';
import { Columns, Screen, Section, Text } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useFileServices } from '../../hooks/useFileServices';
import { shareTemporaryFile } from '../../usecases/files/shareFile';
import { PdfButtons } from '../letters/PdfButtons';
import { UnitField } from '../organisation/UnitPicker';

function useSeparatorDocument(unit: Unit | null): PrintDocument {
  const { t } = useTranslation('intake');
  return useMemo(
    () => ({
      title: t('separator.title'),
      letterhead: null,
      blocks: [
        { kind: 'title', text: t('separator.title'), align: 'center' },
        {
          kind: 'text',
          text: t('separator.instructions'),
          style: 'muted',
          align: 'center',
        },
        { kind: 'space', lineCount: 6 },
        buildSeparatorGraphic(unit?.id ?? null),
        {
          kind: 'title',
          text: unit?.name ?? t('separator.anyUnit'),
          align: 'center',
        },
      ],
    }),
    [t, unit],
  );
}

export function SeparatorSheetScreen({
  navigation,
}: ScreenProps<'SeparatorSheet'>) {
  const { t } = useTranslation('intake');
  const { user } = useSession();
  const services = useFileServices();
  const [unit, setUnit] = useState<Unit | null>(null);
  const document = useSeparatorDocument(unit);
  const footer = (
    <PdfButtons
      primaryMode="print"
      getLabel={mode => t(`separator.${mode}`)}
      onShare={async (mode, createPdf) =>
        shareTemporaryFile(services, await createPdf(document), mode)
      }
    />
  );

  return (
    <Screen
      title={t('separator.title')}
      onBack={navigation.goBack}
      footer={footer}
    >
      <Columns minColumnWidth={300}>
        <Section>
          <Text color="secondary">{t('separator.description')}</Text>
          <UnitField
            optional
            label={t('separator.unit')}
            hint={t('separator.unitHint')}
            placeholder={t('separator.anyUnit')}
            siteIds={user.siteIds}
            value={unit?.id ?? null}
            onChange={(_unitId, chosenUnit) => setUnit(chosenUnit)}
          />
        </Section>
        <PrintPreview document={document} />
      </Columns>
    </Screen>
  );
}
