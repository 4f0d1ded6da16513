import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark, Screen, Stack, Text } from '../../components/ui';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';

/** The mark above a card, for the screens shown before a session starts. */
export function AuthFrame({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>) {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const { spacing } = useTheme();
  return (
    <Screen>
      <Stack gap="lg" justify="center" style={styles.column}>
        <Stack gap="smd" align="center">
          <BrandMark size={2 * spacing.xl} />
          <Stack gap="xxs" align="center">
            <Text variant="display">{t('common:appName')}</Text>
            <Text color="muted" align="center">
              {t('tagline')}
            </Text>
          </Stack>
        </Stack>
        <Stack gap="md" style={styles.card}>
          <Stack gap="xs">
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text variant="bodySmall" color="secondary">
              {message}
            </Text>
          </Stack>
          {children}
        </Stack>
      </Stack>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.signInCard,
    paddingBottom: spacing.xl,
  },
  card: {
    padding: spacing.lg,
    borderRadius: radii.xl,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
