import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildLetterDocument } from '../../../components/letters/buildLetterDocument';
import { PrintPreview } from '../../../components/letters/print/PrintPreview';
import {
  EmptyState,
  Screen,
  ScrollArea,
  SegmentedControl,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { OriginalPane } from './OriginalPane';
import type { LetterFormState } from './useLetterForm';

interface DraftPreviewProps {
  state: LetterFormState;
  /** Null until the letter is first submitted. */
  reference: string | null;
}

function DraftPreview({ state, reference }: DraftPreviewProps) {
  const { t } = useTranslation('letters');
  const { user } = useSession();
  const { mergedForm, draft, keptAttachments, site, unit, today } = state;
  if (!site || !unit) {
    return mergedForm.ownerUnitId ? null : (
      <EmptyState icon="file-eye-outline" title={t('composer.chooseUnit')} />
    );
  }
  const document = buildLetterDocument({
    item: {
      ...mergedForm,
      letterDate: today,
      reference: reference ?? `OUT-${site.code}-…`,
    },
    letter: {
      ...mergedForm,
      letterhead: site.letterhead,
      signatoryName: user.displayName,
      signatoryUnitName: unit.name,
    },
    enclosureNames: [...keptAttachments, ...draft.files].map(
      ({ fileName }) => fileName,
    ),
  });
  return (
    <ScrollArea>
      {/* Focusable, so that a keyboard can scroll the pane. */}
      <View tabIndex={0}>
        <PrintPreview
          document={document}
          isFullPage={mergedForm.channel !== 'email'}
        />
      </View>
    </ScrollArea>
  );
}

interface PreviewPaneProps extends DraftPreviewProps {
  originalId: string | null;
  onBack?(): void;
}

export function PreviewPane({
  originalId,
  onBack,
  ...previewProps
}: PreviewPaneProps) {
  const { t } = useTranslation('letters');
  const styles = useStyles();
  const [tab, setTab] = useState<'letter' | 'original'>('letter');
  const tabs = (['letter', 'original'] as const).map(value => ({
    value,
    label: t(`composer.tabs.${value}`),
  }));
  return (
    <Screen
      compact
      title={t('composer.preview')}
      scroll={false}
      onBack={onBack}
    >
      {originalId && (
        <View style={styles.tabs}>
          <SegmentedControl
            label={t('composer.preview')}
            options={tabs}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {originalId && tab === 'original' ? (
        <OriginalPane mailId={originalId} />
      ) : (
        <View style={styles.background}>
          <DraftPreview {...previewProps} />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  tabs: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  background: { flex: 1, backgroundColor: colors.surfaceAlt },
}));
