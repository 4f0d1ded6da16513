import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <Stack fill gap="xxs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <IconButton icon="close" label={t('actions.dismiss')} onPress={onClose} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    paddingTop: spacing.smd,
    paddingBottom: spacing.xs,
  },
}));
