import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';
import { Row } from './Stack';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  visible: boolean;
  onAnswer: (isConfirmed: boolean) => void;
  onClosed: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
  onClosed,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleCancel = () => onAnswer(false);
  return (
    <Overlay
      visible={visible}
      title={title}
      onClose={handleCancel}
      onClosed={onClosed}
    >
      <SheetPanel centered onClose={handleCancel}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text color="secondary">{message}</Text> : null}
          <Row wrap justify="flex-end" style={styles.buttons}>
            <Button
              variant="outline"
              label={cancelLabel ?? t('actions.cancel')}
              onPress={handleCancel}
            />
            <Button
              variant={destructive ? 'danger' : 'filled'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </Row>
        </ScrollView>
      </SheetPanel>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.sm, padding: spacing.lg },
  buttons: { marginTop: spacing.md },
}));
