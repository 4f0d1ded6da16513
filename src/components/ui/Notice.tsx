import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/useErrorText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  children,
}: NoticeProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);
  return (
    <Row
      role={isAlert ? 'alert' : 'status'}
      aria-live="polite"
      align="flex-start"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon
        name={icon ?? TONE_ICONS[tone] ?? 'information-outline'}
        tone={tone}
      />
      <Stack fill gap="xs">
        {title ? (
          <Text variant="label" tone={tone} style={styles.title}>
            {title}
          </Text>
        ) : null}
        <Text variant="bodySmall" tone={tone}>
          {message}
        </Text>
        {children}
        {action && (
          <Button variant="outline" style={styles.action} {...action} />
        )}
      </Stack>
    </Row>
  );
}

/** The sentence of a failed save or load. Renders nothing without an error. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={describeError(error)}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

const useStyles = createThemedStyles(
  ({ colors, fonts, radii, sizes, spacing }) => ({
    notice: { padding: spacing.smd, borderRadius: radii.lg },
    title: { fontFamily: fonts.semibold },
    action: {
      alignSelf: 'flex-start',
      minHeight: sizes.touchTarget,
      marginTop: spacing.xs,
      backgroundColor: colors.card,
    },
  }),
);
