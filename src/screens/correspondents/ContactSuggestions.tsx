import { useTranslation } from 'react-i18next';
import type { Contact } from '../../../domain/correspondents/Correspondent';
import { ContactRow } from '../../components/correspondents/ContactRow';
import { IconButton, Row, Section, Stack, Text } from '../../components/ui';
import { useDebouncedText } from '../../components/ui/useDebouncedText';
import { useContactSuggestions } from '../../hooks/useContactSuggestions';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ContactSuggestionsProps {
  typedText: string;
  onSelect(contact: Contact): void;
  onDismiss(): void;
}

export function ContactSuggestions({
  typedText,
  onSelect,
  onDismiss,
}: ContactSuggestionsProps) {
  const { t } = useTranslation('correspondents');
  const styles = useStyles();
  const contacts = useContactSuggestions(useDebouncedText(typedText));

  if (contacts.length === 0) {
    return null;
  }
  return (
    <Section flush style={styles.panel}>
      <Row style={styles.header}>
        <Stack fill>
          <Text role="status" variant="captionStrong" color="muted">
            {t('suggestions.title')}
          </Text>
        </Stack>
        <IconButton
          icon="close"
          color="muted"
          label={t('suggestions.hide')}
          onPress={onDismiss}
        />
      </Row>
      {contacts.map(contact => (
        <ContactRow
          key={JSON.stringify(contact)}
          contact={contact}
          onPress={() => onSelect(contact)}
        />
      ))}
    </Section>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  panel: { borderRadius: radii.lg },
  header: { paddingStart: spacing.md },
}));
