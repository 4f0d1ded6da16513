import { useTranslation } from 'react-i18next';
import { derivePaperLabel } from '../../../domain/offline/paperLabel';
import {
  Button,
  EmptyState,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useQueueState } from '../../hooks/useQueueState';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { QueueEntryCard } from './QueueEntryCard';
import { SentEntryRow } from './SentEntryRow';

function PaperLabelSection({
  entryId,
  stage,
}: {
  entryId: string;
  stage: 'waiting' | 'sent';
}) {
  const { t } = useTranslation('offline');
  const styles = useStyles();
  return (
    <Section>
      <Stack align="center" gap="smd">
        <Text variant="bodyStrong" align="center">
          {t(`queuedMail.${stage}.heading`)}
        </Text>
        <Stack style={styles.labelFrame}>
          <Text variant="display" tone="brand" style={styles.label}>
            {derivePaperLabel(entryId)}
          </Text>
        </Stack>
        <Text variant="bodySmall" color="secondary" align="center">
          {t(`queuedMail.${stage}.hint`)}
        </Text>
      </Stack>
    </Section>
  );
}

/** Stands in for Mail Detail while a registration has no reference, and shows the reference when it arrives. */
export function QueuedMailScreen({
  navigation,
  route,
}: ScreenProps<'QueuedMail'>) {
  const { t } = useTranslation(['offline', 'common']);
  const { entryId } = route.params;
  const { isLoaded, entries, sentEntries } = useQueueState();
  const entry = entries.find(({ id }) => id === entryId);
  const sentEntry = sentEntries.find(({ id }) => id === entryId);
  const stage = sentEntry ? 'sent' : 'waiting';
  return (
    <Screen
      title={t(`queuedMail.${stage}.title`)}
      onBack={navigation.goBack}
      footer={
        <Row wrap>
          <Button
            grow
            variant="outline"
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
          <Button
            grow
            icon="plus"
            label={t('queuedMail.registerAnother')}
            onPress={() => navigation.replace('RegisterMail')}
          />
        </Row>
      }
    >
      {(entry ?? sentEntry) ? (
        <PaperLabelSection entryId={entryId} stage={stage} />
      ) : (
        isLoaded && (
          <EmptyState
            icon="cloud-check-outline"
            title={t('queuedMail.goneTitle')}
            message={t('queuedMail.goneMessage')}
          />
        )
      )}
      {entry && <QueueEntryCard entry={entry} />}
      {sentEntry && <SentEntryRow entry={sentEntry} />}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ radii, spacing, tones }) => ({
  labelFrame: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.smd,
    borderRadius: radii.lg,
    backgroundColor: tones.brand.tint,
  },
  label: { letterSpacing: spacing.xs },
}));
