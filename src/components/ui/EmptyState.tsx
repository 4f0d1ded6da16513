import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Stack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack align="center" justify="center" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size="xl" />
      <Stack gap="xs" style={styles.texts}>
        <Text role="heading" variant="bodyStrong" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="bodySmall" color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button variant="outline" {...action} />}
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { width: '100%', maxWidth: sizes.signInCard },
}));
